import { space } from '@ramak/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { topicOptions } from '@/application/questions/filter-options';
import { Chip, ChipWrap } from '@/shared/components/controls/chip';
import { RowGroup, SwitchRow } from '@/shared/components/controls/list-row';
import { Field } from '@/shared/components/controls/text-field';
import { ToggleChips, togglesOf } from '@/shared/components/controls/toggle-chips';
import { SubjectDot } from '@/shared/components/display/subject-dot';
import { EVERY_QUESTION } from '@/shared/core/question-filter';
import { useTranslation } from '@/shared/i18n/use-translation';
import type { StudyOverview } from './study-overview';
import type { StudyPlan } from './study-plan';

const PORTIONS = [10, 20, 40];

interface StudyChoicesProps {
  overview: StudyOverview;
  plan: StudyPlan;
  /** How many questions the plan's subject and topics have. */
  matchCount: number;
  onChange: (plan: StudyPlan) => void;
}

/** The subject, then each choice that would make a difference to its questions. */
export function StudyChoices({
  overview,
  plan,
  matchCount,
  onChange,
}: StudyChoicesProps): ReactNode {
  const { t, language } = useTranslation();
  const { filter, portion, isShuffled } = plan;
  const portions = PORTIONS.filter((size) => size < matchCount);
  const topicToggles = togglesOf(
    topicOptions(overview.topics, filter.subjectId, language),
    filter.topics,
    (topics) => onChange({ ...plan, filter: { ...filter, topics } }),
  );

  return (
    <View style={styles.fields}>
      <Field label={t('common.subject')}>
        <ChipWrap>
          {overview.subjects.map(({ id, name, count }) => (
            <Chip
              key={id}
              label={name}
              count={count}
              marker={<SubjectDot subjectId={id} />}
              isOn={id === filter.subjectId}
              onPress={() => onChange({ ...plan, filter: { ...EVERY_QUESTION, subjectId: id } })}
            />
          ))}
        </ChipWrap>
      </Field>

      {topicToggles.length > 1 && (
        <Field label={t('freeStudy.topics')}>
          <ToggleChips key={filter.subjectId} toggles={topicToggles} />
        </Field>
      )}

      {portions.length > 0 && (
        <Field label={t('freeStudy.size')}>
          <ChipWrap>
            <Chip
              label={t('common.all')}
              isOn={portion === null || !portions.includes(portion)}
              onPress={() => onChange({ ...plan, portion: null })}
            />
            {portions.map((size) => (
              <Chip
                key={size}
                label={String(size)}
                isOn={size === portion}
                onPress={() => onChange({ ...plan, portion: size })}
              />
            ))}
          </ChipWrap>
        </Field>
      )}

      {matchCount > 1 && (
        <RowGroup>
          <SwitchRow
            label={t('freeStudy.shuffle')}
            detail={t('freeStudy.usualOrder')}
            isOn={isShuffled}
            onChange={(isOn) => onChange({ ...plan, isShuffled: isOn })}
          />
        </RowGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: space.s20, marginTop: space.s8 },
});
