import { useApp } from '@/application/app';
import { editPage, questionsRemovedBy } from '@/application/draft/edit-page';
import { useConfirm } from '@/shared/components/dialogs/use-confirm';
import { isFilledIn, type PageEdit } from '@/shared/core/draft/records';
import { useTranslation } from '@/shared/i18n/use-translation';
import { useDraftStore } from '../draft/draft-context';

/** Applies an edit, after asking if it would remove a filled-in question. Resolves with whether it did. */
export function useApplyEdit(): (pageId: number, edit: PageEdit) => Promise<boolean> {
  const app = useApp();
  const { t } = useTranslation();
  const store = useDraftStore();
  const confirm = useConfirm();

  return async (pageId, edit) => {
    const removed = questionsRemovedBy(store, pageId, edit);
    const warning = {
      title: t('editor.removeTitle', { count: removed.length }),
      message: t('editor.removeMessage'),
      confirmLabel: t('common.remove'),
    };
    if (removed.some(isFilledIn) && !(await confirm(warning))) return false;

    editPage(app, store, pageId, edit);
    return true;
  };
}
