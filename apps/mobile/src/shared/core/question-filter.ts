import { z } from 'zod';
import { STAGES } from './question';

/** A question must pass every part. An empty list, `false` or `null` lets all through. */
export const questionFilterSchema = z.object({
  search: z.string().default(''),
  subjectId: z.int().nullable().default(null),
  /** In this list and the next, `null` stands for having none. */
  topics: z.array(z.string().nullable()).default([]),
  reasonIds: z.array(z.int().nullable()).default([]),
  sources: z.array(z.string()).default([]),
  stages: z.array(z.enum(STAGES)).default([]),
  isOftenMissed: z.boolean().default(false),
  wasMissedLastTime: z.boolean().default(false),
  isToAsk: z.boolean().default(false),
  /** The question was added or attempted in it. */
  period: z.object({ first: z.iso.date(), last: z.iso.date() }).nullable().default(null),
});

export type QuestionFilter = z.infer<typeof questionFilterSchema>;

export const EVERY_QUESTION: QuestionFilter = questionFilterSchema.parse({});
