import { regionOn } from '@/shared/core/canvas/geometry';
import { readPage } from '@/shared/core/scan/frames/read-page';
import { scanAsTaken } from '@/shared/core/scan/page-scan';
import { EM } from './pages';

export function read(page) {
  return readPage(scanAsTaken(page, 0), page);
}

/** For each frame, the index of the box that it holds with at most `slack` to spare, or -1. */
export function framed(page, boxes, slack = EM) {
  return read(page).frames.map(({ region }) => {
    const { x, y, width, height } = regionOn(page, region);
    return boxes.findIndex(({ left, top, right, bottom }) =>
      [left - x, top - y, x + width - right, y + height - bottom].every(
        (spare) => spare >= 0 && spare <= slack,
      ),
    );
  });
}
