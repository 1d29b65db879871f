import { useApp } from '@/application/app';
import { useAction, type Action } from '@/application/hooks/use-action';
import { useSelection } from '@/application/questions/selection';
import { searchQuestionIds } from '@/infrastructure/database/queries/question-search';
import { chunked } from '@/shared/core/lists';
import type { QuestionFilter } from '@/shared/core/question-filter';
import { MAX_WORKSHEET_QUESTIONS } from '@/shared/core/worksheet';
import { haptics } from '@/shared/theme/haptics';

export function useSelectAll(filter: QuestionFilter): Action<[]> {
  const { database } = useApp();
  const pick = useSelection((selection) => selection.pick);

  return useAction(
    'select all',
    async () => {
      const newestFirst = await searchQuestionIds(database, filter);
      // A worksheet takes the newest questions, and prints them in the order that they were added.
      pick(chunked(newestFirst, MAX_WORKSHEET_QUESTIONS).flatMap((sheet) => sheet.toReversed()));
      haptics.picked();
    },
    'failure.notLoaded',
  );
}
