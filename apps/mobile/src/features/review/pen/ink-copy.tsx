import { useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { useApp } from '@/application/app';
import type { InkPicture } from '@/application/results/record-result';
import { withTimeLimit } from '@/shared/core/async/time-limit';
import { scaleToFit, type Rect, type Size } from '@/shared/core/canvas/geometry';
import { rectAround, type Stroke } from '@/shared/core/canvas/ink';
import type { InkStore } from './ink-store';
import { FinishedStrokes } from './strokes';

const PICTURE_BOX = { width: 2048, height: 2048 };
const CAPTURE_LIMIT_MS = 4000;
/** The border around the photo and the ink, as a fraction of the photo's width. */
const MARGIN = 0.03;

/** Takes a picture of all the ink. Resolves with `null` if it cannot. */
export type CaptureInk = () => Promise<InkPicture | null>;

interface InkCopyProps {
  ref: Ref<CaptureInk>;
  ink: InkStore;
  photo: Size;
}

/** Leaves out the blank paper, which would only make the question small in a viewer. */
function usedAreaOf(photo: Size, strokes: Stroke[]): Rect {
  const photoBounds = { left: 0, top: 0, right: photo.width, bottom: photo.height };
  return rectAround([photoBounds, ...strokes], photo.width * MARGIN);
}

function pictureSizeOf(area: Rect): Size {
  const scale = scaleToFit(area, PICTURE_BOX);
  return { width: Math.round(area.width * scale), height: Math.round(area.height * scale) };
}

/** An unzoomed copy of the ink, from which the PNG is captured. It is drawn only for that moment. */
export function InkCopy({ ref, ink, photo }: InkCopyProps): ReactNode {
  const { screenshots, errorLog } = useApp();
  const drawing = useRef<Svg>(null);
  const [copy, setCopy] = useState<{ area: Rect; onLayout: () => void } | null>(null);

  async function capture(area: Rect): Promise<string> {
    await new Promise<void>((onLayout) => setCopy({ area, onLayout }));
    if (!drawing.current) throw new Error('The canvas closed before its ink was captured.');
    return screenshots.ofDrawing(drawing.current, pictureSizeOf(area));
  }

  useImperativeHandle(ref, () => async () => {
    const area = usedAreaOf(photo, ink.getState().strokes);
    try {
      return { pngBase64: await withTimeLimit(CAPTURE_LIMIT_MS, capture(area)), page: area };
    } catch (error) {
      errorLog.record('capture ink', error);
      return null;
    } finally {
      setCopy(null);
    }
  });

  if (!copy) return null;
  const { area } = copy;
  const pixels = pictureSizeOf(area);
  return (
    <View testID="ink-copy" onLayout={() => copy.onLayout()} style={styles.copy}>
      <Svg
        ref={drawing}
        width={pixels.width / PixelRatio.get()}
        height={pixels.height / PixelRatio.get()}
        viewBox={`${area.x} ${area.y} ${area.width} ${area.height}`}
      >
        <FinishedStrokes ink={ink} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  copy: { position: 'absolute' },
});
