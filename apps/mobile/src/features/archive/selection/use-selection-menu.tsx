import { useState } from 'react';
import { useApp } from '@/application/app';
import { useAction } from '@/application/hooks/use-action';
import { moveToSubject, relabelQuestions } from '@/application/questions/relabel-questions';
import { deleteQuestions } from '@/application/questions/save-questions';
import { useSelection } from '@/application/questions/selection';
import {
  countMatchesAmong,
  type SubjectMatches,
} from '@/infrastructure/database/queries/question-search';
import {
  countLostLabels,
  type LabelChanges,
} from '@/infrastructure/database/tables/question-labels';
import { useConfirm } from '@/shared/components/dialogs/use-confirm';
import { useToast } from '@/shared/components/overlays/toast';
import { useOverlay, type Overlay } from '@/shared/components/overlays/use-overlay';
import type { QuestionFilter } from '@/shared/core/question-filter';
import { useTranslation } from '@/shared/i18n/use-translation';
import { deleteWarning } from '../delete-warning';
import { SelectionSummary } from './selection-summary';

type LabelKind = 'topic' | 'reason' | 'source';

export interface SelectionMenu {
  overlay: Overlay;
  /** The selection's subjects when the menu last opened. */
  subjects: SubjectMatches[];
  /** Why the menu or one of its actions failed. */
  message: string | null;
  open: () => void;
  relabel: (kind: LabelKind, changes: LabelChanges) => void;
  move: (subject: string) => void;
  remove: () => void;
}

/** What Options does to the selected questions. Each action ends the selection. */
export function useSelectionMenu(ids: number[], filter: QuestionFilter): SelectionMenu {
  const app = useApp();
  const { t } = useTranslation();
  const toast = useToast();
  const confirm = useConfirm();
  const overlay = useOverlay();
  const stop = useSelection((selection) => selection.stop);
  const [subjects, setSubjects] = useState<SubjectMatches[]>([]);
  const count = ids.length;
  const details = <SelectionSummary subjects={subjects} />;

  const open = useAction(
    'describe selection',
    async () => {
      setSubjects(await countMatchesAmong(app.database, ids, filter));
      overlay.open();
    },
    'failure.notLoaded',
  );

  const relabel = useAction('relabel questions', async (kind: LabelKind, changes: LabelChanges) => {
    const lostCount = await countLostLabels(app.database, ids, changes);
    const warning = {
      title: t(`archive.${kind}Loss`, { count: lostCount }),
      message: t('archive.cannotUndo'),
      confirmLabel: t('archive.goOn'),
      details,
    };
    if (lostCount > 0 && !(await confirm(warning))) return;
    await relabelQuestions(app, ids, changes);
    toast(t('archive.updated', { count }));
    stop();
  });

  const move = useAction('move questions', async (subject: string) => {
    await moveToSubject(app, ids, subject);
    toast(t('archive.moved', { count }));
    stop();
  });

  const remove = useAction('delete questions', async () => {
    if (!(await confirm({ ...deleteWarning(count, t), details }))) return;
    await deleteQuestions(app, ids);
    toast(t('archive.deleted', { count }));
  });

  return {
    overlay,
    subjects,
    message: open.message ?? relabel.message ?? move.message ?? remove.message,
    open: open.run,
    relabel: relabel.run,
    move: move.run,
    remove: remove.run,
  };
}
