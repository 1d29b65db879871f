import type { ReactNode } from 'react';
import { Banner } from '@/shared/components/status/banner';
import type { QuestionFilter } from '@/shared/core/question-filter';
import { useTranslation } from '@/shared/i18n/use-translation';
import { ButtonPair } from '../button-pair';
import { useSelectAll } from '../selection/use-select-all';

interface FilterActionsProps {
  filter: QuestionFilter;
  matchCount: number;
  onSolve: () => void;
}

export function FilterActions({ filter, matchCount, onSolve }: FilterActionsProps): ReactNode {
  const { t } = useTranslation();
  const selectAll = useSelectAll(filter);

  return (
    <>
      <Banner message={selectAll.message} />
      <ButtonPair
        other={{ label: t('archive.selectAll'), onPress: selectAll.run }}
        main={{ label: t('common.solveCount', { count: matchCount }), onPress: onSolve }}
      />
    </>
  );
}
