import { bestOf, fitTrend, stepsBetween, trendAt, type Sample, type Trend } from '../statistics';
import { boxAround, centerOf, heightOf, widthOf, type Box } from './box';

/** How far from a margin a line may start. */
const MARGIN_TOLERANCE_EM = 0.4;
/** The search is stricter, or a leaning edge could collect the lines of two upright margins. */
const SEARCH_TOLERANCE_EM = 0.2;
/** A line's vote is its length, up to this. */
const MAX_VOTE_EM = 10;
/** A margin has more text than one full line. */
const MIN_VOTES_EM = 11;
/** Shorter lines are labels and numbers, which start anywhere. */
const MIN_LINE_WIDTH_EM = 1.6;
/** The share of its votes that an edge loses for a lean of 1, since indents line up by chance. */
const LEAN_PENALTY = 2.5;
/** Lines that span less height than this say little about a lean. */
const MIN_LEAN_SPAN_EM = 1;

/** A straight edge at which lines start. */
export interface Margin {
  /** Its x at each y. */
  edge: Trend;
  lines: Box[];
}

/** The edge at which the most text starts. `maxLean` is in pixels across for each pixel down. */
export function findMargin(allLines: Box[], em: number, maxLean: number): Margin | null {
  const lines = allLines.filter((line) => widthOf(line) >= MIN_LINE_WIDTH_EM * em);
  if (lines.length === 0) return null;
  const tolerance = SEARCH_TOLERANCE_EM * em;
  const voteOf = (line: Box): number => Math.min(widthOf(line) / em, MAX_VOTE_EM);
  const startOf = (line: Box): Sample => ({
    at: centerOf(line).y,
    value: line.left,
    weight: voteOf(line),
  });

  const starts = lines.map(startOf);
  const leans = stepsBetween(0, maxLean, tolerance / (heightOf(boxAround(lines)) + em));
  const edges = leans
    .flatMap((lean) => [lean, -lean])
    .map((lean) => bestEdge(starts, lean, tolerance));
  const rough = bestOf(edges, ({ votes, rate }) => votes * (1 - LEAN_PENALTY * Math.abs(rate)));
  if (!rough || rough.votes < MIN_VOTES_EM) return null;

  const pull = { base: 0, rate: MAX_VOTE_EM * (MIN_LEAN_SPAN_EM * em) ** 2 };
  function fitNear(edge: Trend): Margin {
    const aligned = lines.filter((line) => startsAt(line, edge, em));
    return { edge: fitTrend(aligned.map(startOf), pull), lines: aligned };
  }
  // The first fit may bring more lines within reach.
  return fitNear(fitNear(rough).edge);
}

export function startsAt(box: Box, edge: Trend, em: number): boolean {
  return Math.abs(indentOf(box, edge)) <= MARGIN_TOLERANCE_EM * em;
}

/** How far right of an edge a box starts. */
export function indentOf(box: Box, edge: Trend): number {
  return box.left - trendAt(edge, centerOf(box).y);
}

/** Each start votes for the two nearest of the edges that lean by `rate` and lie `spacing` apart. */
function bestEdge(starts: Sample[], rate: number, spacing: number): Trend & { votes: number } {
  const votesByPlace = new Map<number, number>();
  let best = { base: 0, rate, votes: 0 };
  for (const { at, value, weight } of starts) {
    const before = Math.floor((value - rate * at) / spacing);
    for (let place = before; place <= before + 1; place += 1) {
      const votes = (votesByPlace.get(place) ?? 0) + weight;
      votesByPlace.set(place, votes);
      if (votes > best.votes) best = { base: place * spacing, rate, votes };
    }
  }
  return best;
}
