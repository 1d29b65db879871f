/** Links to the screens that several features open. */
import type { Href } from 'expo-router';
import { z } from 'zod';
import { questionFilterSchema, type QuestionFilter } from '@/shared/core/question-filter';
import { toJsonParam } from '@/shared/core/route-params';

/** In a `set`, a due question counts as its review. `free` and `exam` leave every date alone. */
export const QUIZ_KINDS = ['set', 'free', 'exam'] as const;
export type QuizKind = (typeof QUIZ_KINDS)[number];

/** Solves these questions in this order. */
export function quizHref(ids: number[], kind: QuizKind): Href {
  return { pathname: '/review/quiz', params: { questions: ids.join(','), kind } };
}

/** Lists the questions that pass a filter. */
export function questionListHref(title: string, filter: Partial<QuestionFilter>): Href {
  return { pathname: '/questions', params: { title, filter: toJsonParam(filter) } };
}

/** The list that a question was opened from, for moving to its neighbours. */
export const questionListSchema = z.union([
  z.object({ filter: questionFilterSchema }),
  z.object({ ids: z.array(z.int()) }),
]);

export type QuestionList = z.infer<typeof questionListSchema>;

export function questionHref(id: number, list: QuestionList): Href {
  return { pathname: '/question/[id]', params: { id, list: toJsonParam(list) } };
}
