/** Questions being entered. A draft is plain JSON, so that it can outlive the app behind a picker. */
import { z } from 'zod';
import { WHOLE_PHOTO } from '@/shared/core/canvas/geometry';
import { rectListSchema, rectSchema } from '@/shared/core/canvas/geometry-schemas';

/** More than the questions of a whole exam. */
export const MAX_DRAFT_QUESTIONS = 200;

const pictureSchema = z.object({ uri: z.string(), width: z.number(), height: z.number() });

/** The frame and the covers are regions of the whole page, after it has been turned. */
const editSchema = z.object({
  quarterTurns: z.number(),
  frame: rectSchema,
  covers: rectListSchema,
});

const photoSchema = z.object({
  /** The full-size original, which every cut is made from. */
  sourceUri: z.string(),
  /** Set for a photo that is in the archive already, and so can no longer be cut. */
  savedPath: z.string().nullable(),
  edit: editSchema,
  /** The whole photo at stored size, for the editor. */
  page: pictureSchema.nullable(),
  /** The photo as it will be stored, once it has been prepared. */
  picture: pictureSchema.nullable(),
  problem: z.enum(['draft.unreadable', 'failure.diskFull']).nullable(),
});

const itemSchema = z.object({
  key: z.number(),
  photo: photoSchema,
  solution: photoSchema.nullable(),
  answer: z.string(),
  reasonId: z.union([z.number(), z.null(), z.literal('shared')]),
});

export const draftSchema = z.object({
  /** The question being edited, or `null` when adding. */
  questionId: z.number().nullable(),
  isTouched: z.boolean(),
  subject: z.string(),
  topic: z.string(),
  reasonId: z.number().nullable(),
  items: z.array(itemSchema),
});

/** Where a new photo goes: into a question of its own, or into a slot of one in the draft. */
export const targetSchema = z.union([
  z.object({ slot: z.literal('new') }),
  z.object({ slot: z.enum(['photo', 'solution']), item: z.coerce.number() }),
]);

export type PhotoEdit = z.infer<typeof editSchema>;
export type DraftPhoto = z.infer<typeof photoSchema>;
export type DraftItem = z.infer<typeof itemSchema>;
export type Draft = z.infer<typeof draftSchema>;
export type PhotoTarget = z.infer<typeof targetSchema>;

export const NEW_QUESTIONS: PhotoTarget = { slot: 'new' };
export const NO_EDIT: PhotoEdit = { quarterTurns: 0, frame: WHOLE_PHOTO, covers: [] };
export const EMPTY_DRAFT: Draft = {
  questionId: null,
  isTouched: false,
  subject: '',
  topic: '',
  reasonId: null,
  items: [],
};

export function newPhoto(sourceUri: string): DraftPhoto {
  return { sourceUri, savedPath: null, edit: NO_EDIT, page: null, picture: null, problem: null };
}

export function isWaiting({ savedPath, picture, problem }: DraftPhoto): boolean {
  return savedPath === null && picture === null && problem === null;
}

export function photosOf({ items }: Draft): DraftPhoto[] {
  return items.flatMap(({ photo, solution }) => (solution ? [photo, solution] : [photo]));
}

export function hasUnsavedWork({ questionId, isTouched, items, topic }: Draft): boolean {
  return questionId === null ? items.length > 0 || topic !== '' : isTouched;
}
