import type { ReactNode } from 'react';
import { hasUnsavedWork } from '@/application/draft/draft-store';
import { shownPageId } from '@/application/draft/whole-pages';
import { Column, Screen } from '@/shared/components/layout/screen';
import { TopBar } from '@/shared/components/navigation/top-bar';
import { useLeaveGuard } from '@/shared/components/navigation/use-leave-guard';
import { LoadingScreen } from '@/shared/components/status/loading-screen';
import { useTranslation } from '@/shared/i18n/use-translation';
import { useDraft, useDraftQuestion, useDraftStore } from '../draft/draft-context';
import { useLabelChoices } from '../labels/use-choices';
import { PageStep } from '../pages/page-step';
import { FirstSourceChoice } from '../photo/first-source-choice';
import { PickProvider } from '../photo/pick-provider';
import { KeepDraftSheet } from './keep-draft-sheet';
import { QuestionStep } from './question-step';

/** The first source, then any whole pages, then the questions. The draft says which step it is at. */
export function QuestionFormScreen(): ReactNode {
  const { t } = useTranslation();
  const isNew = useDraftStore().kind === 'new';
  useLeaveGuard(useDraft(hasUnsavedWork) && !isNew, t('draft.leaveEdit'));

  return (
    <PickProvider>
      <CurrentStep />
      {isNew && <KeepDraftSheet />}
    </PickProvider>
  );
}

function CurrentStep(): ReactNode {
  const { t } = useTranslation();
  const pageId = useDraft(shownPageId);
  const question = useDraftQuestion(useDraft((draft) => draft.openQuestionId));
  const choices = useLabelChoices();

  if (!choices.data) return <LoadingScreen query={choices} />;
  if (pageId !== null) return <PageStep pageId={pageId} subjects={choices.data.subjects} />;
  if (question) return <QuestionStep question={question} choices={choices.data} />;
  return (
    <Screen topBar={<TopBar exit="close" title={t('draft.addTitle')} />}>
      <Column>
        <FirstSourceChoice />
      </Column>
    </Screen>
  );
}
