/** Booklets hang each question's number to the left of the margin of its text. */
import { sumOf } from '../../lists';
import { boxAround, centerOf, groupByGaps, heightOf, widthOf, type Box } from '../print/box';
import type { Print } from '../print/find-print';
import { indentOf, type Margin } from '../print/margins';
import type { TextLine } from '../print/text-lines';
import { stepsBetween, trendAt } from '../statistics';

/** Strips of this width are tried, with their left edge from the least to the most hang. */
const STRIP_WIDTH_EM = 0.7;
const MIN_HANG_EM = 1.6;
const MAX_HANG_EM = 4;
const HANG_STEP_EM = 0.3;
/** Wide numbers fill several strips. The leftmost with this share of the best score is taken. */
const NEAR_BEST_SHARE = 0.93;

/** Ink in a strip that is closer together than this is one mark. */
const MARK_GAP_EM = 0.9;
const MIN_MARK_HEIGHT_EM = 0.5;
/** A number, with a circle around it or a tick under it. */
const MAX_NUMBER_SIZE_EM = 5;
/** In square em. A "1" has a little more ink than the least, and a bold "20" has the most. */
const MIN_MARK_AREA = 0.06;
const MAX_MARK_AREA = 0.25;
/** A line that starts in the strip and has no space this wide before the margin has no number. */
const NUMBER_SPACE_EM = 0.35;
/** The shortest question is a line of text and a line of options. */
const MIN_QUESTION_HEIGHT_EM = 3;
const MIN_QUESTION_TEXT_EM = 5;

/** Ink in the strip: a number, or the start of text that is set flush with the numbers. */
export interface Mark extends Box {
  isNumber: boolean;
  /** In square em. */
  area: number;
}

export interface Numbering {
  /** How far left of the margin the numbers start, in pixels. */
  hang: number;
  /** From top to bottom. */
  marks: Mark[];
  /** Grows with the count and the weight of the numbers. It is 0 if there are none. */
  score: number;
}

/** The strip beside a margin that holds the most numbers. */
export function findNumbering(print: Print, margin: Margin): Numbering {
  const { blobs, em } = print;
  const isBeside = (box: Box): boolean => {
    const indent = indentOf(box, margin.edge);
    return (
      indent < (STRIP_WIDTH_EM - MIN_HANG_EM) * em && indent + widthOf(box) > -MAX_HANG_EM * em
    );
  };
  const runs = blobs
    .filter(isBeside)
    .flatMap((blob) => blob.runs)
    .filter(isBeside);
  const bannerRuns = runs.filter((run) => widthOf(run) > MAX_NUMBER_SIZE_EM * em);
  const flushLines = print.lines.filter((line) => isBeside(line) && crosses(line, margin, em));

  const numberings = stepsBetween(MIN_HANG_EM * em, MAX_HANG_EM * em, HANG_STEP_EM * em).map(
    (hang) => {
      const found = marksInStrip(runs, margin, hang, em);
      const marks = found.map((mark, index) => ({
        ...mark,
        isNumber:
          mark.isNumber &&
          bannerRuns.filter((run) => spans(mark, run.top)).length < MIN_MARK_HEIGHT_EM * em &&
          !flushLines.some((line) => spans(mark, centerOf(line).y)) &&
          opensText(mark, found[index + 1]?.top ?? Infinity, margin, em),
      }));
      const areas = marks
        .filter(({ isNumber }) => isNumber)
        .map(({ area }) => Math.min(area, MAX_MARK_AREA));
      return { hang, marks, score: sumOf(areas) };
    },
  );
  const bestScore = Math.max(...numberings.map(({ score }) => score));
  const leftmost = numberings.findLast(({ score }) => score > NEAR_BEST_SHARE * bestScore);
  return leftmost ?? { hang: 0, marks: [], score: 0 };
}

function marksInStrip(runs: Box[], { edge }: Margin, hang: number, em: number): Mark[] {
  const inStrip = runs.flatMap(({ top, bottom, ...run }) => {
    const start = trendAt(edge, top) - hang;
    const left = Math.max(run.left, start);
    const right = Math.min(run.right, start + STRIP_WIDTH_EM * em);
    return left < right ? [{ left, top, right, bottom }] : [];
  });
  return groupByGaps(inStrip, MARK_GAP_EM * em)
    .map((group) => {
      const box = boxAround(group);
      const isNumber = heightOf(box) <= MAX_NUMBER_SIZE_EM * em;
      return { ...box, isNumber, area: sumOf(group.map(widthOf)) / em ** 2 };
    })
    .filter((mark) => mark.area >= MIN_MARK_AREA && heightOf(mark) >= MIN_MARK_HEIGHT_EM * em);
}

/** Whether a line runs on across the margin, as a heading or a passage does. */
function crosses(line: TextLine, { edge }: Margin, em: number): boolean {
  const space = NUMBER_SPACE_EM * em;
  const hanging = line.blobs.filter((blob) => indentOf(blob, edge) < -space);
  const next = line.blobs[hanging.length];
  return next !== undefined && next.left - boxAround(hanging).right < space;
}

function spans({ top, bottom }: Box, y: number): boolean {
  return y >= top && y <= bottom;
}

function opensText(mark: Box, nextTop: number, { lines }: Margin, em: number): boolean {
  const room = { ...mark, bottom: nextTop };
  const text = lines.filter((line) => spans(room, line.bottom));
  return (
    heightOf(room) >= MIN_QUESTION_HEIGHT_EM * em &&
    sumOf(text.map(widthOf)) >= MIN_QUESTION_TEXT_EM * em
  );
}
