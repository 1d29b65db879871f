import { durationsMs, paperColors, sizes, space } from '@ramak/tokens';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { rectOf, type Rect, type Size } from '@/shared/core/canvas/geometry';
import { sceneAround, toScreen } from '@/shared/core/canvas/viewport';
import type { ShownPhoto } from '@/shared/core/question';
import { useTranslation } from '@/shared/i18n/use-translation';
import { useColors } from '@/shared/theme/colors';
import { CoverLayer, ImageLayer, placedAt } from '../canvas/layers';
import { Measured } from '../canvas/measured';
import { TouchSurface } from '../canvas/touch-surface';
import { useLiveZoom } from '../canvas/use-live-zoom';
import { ZoomedPage } from '../canvas/zoomed-page';
import { Chip } from '../controls/chip';
import { RoundButton } from '../controls/round-button';
import { Text } from '../display/text';
import { BAR_ROW } from '../navigation/top-bar';
import { OverlayFrame } from '../overlays/overlay-frame';
import type { Overlay } from '../overlays/use-overlay';

interface Picture {
  photo: ShownPhoto;
  /** Saved ink, and where its page lies around the photo. */
  ink?: { uri: string; page: Rect };
}

interface PhotoViewerProps extends Picture {
  overlay: Overlay;
  title: string;
  /** The same photo before cleaning, which the student can switch to. */
  originalUri?: string | null;
}

/** Shows a photo over the whole screen, to be zoomed and moved. */
export function PhotoViewer({ overlay, title, ...picture }: PhotoViewerProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const close = (): void => void overlay.close();
  const frame = {
    backgroundColor: colors.page,
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
  };

  return (
    <OverlayFrame
      overlay={overlay}
      durationMs={durationsMs.fade}
      rise={0}
      onRequestClose={close}
      style={frame}
    >
      <View style={BAR_ROW}>
        <RoundButton icon="close" label={t('common.close')} onPress={close} />
        <Text kind="heading" role="heading" isCentered style={styles.title}>
          {title}
        </Text>
      </View>
      <CleanedOrOriginal {...picture} />
    </OverlayFrame>
  );
}

/** Always opens on the cleaned photo, since the other can show the student's old marks. */
function CleanedOrOriginal({
  photo,
  ink,
  originalUri,
}: Omit<PhotoViewerProps, 'overlay' | 'title'>): ReactNode {
  const { t } = useTranslation();
  const [showsOriginal, setShowsOriginal] = useState(false);
  const uri = showsOriginal && originalUri ? originalUri : photo.uri;

  return (
    <>
      <Measured>
        {(canvasSize) => (
          <ZoomablePicture canvasSize={canvasSize} photo={{ ...photo, uri }} ink={ink} />
        )}
      </Measured>
      {originalUri && (
        <View style={styles.foot}>
          <Chip
            icon="photo"
            label={t('question.uncleaned')}
            isOn={showsOriginal}
            onPress={() => setShowsOriginal(!showsOriginal)}
          />
        </View>
      )}
    </>
  );
}

function ZoomablePicture({ photo, ink, canvasSize }: Picture & { canvasSize: Size }): ReactNode {
  const page = ink?.page ?? rectOf(photo);
  const zoom = useLiveZoom(sceneAround(page, canvasSize, space.s8));
  const viewport = zoom.drawn;

  return (
    <>
      <ZoomedPage zoom={zoom}>
        <View style={[placedAt(toScreen(page, viewport)), styles.paper]} />
        <ImageLayer key={photo.uri} uri={photo.uri} rect={rectOf(photo)} viewport={viewport} />
        <CoverLayer photo={photo} viewport={viewport} />
        {ink && <ImageLayer uri={ink.uri} rect={ink.page} viewport={viewport} />}
      </ZoomedPage>
      <TouchSurface
        onDragMove={(point, from) => zoom.pan(from, point)}
        onDragEnd={zoom.redraw}
        onDoubleTap={zoom.toggle}
        onPinch={zoom.pinch}
        onPinchEnd={zoom.redraw}
      />
    </>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1, marginRight: sizes.target },
  foot: { alignItems: 'center', padding: space.s12 },
  paper: { backgroundColor: paperColors.photoGround },
});
