import { z } from 'zod';
import { STAGES, type Schedule } from './question';

const LAST_INTERVAL_STEP = 3;

export const instantSchema = z.iso.datetime({ precision: z.TimePrecision.Millisecond });

export const scheduleSchema = z
  .object({
    stage: z.enum(STAGES),
    intervalStep: z.int().min(0).max(LAST_INTERVAL_STEP),
    dueDate: z.iso.date().nullable(),
    closedAt: instantSchema.nullable(),
    checkedAt: instantSchema.nullable(),
  })
  .refine(hasDueDateUnlessChecked);

export function hasDueDateUnlessChecked({ stage, dueDate }: Schedule): boolean {
  return stage === 'check' || dueDate !== null;
}
