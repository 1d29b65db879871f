import { space } from '@ramak/tokens';
import { useEffect, useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { groupsAfter } from '@/application/draft/edit-page';
import {
  changePage,
  openWholePage,
  removeWholePage,
  subjectOfPage,
} from '@/application/draft/whole-pages';
import { useAction } from '@/application/hooks/use-action';
import type { SubjectChoices } from '@/application/labels/choices';
import { Button } from '@/shared/components/controls/button';
import { DoubleTapGuard } from '@/shared/components/controls/double-tap-guard';
import { RoundButton } from '@/shared/components/controls/round-button';
import { Note, Text } from '@/shared/components/display/text';
import { Column, Screen, useColumnStyle } from '@/shared/components/layout/screen';
import { TopBar } from '@/shared/components/navigation/top-bar';
import { useOverlay } from '@/shared/components/overlays/use-overlay';
import { Banner } from '@/shared/components/status/banner';
import { WHOLE_PAGES } from '@/shared/core/draft/draft';
import type { DraftPage, DraftPicture } from '@/shared/core/draft/records';
import { useTranslation } from '@/shared/i18n/use-translation';
import { useColors } from '@/shared/theme/colors';
import { useDraft, useDraftPage, useDraftPhoto, useDraftStore } from '../draft/draft-context';
import { editOf } from '../editor/markup';
import { openPage } from '../editor/open-page';
import { PageEditor } from '../editor/page-editor';
import { useApplyEdit } from '../editor/use-apply-edit';
import { SubjectField } from '../labels/subject-field';
import { PhotoProblemBanner } from '../photo/draft-photo-view';
import { SourceSheet } from '../photo/photo-source';
import { PickStatus } from '../photo/pick-provider';
import { PageListSheet } from './page-list-sheet';

/** One whole page after another, to take the missed questions from. */
export function PageStep({
  pageId,
  subjects,
}: {
  pageId: number;
  subjects: SubjectChoices;
}): ReactNode {
  const { t } = useTranslation();
  const store = useDraftStore();
  const column = useColumnStyle();
  const applyEdit = useApplyEdit();
  const listSheet = useOverlay();
  const addSheet = useOverlay();
  const pageIds = useDraft((draft) => draft.wholePageIds);
  const page = useDraftPage(pageId);

  const open = useAction('take questions', async (nextId: number | null) => {
    const { pendingEdit } = store.pages.get(pageId);
    if (!pendingEdit || (await applyEdit(pageId, pendingEdit))) openWholePage(store, nextId);
  });

  if (!page) return null;
  const index = pageIds.indexOf(pageId);
  const previousId = pageIds[index - 1];
  const nextId = pageIds[index + 1];
  const count = groupsAfter(store, pageId, page.pendingEdit ?? page).length;
  const finish = {
    label: t(count === 0 ? 'pages.takeOne' : 'pages.finish', { count }),
    disabled: count === 0,
  };

  return (
    <Screen
      topBar={
        <TopBar
          exit="close"
          title={t('pages.pageOf', { number: index + 1, total: pageIds.length })}
          subtitle={t('pages.taken', { count })}
          action={<RoundButton icon="pages" label={t('pages.all')} onPress={listSheet.open} />}
        />
      }
      actions={
        <>
          <SourceSheet overlay={addSheet} title={t('pages.add')} target={WHOLE_PAGES} />
          <PickStatus />
          <Banner message={open.message} />
          <DoubleTapGuard step={pageId} style={styles.buttons}>
            {previousId !== undefined && (
              <Button
                kind="outline"
                label={t('common.back')}
                spokenLabel={t('pages.previous')}
                onPress={() => open.run(previousId)}
              />
            )}
            <Button
              {...(nextId === undefined ? finish : { label: t('pages.next') })}
              onPress={() => open.run(nextId ?? null)}
              style={styles.next}
            />
          </DoubleTapGuard>
        </>
      }
    >
      <SubjectField
        subject={subjectOfPage(store, pageId) ?? ''}
        choices={subjects}
        onChange={(subject) => changePage(store, pageId, { subject: subject || null })}
        style={[column, styles.subject]}
      />
      {page.preview ? (
        <ReadPage key={pageId} page={page} preview={page.preview} />
      ) : (
        <UnreadPage page={page} />
      )}
      <PageListSheet
        overlay={listSheet}
        openId={pageId}
        finish={finish}
        onOpen={open.run}
        onAdd={addSheet.open}
      />
    </Screen>
  );
}

function ReadPage({ page, preview }: { page: DraftPage; preview: DraftPicture }): ReactNode {
  const store = useDraftStore();
  const [opened] = useState(() => {
    const edited = { ...page, ...page.pendingEdit, preview: page.pendingEdit?.preview ?? preview };
    return openPage(store, edited, { tool: 'split', look: store.state.getState().look });
  });

  // Each finished step is stored, so a restart comes back to it.
  useEffect(
    () =>
      opened.editorStore.subscribe(({ markup, past }, before) => {
        if (past !== before.past) changePage(store, opened.pageId, { pendingEdit: editOf(markup) });
      }),
    [store, opened],
  );

  return <PageEditor opened={opened} />;
}

function UnreadPage({ page }: { page: DraftPage }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const store = useDraftStore();
  const photo = useDraftPhoto(page.previewPhotoId);

  if (photo?.status !== 'failed') {
    return (
      <View style={styles.waiting}>
        <ActivityIndicator color={colors.accent} />
        <Note>{t('pages.reading')}</Note>
      </View>
    );
  }
  return (
    <Column>
      {page.fileName !== null && <Text kind="strong">{page.fileName}</Text>}
      <PhotoProblemBanner photoId={photo.id} />
      <Button
        kind="outline"
        icon="delete"
        label={t('pages.remove')}
        onPress={() => removeWholePage(store, page.id)}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  subject: { gap: 0, paddingVertical: 0 },
  buttons: { flexDirection: 'row', gap: space.s8 },
  next: { flex: 1 },
  waiting: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: space.s12 },
});
