/**
 * Light changes little across a figure's outline, so the step in colour there is the printed tint,
 * whatever shadow falls on the figure. Taking that step out leaves the paper under it.
 */
import { BYTES_PER_PIXEL, COLOR_CHANNELS, GREEN, type Pixels } from '../pixels';
import { median } from '../statistics';
import { OUTLINE, type Areas } from './areas';

/** A longer way through outline runs along it, not across. */
const MAX_OUTLINE_CELLS = 5;
const MIN_CROSSINGS = 4;
/** Even light changes by at most this share from one cell to the next. */
const MAX_LIGHT_CHANGE = 0.015;
/** How many areas deep a figure is followed, as from a table's outer cells to its inner ones. */
const MAX_DEPTH = 4;

/** Two cells in a row or a column, with only outline between them. */
interface Crossing {
  from: number;
  to: number;
  /** From one cell to the next on the way. */
  step: number;
}

export function removeOutlinedTints(background: Pixels, areas: Areas): Pixels {
  const data = background.data.slice();
  const crossings = findCrossings(areas);
  const waysInto = new Map(
    [...areas.enclosed.keys()].map((area): [number, Crossing[]] => [area, []]),
  );
  for (const crossing of crossings.filter((way) => isInEvenLight(data, way)))
    waysInto.get(areas.ofCell[crossing.to] ?? OUTLINE)?.push(crossing);

  const tinted = new Map(areas.enclosed);
  for (let depth = 0; depth < MAX_DEPTH; depth += 1) {
    const reached = [...tinted]
      .map(([area, cells]) => {
        const ways = waysInto.get(area) ?? [];
        return {
          area,
          cells,
          fromPaper: ways.filter(({ from }) => !tinted.has(areas.ofCell[from] ?? OUTLINE)),
        };
      })
      .filter(({ fromPaper }) => fromPaper.length >= MIN_CROSSINGS);
    for (const { area, cells, fromPaper } of reached) {
      removeTint(data, cells, fromPaper);
      tinted.delete(area);
    }
  }
  for (const crossing of crossings) bridge(data, crossing);
  return { ...background, data };
}

/** Each crossing comes twice, once in each direction. */
function findCrossings({ ofCell, width, height }: Areas): Crossing[] {
  const crossings: Crossing[] = [];
  function walk(first: number, step: number, length: number): void {
    let from = -Infinity;
    for (let to = first; to < first + length * step; to += step) {
      if (ofCell[to] === OUTLINE) continue;
      const between = (to - from) / step - 1;
      if (between > 0 && between <= MAX_OUTLINE_CELLS)
        crossings.push({ from, to, step }, { from: to, to: from, step: -step });
      from = to;
    }
  }
  for (let y = 0; y < height; y += 1) walk(y * width, 1, width);
  for (let x = 0; x < width; x += 1) walk(x, width, height);
  return crossings;
}

function levelOf(data: Uint8Array, cell: number, channel: number): number {
  return data[cell * BYTES_PER_PIXEL + channel] ?? 0;
}

/** On a shadow's edge the step in colour is the shadow's, and taking it out would leave a blot. */
function isInEvenLight(data: Uint8Array, { from, to, step }: Crossing): boolean {
  const changeAt = (cell: number): number =>
    levelOf(data, cell + step, GREEN) / Math.max(levelOf(data, cell, GREEN), 1) - 1;
  return Math.abs(changeAt(from - step) + changeAt(to)) / 2 <= MAX_LIGHT_CHANGE;
}

function removeTint(data: Uint8Array, cells: number[], fromPaper: Crossing[]): void {
  for (const channel of COLOR_CHANNELS) {
    const level = (cell: number): number => levelOf(data, cell, channel);
    const gain = median(fromPaper.map(({ from, to }) => level(from) / Math.max(level(to), 1)));
    // Through a break in an outline, an area may take in some bare paper. That must stay white.
    const brightestPaper = Math.max(...fromPaper.map(({ from }) => level(from)));
    for (const cell of cells) {
      const paper = Math.min(Math.round(level(cell) * gain), brightestPaper);
      data[cell * BYTES_PER_PIXEL + channel] = Math.max(level(cell), paper);
    }
  }
}

/** The cells under an outline are partly tinted, so they take the paper on either side. */
function bridge(data: Uint8Array, { from, to, step }: Crossing): void {
  for (const channel of COLOR_CHANNELS) {
    const paper = Math.min(levelOf(data, from, channel), levelOf(data, to, channel));
    for (let cell = from + step; cell !== to; cell += step)
      data[cell * BYTES_PER_PIXEL + channel] = Math.max(levelOf(data, cell, channel), paper);
  }
}
