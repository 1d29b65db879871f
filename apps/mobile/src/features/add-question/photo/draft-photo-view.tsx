import { corners } from '@ramak/tokens';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator, Image, StyleSheet, View, type ViewStyle } from 'react-native';
import { useApp } from '@/application/app';
import { retryPhoto } from '@/application/draft/prepare-photos';
import { questionPhotoOf } from '@/application/draft/stored-photo';
import { PRESSED_SCALE, Touchable } from '@/shared/components/controls/touchable';
import { Icon } from '@/shared/components/display/icon';
import { useOverlay } from '@/shared/components/overlays/use-overlay';
import { Photo } from '@/shared/components/photos/photo';
import { PhotoViewer } from '@/shared/components/photos/photo-viewer';
import { Banner } from '@/shared/components/status/banner';
import { STORED_PHOTO_BOX } from '@/shared/core/canvas/photo-sizing';
import type { DraftPhoto } from '@/shared/core/draft/records';
import type { ShownPhoto } from '@/shared/core/question';
import { useTranslation } from '@/shared/i18n/use-translation';
import { useColors } from '@/shared/theme/colors';
import { useDraftPage, useDraftPhoto, useDraftStore } from '../draft/draft-context';

const PROBLEM_MESSAGES = { unreadable: 'draft.unreadable', diskFull: 'failure.diskFull' } as const;

interface DraftPhotoProps {
  photoId: number;
  style: ViewStyle;
}

/** `null` until it is prepared. A saved solution's size is not stored, so it has only its `uri`. */
function useShownPhoto(photo: DraftPhoto | undefined): ShownPhoto | { uri: string } | null {
  const { files } = useApp();
  const store = useDraftStore();
  // Its covers are on its page.
  const page = useDraftPage(photo?.pageId ?? null);
  if (!photo || !page || !('picture' in photo)) return null;

  const uri = files.uriOf(photo.picture.path);
  const stored = questionPhotoOf(store, photo);
  return stored
    ? { uri, width: stored.width, height: stored.height, covers: stored.covers }
    : { uri };
}

/** Shows the prepared photo and not the original, so the student sees what will be stored. */
export function DraftPhotoView({ photoId, style }: DraftPhotoProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const photo = useDraftPhoto(photoId);
  const shown = useShownPhoto(photo);
  if (shown) return <Photo photo={shown} style={style} />;

  const hasFailed = photo?.status === 'failed';
  return (
    <View
      style={[
        styles.placeholder,
        style,
        { backgroundColor: hasFailed ? colors.errorTint : colors.well },
      ]}
    >
      {hasFailed ? (
        <Icon name="warning" color="error" />
      ) : (
        <ActivityIndicator aria-label={t('draft.preparing')} color={colors.accent} />
      )}
    </View>
  );
}

/** Fills its part of a card, and opens over the whole screen on a tap. */
export function EnlargeableDraftPhoto({
  photoId,
  label,
  style,
}: DraftPhotoProps & { label: string }): ReactNode {
  const viewer = useOverlay();
  const shown = useShownPhoto(useDraftPhoto(photoId));
  const [measuredSize, setMeasuredSize] = useState(STORED_PHOTO_BOX);

  function enlarge(): void {
    if (!shown) return;
    if (!('width' in shown))
      Image.getSize(shown.uri, (width, height) => setMeasuredSize({ width, height }));
    viewer.open();
  }

  return (
    <>
      <Touchable label={label} onPress={enlarge} pressedStyle={PRESSED_SCALE} style={style}>
        <DraftPhotoView photoId={photoId} style={FRAMELESS} />
      </Touchable>
      {shown && (
        <PhotoViewer
          overlay={viewer}
          title={label}
          photo={{ ...measuredSize, covers: [], ...shown }}
        />
      )}
    </>
  );
}

/** Draws nothing unless the photo has failed. */
export function PhotoProblemBanner({ photoId }: { photoId: number | null }): ReactNode {
  const app = useApp();
  const { t } = useTranslation();
  const store = useDraftStore();
  const photo = useDraftPhoto(photoId);
  if (photo?.status !== 'failed') return null;

  const retry = { label: t('common.tryAgain'), onPress: () => retryPhoto(app, store, photo) };
  return <Banner message={t(PROBLEM_MESSAGES[photo.problem])} action={retry} />;
}

/** For a picture that fills a parent with a border of its own. */
export const FRAMELESS: ViewStyle = { flex: 1, borderWidth: 0, borderRadius: 0 };

const styles = StyleSheet.create({
  placeholder: { alignItems: 'center', justifyContent: 'center', borderRadius: corners.control },
});
