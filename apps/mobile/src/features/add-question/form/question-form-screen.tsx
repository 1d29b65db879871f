import { space } from '@ramak/tokens';
import { useRef, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { hasUnsavedWork } from '@/application/draft/draft-store';
import { readLabels } from '@/application/labels/read-labels';
import { useDatabaseQuery } from '@/application/queries/use-database-query';
import { Column, Screen, useColumnStyle } from '@/shared/components/layout/screen';
import { TopBar } from '@/shared/components/navigation/top-bar';
import { useLeaveGuard } from '@/shared/components/navigation/use-leave-guard';
import { NotLoaded } from '@/shared/components/status/loaded';
import { findNameProblem, isTooLong, TEXT_LIMITS } from '@/shared/core/text';
import { useTranslation } from '@/shared/i18n/use-translation';
import { useDraft, useDraftStore } from '../draft/draft-context';
import { DraftStrip } from './draft-strip';
import { FirstSourceChoice } from './first-source-choice';
import { KeepDraftSheet } from './keep-draft-sheet';
import { QuestionCard } from './question-card';
import { ReasonField } from './reason-field';
import { SaveBar } from './save-bar';
import { SubjectField } from './subject-field';
import { TopicField } from './topic-field';

export function QuestionFormScreen(): ReactNode {
  const { t, language } = useTranslation();
  const column = useColumnStyle();
  const store = useDraftStore();
  const questionIds = useDraft((state) => state.questionIds);
  const query = useDatabaseQuery('labels', readLabels, [language]);
  const list = useRef<FlatList<number>>(null);
  const [wasSubmitted, setWasSubmitted] = useState(false);

  const labels = query.data;
  const isNew = store.kind === 'new';
  const hasPhotos = questionIds.length > 0;

  useLeaveGuard(useDraft(hasUnsavedWork) && !isNew, t('draft.leaveEdit'));

  function checkFields(): boolean {
    const { subject, topic } = store.state.getState();
    const areValid =
      !findNameProblem(subject, TEXT_LIMITS.subject) && !isTooLong(topic, TEXT_LIMITS.topic);
    setWasSubmitted(true);
    if (!areValid) list.current?.scrollToOffset({ offset: 0 });
    return areValid;
  }

  return (
    <Screen
      topBar={<TopBar exit="close" title={t(isNew ? 'draft.addTitle' : 'draft.editTitle')} />}
      actions={hasPhotos && <SaveBar checkFields={checkFields} />}
    >
      {hasPhotos && labels ? (
        <FlatList
          ref={list}
          data={questionIds}
          keyExtractor={String}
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
              questionId={item}
              number={index + 1}
              isNew={isNew}
              isOneOfMany={questionIds.length > 1}
              reasons={labels.reasons}
            />
          )}
        />
      ) : (
        <Column>
          {hasPhotos ? <NotLoaded query={query} skeleton={[72, 160, 72]} /> : <FirstSourceChoice />}
        </Column>
      )}
      {isNew && <KeepDraftSheet />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  sharedFields: { gap: space.s20, marginBottom: space.s12 },
});
