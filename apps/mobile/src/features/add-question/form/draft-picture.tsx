import { corners } from '@ramak/tokens';
import { memo, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View, type ViewStyle } from 'react-native';
import { useApp } from '@/application/app';
import { retryPhoto } from '@/application/draft/prepare-photos';
import { Icon } from '@/shared/components/display/icon';
import { Photo } from '@/shared/components/photos/photo';
import { Banner } from '@/shared/components/status/banner';
import { pictureOf, type DraftPhoto } from '@/shared/core/draft';
import { useTranslation } from '@/shared/i18n/use-translation';
import { useColors } from '@/shared/theme/colors';
import { useDraftPhoto, useDraftStore } from '../draft/draft-context';

const PROBLEM_MESSAGES = { unreadable: 'draft.unreadable', diskFull: 'failure.diskFull' } as const;

interface DraftPictureProps {
  photoId: number;
  style: ViewStyle;
}

/** Shows the prepared photo and not the original, so the student sees what will be stored. */
export const DraftPicture = memo(function DraftPicture({
  photoId,
  style,
}: DraftPictureProps): ReactNode {
  const { files } = useApp();
  const { t } = useTranslation();
  const colors = useColors();
  const records = useDraftPhoto(photoId);
  if (!records) return null;

  const { photo, page } = records;
  const picture = pictureOf(photo, page);
  if (picture)
    return <Photo photo={{ ...picture, uri: files.uriOf(picture.path) }} style={style} />;
  if (photo.status === 'saved')
    return <Photo photo={{ uri: files.uriOf(page.path) }} style={style} />;

  const hasFailed = photo.status === 'failed';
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
});

export function PhotoProblemBanner({
  photo,
}: {
  photo: Extract<DraftPhoto, { status: 'failed' }>;
}): ReactNode {
  const app = useApp();
  const { t } = useTranslation();
  const store = useDraftStore();
  const retry = { label: t('common.tryAgain'), onPress: () => retryPhoto(app, store, photo) };
  return <Banner message={t(PROBLEM_MESSAGES[photo.problem])} action={retry} />;
}

const styles = StyleSheet.create({
  placeholder: { alignItems: 'center', justifyContent: 'center', borderRadius: corners.control },
});
