import {
  chain,
  fromFractionsOf,
  inverseOf,
  transformPoint,
  transformRect,
  turning,
} from './transform';

test('a quarter turn takes the top left corner to the top right', () => {
  expect(transformPoint(turning(1), { x: 0, y: 0 })).toEqual({ x: 1, y: 0 });
});

test('a chain applies its first transform first', () => {
  const transform = chain(turning(1), fromFractionsOf({ width: 200, height: 100 }));

  expect(transformPoint(transform, { x: 0.5, y: 0 })).toEqual({ x: 200, y: 50 });
});

test('the inverse undoes a perspective', () => {
  const perspective = [1, 0.2, 3, -0.1, 2, 5, 0.01, 0.02, 1];

  const point = transformPoint(chain(perspective, inverseOf(perspective)), { x: 7, y: 9 });

  expect(point).toEqual({ x: expect.closeTo(7), y: expect.closeTo(9) });
});

test('a slanted rectangle is held whole', () => {
  const slant = [1, 0.5, 0, 0, 1, 0, 0, 0, 1];

  expect(transformRect(slant, { x: 0, y: 0, width: 2, height: 2 })).toEqual({
    x: 0,
    y: 0,
    width: 3,
    height: 2,
  });
});
