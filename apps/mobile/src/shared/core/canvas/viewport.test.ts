import { fitted, pinched, sceneAround } from './viewport';

const scene = {
  canvasSize: { width: 100, height: 100 },
  page: { x: 0, y: 0, width: 100, height: 300 },
  fitScale: 1,
};
const fingers = (spread, y = 50) => [
  { x: 50 - spread, y },
  { x: 50 + spread, y },
];

test('a page that is smaller than the canvas is centred', () => {
  const wide = sceneAround({ x: 0, y: 0, width: 160, height: 80 }, { width: 100, height: 100 }, 10);

  expect(fitted(wide)).toEqual({ scale: 0.5, x: 10, y: 30 });
});

test('zoom stops at five times', () => {
  expect(pinched(fitted(scene), fingers(2), fingers(40), scene).scale).toBe(5);
});

test('the page cannot be made smaller than it fits', () => {
  expect(pinched(fitted(scene), fingers(40), fingers(2), scene).scale).toBe(1);
});

test('two fingers move the page', () => {
  expect(pinched(fitted(scene), fingers(10, 90), fingers(10, 20), scene).y).toBe(-70);
});

test('the page stops at its bottom edge', () => {
  expect(pinched(fitted(scene), fingers(10, 900), fingers(10, 0), scene).y).toBe(-200);
});
