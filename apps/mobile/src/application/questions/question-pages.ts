import type { InfiniteData, QueryKey, UseInfiniteQueryOptions } from '@tanstack/react-query';
import {
  countMatches,
  searchQuestions,
  type Cursor,
} from '@/infrastructure/database/queries/question-search';
import type { SqlReader } from '@/infrastructure/ports/connection';
import type { Question } from '@/shared/core/question';
import type { QuestionFilter } from '@/shared/core/question-filter';
import { FOLLOWS_DATABASE } from '../queries/query-provider';

export const PAGE_SIZE = 48;
const MAX_PAGES = 4;

interface PageParam {
  cursor: Cursor;
  start: number;
}

interface Page {
  questions: Question[];
  /** The index of its first question among all that pass the filter. */
  start: number;
}

type Pages = InfiniteData<Page, PageParam>;

/** The pages in memory, joined into one. */
export type LoadedQuestions = Page;

/** Pages through the questions that pass a filter, both ways from the one at `firstIndex`. */
export function questionPagesOptions(
  sql: SqlReader,
  filter: QuestionFilter,
  firstIndex = 0,
): UseInfiniteQueryOptions<Page, Error, LoadedQuestions, QueryKey, PageParam> {
  return {
    queryKey: ['questions', filter],
    async queryFn({ pageParam, client, queryKey }) {
      const questions = await searchQuestions(sql, filter, PAGE_SIZE, pageParam.cursor);
      const [first] = questions;
      // A refresh begins by rereading the top page. The write may have changed what lies above it.
      const beginsRefresh = pageParam === client.getQueryData<Pages>(queryKey)?.pageParams[0];
      const start =
        beginsRefresh && first ? await countMatches(sql, filter, first.id) : pageParam.start;
      return { questions, start };
    },
    initialPageParam: { cursor: { offset: firstIndex }, start: firstIndex },
    getNextPageParam: pageAfter,
    getPreviousPageParam: pageBefore,
    maxPages: MAX_PAGES,
    select: joinPages,
    meta: FOLLOWS_DATABASE,
  };
}

function pageAfter({ questions, start }: Page): PageParam | undefined {
  const last = questions.at(-1);
  return last && { cursor: { olderThan: last.id }, start: start + questions.length };
}

function pageBefore({ questions: [first], start }: Page): PageParam | undefined {
  return first && { cursor: { newerThan: first.id }, start: Math.max(0, start - PAGE_SIZE) };
}

function joinPages({ pages }: Pages): LoadedQuestions {
  return { questions: pages.flatMap(({ questions }) => questions), start: pages[0]?.start ?? 0 };
}
