import { sumOf } from '../lists';

/** The value that `share` of the values lie below, or 0 if there are none. */
export function percentile(values: number[], share: number): number {
  const sorted = Float64Array.from(values).sort();
  return sorted[Math.min(Math.floor(share * sorted.length), sorted.length - 1)] ?? 0;
}

export function median(values: number[]): number {
  return percentile(values, 0.5);
}

export function mean(values: number[]): number {
  return sumOf(values) / values.length;
}

/** The first of the items with the highest score. */
export function bestOf<Item>(items: Item[], scoreOf: (item: Item) => number): Item | undefined {
  const scores = items.map(scoreOf);
  return items[scores.indexOf(Math.max(...scores))];
}

/** The numbers from `first` up to `last`. */
export function stepsBetween(first: number, last: number, step: number): number[] {
  const length = Math.max(0, Math.floor((last - first) / step) + 1);
  return Array.from({ length }, (_, index) => first + index * step);
}

export interface Sample {
  at: number;
  value: number;
  weight: number;
}

export interface Trend {
  /** The value at 0. */
  base: number;
  rate: number;
}

/**
 * The straight line through samples, by weighted least squares. `pull` draws each of its two
 * numbers towards zero, which decides them where the samples do not.
 */
export function fitTrend(samples: Sample[], pull: Trend): Trend {
  const total = (term: (sample: Sample) => number): number =>
    sumOf(samples.map((sample) => sample.weight * term(sample)));
  const weights = total(() => 1) + pull.base;
  const places = total(({ at }) => at);
  const squares = total(({ at }) => at * at) + pull.rate;
  const values = total(({ value }) => value);
  const products = total(({ at, value }) => at * value);
  const determinant = weights * squares - places * places;
  return {
    base: (values * squares - places * products) / determinant,
    rate: (weights * products - places * values) / determinant,
  };
}

export function trendAt({ base, rate }: Trend, at: number): number {
  return base + rate * at;
}
