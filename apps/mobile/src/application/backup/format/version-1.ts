import { z } from 'zod';
import { AS_TAKEN } from '@/shared/core/question';

const question = z
  .looseObject({ photo: z.looseObject({}), solutionPhotoPath: z.string().nullable() })
  .transform(({ photo, solutionPhotoPath: path, ...fields }) => ({
    ...fields,
    photo: { ...photo, ...AS_TAKEN, textHeight: null },
    solutionPhoto: path === null ? null : { path, ...AS_TAKEN },
    source: null,
    note: null,
    isToAsk: false,
  }));

const attempt = z
  .looseObject({ ink: z.looseObject({}).nullable() })
  .transform(({ ink, ...fields }) => ({
    ...fields,
    ink: ink && { ...ink, photo: null },
    letter: null,
    seconds: null,
  }));

const profile = z.looseObject({}).transform((fields) => ({
  ...fields,
  savesInk: false,
  examDate: null,
  worksheetLayout: 'twoPerPage',
}));

const worksheetEntry = z
  .looseObject({})
  .transform((fields) => ({ ...fields, attemptId: null, scheduleBefore: null }));

/** Gives the rows of a version 1 backup the shape of version 2, whose schema then checks them. */
export const version1ToVersion2: z.ZodType = z.looseObject({
  profile,
  questions: z.array(question),
  attempts: z.array(attempt),
  worksheetEntries: z.array(worksheetEntry),
});
