import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { listIdsToSolve } from '@/application/progress/row-quiz';
import { SolveButton, StandingRow } from '@/application/progress/standing-row';
import { questionListHref } from '@/application/questions/links';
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
        {topics.map(({ subjectId, name, standing, filter }) => (
          <StandingRow
            key={name}
            name={name}
            subjectId={subjectId}
            standing={standing}
            onPress={() => router.navigate(questionListHref(name, filter))}
          >
            <SolveButton
              name={name}
              standing={standing}
              onPress={() => solve.run({ standing, filter })}
            />
          </StandingRow>
        ))}
      </RowGroup>
    </Section>
  );
}
