import { offersMockExam } from './mock-exam-offer';

test.each([
  ['is offered once everything is closed', { completed: 10, total: 10 }, null, true],
  ['is not offered for a few questions', { completed: 9, total: 9 }, null, false],
  ['is not offered while a question is open', { completed: 9, total: 10 }, null, false],
  ['is offered 30 days before the exam', { completed: 0, total: 10 }, '2027-03-31', true],
  ['is not offered 31 days before the exam', { completed: 0, total: 10 }, '2027-04-01', false],
])('a mock exam %s', (_, progress, examDate, isOffered) => {
  expect(offersMockExam(progress, '2027-03-01', examDate)).toBe(isOffered);
});
