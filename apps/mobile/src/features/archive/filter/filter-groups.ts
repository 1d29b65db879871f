import { useMemo } from 'react';
import { withNoReason } from '@/application/labels/read-labels';
import { nameOptions, topicOptions } from '@/application/questions/filter-options';
import { togglesOf, type Toggle } from '@/shared/components/controls/toggle-chips';
import { STAGES } from '@/shared/core/question';
import type { QuestionFilter } from '@/shared/core/question-filter';
import { useTranslation } from '@/shared/i18n/use-translation';
import type { ArchiveOverview } from '../list/archive-overview';

const FLAGS = [
  ['wasMissedLastTime', 'archive.missedLastTime'],
  ['isOftenMissed', 'archive.oftenMissed'],
  ['isToAsk', 'common.toAsk'],
] as const;

export interface FilterGroup {
  title: string;
  toggles: Toggle[];
}

/** The parts of the filter sheet, without those that have nothing to offer. */
export function useFilterGroups(
  { topics, sources, reasons }: ArchiveOverview,
  filter: QuestionFilter,
  onChange: (filter: QuestionFilter) => void,
): FilterGroup[] {
  const { t, language } = useTranslation();
  // Sorting hundreds of names is too slow to repeat for each letter of a search.
  const options = useMemo(
    () => ({
      topics: topicOptions(topics, filter.subjectId, language),
      stages: STAGES.map((stage) => ({ value: stage, label: t(`common.${stage}`) })),
      reasons: withNoReason(reasons, t).map(({ id, name }) => ({ value: id, label: name })),
      sources: nameOptions(sources, language),
    }),
    [topics, sources, reasons, filter.subjectId, language, t],
  );

  function change(part: Partial<QuestionFilter>): void {
    onChange({ ...filter, ...part });
  }

  const groups = [
    {
      title: t('common.topic'),
      toggles: togglesOf(options.topics, filter.topics, (chosen) => change({ topics: chosen })),
    },
    {
      title: t('archive.only'),
      toggles: FLAGS.map(([flag, label]) => ({
        key: flag,
        label: t(label),
        isFolded: false,
        isOn: filter[flag],
        onPress: () => change({ [flag]: !filter[flag] }),
      })),
    },
    {
      title: t('archive.stage'),
      toggles: togglesOf(options.stages, filter.stages, (chosen) => change({ stages: chosen })),
    },
    {
      title: t('common.reason'),
      toggles: togglesOf(options.reasons, filter.reasonIds, (ids) => change({ reasonIds: ids })),
    },
    {
      title: t('common.source'),
      toggles: togglesOf(options.sources, filter.sources, (chosen) => change({ sources: chosen })),
    },
  ];
  return groups.filter(({ toggles }) => toggles.length > 0);
}

export function togglesThatAreOn(groups: FilterGroup[]): Toggle[] {
  return groups.flatMap(({ toggles }) => toggles.filter(({ isOn }) => isOn));
}
