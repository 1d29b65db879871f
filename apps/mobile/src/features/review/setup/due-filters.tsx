import type { ReactNode } from 'react';
import { withNoReason } from '@/application/labels/read-labels';
import { EVERYTHING_DUE, type DueFilter } from '@/infrastructure/database/queries/due-questions';
import { Chip, ChipWrap } from '@/shared/components/controls/chip';
import { SubjectDot } from '@/shared/components/display/subject-dot';
import { HorizontalList } from '@/shared/components/layout/horizontal-list';
import { Section } from '@/shared/components/layout/section';
import { toggled } from '@/shared/core/lists';
import { useTranslation } from '@/shared/i18n/use-translation';
import { countDueIn, type ReviewOverview } from './review-overview';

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
  const { subjectIds, reasonIds } = filter;
  const dueCount = countDueIn(dueGroups, EVERYTHING_DUE);
  const quizSizes = QUIZ_SIZES.filter((size) => size < dueCount);
  // A portion that was carried over can be more than is left.
  const portion = filter.limit !== null && filter.limit < dueCount ? filter.limit : null;
  const dueSubjects = subjects.filter(
    ({ id }) => subjectIds.includes(id) || dueGroups.some((group) => group.subjectId === id),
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
                isOn={portion === limit}
                onPress={() => onChange({ ...filter, limit })}
              />
            ))}
          </ChipWrap>
        </Section>
      )}
      {dueSubjects.length > 1 && (
        <Section title={t('common.subject')}>
          <HorizontalList>
            <Chip
              label={t('common.allSubjects')}
              count={countDueIn(dueGroups, { subjectIds: [], reasonIds })}
              isOn={subjectIds.length === 0}
              onPress={() => onChange({ ...filter, subjectIds: [] })}
            />
            {dueSubjects.map(({ id, name }) => (
              <Chip
                key={id}
                label={name}
                marker={<SubjectDot subjectId={id} />}
                count={countDueIn(dueGroups, { subjectIds: [id], reasonIds })}
                isOn={subjectIds.includes(id)}
                onPress={() => onChange({ ...filter, subjectIds: toggled(subjectIds, id) })}
              />
            ))}
          </HorizontalList>
        </Section>
      )}
      <Section title={t('common.reason')}>
        <ChipWrap>
          <Chip
            label={t('common.all')}
            count={countDueIn(dueGroups, { subjectIds, reasonIds: [] })}
            isOn={reasonIds.length === 0}
            onPress={() => onChange({ ...filter, reasonIds: [] })}
          />
          {withNoReason(reasons, t).map(({ id, name }) => {
            const count = countDueIn(dueGroups, { subjectIds, reasonIds: [id] });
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
