import { aPage, photograph, WHITE, writeLines } from '@test/support/pages';
import { IDENTITY } from '../transform';
import { isScreenshot } from './screenshot';

function aText(background, color) {
  const page = aPage(200, 200, background);
  writeLines(page, 10, 10, 180, 8, { color });
  return page;
}

test('print on one exact colour is a screenshot', () => {
  expect(isScreenshot(aText([250, 240, 220]))).toBe(true);
});

test('print on lit paper is not', () => {
  expect(isScreenshot(photograph(aText(WHITE), IDENTITY))).toBe(false);
});

test('a photo of light writing on a dark ground counts as one', () => {
  expect(isScreenshot(photograph(aText([40, 40, 40], WHITE), IDENTITY))).toBe(true);
});
