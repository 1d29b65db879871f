import { createInkStore } from './ink-store';

const toolSizes = { penWidth: 2, eraserRadius: 5 };

function drawDots(ink, count) {
  for (let dot = 0; dot < count; dot += 1) {
    ink.getState().startDrag({ x: 20 * dot, y: 0 }, toolSizes);
    ink.getState().endDrag();
  }
}

test('undo goes back 50 steps', () => {
  const ink = createInkStore();
  drawDots(ink, 53);

  for (let step = 0; step < 53; step += 1) ink.getState().undo();

  expect(ink.getState().strokes).toHaveLength(3);
});

test('one sweep of the eraser is one undo step', () => {
  const ink = createInkStore();
  const { startDrag, moveDrag, endDrag, undo } = ink.getState();
  drawDots(ink, 3);
  ink.setState({ tool: 'eraser' });
  startDrag({ x: 0, y: 0 }, toolSizes);
  moveDrag({ x: 40, y: 0 });
  endDrag();

  undo();

  expect(ink.getState().strokes).toHaveLength(3);
});

test('a new stroke ends what could be redone', () => {
  const ink = createInkStore();
  drawDots(ink, 1);
  ink.getState().undo();

  drawDots(ink, 1);

  expect(ink.getState().future).toEqual([]);
});
