/** Android may close the app while its picker is open. A note on disk brings the form back. */
import { router } from 'expo-router';
import { useEffect } from 'react';
import { z } from 'zod';
import { useApp, type App } from '@/application/app';
import { removeFiles } from '@/application/files/stored-files';
import { draftSchema, targetSchema } from './draft';

const NOTE_PATH = 'drafts/pick.json';

const noteSchema = z.object({ draft: draftSchema, target: targetSchema });

export type PickNote = z.infer<typeof noteSchema>;

export async function whileNoted(
  app: App,
  note: PickNote,
  pick: () => Promise<string[]>,
): Promise<string[]> {
  try {
    await app.files.write(NOTE_PATH, new TextEncoder().encode(JSON.stringify(note)));
    return await pick();
  } finally {
    await removeFiles(app, [NOTE_PATH]);
  }
}

async function hasPickNote(app: App): Promise<boolean> {
  return (await app.files.sizeOf(NOTE_PATH)) !== null;
}

/** The note is removed before it is parsed, so that a damaged one cannot come back at every launch. */
export async function takePickNote(app: App): Promise<PickNote | null> {
  if (!(await hasPickNote(app))) return null;
  const bytes = await app.files.read(NOTE_PATH);
  await app.files.remove(NOTE_PATH);
  return noteSchema.parse(JSON.parse(new TextDecoder().decode(bytes)));
}

/** Reopens the form at launch if the app was closed behind the picker. */
export function useInterruptedPick(): void {
  const app = useApp();

  useEffect(() => {
    void hasPickNote(app).then((wasInterrupted) => {
      if (wasInterrupted) router.navigate('/draft?resume=1');
    });
  }, [app]);
}
