import { corners } from '@ramak/tokens';
import { memo, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View, type ViewStyle } from 'react-native';
import { Icon } from '@/shared/components/display/icon';
import { Photo } from '@/shared/components/photos/photo';
import { Banner } from '@/shared/components/status/banner';
import { coversWithin } from '@/shared/core/canvas/regions';
import { useTranslation } from '@/shared/i18n/use-translation';
import { useColors } from '@/shared/theme/colors';
import type { DraftPhoto } from '../draft/draft';
import { useDraftStore } from '../draft/draft-context';

interface DraftPictureProps {
  photo: DraftPhoto;
  style: ViewStyle;
}

/** A photo as it will be stored, never as it came. */
export const DraftPicture = memo(function DraftPicture({
  photo,
  style,
}: DraftPictureProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { picture, edit, savedPath, sourceUri, problem } = photo;

  if (picture)
    return (
      <Photo photo={{ ...picture, covers: coversWithin(edit.frame, edit.covers) }} style={style} />
    );
  if (savedPath) return <Photo photo={{ uri: sourceUri }} style={style} />;
  return (
    <View
      style={[
        styles.placeholder,
        style,
        { backgroundColor: problem ? colors.errorTint : colors.well },
      ]}
    >
      {problem ? (
        <Icon name="warning" color="error" />
      ) : (
        <ActivityIndicator aria-label={t('draft.preparing')} color={colors.accent} />
      )}
    </View>
  );
});

export function PhotoProblem({ photo }: { photo: DraftPhoto }): ReactNode {
  const { t } = useTranslation();
  const store = useDraftStore();
  const retry = { label: t('common.tryAgain'), onPress: () => store.retryPhoto(photo) };
  return <Banner message={photo.problem && t(photo.problem)} action={retry} />;
}

const styles = StyleSheet.create({
  placeholder: { alignItems: 'center', justifyContent: 'center', borderRadius: corners.control },
});
