import { space } from '@ramak/tokens';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { listIdsToSolve } from '@/application/progress/row-quiz';
import { SolvableRow, StandingRow } from '@/application/progress/standing-row';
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

  function topicRow(row: TopicProgress): ReactNode {
    const { topic, standing } = row;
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
    return <SolvableRow key={topic ?? ''} name={name} hasBar row={row} onSolve={solve.run} />;
  }

  return (
    <>
      <Banner message={solve.message} />
      <RowGroup>
        <SolvableRow
          name={subject.name}
          subjectId={subject.id}
          hasBar
          row={subject}
          onSolve={solve.run}
        />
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
