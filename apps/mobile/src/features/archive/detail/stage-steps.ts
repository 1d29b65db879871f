import { dayOf, type Day } from '@/shared/core/days';
import { STAGES, type Attempt, type Question, type Stage } from '@/shared/core/question';

export interface StageStep {
  stage: Stage;
  state: 'passed' | 'skipped' | 'current' | 'ahead';
  day: Day | null;
}

export function stageSteps(question: Question, attempts: Attempt[]): StageStep[] {
  const lastMiss = attempts.findLast(
    ({ mode, result }) => mode !== 'free' && result === 'unsolved',
  );
  const reachedAt = {
    wrong: question.createdAt,
    revisited: lastMiss?.at,
    closed: question.closedAt,
    check: question.checkedAt,
  };
  const currentIndex = STAGES.indexOf(question.stage);

  return STAGES.map((stage, index) => {
    if (index > currentIndex) return { stage, state: 'ahead', day: null };
    const day = reachedAt[stage] ? dayOf(reachedAt[stage]) : null;
    if (index === currentIndex) return { stage, state: 'current', day };
    return { stage, state: day ? 'passed' : 'skipped', day };
  });
}
