import { extendStroke, finishStroke, startStroke, strokesErased } from './ink';

const point = ([x, y]) => ({ x, y });
const sweep = (from, to) => ({ from: point(from), to: point(to), radius: 5 });

function strokeThrough(first, ...rest) {
  const stroke = startStroke({ color: 'blue', width: 2 }, point(first));
  for (const next of rest) extendStroke(stroke, point(next));
  return finishStroke(stroke, 1, 1);
}

test('a stroke curves through its corners to its last point', () => {
  expect(strokeThrough([0, 0], [10, 0], [10, 10]).path).toBe(
    'M0.0 0.0l0.01 0Q0.0 0.0 5.0 0.0Q10.0 0.0 10.0 5.0L10.0 10.0',
  );
});

test('a quick eraser takes a stroke that it jumps across', () => {
  const stroke = strokeThrough([0, 50], [100, 50]);

  expect(strokesErased([stroke], sweep([50, 0], [50, 100]))).toEqual([stroke]);
});

test('the eraser takes a dot', () => {
  const dot = strokeThrough([20, 20]);

  expect(strokesErased([dot], sweep([23, 20], [23, 20]))).toEqual([dot]);
});

test('the eraser spares a stroke that it is only inside the bounds of', () => {
  const diagonal = strokeThrough([0, 0], [100, 100]);

  expect(strokesErased([diagonal], sweep([90, 10], [80, 10]))).toEqual([]);
});
