import { useQuery } from '@tanstack/react-query';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useApp } from '@/application/app';
import { groupsAfter } from '@/application/draft/edit-page';
import { prepareWaitingPhotos } from '@/application/draft/prepare-photos';
import { viewPage } from '@/application/draft/scan-photos';
import { useAction } from '@/application/hooks/use-action';
import { Button } from '@/shared/components/controls/button';
import { Screen } from '@/shared/components/layout/screen';
import { TopBar } from '@/shared/components/navigation/top-bar';
import { useLeave } from '@/shared/components/navigation/use-leave';
import { useLeaveGuard } from '@/shared/components/navigation/use-leave-guard';
import { Banner } from '@/shared/components/status/banner';
import { LoadingScreen } from '@/shared/components/status/loading-screen';
import type { DraftPhoto } from '@/shared/core/draft/records';
import { parseId } from '@/shared/core/route-params';
import { useTranslation } from '@/shared/i18n/use-translation';
import { SchemeContext } from '@/shared/theme/colors';
import { useDraftStore } from '../draft/draft-context';
import { cleared, editOf, TOOLS, type Tool } from './markup';
import { openPage, type OpenedPage } from './open-page';
import { PageEditor } from './page-editor';
import { useApplyEdit } from './use-apply-edit';

export function EditorScreen(): ReactNode {
  const store = useDraftStore();
  const params = useLocalSearchParams();
  const photoId = parseId(params.photoId);
  // Read once, since the edit may replace the photo that the editor was opened from.
  const [photo] = useState(() => (photoId === null ? undefined : store.photos.find(photoId)));
  if (!photo) return <Redirect href="/" />;

  return (
    <SchemeContext value="dark">
      <PageLoader photo={photo} tool={TOOLS.find((name) => name === params.tool) ?? 'crop'} />
    </SchemeContext>
  );
}

/** Only a saved solution has no preview yet. */
function PageLoader({ photo, tool }: { photo: DraftPhoto; tool: Tool }): ReactNode {
  const app = useApp();
  const store = useDraftStore();
  const query = useQuery({
    queryKey: ['page to edit', photo.id, tool],
    async queryFn() {
      // Cleaning may be about to straighten a saved photo, and so move its covers.
      if (store.kind === 'edit') await prepareWaitingPhotos(app, store);
      const page = store.pages.get(photo.pageId);
      const view = page.preview
        ? { preview: page.preview }
        : await viewPage(app, store, page, photo.look);
      return openPage(store, { ...page, ...view }, { tool, look: photo.look, parts: photo.parts });
    },
  });
  return query.data ? <PhotoEditor opened={query.data} /> : <LoadingScreen query={query} />;
}

function PhotoEditor({ opened }: { opened: OpenedPage }): ReactNode {
  const { t } = useTranslation();
  const store = useDraftStore();
  const leave = useLeave();
  const applyEdit = useApplyEdit();
  const { markup, past, tool, commit } = useStore(opened.editorStore);
  const guard = useLeaveGuard(past.length > 0, t('editor.leaveMessage'));
  // The button can still be tapped while the screen slides away.
  const isApplied = useRef(false);
  const edit = editOf(markup);
  const count = groupsAfter(store, opened.pageId, edit).filter(
    ({ lead }) => lead.pageId === opened.pageId,
  ).length;

  const apply = useAction('edit photo', async () => {
    if (isApplied.current || !(await applyEdit(opened.pageId, edit))) return;
    isApplied.current = true;
    guard.allowLeaving();
    leave();
  });

  const reset = (
    <Button
      kind="plain"
      label={t('editor.reset')}
      onPress={() => commit(cleared(markup, (past[0] ?? markup).page))}
    />
  );

  return (
    <Screen
      topBar={<TopBar exit="close" title={t(`editor.${tool}`)} action={reset} />}
      actions={
        <>
          <Banner message={apply.message} />
          <Button label={t('editor.use', { count: Math.max(1, count) })} onPress={apply.run} />
        </>
      }
    >
      <PageEditor opened={opened} />
    </Screen>
  );
}
