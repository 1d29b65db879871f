import type { Region } from '../canvas/geometry';
import { isWholePhoto } from '../canvas/regions';
import { regionAfterRescan, regionOnPage, type PageScan } from '../scan/page-scan';
import type { PageFrame } from './records';

interface Movers {
  moveRegion: (region: Region) => Region;
  moveFrame: (frame: PageFrame) => PageFrame;
}

/** Keeps frames and covers over the same print when their page is scanned anew. */
export function moversBetween(before: PageScan | null, after: PageScan): Movers {
  function moveRegion(region: Region): Region {
    if (isWholePhoto(region)) return region;
    return before ? regionAfterRescan(region, before, after) : regionOnPage(region, after);
  }

  return { moveRegion, moveFrame: (frame) => ({ ...frame, region: moveRegion(frame.region) }) };
}
