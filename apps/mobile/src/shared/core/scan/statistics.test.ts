import { fitTrend, median } from './statistics';

test('the median goes by value, not by spelling', () => {
  expect(median([100, 9, 20])).toBe(20);
});

test('a trend passes through two samples', () => {
  const samples = [
    { at: 1, value: 5, weight: 1 },
    { at: 3, value: 9, weight: 1 },
  ];

  expect(fitTrend(samples, { base: 0, rate: 0 })).toEqual({ base: 3, rate: 2 });
});

test('one sample gives a level trend if the rate is pulled to zero', () => {
  expect(fitTrend([{ at: 2, value: 5, weight: 1 }], { base: 0, rate: 1 })).toEqual({
    base: 5,
    rate: 0,
  });
});
