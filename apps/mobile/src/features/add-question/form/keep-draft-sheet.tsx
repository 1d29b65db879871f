import { useNavigationContainerRef } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useRef, type ReactNode } from 'react';
import { useApp } from '@/application/app';
import { discardDraft, keepDraft } from '@/application/draft/close-draft';
import { hasUnsavedWork } from '@/application/draft/draft-store';
import { failWith } from '@/application/errors/failure';
import { useAction } from '@/application/hooks/use-action';
import { ListRow, RowGroup } from '@/shared/components/controls/list-row';
import { Sheet } from '@/shared/components/overlays/sheet';
import { useOverlay } from '@/shared/components/overlays/use-overlay';
import { Banner } from '@/shared/components/status/banner';
import { useTranslation } from '@/shared/i18n/use-translation';
import { useDraft, useDraftStore } from '../draft/draft-context';

/** Opens when a form with new questions is closed, by its own button or the system's. */
export function KeepDraftSheet(): ReactNode {
  const app = useApp();
  const { t } = useTranslation();
  const store = useDraftStore();
  const navigation = useNavigationContainerRef();
  const isAdding = useDraft((draft) => draft.addingCount > 0);
  const sheet = useOverlay();
  const leaveAction = useRef<NavigationAction>(null);

  const leave = useAction(
    'close draft',
    async (choice: 'keep' | 'discard') => {
      if (choice === 'keep') await keepDraft(store).catch(failWith('draft.notKept'));
      else await discardDraft(app, store);
      await sheet.close();
      if (leaveAction.current) navigation.dispatch(leaveAction.current);
    },
    'draft.notDiscarded',
  );

  usePreventRemove(useDraft(hasUnsavedWork), ({ data }) => {
    leaveAction.current = data.action;
    leave.clearMessage();
    sheet.open();
  });

  return (
    <Sheet overlay={sheet} title={t('common.leaveTitle')}>
      <RowGroup>
        <ListRow
          icon="clock"
          label={t('draft.keep')}
          detail={t('draft.keepHint')}
          onPress={() => leave.run('keep')}
        />
        <ListRow
          isDestructive
          icon="delete"
          label={t('draft.discard')}
          detail={t('draft.leaveNew')}
          onPress={() => leave.run('discard')}
        />
      </RowGroup>
      <Banner kind="info" message={isAdding ? t('draft.fetching') : null} />
      <Banner message={leave.message} />
    </Sheet>
  );
}
