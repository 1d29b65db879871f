import { BYTES_PER_PIXEL, GREEN, type Pixels } from '../pixels';
import { boxAround, type Box } from './box';

/** An imported constant is looked up at each use, which is slow in a loop over every pixel. */
const STEP = BYTES_PER_PIXEL;

/** A picture with white paper, in which every pixel under `level` is ink. */
export interface Ink extends Pixels {
  level: number;
}

/** Ink that hangs together: a letter, a blurred word, a figure or a pen stroke. */
export interface InkBlob extends Box {
  /** Its unbroken stretches of ink, each one pixel tall. */
  runs: Box[];
}

interface Run extends Box {
  /** Another run of the same blob. Following these leads to the one that stands for the blob. */
  parent: Run | null;
}

export function findBlobs(ink: Ink): InkBlob[] {
  const rows: Run[][] = [];
  for (let y = 0; y < ink.height; y += 1) {
    const row = runsInRow(ink, y);
    joinTouching(rows.at(-1) ?? [], row);
    rows.push(row);
  }

  const runsByRoot = new Map<Run, Run[]>();
  for (const run of rows.flat()) {
    const root = rootOf(run);
    const runs = runsByRoot.get(root);
    if (runs) runs.push(run);
    else runsByRoot.set(root, [run]);
  }
  return [...runsByRoot.values()].map((runs) => ({ ...boxAround(runs), runs }));
}

/** The number of ink pixels in a part of a row. */
export function countInk(
  { data, width, level }: Ink,
  y: number,
  left: number,
  right: number,
): number {
  const start = (y * width + Math.round(left)) * STEP + GREEN;
  const end = (y * width + Math.round(right)) * STEP;
  let count = 0;
  for (let offset = start; offset < end; offset += STEP) {
    if ((data[offset] ?? 0) < level) count += 1;
  }
  return count;
}

/** The byte offset of the middle of each run, where a stroke shows its own colour best. */
export function strokeOffsets({ width }: Ink, blobs: InkBlob[]): number[] {
  return blobs
    .flatMap(({ runs }) => runs)
    .map(
      ({ left, right, top }) => (top * width + Math.floor((left + right) / 2)) * BYTES_PER_PIXEL,
    );
}

function runsInRow({ data, width, level }: Ink, y: number): Run[] {
  const runs: Run[] = [];
  const start = y * width * STEP + GREEN;
  const end = start + width * STEP;
  for (let offset = start; offset < end; offset += STEP) {
    if ((data[offset] ?? 0) >= level) continue;
    const left = (offset - start) / STEP;
    while (offset < end && (data[offset] ?? 0) < level) offset += STEP;
    runs.push({ left, top: y, right: (offset - start) / STEP, bottom: y + 1, parent: null });
  }
  return runs;
}

function joinTouching(upperRow: Run[], lowerRow: Run[]): void {
  let upperIndex = 0;
  let lowerIndex = 0;
  for (;;) {
    const upper = upperRow[upperIndex];
    const lower = lowerRow[lowerIndex];
    if (!upper || !lower) return;
    if (upper.left <= lower.right && lower.left <= upper.right) join(upper, lower);
    if (upper.right < lower.right) upperIndex += 1;
    else lowerIndex += 1;
  }
}

function join(one: Run, other: Run): void {
  const root = rootOf(one);
  const otherRoot = rootOf(other);
  if (root !== otherRoot) otherRoot.parent = root;
}

function rootOf(run: Run): Run {
  let root = run;
  while (root.parent) {
    // Skipping a link keeps later searches short.
    root.parent = root.parent.parent ?? root.parent;
    root = root.parent;
  }
  return root;
}
