import { z } from 'zod';
import type { WholeArchive } from '@/infrastructure/database/archive/whole-archive';
import { rectListSchema, rectSchema } from '@/shared/core/canvas/geometry-schemas';
import { LANGUAGES } from '@/shared/core/profile';
import { LETTERS, LOOKS, MODES, RESULTS } from '@/shared/core/question';
import {
  hasDueDateUnlessChecked,
  instantSchema,
  scheduleSchema,
} from '@/shared/core/schedule-schema';
import { lengthOf, nameKey, TEXT_LIMITS } from '@/shared/core/text';
import { MAX_WORKSHEET_QUESTIONS, WORKSHEET_LAYOUTS } from '@/shared/core/worksheet';

const LAST_BUILT_IN_REASON_ID = 5;

const id = z.int32().positive();
const pixels = z.int32().positive();
const path = z.string().min(1);

function textUpTo(limit: number): z.ZodString {
  return z
    .string()
    .min(1)
    .refine((text) => lengthOf(text) <= limit);
}

const photo = z.object({ path, width: pixels, height: pixels, covers: rectListSchema });

const scannedFile = z.object({ path, look: z.enum(LOOKS), originalPath: path.nullable() });

const profile = z.object({
  avatarType: z.enum(['emoji', 'photo']),
  avatarValue: z.string().min(1),
  displayName: textUpTo(TEXT_LIMITS.displayName).nullable(),
  language: z.enum(LANGUAGES),
  reminderOn: z.boolean(),
  reminderTime: z.iso.time({ precision: z.TimePrecision.Minute }),
  weeklyReminderOn: z.boolean(),
  savesInk: z.boolean(),
  examDate: z.iso.date().nullable(),
  worksheetLayout: z.enum(WORKSHEET_LAYOUTS),
});

const subject = z.object({ id, name: textUpTo(TEXT_LIMITS.subject), createdAt: instantSchema });

const reason = z
  .object({
    id,
    labelTr: textUpTo(TEXT_LIMITS.reason),
    labelEn: textUpTo(TEXT_LIMITS.reason),
    isBuiltIn: z.boolean(),
  })
  .refine((row) => (row.id <= LAST_BUILT_IN_REASON_ID ? row.isBuiltIn : !row.isBuiltIn));

const question = z
  .object({
    id,
    subjectId: id,
    topic: textUpTo(TEXT_LIMITS.topic).nullable(),
    errorReasonId: id.nullable(),
    photo: z.object({
      ...photo.shape,
      ...scannedFile.shape,
      textHeight: z.number().positive().nullable(),
    }),
    correctAnswer: textUpTo(TEXT_LIMITS.answer).nullable(),
    solutionPhoto: scannedFile.nullable(),
    source: textUpTo(TEXT_LIMITS.source).nullable(),
    note: textUpTo(TEXT_LIMITS.note).nullable(),
    isToAsk: z.boolean(),
    ...scheduleSchema.shape,
    createdAt: instantSchema,
    updatedAt: instantSchema,
  })
  .refine(hasDueDateUnlessChecked);

const attempt = z.object({
  id,
  questionId: id,
  at: instantSchema,
  result: z.enum(RESULTS),
  mode: z.enum(MODES),
  letter: z.enum(LETTERS).nullable(),
  seconds: z.int32().nonnegative().nullable(),
  ink: z.object({ path, page: rectSchema, photo: photo.nullable() }).nullable(),
});

const worksheet = z.object({
  id,
  title: textUpTo(TEXT_LIMITS.worksheetTitle),
  filePath: path,
  createdAt: instantSchema,
});

const worksheetEntry = z.object({
  worksheetId: id,
  number: z.int().min(1).max(MAX_WORKSHEET_QUESTIONS),
  questionId: id.nullable(),
  mark: z.enum(RESULTS).nullable(),
  attemptId: id.nullable(),
  scheduleBefore: scheduleSchema.nullable(),
});

export const archiveSchema: z.ZodType<WholeArchive> = z
  .object({
    profile,
    subjects: z.array(subject),
    reasons: z.array(reason),
    questions: z.array(question),
    attempts: z.array(attempt),
    worksheets: z.array(worksheet),
    worksheetEntries: z.array(worksheetEntry),
  })
  .refine(hasUniqueKeys);

function hasUniqueKeys(archive: WholeArchive): boolean {
  const { subjects, reasons, questions, attempts, worksheets, worksheetEntries } = archive;
  const keyLists: unknown[][] = [
    ...[subjects, reasons, questions, attempts, worksheets].map(idsOf),
    subjects.map(({ name }) => nameKey(name)),
    worksheetEntries.map(({ worksheetId, number }) => `${worksheetId}.${number}`),
  ];
  return keyLists.every((keys) => new Set(keys).size === keys.length);
}

export function hasBrokenLinks(archive: WholeArchive): boolean {
  const { subjects, reasons, questions, attempts, worksheets, worksheetEntries } = archive;
  const relations = [
    { links: questions.map((row) => row.subjectId), targets: subjects },
    { links: questions.map((row) => row.errorReasonId), targets: reasons },
    { links: attempts.map((row) => row.questionId), targets: questions },
    { links: worksheetEntries.map((row) => row.worksheetId), targets: worksheets },
    { links: worksheetEntries.map((row) => row.questionId), targets: questions },
    { links: worksheetEntries.map((row) => row.attemptId), targets: attempts },
  ];
  return relations.some(({ links, targets }) => {
    const targetIds = new Set(idsOf(targets));
    return links.some((link) => link !== null && !targetIds.has(link));
  });
}

function idsOf(rows: { id: number }[]): number[] {
  return rows.map((row) => row.id);
}
