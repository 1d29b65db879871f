import { corners, sizes, space } from '@ramak/tokens';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { questionListHref } from '@/application/questions/links';
import { Touchable } from '@/shared/components/controls/touchable';
import { Icon } from '@/shared/components/display/icon';
import { ProgressTrack } from '@/shared/components/display/linear-progress';
import { SubjectDot } from '@/shared/components/display/subject-dot';
import { Text } from '@/shared/components/display/text';
import { useTranslation } from '@/shared/i18n/use-translation';
import type { Tally, TopicTally } from './week-report';

export function TallyRows({
  tallies,
  nameLines,
}: {
  tallies: Tally[];
  nameLines?: number;
}): ReactNode {
  return tallies.map((tally, index) => (
    <View key={index} accessible aria-label={`${tally.name}: ${tally.count}`} style={styles.tally}>
      <TallyBar tally={tally} among={tallies} nameLines={nameLines} />
    </View>
  ));
}

/** Each row opens the week's questions on its topic. */
export function TopicRows({ topics }: { topics: TopicTally[] }): ReactNode {
  const { t } = useTranslation();

  return topics.map((topic) => {
    const questions = t('common.questions', { count: topic.questionCount });
    return (
      <Touchable
        key={topic.name}
        label={`${topic.name}: ${t('report.misses', { count: topic.count })}, ${questions}`}
        onPress={() => router.navigate(questionListHref(topic.name, topic.filter))}
        style={[styles.tally, styles.link]}
      >
        <TallyBar tally={topic} among={topics} />
        <View style={styles.questions}>
          <Text kind="tag" color="accent">
            {questions}
          </Text>
          <Icon name="forward" color="accent" size={sizes.smallIcon} />
        </View>
      </Touchable>
    );
  });
}

interface TallyBarProps {
  tally: Tally;
  /** The largest of these has a full bar. */
  among: Tally[];
  nameLines?: number;
}

function TallyBar({
  tally: { name, count, subjectId },
  among,
  nameLines,
}: TallyBarProps): ReactNode {
  return (
    <>
      <View style={styles.words}>
        {subjectId !== undefined && <SubjectDot subjectId={subjectId} />}
        <Text kind="small" numberOfLines={nameLines} style={styles.name}>
          {name}
        </Text>
        <Text kind="count" color="textMuted">
          {count}
        </Text>
      </View>
      <ProgressTrack done={count} total={Math.max(...among.map((other) => other.count))} />
    </>
  );
}

const styles = StyleSheet.create({
  tally: { gap: space.s4 },
  link: {
    minHeight: sizes.target,
    margin: -space.s4,
    padding: space.s4,
    borderRadius: corners.badge,
  },
  words: { flexDirection: 'row', alignItems: 'center', gap: space.s8 },
  name: { flex: 1 },
  questions: { flexDirection: 'row', alignItems: 'center' },
});
