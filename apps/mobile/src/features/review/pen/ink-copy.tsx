import { useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { PixelRatio } from 'react-native';
import Svg from 'react-native-svg';
import { useApp } from '@/application/app';
import type { InkPicture } from '@/application/results/record-result';
import { withTimeLimit } from '@/shared/core/async/time-limit';
import { scaleToFit, type Rect } from '@/shared/core/canvas/geometry';
import type { InkStore } from './ink-store';
import { FinishedStrokes } from './strokes';

const PICTURE_BOX = { width: 2048, height: 2048 };
const CAPTURE_LIMIT_MS = 4000;

/** Resolves with `null` if the picture cannot be taken. */
export type CaptureInk = () => Promise<InkPicture | null>;

interface InkCopyProps {
  ref: Ref<CaptureInk>;
  ink: InkStore;
  page: Rect;
}

/** An unzoomed copy of all the ink, hidden under the paper, from which the PNG is captured. */
export function InkCopy({ ref, ink, page }: InkCopyProps): ReactNode {
  const { screenshots, errorLog } = useApp();
  const drawing = useRef<Svg>(null);
  const scale = scaleToFit(page, PICTURE_BOX);
  const pixels = { width: Math.round(page.width * scale), height: Math.round(page.height * scale) };

  useImperativeHandle(ref, () => async () => {
    if (!drawing.current) return null;
    try {
      const capture = screenshots.ofDrawing(drawing.current, pixels);
      return { pngBase64: await withTimeLimit(CAPTURE_LIMIT_MS, capture), page };
    } catch (error) {
      errorLog.record('capture ink', error);
      return null;
    }
  });

  return (
    <Svg
      ref={drawing}
      width={pixels.width / PixelRatio.get()}
      height={pixels.height / PixelRatio.get()}
      viewBox={`${page.x} ${page.y} ${page.width} ${page.height}`}
    >
      <FinishedStrokes ink={ink} />
    </Svg>
  );
}
