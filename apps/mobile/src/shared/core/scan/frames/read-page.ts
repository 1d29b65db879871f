import type { PageScan } from '../page-scan';
import type { Pixels } from '../pixels';
import { findPrint } from '../print/find-print';
import { findFrames } from './find-frames';

/** A picture whose long side is at least this many times the font size shows a whole page. */
const MIN_PAGE_SIDE_EM = 60;

/** Completes a scan with what the cleaned, straightened page shows. */
export function readPage(scan: PageScan, page: Pixels): PageScan {
  const print = findPrint(page);
  if (!print) return scan;

  const isPage = Math.max(page.width, page.height) >= MIN_PAGE_SIDE_EM * print.em;
  return {
    ...scan,
    kind: scan.kind === 'closeUp' && isPage ? 'page' : scan.kind,
    frames: findFrames(print),
    textHeight: (print.em * scan.size.width) / page.width,
  };
}
