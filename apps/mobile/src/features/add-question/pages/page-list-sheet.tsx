import { corners, space } from '@ramak/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useApp } from '@/application/app';
import { Button } from '@/shared/components/controls/button';
import { Touchable } from '@/shared/components/controls/touchable';
import { Text } from '@/shared/components/display/text';
import { Sheet } from '@/shared/components/overlays/sheet';
import type { Overlay } from '@/shared/components/overlays/use-overlay';
import { Photo } from '@/shared/components/photos/photo';
import { useTranslation } from '@/shared/i18n/use-translation';
import { useColors } from '@/shared/theme/colors';
import { useDraft, useDraftPage } from '../draft/draft-context';
import { DraftPhotoView } from '../photo/draft-photo-view';

interface PageListSheetProps {
  overlay: Overlay;
  openId: number;
  /** The button that goes on to the form. */
  finish: { label: string; disabled: boolean };
  /** `null` stands for the form. */
  onOpen: (pageId: number | null) => void;
  onAdd: () => void;
}

export function PageListSheet({
  overlay,
  openId,
  finish,
  onOpen,
  onAdd,
}: PageListSheetProps): ReactNode {
  const { t } = useTranslation();
  const pageIds = useDraft((draft) => draft.wholePageIds);
  const open = (pageId: number | null): void => overlay.closeThen(() => onOpen(pageId));

  return (
    <Sheet
      overlay={overlay}
      title={t('pages.title')}
      action={<Button {...finish} onPress={() => open(null)} />}
    >
      <View style={styles.grid}>
        {pageIds.map((id, index) => (
          <PageTile
            key={id}
            pageId={id}
            number={index + 1}
            isOpen={id === openId}
            onPress={() => (id === openId ? void overlay.close() : open(id))}
          />
        ))}
      </View>
      <Button
        kind="soft"
        icon="add"
        label={t('pages.add')}
        onPress={() => overlay.closeThen(onAdd)}
      />
    </Sheet>
  );
}

interface PageTileProps {
  pageId: number;
  number: number;
  isOpen: boolean;
  onPress: () => void;
}

function PageTile({ pageId, number, isOpen, onPress }: PageTileProps): ReactNode {
  const { files } = useApp();
  const { t } = useTranslation();
  const colors = useColors();
  const page = useDraftPage(pageId);
  if (!page) return null;
  const { preview, frames } = page.pendingEdit ?? page;
  const count = frames.filter(({ role }) => role === 'question').length;

  return (
    <Touchable
      label={`${t('pages.page', { number })}, ${t('common.questions', { count })}`}
      aria-selected={isOpen}
      onPress={onPress}
      style={[styles.tile, isOpen && { backgroundColor: colors.accentTint }]}
    >
      {preview && <Photo photo={{ uri: files.uriOf(preview.path) }} style={styles.picture} />}
      {!preview && page.previewPhotoId !== null && (
        <DraftPhotoView photoId={page.previewPhotoId} style={styles.picture} />
      )}
      <Text kind="count" isCentered>
        {number}
      </Text>
      <Text kind="tag" color={count > 0 ? 'accent' : 'textHint'} isCentered>
        {count > 0 ? t('common.questions', { count }) : '–'}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -space.s4 },
  tile: { width: '25%', padding: space.s4, borderRadius: corners.card },
  picture: { aspectRatio: 3 / 4 },
});
