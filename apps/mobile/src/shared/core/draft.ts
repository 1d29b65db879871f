/**
 * Questions being entered. A page is an original from the camera or the gallery, a photo is one
 * frame cropped from a page, and a question names its photos. Each is a record of its own, so a
 * change to one is stored and drawn without the others. Paths are relative, as in the archive.
 */
import { z } from 'zod';
import { WHOLE_PHOTO } from './canvas/geometry';
import { rectListSchema, rectSchema } from './canvas/geometry-schemas';
import { coversWithin } from './canvas/regions';
import type { StoredPhoto } from './question';

/** More than the questions of a whole exam. */
export const MAX_DRAFT_QUESTIONS = 200;

const pictureSchema = z.object({ path: z.string(), width: z.number(), height: z.number() });

const pageSchema = z.object({
  kind: z.literal('page'),
  id: z.number(),
  path: z.string(),
  /** The name that the picker gave. A shot has none. */
  fileName: z.string().nullable(),
  quarterTurns: z.number(),
  /** Regions of the turned page, as its photos' frames are. */
  covers: rectListSchema,
  /** The whole page at stored size, for the editor. `null` until the page has been read. */
  preview: pictureSchema.nullable(),
});

const problemSchema = z.enum(['unreadable', 'diskFull']);

const photoBase = z.object({
  kind: z.literal('photo'),
  id: z.number(),
  pageId: z.number(),
  frame: rectSchema,
});

const photoSchema = z.discriminatedUnion('status', [
  photoBase.extend({ status: z.literal('waiting'), decodesStarted: z.number() }),
  photoBase.extend({ status: z.literal('ready'), picture: pictureSchema }),
  photoBase.extend({ status: z.literal('failed'), problem: problemSchema }),
  // Its page is a file of the archive, which is kept as it is.
  photoBase.extend({ status: z.literal('saved') }),
]);

const questionSchema = z.object({
  kind: z.literal('question'),
  id: z.number(),
  photoId: z.number(),
  solutionId: z.number().nullable(),
  answer: z.string(),
  reasonId: z.union([z.number(), z.null(), z.literal('shared')]),
});

export const draftRecordSchema = z.union([pageSchema, photoSchema, questionSchema]);

/** Where a new photo goes: into a question of its own, or into a slot of one in the draft. */
export const photoTargetSchema = z.union([
  z.object({ slot: z.literal('new') }),
  z.object({ slot: z.enum(['photo', 'solution']), questionId: z.coerce.number() }),
]);

export type DraftPage = z.infer<typeof pageSchema>;
export type DraftPhoto = z.infer<typeof photoSchema>;
export type PhotoProblem = z.infer<typeof problemSchema>;
export type DraftQuestion = z.infer<typeof questionSchema>;
/** No two records of a draft have the same id, whatever their kind. */
export type DraftRecord = z.infer<typeof draftRecordSchema>;
export type PhotoTarget = z.infer<typeof photoTargetSchema>;

/** There is at most one draft of each kind, so an edit never disturbs new questions that wait. */
export type DraftKind = 'new' | 'edit';

export interface DraftFields {
  /** The saved question that is being edited, or `null` when adding. */
  editedId: number | null;
  subject: string;
  topic: string;
  reasonId: number | null;
  /** The draft's questions, in order. */
  questionIds: number[];
  /** Set while the picker is open, since Android may close the app behind it. */
  pickTarget: PhotoTarget | null;
}

export interface Draft {
  fields: DraftFields;
  records: DraftRecord[];
}

export const NEW_QUESTIONS: PhotoTarget = { slot: 'new' };

export const EMPTY_DRAFT: Draft = {
  fields: {
    editedId: null,
    subject: '',
    topic: '',
    reasonId: null,
    questionIds: [],
    pickTarget: null,
  },
  records: [],
};

export function draftKindOf(editedId: number | null): DraftKind {
  return editedId === null ? 'new' : 'edit';
}

export function newDraftPage(id: number, path: string): DraftPage {
  return { kind: 'page', id, path, fileName: null, quarterTurns: 0, covers: [], preview: null };
}

export function newDraftPhoto(id: number, pageId: number, frame = WHOLE_PHOTO): DraftPhoto {
  return { kind: 'photo', id, pageId, frame, status: 'waiting', decodesStarted: 0 };
}

export function newDraftQuestion(id: number, photoId: number): DraftQuestion {
  return { kind: 'question', id, photoId, solutionId: null, answer: '', reasonId: 'shared' };
}

export function hasProblem(photo: DraftPhoto, problem: PhotoProblem): boolean {
  return photo.status === 'failed' && photo.problem === problem;
}

/** Whether the student has given the question anything beside its photo. */
export function isFilledIn({ answer, solutionId, reasonId }: DraftQuestion): boolean {
  return answer !== '' || solutionId !== null || reasonId !== 'shared';
}

/** A question's photo as it will be stored, or `null` if it has not been prepared. */
export function pictureOf(photo: DraftPhoto, page: DraftPage): StoredPhoto | null {
  if (photo.status === 'ready')
    return { ...photo.picture, covers: coversWithin(photo.frame, page.covers) };
  if (photo.status === 'saved' && page.preview) return { ...page.preview, covers: page.covers };
  return null;
}
