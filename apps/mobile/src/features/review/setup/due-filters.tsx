import type { ReactNode } from 'react';
import { withNoReason } from '@/application/labels/read-labels';
import { EVERYTHING_DUE, type DueFilter } from '@/infrastructure/database/due-questions';
import { Chip, ChipWrap } from '@/shared/components/controls/chip';
import { SubjectFilter } from '@/shared/components/controls/subject-filter';
import { Section } from '@/shared/components/layout/section';
import { countIn } from '@/shared/core/labels';
import { toggled } from '@/shared/core/lists';
import { useTranslation } from '@/shared/i18n/use-translation';
import type { ReviewOverview } from './review-overview';

const QUIZ_SIZES = [10, 20];

interface DueFiltersProps {
  overview: ReviewOverview;
  filter: DueFilter;
  onChange: (filter: DueFilter) => void;
}

export function DueFilters({
  overview: { dueGroups, subjects, reasons },
  filter,
  onChange,
}: DueFiltersProps): ReactNode {
  const { t } = useTranslation();
  const { subjectId, reasonIds } = filter;
  const quizSizes = QUIZ_SIZES.filter((size) => size < countIn(dueGroups, EVERYTHING_DUE));
  const dueSubjects = subjects.filter(({ id }) =>
    dueGroups.some((group) => group.subjectId === id),
  );

  return (
    <>
      {quizSizes.length > 0 && (
        <Section title={t('review.portion')}>
          <ChipWrap>
            {[null, ...quizSizes].map((limit) => (
              <Chip
                key={limit}
                label={limit === null ? t('review.allDue') : String(limit)}
                isOn={filter.limit === limit}
                onPress={() => onChange({ ...filter, limit })}
              />
            ))}
          </ChipWrap>
        </Section>
      )}
      {quizSizes.length > 0 && dueSubjects.length > 1 && (
        <Section title={t('common.subject')}>
          <SubjectFilter
            subjects={dueSubjects}
            subjectId={subjectId}
            onChange={(id) => onChange({ ...filter, subjectId: id })}
          />
        </Section>
      )}
      <Section title={t('common.reason')}>
        <ChipWrap>
          <Chip
            label={t('common.all')}
            count={countIn(dueGroups, { subjectId, reasonIds: [] })}
            isOn={reasonIds.length === 0}
            onPress={() => onChange({ ...filter, reasonIds: [] })}
          />
          {withNoReason(reasons, t).map(({ id, name }) => {
            const count = countIn(dueGroups, { subjectId, reasonIds: [id] });
            const isOn = reasonIds.includes(id);
            return (
              <Chip
                key={id}
                label={name}
                count={count}
                isOn={isOn}
                disabled={count === 0 && !isOn}
                onPress={() => onChange({ ...filter, reasonIds: toggled(reasonIds, id) })}
              />
            );
          })}
        </ChipWrap>
      </Section>
    </>
  );
}
