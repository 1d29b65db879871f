import { act, screen } from '@testing-library/react-native';
import { ScrollView, SectionList } from 'react-native';
import { anApp, renderApp } from '@test/support/app';
import { seedQuestions } from '@test/support/archive';
import { settle, tap } from '@test/support/student';
import { SampleRow } from './grid-row';
import { moveToSubject } from './relabel-questions';
import { deleteQuestions } from './save-questions';

const COUNT = 600;

let app;

beforeEach(async () => {
  app = await anApp();
  await seedQuestions(app, COUNT);
  await renderApp(app, '/archive');
});

const list = () => screen.UNSAFE_getByType(SectionList).props;

/** Nothing scrolls in a test, so this reports the row as a scrolled list would. */
async function jumpToRow(index) {
  act(() => list().onViewableItemsChanged({ viewableItems: [{ index }] }));
  await settle();
}

async function scrollThroughRows(...rows) {
  for (const row of rows) await jumpToRow(row);
}

const scrollToRow120 = () => scrollThroughRows(20, 40, 60, 80, 100, 120);

function idsInRow(row) {
  const { questions } = list().renderItem({ item: row }).props;
  return questions.map((question) => question?.id ?? 'blank');
}

test('scrolling down reads further', async () => {
  await scrollToRow120();

  expect(idsInRow(120)).toEqual([360, 359]);
});

test('a dropped page leaves blank rows in its place', async () => {
  await scrollToRow120();

  expect(idsInRow(0)).toEqual(['blank', 'blank']);
});

test('scrolling back puts each question in the row that it had', async () => {
  await scrollToRow120();

  await scrollThroughRows(100, 80, 60, 40, 20);

  expect(idsInRow(20)).toEqual([560, 559]);
});

test('a jump to the top shows the newest questions', async () => {
  await jumpToRow(250);

  await jumpToRow(0);

  expect(idsInRow(0)).toEqual([600, 599]);
});

test('deleting a question deep in the list closes its gap from below', async () => {
  await scrollToRow120();

  await act(() => deleteQuestions(app, [359]));
  await settle();

  expect(idsInRow(120)).toEqual([360, 358]);
});

test('deleting a question of a dropped page leaves no gap at the top', async () => {
  await scrollToRow120();

  await act(() => deleteQuestions(app, [599]));
  await scrollThroughRows(100, 80, 60, 40, 20, 0);

  expect(idsInRow(0)).toEqual([600, 598]);
});

test('a write rereads only the pages near the view', async () => {
  await scrollToRow120();
  const getAll = jest.spyOn(app.database, 'getAllAsync');

  await act(() => moveToSubject(app, [360], 'Math'));
  await settle();

  const results = await Promise.all(getAll.mock.results.map(({ value }) => value));
  expect(results.flat().filter((row) => 'covers' in row)).toHaveLength(4 * 48);
});

test('rows keep their height while the screen is hidden', () => {
  const { onLayout } = screen.UNSAFE_getByType(SampleRow).props;
  act(() => onLayout({ nativeEvent: { layout: { height: 250 } } }));

  act(() => onLayout({ nativeEvent: { layout: { height: 0 } } }));

  expect(list().getItemLayout(null, 1).length).toBe(250);
});

test.each([
  ['a changed filter', 'Math'],
  ['a tap on the open tab', 'Archive'],
])('%s scrolls to the top', async (_, name) => {
  const scrollTo = jest.fn();
  ScrollView.prototype.getScrollResponder.mockReturnValue({ scrollTo });

  await tap(name);

  expect(scrollTo).toHaveBeenCalledWith(expect.objectContaining({ y: 0 }));
});
