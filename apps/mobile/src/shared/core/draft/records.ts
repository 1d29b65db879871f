/**
 * A page is an original from the camera or the gallery, a photo is cropped from frames of pages, and
 * a question names its photos. Each is a record of its own, so a change to one is stored and drawn
 * without the others. Paths are relative, as in the archive.
 */
import { z } from 'zod';
import { WHOLE_PHOTO, type Region } from '../canvas/geometry';
import { rectListSchema, rectSchema } from '../canvas/geometry-schemas';
import { isWholePhoto } from '../canvas/regions';
import { LOOKS, type Look } from '../question';
import { pageScanSchema } from '../scan/page-scan';

const scannedFileSchema = z.object({
  path: z.string(),
  look: z.enum(LOOKS),
  originalPath: z.string().nullable(),
});

const pictureSchema = scannedFileSchema.extend({
  width: z.number(),
  height: z.number(),
  textHeight: z.number().nullable(),
});

const frameSchema = z.object({
  region: rectSchema,
  role: z.enum(['question', 'passage', 'continuation']),
  /** The question that it begins. A frame that was just taken has none yet. */
  questionId: z.number().nullable(),
  /** Whether the passage before it goes on top. If `null`, one on the same page does. */
  hasPassage: z.boolean().nullable(),
});

/** What the editor changes. Frames and covers are regions of the turned, straightened page. */
const pageEditSchema = z.object({
  quarterTurns: z.number(),
  /** `null` until the page has been scanned. A saved photo has none until its cut changes. */
  scan: pageScanSchema.nullable(),
  /** The whole page at stored size. */
  preview: pictureSchema.nullable(),
  /** In reading order. */
  frames: z.array(frameSchema),
  covers: rectListSchema,
});

const pageSchema = pageEditSchema.extend({
  kind: z.literal('page'),
  id: z.number(),
  /** A `wholePage` starts without a frame, and stays in the draft without one. */
  role: z.enum(['question', 'wholePage', 'solution']),
  /** Pages are read in this order. A replacement takes the position of the page that it replaces. */
  position: z.number(),
  path: z.string(),
  /** The name that the picker gave. A shot has none. */
  fileName: z.string().nullable(),
  /** Set while the page is a photo of the archive as it was stored. `path` is its uncleaned file. */
  saved: scannedFileSchema.nullable(),
  /** For a saved photo that cleaning has straightened: the page as it was, until the next edit. */
  unstraightened: pageEditSchema.extend({ saved: scannedFileSchema }).nullable(),
  /** For a whole page: the photo that tells whether the page has been read. No question has it. */
  previewPhotoId: z.number().nullable(),
  /** For a whole page: the subject from here on. */
  subject: z.string().nullable(),
  /** For a whole page that is open: what has been marked so far. */
  pendingEdit: pageEditSchema.nullable(),
});

const problemSchema = z.enum(['unreadable', 'diskFull']);
const partSchema = z.object({ pageId: z.number(), quarterTurns: z.number(), region: rectSchema });

const photoBase = z.object({
  kind: z.literal('photo'),
  id: z.number(),
  /** The page on which its question begins. A passage or a continuation may be on another. */
  pageId: z.number(),
  /** From top to bottom. */
  parts: z.array(partSchema),
  /** The look that was asked for. A screenshot's picture stays `original` all the same. */
  look: z.enum(LOOKS),
});

const photoSchema = z.discriminatedUnion('status', [
  photoBase.extend({ status: z.literal('waiting'), decodesStarted: z.number() }),
  photoBase.extend({ status: z.literal('ready'), picture: pictureSchema }),
  photoBase.extend({ status: z.literal('failed'), problem: problemSchema }),
  // Its files are in the archive already, and are kept as they are.
  photoBase.extend({ status: z.literal('saved'), picture: scannedFileSchema }),
]);

const questionSchema = z.object({
  kind: z.literal('question'),
  id: z.number(),
  photoId: z.number(),
  solutionId: z.number().nullable(),
  answer: z.string(),
  note: z.string(),
  /** `null` takes the page's subject, or else the draft's. */
  subject: z.string().nullable(),
  /** `null` takes the draft's topic. */
  topic: z.string().nullable(),
  reasonId: z.union([z.number(), z.null(), z.literal('shared')]),
});

export const draftRecordSchema = z.union([pageSchema, photoSchema, questionSchema]);

export type DraftPicture = z.infer<typeof pictureSchema>;
export type PageFrame = z.infer<typeof frameSchema>;
export type PageEdit = z.infer<typeof pageEditSchema>;
export type DraftPage = z.infer<typeof pageSchema>;
export type DraftPhoto = z.infer<typeof photoSchema>;
export type PhotoProblem = z.infer<typeof problemSchema>;
export type DraftQuestion = z.infer<typeof questionSchema>;
/** No two records of a draft have the same id, whatever their kind. */
export type DraftRecord = z.infer<typeof draftRecordSchema>;

/** What a photo is made from. */
export type PhotoRecipe = Pick<DraftPhoto, 'pageId' | 'parts' | 'look'>;

export function newFrame(region: Region, role: PageFrame['role'] = 'question'): PageFrame {
  return { region, role, questionId: null, hasPassage: null };
}

export function newDraftPage(id: number, role: DraftPage['role'], path: string): DraftPage {
  return {
    kind: 'page',
    id,
    role,
    position: id,
    path,
    fileName: null,
    saved: null,
    unstraightened: null,
    previewPhotoId: null,
    subject: null,
    pendingEdit: null,
    quarterTurns: 0,
    scan: null,
    preview: null,
    frames: [],
    covers: [],
  };
}

/** The page with one frame around all of it. A solution's frame begins no question. */
export function framedWhole(page: DraftPage, questionId: number | null): DraftPage {
  return { ...page, frames: [{ ...newFrame(WHOLE_PHOTO), questionId }] };
}

export function uncroppedRecipe(pageId: number, look: Look): PhotoRecipe {
  return { pageId, parts: [{ pageId, quarterTurns: 0, region: WHOLE_PHOTO }], look };
}

/** For a page whose frames all belong to one photo. */
export function partsOf({ id, quarterTurns, frames }: DraftPage): DraftPhoto['parts'] {
  return frames.map(({ region }) => ({ pageId: id, quarterTurns, region }));
}

export function isUncropped({ parts }: PhotoRecipe): boolean {
  return parts.length === 1 && parts.every(({ region }) => isWholePhoto(region));
}

/** Whether the photo is an archived picture, neither cropped nor turned, in any of its looks. */
export function isSavedPicture(recipe: PhotoRecipe, page: DraftPage): boolean {
  return page.saved !== null && page.quarterTurns === 0 && isUncropped(recipe);
}

export function newDraftPhoto(id: number, { pageId, parts, look }: PhotoRecipe): DraftPhoto {
  return { kind: 'photo', id, pageId, parts, look, status: 'waiting', decodesStarted: 0 };
}

export function newDraftQuestion(id: number, photoId: number): DraftQuestion {
  return {
    kind: 'question',
    id,
    photoId,
    solutionId: null,
    answer: '',
    note: '',
    subject: null,
    topic: null,
    reasonId: 'shared',
  };
}

export function hasProblem(photo: DraftPhoto, problem: PhotoProblem): boolean {
  return photo.status === 'failed' && photo.problem === problem;
}

/** Whether the student has given the question anything beside its photo and its subject. */
export function isFilledIn({ answer, note, topic, solutionId, reasonId }: DraftQuestion): boolean {
  return [answer, note, topic].some(Boolean) || solutionId !== null || reasonId !== 'shared';
}
