import { aQuestion, instant } from '@test/support/builders';
import { stageSteps } from './stage-steps';

const miss = (mode, day) => ({ mode, result: 'unsolved', at: instant(`${day} 10:00`) });

test('a question solved at its first review skipped Revisited', () => {
  const question = aQuestion({ stage: 'closed', closedAt: instant('2027-03-01 10:00') });

  expect(stageSteps(question, [miss('free', '2027-02-28')])).toEqual([
    { stage: 'wrong', state: 'passed', day: '2027-02-28' },
    { stage: 'revisited', state: 'skipped', day: null },
    { stage: 'closed', state: 'current', day: '2027-03-01' },
    { stage: 'check', state: 'ahead', day: null },
  ]);
});

test('Revisited is dated by the latest miss', () => {
  const attempts = [miss('review', '2027-03-01'), miss('check', '2027-03-20')];

  const [, revisited] = stageSteps(aQuestion({ stage: 'revisited' }), attempts);

  expect(revisited).toEqual({ stage: 'revisited', state: 'current', day: '2027-03-20' });
});
