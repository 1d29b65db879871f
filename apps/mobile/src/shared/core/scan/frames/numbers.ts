/** Booklets hang each question's number to the left of the margin of its text. */
import { sumOf } from '../../lists';
import { boxAround, centerOf, groupByGaps, heightOf, spans, widthOf, type Box } from '../print/box';
import { isSentence, type Print } from '../print/find-print';
import { indentOf, startsAt } from '../print/margins';
import { afterNumber, type TextLine } from '../print/text-lines';
import { stepsBetween, trendAt, type Trend } from '../statistics';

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
const MAX_NUMBER_HEIGHT_EM = 5;
const MAX_NUMBER_WIDTH_EM = 2.8;
/** A faint upright rule falls into pieces that are taller than a digit, and at most this wide. */
const MAX_RULE_WIDTH_EM = 0.25;
/** In square em. A "1" has a little more ink than the least, and a bold "20" has the most. */
const MIN_MARK_AREA = 0.06;
const MAX_MARK_AREA = 0.25;
/** A line that starts in the strip and has no space this wide before the margin has no number. */
const NUMBER_SPACE_EM = 0.35;
const MIN_CIRCLE_HEIGHT_EM = 1.4;
/** The shortest question is a line of text and a line of options. */
const MIN_QUESTION_HEIGHT_EM = 3;
const MIN_QUESTION_TEXT_EM = 5;
/** Questions are further apart than this. */
const MIN_BLANK_EM = 1.15;
const HEADING_ROOM_EM = 5;
/** A strip with more letters of options than this lies beside the options' margin. */
const MAX_LETTERS_PER_NUMBER = 2;
/** A wider blob is a rule, a box or the page's edge. */
const MAX_BLOB_WIDTH_EM = 35;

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

export const NO_NUMBERING: Numbering = { hang: 0, marks: [], score: 0 };

/** What lies along a margin. */
interface Beside {
  /** The ink in any of the strips. */
  runs: Box[];
  /** Lines of words that start in a strip. */
  flushLines: Box[];
  /** Lines that start at the margin. */
  text: Box[];
}

/** The strip beside a margin that holds the most numbers. */
export function findNumbering(print: Print, edge: Trend): Numbering {
  const { em } = print;
  const beside = findBeside(print, edge);
  const hangs = stepsBetween(MIN_HANG_EM * em, MAX_HANG_EM * em, HANG_STEP_EM * em);

  const numberings = hangs.map((hang) => ({
    hang,
    ...numbersAmong(inkInStrip(beside.runs, edge, hang, em), beside, em),
  }));
  const bestScore = Math.max(...numberings.map(({ score }) => score));
  const leftmost = numberings.findLast(({ score }) => score > NEAR_BEST_SHARE * bestScore);
  return leftmost ?? NO_NUMBERING;
}

function numbersAmong(
  found: Omit<Mark, 'isNumber'>[],
  beside: Beside,
  em: number,
): Omit<Numbering, 'hang'> {
  const alone = found.filter((mark) => standsAlone(mark, beside, em));
  const letters = alone.filter((mark) => !followsBlank(mark, beside, em));
  const marks = found.map((mark, index) => {
    const room = { ...mark, bottom: found[index + 1]?.top ?? Infinity };
    const mayBeNumber = alone.includes(mark) && !letters.includes(mark);
    return { ...mark, isNumber: mayBeNumber && holdsQuestion(room, beside, em) };
  });
  const numbers = marks.filter(({ isNumber }) => isNumber);
  if (letters.length > MAX_LETTERS_PER_NUMBER * numbers.length) return { marks: [], score: 0 };
  return { marks, score: sumOf(numbers.map(({ area }) => Math.min(area, MAX_MARK_AREA))) };
}

function findBeside({ blobs, lines, em }: Print, edge: Trend): Beside {
  function isInStrips(box: Box): boolean {
    const indent = indentOf(box, edge) / em;
    return indent < STRIP_WIDTH_EM - MIN_HANG_EM && indent + widthOf(box) / em > -MAX_HANG_EM;
  }
  const hanging = lines.filter(isInStrips);
  const numbered = hanging.flatMap((line) => afterNumber(line, em) ?? []);
  return {
    runs: blobs
      .filter((blob) => isInStrips(blob) && widthOf(blob) <= MAX_BLOB_WIDTH_EM * em)
      .flatMap(({ runs }) => runs.filter(isInStrips)),
    flushLines: hanging.filter((line) => startsWithWord(line, edge, em)),
    text: [...lines, ...numbered].filter((line) => startsAt(line, edge, em)),
  };
}

function inkInStrip(runs: Box[], edge: Trend, hang: number, em: number): Omit<Mark, 'isNumber'>[] {
  const inStrip = runs.flatMap((run) => {
    const start = trendAt(edge, run.top) - hang;
    const left = Math.max(run.left, start);
    const right = Math.min(run.right, start + STRIP_WIDTH_EM * em);
    return left < right ? [{ left, top: run.top, right, bottom: run.bottom }] : [];
  });
  return groupByGaps(inStrip, MARK_GAP_EM * em)
    .map((group) => ({ ...boxAround(group), area: sumOf(group.map(widthOf)) / em ** 2 }))
    .filter((mark) => mark.area >= MIN_MARK_AREA && heightOf(mark) >= MIN_MARK_HEIGHT_EM * em);
}

/** Whether what hangs left of the margin is a word, as in a heading or a passage. */
function startsWithWord({ blobs }: TextLine, edge: Trend, em: number): boolean {
  const space = NUMBER_SPACE_EM * em;
  const hanging = blobs.filter((blob) => indentOf(blob, edge) < -space);
  const start = boxAround(hanging);
  const gap = (blobs[hanging.length]?.left ?? Infinity) - start.right;
  return gap < space || widthOf(start) > MAX_NUMBER_WIDTH_EM * em;
}

/** Whether a mark is no part of a word, a rule or a heading's banner. */
function standsAlone(mark: Box, { runs, flushLines }: Beside, em: number): boolean {
  const longRuns = runs.filter(
    (run) => spans(mark, run.top) && widthOf(run) > MAX_NUMBER_WIDTH_EM * em,
  );
  const isBanner = longRuns.length >= MIN_MARK_HEIGHT_EM * em;
  const isRule = heightOf(mark) > em && widthOf(mark) <= MAX_RULE_WIDTH_EM * em;
  if (isBanner || isRule || heightOf(mark) > MAX_NUMBER_HEIGHT_EM * em) return false;

  const words = flushLines.filter((line) => spans(mark, centerOf(line).y));
  const isCircled = longRuns.length === 0 && heightOf(mark) >= MIN_CIRCLE_HEIGHT_EM * em;
  // A circle may join a number to its first line, which then seems to start with a word.
  return isCircled ? words.filter((line) => isSentence(line, em)).length <= 1 : words.length === 0;
}

/** An option's letter hangs too, but right under the line before it. */
function followsBlank({ top }: Box, { text, flushLines }: Beside, em: number): boolean {
  const linesUpTo = (height: number): Box[] =>
    [...text, ...flushLines].filter(({ bottom }) => bottom <= top && bottom > top - height * em);
  // One line alone is the page's heading.
  return linesUpTo(MIN_BLANK_EM).length === 0 || linesUpTo(HEADING_ROOM_EM).length === 1;
}

function holdsQuestion(room: Box, { text }: Beside, em: number): boolean {
  const widths = text.filter((line) => spans(room, line.bottom)).map(widthOf);
  return (
    heightOf(room) >= MIN_QUESTION_HEIGHT_EM * em && sumOf(widths) >= MIN_QUESTION_TEXT_EM * em
  );
}
