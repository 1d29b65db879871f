import { space } from '@ramak/tokens';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { StageLegend } from '@/application/progress/stage-bar';
import { Button } from '@/shared/components/controls/button';
import { Note, Text } from '@/shared/components/display/text';
import { Sheet } from '@/shared/components/overlays/sheet';
import { useOverlay } from '@/shared/components/overlays/use-overlay';
import { useTranslation } from '@/shared/i18n/use-translation';
import type { Range, SubjectProgress } from './progress-overview';
import { SubjectCard } from './subject-card';
import { TopicForm, type SubjectTopic } from './topic-form';

export function SubjectList({
  subjects,
  range,
}: {
  subjects: SubjectProgress[];
  range: Range;
}): ReactNode {
  const { t } = useTranslation();
  const sheet = useOverlay();
  const [isRenaming, setIsRenaming] = useState(false);
  const [chosen, setChosen] = useState<SubjectTopic | null>(null);
  const hasTopics = subjects.some(({ topics }) => topics.length > 0);

  function rename(topic: SubjectTopic): void {
    setChosen(topic);
    sheet.open();
  }

  return (
    <>
      <View style={styles.head}>
        <Text kind="overline" color="textHint" role="heading" style={styles.title}>
          {t('progress.bySubject')}
        </Text>
        {hasTopics && (
          <Button
            kind="plain"
            label={t(isRenaming ? 'common.done' : 'common.edit')}
            onPress={() => setIsRenaming(!isRenaming)}
          />
        )}
      </View>
      {isRenaming && <Note>{t('progress.renameHint')}</Note>}
      {!isRenaming && range === 'recent' && <Note>{t('progress.recentScope')}</Note>}
      <StageLegend />
      {subjects.map((subject) => (
        <SubjectCard
          key={subject.id}
          subject={subject}
          onRename={isRenaming ? (topic) => rename({ subject, topic }) : null}
        />
      ))}

      <Sheet overlay={sheet} title={t('progress.renameTopic')}>
        {chosen && <TopicForm {...chosen} onSaved={sheet.close} />}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'center', marginBottom: -space.s12 },
  title: { flex: 1, paddingVertical: space.s16 },
});
