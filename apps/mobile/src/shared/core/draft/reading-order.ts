import type { Region } from '../canvas/geometry';

/** A frame that starts past this share of another's width is beside it. Hand-drawn frames overlap. */
const BESIDE_FROM = 0.75;

interface Framed {
  region: Region;
}

/** Column by column, each from the top. A frame across the columns parts those above it from those below. */
export function inReadingOrder<Frame extends Framed>(frames: Frame[]): Frame[] {
  if (frames.length < 2) return frames;
  const columns = columnsOf(frames);
  if (columns.length > 1) return columns.flatMap(inReadingOrder);

  const widest = frames.reduce((one, other) =>
    other.region.width > one.region.width ? other : one,
  );
  const others = frames.filter((frame) => frame !== widest);
  const above = others.filter((frame) => middleOf(frame) < middleOf(widest));
  const below = others.filter((frame) => !above.includes(frame));
  return [...inReadingOrder(above), widest, ...inReadingOrder(below)];
}

function columnsOf<Frame extends Framed>(frames: Frame[]): Frame[][] {
  const columns: Frame[][] = [];
  for (const frame of [...frames].sort((one, other) => one.region.x - other.region.x)) {
    const column = columns.at(-1);
    if (column?.some(({ region }) => frame.region.x < region.x + BESIDE_FROM * region.width))
      column.push(frame);
    else columns.push([frame]);
  }
  return columns;
}

function middleOf({ region }: Framed): number {
  return region.y + region.height / 2;
}
