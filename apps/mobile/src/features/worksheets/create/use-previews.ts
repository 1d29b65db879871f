import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useApp } from '@/application/app';
import {
  layOutWorksheet,
  type WorksheetPages,
} from '@/application/printing/layout/lay-out-worksheet';
import { measureQuestions } from '@/application/printing/measure-questions';
import { createJob, type StepCount } from '@/shared/core/async/job';
import type { Question } from '@/shared/core/question';
import type { WorksheetLayout } from '@/shared/core/worksheet';

export type Previews = Record<WorksheetLayout, WorksheetPages>;

interface PreviewState {
  /** `undefined` until the photos without a text height have been measured. */
  previews: Previews | undefined;
  measuring: StepCount | null;
}

/** The pages that each layout would print. */
export function usePreviews(questions: Question[]): PreviewState {
  const app = useApp();
  const [steps, setSteps] = useState<StepCount | null>(null);
  const query = useQuery({
    queryKey: ['worksheet previews', questions.map(({ id }) => id)],
    async queryFn({ signal }): Promise<Previews> {
      const job = createJob(setSteps);
      signal.addEventListener('abort', job.cancel);
      const measured = await measureQuestions(app, questions, job);
      return {
        twoPerPage: layOutWorksheet(measured, 'twoPerPage'),
        booklet: layOutWorksheet(measured, 'booklet'),
      };
    },
    placeholderData: keepPreviousData,
  });
  return { previews: query.data, measuring: query.isPending ? steps : null };
}
