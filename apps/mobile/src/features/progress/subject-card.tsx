import { space } from '@ramak/tokens';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { listIdsToSolve } from '@/application/progress/row-quiz';
import { SolveButton, StandingRow } from '@/application/progress/standing-row';
import { questionListHref } from '@/application/questions/links';
import { useSolveSet } from '@/application/questions/use-solve-set';
import { Button } from '@/shared/components/controls/button';
import { RowGroup } from '@/shared/components/controls/list-row';
import { RoundButton } from '@/shared/components/controls/round-button';
import { Banner } from '@/shared/components/status/banner';
import { useTranslation } from '@/shared/i18n/use-translation';
import type { SubjectProgress, TopicProgress } from './progress-overview';

const TOPICS_AT_FIRST = 4;

interface SubjectCardProps {
  subject: SubjectProgress;
  /** While topics are being renamed, a topic's row calls this and opens nothing. */
  onRename: ((topic: string) => void) | null;
}

export function SubjectCard({ subject, onRename }: SubjectCardProps): ReactNode {
  const { t } = useTranslation();
  const solve = useSolveSet(listIdsToSolve);
  const [isExpanded, setIsExpanded] = useState(false);
  const shownTopics = isExpanded ? subject.topics : subject.topics.slice(0, TOPICS_AT_FIRST);
  const moreCount = subject.topics.length - TOPICS_AT_FIRST;

  function topicRow({ topic, standing, filter }: TopicProgress): ReactNode {
    const name = topic ?? t('common.noTopic');
    if (onRename && topic !== null) {
      return (
        <StandingRow
          key={topic}
          name={name}
          standing={standing}
          hasBar
          onPress={() => onRename(topic)}
        >
          <RoundButton
            icon="edit"
            label={t('progress.renameNamed', { name })}
            onPress={() => onRename(topic)}
          />
        </StandingRow>
      );
    }
    return (
      <StandingRow
        key={topic ?? ''}
        name={name}
        standing={standing}
        hasBar
        onPress={() => router.navigate(questionListHref(name, filter))}
      >
        <SolveButton
          name={name}
          standing={standing}
          onPress={() => solve.run({ standing, filter })}
        />
      </StandingRow>
    );
  }

  return (
    <>
      <Banner message={solve.message} />
      <RowGroup>
        <StandingRow
          name={subject.name}
          subjectId={subject.id}
          standing={subject.standing}
          hasBar
          onPress={() => router.navigate(questionListHref(subject.name, subject.filter))}
        >
          <SolveButton
            name={subject.name}
            standing={subject.standing}
            onPress={() => solve.run(subject)}
          />
        </StandingRow>
        {shownTopics.length > 0 && <View style={styles.topics}>{shownTopics.map(topicRow)}</View>}
        {moreCount > 0 && (
          <Button
            kind="plain"
            label={
              isExpanded
                ? t('progress.fewerTopics')
                : t('progress.moreTopics', { count: moreCount })
            }
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  topics: { paddingLeft: space.s16 },
});
