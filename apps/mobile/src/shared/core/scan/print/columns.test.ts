import { aBox } from '@test/support/pages';
import { findColumns } from './columns';

const EM = 10;

function linesAt(left, top, count, { width = 200, lean = 0 } = {}) {
  return Array.from({ length: count }, (_, row) =>
    aBox(left + lean * row * 15, top + row * 15, width, 8),
  );
}

const edgesOf = (lines) => findColumns(lines, EM, 0.2).map(({ edge }) => edge);

test('columns come from left to right, whichever is fuller', () => {
  const edges = edgesOf([...linesAt(300, 0, 12), ...linesAt(50, 0, 4)]);

  expect(edges.map(({ base }) => Math.round(base))).toEqual([50, 300]);
});

test('a table under wide text is no second column', () => {
  expect(
    edgesOf([...linesAt(50, 0, 6, { width: 450 }), ...linesAt(300, 100, 5, { width: 90 })]),
  ).toHaveLength(1);
});

test('a margin’s lean is measured', () => {
  expect(edgesOf(linesAt(50, 0, 20, { lean: 0.1 }))[0].rate).toBeCloseTo(0.1);
});

test('a passage that starts further left does not make the margin lean', () => {
  expect(edgesOf([...linesAt(30, 0, 9), ...linesAt(50, 150, 20)])[0].rate).toBeCloseTo(0);
});
