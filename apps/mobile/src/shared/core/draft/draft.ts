/** Questions being entered, or one being edited. */
import { z } from 'zod';
import { LOOKS } from '../question';
import type { DraftRecord } from './records';

/** More than the questions of a whole exam. */
export const MAX_DRAFT_QUESTIONS = 200;

/** Where a new photo goes: into a question of its own, among the whole pages, or into a question’s slot. */
export const photoTargetSchema = z.union([
  z.object({ slot: z.enum(['new', 'wholePage']) }),
  z.object({ slot: z.enum(['photo', 'solution']), questionId: z.coerce.number() }),
]);

/** The fields that refer to no row of the archive, and so are stored as JSON. */
export const draftSettingsSchema = z.object({
  source: z.string(),
  /** The look that new photos get. */
  look: z.enum(LOOKS),
  /** The whole page whose questions are being chosen. While it is `null`, the form shows. */
  openPageId: z.number().nullable(),
  openQuestionId: z.number().nullable(),
  /** Set while the picker is open, since Android may close the app behind it. */
  pickTarget: photoTargetSchema.nullable(),
});

export type PhotoTarget = z.infer<typeof photoTargetSchema>;

/** There is at most one draft of each kind, so an edit never disturbs new questions that wait. */
export type DraftKind = 'new' | 'edit';

export interface DraftLabels {
  subject: string;
  topic: string;
  reasonId: number | null;
}

/** Its labels are the defaults of its questions. */
export interface DraftFields extends DraftLabels, z.infer<typeof draftSettingsSchema> {
  /** The saved question that is being edited, or `null` when adding. */
  editedId: number | null;
  /** The draft's questions, in order. */
  questionIds: number[];
}

export interface Draft {
  fields: DraftFields;
  records: DraftRecord[];
}

export const NEW_QUESTIONS: PhotoTarget = { slot: 'new' };
export const WHOLE_PAGES: PhotoTarget = { slot: 'wholePage' };

export const EMPTY_DRAFT: Draft = {
  fields: {
    editedId: null,
    subject: '',
    topic: '',
    reasonId: null,
    source: '',
    look: 'clean',
    questionIds: [],
    openPageId: null,
    openQuestionId: null,
    pickTarget: null,
  },
  records: [],
};

export function draftKindOf(editedId: number | null): DraftKind {
  return editedId === null ? 'new' : 'edit';
}
