import { corners, space } from '@ramak/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LiveZoom } from '@/shared/components/canvas/use-live-zoom';
import { RoundButton } from '@/shared/components/controls/round-button';
import { heightBelow, type Scene } from '@/shared/core/canvas/viewport';
import { useTranslation } from '@/shared/i18n/use-translation';
import { raisedSurface, useColors } from '@/shared/theme/colors';

/** Of the canvas's height. The rest stays in view, so that the student keeps her place. */
const SCROLL_FRACTION = 0.6;

/** Shows that more paper lies below, and scrolls to it. From the end of the page it leads back up. */
export function ScrollButton({ zoom, scene }: { zoom: LiveZoom; scene: Scene }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();

  function scrollDown(): void {
    zoom.pan({ x: 0, y: scene.canvasSize.height * SCROLL_FRACTION }, { x: 0, y: 0 });
    zoom.redraw();
  }

  return (
    <View style={[raisedSurface(colors), styles.button]}>
      {heightBelow(zoom.drawn, scene) > 0 ? (
        <RoundButton icon="scrollDown" label={t('review.morePaper')} onPress={scrollDown} />
      ) : (
        <RoundButton icon="scrollToTop" label={t('review.backToTop')} onPress={zoom.fit} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', right: space.s8, bottom: space.s16, borderRadius: corners.round },
});
