import { space } from '@ramak/tokens';
import { useRef, useState, type ReactNode } from 'react';
import { FlatList, Keyboard, StyleSheet } from 'react-native';
import { readLabels } from '@/application/labels/read-labels';
import { useDatabaseQuery } from '@/application/queries/use-database-query';
import { Button } from '@/shared/components/controls/button';
import { Column, Screen, useColumnStyle } from '@/shared/components/layout/screen';
import { TopBar } from '@/shared/components/navigation/top-bar';
import { useLeaveGuard } from '@/shared/components/navigation/use-leave-guard';
import { Banner } from '@/shared/components/status/banner';
import { NotLoaded } from '@/shared/components/status/loaded';
import { findNameProblem, isTooLong, TEXT_LIMITS } from '@/shared/core/text';
import { useTranslation } from '@/shared/i18n/use-translation';
import { hasUnsavedWork, type DraftItem } from '../draft/draft';
import { useDraft } from '../draft/draft-context';
import { DraftStrip } from './draft-strip';
import { FirstSourceChoice } from './first-source-choice';
import { QuestionCard } from './question-card';
import { ReasonField } from './reason-field';
import { SubjectField } from './subject-field';
import { TopicField } from './topic-field';
import { useSaveDraft } from './use-save-draft';

export function QuestionFormScreen(): ReactNode {
  const { t, language } = useTranslation();
  const column = useColumnStyle();
  const draft = useDraft((state) => state);
  const query = useDatabaseQuery('labels', readLabels, [language]);
  const list = useRef<FlatList<DraftItem>>(null);
  const [wasSubmitted, setWasSubmitted] = useState(false);

  const labels = query.data;
  const isNew = draft.questionId === null;
  const hasPhotos = draft.items.length > 0;
  const savableCount = draft.items.filter(({ photo }) => photo.problem === null).length;

  const guard = useLeaveGuard(
    hasUnsavedWork(draft),
    t(isNew ? 'draft.leaveNew' : 'draft.leaveEdit'),
  );
  const save = useSaveDraft(guard.allowLeaving);

  function submit(): void {
    setWasSubmitted(true);
    if (
      findNameProblem(draft.subject, TEXT_LIMITS.subject) ||
      isTooLong(draft.topic, TEXT_LIMITS.topic)
    ) {
      list.current?.scrollToOffset({ offset: 0 });
      return;
    }
    Keyboard.dismiss();
    save.run();
  }

  return (
    <Screen
      topBar={<TopBar exit="close" title={t(isNew ? 'draft.addTitle' : 'draft.editTitle')} />}
      actions={
        hasPhotos && (
          <>
            <Banner message={save.message} />
            <Button
              label={
                isNew
                  ? t('draft.save', { count: Math.max(1, savableCount) })
                  : t('draft.saveChanges')
              }
              disabled={savableCount === 0}
              isBusy={save.isBusy}
              onPress={submit}
            />
          </>
        )
      }
    >
      {hasPhotos && labels ? (
        <FlatList
          ref={list}
          data={draft.items}
          keyExtractor={({ key }) => String(key)}
          keyboardShouldPersistTaps="handled"
          // Android would detach a focused field that the keyboard pushes out of view.
          removeClippedSubviews={false}
          contentContainerStyle={column}
          ListHeaderComponentStyle={styles.sharedFields}
          ListHeaderComponent={
            <>
              <DraftStrip canAdd={isNew} />
              <SubjectField subjects={labels.subjects} isRequiredNow={wasSubmitted} />
              <TopicField />
              <ReasonField reasons={labels.reasons} />
            </>
          }
          renderItem={({ item, index }) => (
            <QuestionCard
              item={item}
              number={index + 1}
              isNew={isNew}
              isOneOfMany={draft.items.length > 1}
              reasons={labels.reasons}
            />
          )}
        />
      ) : (
        <Column>
          {hasPhotos ? <NotLoaded query={query} skeleton={[72, 160, 72]} /> : <FirstSourceChoice />}
        </Column>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  sharedFields: { gap: space.s20, marginBottom: space.s12 },
});
