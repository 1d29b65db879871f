import type { Folder, NewPath } from '@/application/files/stored-files';
import type { WholeArchive } from '@/infrastructure/database/whole-archive';
import { photoPathsOf } from '@/shared/core/question';

export interface Rename {
  from: string;
  to: string;
}

/**
 * Gives every file that a row points to a new path, and lists the changes. No two rows end up
 * sharing a file, so deleting one never takes another's photo.
 */
export function renameFiles(
  archive: WholeArchive,
  newPath: NewPath,
): { renamed: WholeArchive; renames: Rename[] } {
  const { profile, questions, attempts, worksheets } = archive;
  const renames: Rename[] = [];

  function rename(from: string, folder: Folder): string {
    const to = newPath(folder);
    renames.push({ from, to });
    return to;
  }

  const renamed = {
    ...archive,
    questions: questions.map((question) => ({
      ...question,
      photo: { ...question.photo, path: rename(question.photo.path, 'photos') },
      solutionPhotoPath: question.solutionPhotoPath && rename(question.solutionPhotoPath, 'photos'),
    })),
    attempts: attempts.map(({ ink, ...attempt }) => ({
      ...attempt,
      ink: ink && { ...ink, path: rename(ink.path, 'ink') },
    })),
    worksheets: worksheets.map((worksheet) => ({
      ...worksheet,
      filePath: rename(worksheet.filePath, 'worksheets'),
    })),
    profile:
      profile.avatarType === 'photo'
        ? { ...profile, avatarValue: rename(profile.avatarValue, 'photos') }
        : profile,
  };
  return { renamed, renames };
}

/** The path of every file that a row points to, once for each such row. */
export function filePathsOf({ profile, questions, attempts, worksheets }: WholeArchive): string[] {
  return [
    ...questions.flatMap(photoPathsOf),
    ...attempts.flatMap(({ ink }) => ink?.path ?? []),
    ...worksheets.map(({ filePath }) => filePath),
    ...(profile.avatarType === 'photo' ? [profile.avatarValue] : []),
  ];
}
