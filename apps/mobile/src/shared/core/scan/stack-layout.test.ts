import { WHOLE_PHOTO } from '../canvas/geometry';
import { coversInStack, layOutStack } from './stack-layout';

function aPart(width, height, textHeight) {
  return { scan: { size: { width, height }, textHeight }, frame: WHOLE_PHOTO };
}

test('a small photo is not enlarged', () => {
  expect(layOutStack([aPart(420, 300, 20)])).toMatchObject({ width: 420, height: 300 });
});

test('a part with smaller print is enlarged to match the other', () => {
  const layout = layOutStack([aPart(800, 300, 40), aPart(200, 50, 20)]);

  expect(layout.places[1]).toEqual({ x: 0, y: 0.75, width: 0.5, height: 0.25 });
});

test('the print shrinks with a stack that is too tall', () => {
  const layout = layOutStack([aPart(1000, 1600, 30), aPart(1000, 1600, 30)]);

  expect(layout).toMatchObject({ width: 500, height: 1600, textHeight: 15 });
});

test('parts without print have no text height', () => {
  expect(layOutStack([aPart(400, 300, null)]).textHeight).toBeNull();
});

test('a cover moves to its part’s place', () => {
  const lowerHalf = { x: 0, y: 0.5, width: 1, height: 0.5 };

  expect(coversInStack(WHOLE_PHOTO, lowerHalf, [lowerHalf])).toEqual([
    { x: 0, y: 0.75, width: 1, height: 0.25 },
  ]);
});
