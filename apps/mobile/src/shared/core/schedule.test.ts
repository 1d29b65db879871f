import { aQuestion, at } from '@test/support/builders';
import { afterAttempt, firstSchedule, isDue, modeOn } from './schedule';

const now = at('2027-03-01 10:00');
const closedQuestion = aQuestion({
  stage: 'closed',
  intervalStep: 1,
  dueDate: '2027-03-01',
  closedAt: '2027-02-15T09:00:00.000Z',
});

test('a new question is due tomorrow', () => {
  expect(firstSchedule('2027-02-28')).toMatchObject({ stage: 'wrong', dueDate: '2027-03-01' });
});

test.each([
  { miss: 'first', intervalStep: 0, dueDate: '2027-03-04' },
  { miss: 'second', intervalStep: 1, dueDate: '2027-03-08' },
  { miss: 'later', intervalStep: 2, dueDate: '2027-03-08' },
])('a $miss miss on 1 March brings the question back on $dueDate', ({ intervalStep, dueDate }) => {
  const next = afterAttempt(aQuestion({ intervalStep }), 'review', 'unsolved', now);

  expect(next).toMatchObject({ stage: 'revisited', dueDate });
});

test('a solved review closes the question', () => {
  const next = afterAttempt(aQuestion(), 'review', 'solved', now);

  expect(next).toMatchObject({ stage: 'closed', closedAt: '2027-03-01T09:00:00.000Z' });
});

test('a solved review sets a check 14 days later', () => {
  expect(afterAttempt(aQuestion(), 'review', 'solved', now).dueDate).toBe('2027-03-15');
});

test('a passed check ends the schedule', () => {
  const next = afterAttempt(closedQuestion, 'check', 'solved', now);

  expect(next).toMatchObject({
    stage: 'check',
    dueDate: null,
    checkedAt: '2027-03-01T09:00:00.000Z',
  });
});

test('a failed check reopens the question for tomorrow', () => {
  const next = afterAttempt(closedQuestion, 'check', 'unsolved', now);

  expect(next).toMatchObject({ stage: 'revisited', dueDate: '2027-03-02', closedAt: null });
});

test('a failed check keeps the interval step', () => {
  expect(afterAttempt(closedQuestion, 'check', 'unsolved', now).intervalStep).toBe(1);
});

test('free study leaves the schedule as it is', () => {
  expect(afterAttempt(closedQuestion, 'free', 'unsolved', now)).toEqual(closedQuestion);
});

test('an overdue question stays due', () => {
  expect(isDue(aQuestion({ dueDate: '2027-02-10' }), '2027-03-01')).toBe(true);
});

test.each([
  { stage: 'wrong', dueDate: '2027-03-01', mode: 'review' },
  { stage: 'closed', dueDate: '2027-03-01', mode: 'check' },
  { stage: 'revisited', dueDate: '2027-03-02', mode: 'free' },
  { stage: 'check', dueDate: null, mode: 'free' },
])('on 1 March a $stage question due $dueDate is solved as $mode', ({ stage, dueDate, mode }) => {
  expect(modeOn(aQuestion({ stage, dueDate }), '2027-03-01')).toBe(mode);
});
