import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useApp } from '@/application/app';
import {
  layOutWorksheet,
  type WorksheetPages,
} from '@/application/printing/layout/lay-out-worksheet';
import { measureQuestions } from '@/application/printing/measure-questions';
import { createJob } from '@/shared/core/async/job';
import type { Question } from '@/shared/core/question';
import type { WorksheetLayout } from '@/shared/core/worksheet';

export type Previews = Record<WorksheetLayout, WorksheetPages>;

/** The pages that each layout would print. `undefined` while older photos are being measured. */
export function usePreviews(questions: Question[]): Previews | undefined {
  const app = useApp();
  const query = useQuery({
    queryKey: ['worksheet previews', questions.map(({ id }) => id)],
    async queryFn({ signal }): Promise<Previews> {
      const job = createJob();
      signal.addEventListener('abort', job.cancel);
      const measured = await measureQuestions(app, questions, job);
      return {
        twoPerPage: layOutWorksheet(measured, 'twoPerPage'),
        booklet: layOutWorksheet(measured, 'booklet'),
      };
    },
    placeholderData: keepPreviousData,
  });
  return query.data;
}
