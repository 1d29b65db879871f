import { sumOf } from '../../lists';
import type { InkBlob } from './blobs';
import { boxAround, centerOf, heightOf, widthOf, type Box } from './box';

const MIN_LETTER_HEIGHT_EM = 0.35;
const MAX_LETTER_HEIGHT_EM = 1.5;
/** Wider than the space between words, and narrower than that between columns. */
const MAX_GAP_EM = 1;
/** Letters are upright strokes, so text has many runs for its width. Rules and wood grain have few. */
const MIN_RUNS_PER_PX = 0.6;

/** A number is followed by more than a word space, and with that it is at most this wide. */
const MIN_NUMBER_GAP_EM = 0.45;
const MAX_NUMBER_WIDTH_EM = 2.6;

export interface TextLine extends Box {
  /** From left to right. */
  blobs: InkBlob[];
}

/** Chains letter-sized blobs into lines, tilted ones too. The leftmost lines come first. */
export function findTextLines(blobs: InkBlob[], em: number): TextLine[] {
  const letters = blobs
    .filter((blob) => heightOf(blob) >= MIN_LETTER_HEIGHT_EM * em)
    .filter((blob) => heightOf(blob) <= MAX_LETTER_HEIGHT_EM * em)
    .sort((one, other) => one.left - other.left);

  const chains: InkBlob[][] = [];
  const lastInRow: { chain: InkBlob[]; right: number }[] = [];
  for (const letter of letters) {
    const before = lastInRow[Math.floor(centerOf(letter).y)];
    const chain = before && letter.left - before.right <= MAX_GAP_EM * em ? before.chain : [];
    if (chain.length === 0) chains.push(chain);
    chain.push(letter);
    const last = { chain, right: letter.right };
    for (let y = letter.top; y < letter.bottom; y += 1) lastInRow[y] = last;
  }
  return chains.map((chain) => ({ ...boxAround(chain), blobs: chain })).filter(hasStrokes);
}

/** The rest of a line that starts with a number or an option's letter, or `null` for any other. */
export function afterNumber({ left, blobs }: TextLine, em: number): TextLine | null {
  const start = blobs.findIndex(
    (blob, index) => blob.left - (blobs[index - 1]?.right ?? Infinity) >= MIN_NUMBER_GAP_EM * em,
  );
  const rest = blobs.slice(start);
  const box = boxAround(rest);
  return start > 0 && box.left - left <= MAX_NUMBER_WIDTH_EM * em ? { ...box, blobs: rest } : null;
}

function hasStrokes(line: TextLine): boolean {
  return sumOf(line.blobs.map(({ runs }) => runs.length)) >= MIN_RUNS_PER_PX * widthOf(line);
}
