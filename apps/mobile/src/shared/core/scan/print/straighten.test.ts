import { aPage, photograph, writeLines } from '@test/support/pages';
import { chain, IDENTITY, transformPoint } from '../transform';
import { findPrint } from './find-print';
import { findStraightening } from './straighten';

function straighteningOf(tilt) {
  const page = aPage(640, 640);
  writeLines(page, 90, 100, 210, 20);
  writeLines(page, 340, 100, 210, 20);
  return findStraightening(
    findPrint(photograph(page, tilt, { lightAt: () => [0.98, 0.98, 0.98] })),
  );
}

/** The largest angle, in degrees, between an edge of the text and the picture's. */
function worstAngle(transform) {
  const at = (x, y) => transformPoint(transform, { x, y });
  const slopes = [0.15, 0.85].flatMap((edge) => {
    const [left, right, top, bottom] = [
      at(0.15, edge),
      at(0.85, edge),
      at(edge, 0.15),
      at(edge, 0.85),
    ];
    return [(right.y - left.y) / (right.x - left.x), (bottom.x - top.x) / (bottom.y - top.y)];
  });
  return (Math.atan(Math.max(...slopes.map(Math.abs))) * 180) / Math.PI;
}

test.each([
  ['turned by 6°', [1, -0.1, 0.05, 0.1, 1, -0.05, 0, 0, 1]],
  ['seen from below', [1, -0.08, 0, 0, 0.85, 0, 0, -0.16, 1]],
  ['seen from the side', [1.15, 0, 0, 0.08, 1.05, 0, 0.15, 0, 1]],
])('a page %s comes out within half a degree', (_, tilt) => {
  expect(worstAngle(chain(tilt, straighteningOf(tilt)))).toBeLessThan(0.5);
});

test('a straight page is left as it is', () => {
  expect(straighteningOf(IDENTITY)).toBeNull();
});
