import { dayOf, daysAfter, type Day } from './days';
import type { Mode, Result, Schedule } from './question';

/** Days until the next review, by interval step. */
const INTERVAL_DAYS = [1, 3, 7] as const;
const CHECK_DELAY_DAYS = 14;

export function firstSchedule(today: Day): Schedule {
  return {
    stage: 'wrong',
    intervalStep: 0,
    dueDate: daysAfter(today, INTERVAL_DAYS[0]),
    closedAt: null,
    checkedAt: null,
  };
}

export function isDue({ stage, dueDate }: Schedule, today: Day): boolean {
  return stage !== 'check' && dueDate !== null && dueDate <= today;
}

/** What solving a question counts as today: a review or a check if it is due, else free study. */
export function modeOn(schedule: Schedule, today: Day): Mode {
  if (!isDue(schedule, today)) return 'free';
  return schedule.stage === 'closed' ? 'check' : 'review';
}

export function afterAttempt(schedule: Schedule, mode: Mode, result: Result, now: Date): Schedule {
  if (mode === 'review') return afterReview(schedule, result, now);
  if (mode === 'check') return afterCheck(schedule, result, now);
  return schedule;
}

function afterReview(schedule: Schedule, result: Result, now: Date): Schedule {
  const today = dayOf(now);
  if (result === 'solved') {
    const dueDate = daysAfter(today, CHECK_DELAY_DAYS);
    return { ...schedule, stage: 'closed', dueDate, closedAt: now.toISOString() };
  }
  const intervalStep = schedule.intervalStep === 0 ? 1 : 2;
  const dueDate = daysAfter(today, INTERVAL_DAYS[intervalStep]);
  return { ...schedule, stage: 'revisited', intervalStep, dueDate };
}

function afterCheck(schedule: Schedule, result: Result, now: Date): Schedule {
  if (result === 'solved') {
    return { ...schedule, stage: 'check', dueDate: null, checkedAt: now.toISOString() };
  }
  return { ...schedule, stage: 'revisited', dueDate: daysAfter(dayOf(now), 1), closedAt: null };
}

/** The latest day to which an attempt today could have moved a question at this stage. */
export function latestDueDay(
  { stage, intervalStep }: Pick<Schedule, 'stage' | 'intervalStep'>,
  today: Day,
): Day {
  if (stage === 'closed') return daysAfter(today, CHECK_DELAY_DAYS);
  return daysAfter(today, INTERVAL_DAYS[intervalStep] ?? INTERVAL_DAYS[2]);
}

export function isSameSchedule(one: Schedule, other: Schedule): boolean {
  return (
    one.stage === other.stage &&
    one.intervalStep === other.intervalStep &&
    one.dueDate === other.dueDate
  );
}
