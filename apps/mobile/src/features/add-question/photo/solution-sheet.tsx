import type { ReactNode } from 'react';
import { removeSolution } from '@/application/draft/change-draft';
import { ToolButton, ToolRow } from '@/shared/components/controls/tool-button';
import { Sheet } from '@/shared/components/overlays/sheet';
import type { Overlay } from '@/shared/components/overlays/use-overlay';
import type { DraftQuestion } from '@/shared/core/draft/records';
import { useTranslation } from '@/shared/i18n/use-translation';
import { useDraftStore } from '../draft/draft-context';
import { openEditor } from '../editor/open-editor';
import { LookChoice } from './look-sheet';

interface SolutionSheetProps {
  overlay: Overlay;
  question: DraftQuestion;
  onReplace: () => void;
}

/** What can be done with a solution photo that the question has. */
export function SolutionSheet({ overlay, question, onReplace }: SolutionSheetProps): ReactNode {
  const { t } = useTranslation();
  const store = useDraftStore();
  const { id, solutionId } = question;
  if (solutionId === null) return null;

  return (
    <Sheet overlay={overlay} title={t('common.solutionPhoto')}>
      <LookChoice question={question} slot="solutionId" />
      <ToolRow>
        <ToolButton
          icon="crop"
          caption={t('draft.cropOrRotate')}
          onPress={() => overlay.closeThen(() => openEditor(solutionId, 'crop'))}
        />
        <ToolButton
          icon="photo"
          caption={t('draft.replace')}
          spokenLabel={t('draft.replaceSolution')}
          onPress={() => overlay.closeThen(onReplace)}
        />
        <ToolButton
          icon="delete"
          caption={t('common.remove')}
          spokenLabel={t('draft.removeSolution')}
          onPress={() => overlay.closeThen(() => removeSolution(store, id))}
        />
      </ToolRow>
    </Sheet>
  );
}
