import { corners, paperColors, space } from '@ramak/tokens';
import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { regionOn } from '@/shared/core/canvas/geometry';
import type { ShownPhoto } from '@/shared/core/question';
import { useTranslation } from '@/shared/i18n/use-translation';
import { useColors } from '@/shared/theme/colors';
import { Text } from '../display/text';

interface PhotoProps {
  photo: ShownPhoto | { uri: string };
  /** Gives the frame its size. The whole photo is fitted inside. */
  style: StyleProp<ViewStyle>;
}

export function Photo({ photo, style }: PhotoProps): ReactNode {
  const colors = useColors();
  const [missingUri, setMissingUri] = useState<string | null>(null);

  return (
    <View style={[styles.frame, { borderColor: colors.rule }, style]}>
      <Image
        source={{ uri: photo.uri }}
        recyclingKey={photo.uri}
        contentFit="contain"
        // iOS would otherwise decode every thumbnail at full size.
        enforceEarlyResizing
        // A copy in the image cache on disk would outlive a deleted question.
        cachePolicy="memory"
        onError={() => setMissingUri(photo.uri)}
        style={StyleSheet.absoluteFill}
      />
      {'covers' in photo && photo.covers.length > 0 && (
        // A viewBox is fitted and centred just as the image is.
        <Svg
          width="100%"
          height="100%"
          viewBox={`0 0 ${photo.width} ${photo.height}`}
          style={StyleSheet.absoluteFill}
        >
          <Covers photo={photo} />
        </Svg>
      )}
      {missingUri === photo.uri && <MissingPhoto />}
    </View>
  );
}

/** The white patches of a photo, for an `Svg` whose units are the photo's pixels. */
function Covers({ photo }: { photo: ShownPhoto }): ReactNode {
  return photo.covers.map((cover, index) => (
    <Rect key={index} testID="cover" {...regionOn(photo, cover)} fill={paperColors.photoGround} />
  ));
}

export function MissingPhoto(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View style={[styles.missing, { backgroundColor: colors.well }]}>
      <Text kind="tag" color="textHint" isCentered>
        {t('common.photoMissing')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: corners.control,
    backgroundColor: paperColors.photoGround,
  },
  missing: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.s4 / 2,
  },
});
