import { groupFrames } from './frame-groups';

const on = (pageId, name, role = 'question', hasPassage = null) => ({
  pageId,
  frame: { name, role, hasPassage },
});

function questionsOf(...frames) {
  return groupFrames(frames).map(({ parts }) => parts.map(({ frame }) => frame.name).join(''));
}

test('a continuation joins the question on the page before', () => {
  expect(questionsOf(on(1, 'a'), on(2, 'b', 'continuation'), on(2, 'c'))).toEqual(['ab', 'c']);
});

test('a passage goes on top of the later questions of its page', () => {
  expect(
    questionsOf(on(1, 'a'), on(1, 'P', 'passage'), on(1, 'b'), on(1, 'c'), on(2, 'd')),
  ).toEqual(['a', 'Pb', 'Pc', 'd']);
});

test('a question can do without the passage', () => {
  expect(questionsOf(on(1, 'P', 'passage'), on(1, 'a'), on(1, 'b', 'question', false))).toEqual([
    'Pa',
    'b',
  ]);
});

test('a question on the next page can ask for the passage', () => {
  expect(questionsOf(on(1, 'P', 'passage'), on(2, 'a', 'question', true))).toEqual(['Pa']);
});

test('a passage can run on to the next page', () => {
  expect(questionsOf(on(1, 'P', 'passage'), on(2, 'Q', 'continuation'), on(2, 'a'))).toEqual([
    'PQa',
  ]);
});

test.each(['passage', 'continuation'])('a lone %s is a question', (role) => {
  expect(questionsOf(on(1, 'a', role))).toEqual(['a']);
});
