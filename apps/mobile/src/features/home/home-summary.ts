import { countWrongDates } from '@/application/calendar/wrong-dates';
import { countDraftQuestions } from '@/infrastructure/database/drafts';
import {
  countDue,
  countWeekAhead,
  findNextDueDay,
  type DayCount,
} from '@/infrastructure/database/due-questions';
import { countByStage } from '@/infrastructure/database/questions';
import { readWeekFigures, type WeekFigures } from '@/infrastructure/database/weekly-report';
import type { SqlReader } from '@/infrastructure/ports/connection';
import { mondayOf, type Day } from '@/shared/core/days';
import { progressOf, type Progress } from '@/shared/core/question';

export interface HomeSummary {
  dueCount: number;
  nextDueDay: Day | null;
  progress: Progress;
  draftCount: number;
  wrongDateCount: number;
  week: WeekFigures;
  weekAhead: DayCount[];
}

export async function readHomeSummary(sql: SqlReader, today: Day): Promise<HomeSummary> {
  return {
    dueCount: await countDue(sql, today),
    nextDueDay: await findNextDueDay(sql, today),
    progress: progressOf(await countByStage(sql)),
    draftCount: await countDraftQuestions(sql),
    wrongDateCount: await countWrongDates(sql, today),
    week: await readWeekFigures(sql, { monday: mondayOf(today), subjectId: null }),
    weekAhead: await countWeekAhead(sql, today),
  };
}
