import type { ReactNode } from 'react';
import { listIdsToSolve } from '@/application/progress/row-quiz';
import { SolvableRow } from '@/application/progress/standing-row';
import { useSolveSet } from '@/application/questions/use-solve-set';
import { RowGroup } from '@/shared/components/controls/list-row';
import { Section } from '@/shared/components/layout/section';
import { Banner } from '@/shared/components/status/banner';
import { useTranslation } from '@/shared/i18n/use-translation';
import type { WeakTopic } from './weak-topics';

export function WeakTopicsCard({ topics }: { topics: WeakTopic[] }): ReactNode {
  const { t } = useTranslation();
  const solve = useSolveSet(listIdsToSolve);
  if (topics.length === 0) return null;

  return (
    <Section title={t('home.workOnThese')}>
      <Banner message={solve.message} />
      <RowGroup>
        {topics.map((topic) => (
          <SolvableRow
            key={topic.name}
            name={topic.name}
            subjectId={topic.subjectId}
            row={topic}
            onSolve={solve.run}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
