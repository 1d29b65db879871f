import { formatDuration } from './durations';

test.each([
  [7, '0:07'],
  [102, '1:42'],
  [3725, '1:02:05'],
])('%d seconds read as %s', (seconds, text) => {
  expect(formatDuration(seconds)).toBe(text);
});
