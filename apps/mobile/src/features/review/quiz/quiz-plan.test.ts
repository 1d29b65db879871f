import { parsePlan } from './quiz-plan';

test('a link can ask for the questions without a reason', () => {
  expect(parsePlan({ reasons: '2,none' }).filter.reasonIds).toEqual([2, null]);
});

test('a reason that is no id is left out', () => {
  expect(parsePlan({ reasons: '2,oops' }).filter.reasonIds).toEqual([2]);
});
