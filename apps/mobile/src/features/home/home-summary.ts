import { countWrongDates } from '@/application/calendar/wrong-dates';
import {
  countDue,
  countWeekAhead,
  findNextDueDay,
  type DayCount,
} from '@/infrastructure/database/queries/due-questions';
import { readWeekFigures, type WeekFigures } from '@/infrastructure/database/queries/weekly-report';
import { countDraft, type DraftCounts } from '@/infrastructure/database/tables/drafts';
import { readNoticeState } from '@/infrastructure/database/tables/notices';
import { countByStage } from '@/infrastructure/database/tables/questions';
import type { SqlReader } from '@/infrastructure/ports/connection';
import { daysAfter, mondayOf, weekFrom, type Day } from '@/shared/core/days';
import type { Language } from '@/shared/core/profile';
import { progressOf, type Progress } from '@/shared/core/question';
import { readWeakTopics, type WeakTopic } from './weak-topics';

export interface HomeSummary {
  dueCount: number;
  /** How many of them were already due before today. */
  overdueCount: number;
  nextDueDay: Day | null;
  progress: Progress;
  draft: DraftCounts;
  wrongDateCount: number;
  week: WeekFigures;
  weekAhead: DayCount[];
  weakTopics: WeakTopic[];
  hasChosenReminders: boolean;
}

export async function readHomeSummary(
  sql: SqlReader,
  today: Day,
  language: Language,
): Promise<HomeSummary> {
  return {
    dueCount: await countDue(sql, today),
    overdueCount: await countDue(sql, daysAfter(today, -1)),
    nextDueDay: await findNextDueDay(sql, today),
    progress: progressOf(await countByStage(sql)),
    draft: await countDraft(sql),
    wrongDateCount: await countWrongDates(sql, today),
    week: await readWeekFigures(sql, { period: weekFrom(mondayOf(today)), subjectId: null }),
    weekAhead: await countWeekAhead(sql, today),
    weakTopics: await readWeakTopics(sql, language),
    hasChosenReminders: (await readNoticeState(sql)).hasChosenReminders,
  };
}
