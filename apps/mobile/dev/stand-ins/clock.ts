import { addDays } from 'date-fns/addDays';
import { z } from 'zod';
import type { Files } from '@/infrastructure/ports/files';
import type { Clock } from '@/infrastructure/ports/system';
import { openPersistedValue } from './persisted-value';

export interface MovableClock extends Clock {
  advance: (days: number) => Promise<void>;
  reset: () => Promise<void>;
}

export async function createMovableClock(files: Files): Promise<MovableClock> {
  const daysAhead = await openPersistedValue(files, 'clock', z.number(), 0);
  return {
    now: () => addDays(new Date(), daysAhead.get()),
    advance: (days) => daysAhead.set(daysAhead.get() + days),
    reset: () => daysAhead.set(0),
  };
}
