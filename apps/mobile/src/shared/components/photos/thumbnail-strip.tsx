import { corners } from '@ramak/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ShownPhoto } from '@/shared/core/question';
import { useColors } from '@/shared/theme/colors';
import { Text } from '../display/text';
import { HorizontalList } from '../layout/horizontal-list';
import { Photo } from './photo';

export const THUMBNAIL = { width: 72, height: 72 };

interface ThumbnailStripProps {
  photos: ShownPhoto[];
  /** How many questions there are, if more than the photos shown. */
  total?: number;
}

export function ThumbnailStrip({ photos, total = photos.length }: ThumbnailStripProps): ReactNode {
  const colors = useColors();
  return (
    <HorizontalList>
      {photos.map((photo, index) => (
        <View key={index} aria-hidden>
          <Photo photo={photo} style={THUMBNAIL} />
        </View>
      ))}
      {total > photos.length && (
        <View style={[styles.rest, { backgroundColor: colors.well }]}>
          <Text kind="count" color="textMuted">{`+${total - photos.length}`}</Text>
        </View>
      )}
    </HorizontalList>
  );
}

const styles = StyleSheet.create({
  rest: {
    ...THUMBNAIL,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corners.control,
  },
});
