import { EVERY_QUESTION } from '@/shared/core/question-filter';
import { seedAttempt, seedQuestion } from '@test/support/archive';
import { REASONS } from '@test/support/builders';
import { anApp } from '@test/support/launch';
import { searchQuestions } from './question-search';

let app;

async function topicsFound(filter) {
  const found = await searchQuestions(app.database, { ...EVERY_QUESTION, ...filter }, 10);
  return found.map(({ topic }) => topic);
}

beforeAll(async () => {
  app = await anApp();
  const missedTwice = await seedQuestion(app, {
    subject: 'Fizik',
    topic: 'Işık',
    source: 'TYT deneme 12',
    note: 'Önce\nnormali çiz',
    isToAsk: true,
    errorReasonId: REASONS.time,
  });
  const missedThrice = await seedQuestion(app, {
    topic: 'Yüzde',
    correctAnswer: '%50',
    stage: 'closed',
  });
  await seedQuestion(app, { topic: 'Dizi', correctAnswer: "a_n'", errorReasonId: REASONS.blank });
  for (const result of ['unsolved', 'unsolved', 'solved'])
    await seedAttempt(app, missedTwice, { result });
  for (const mode of ['review', 'free', 'check']) await seedAttempt(app, missedThrice, { mode });
});

test.each([
  ['', ['Dizi', 'Yüzde', 'Işık']],
  ['isik', ['Işık']],
  ['deneme', ['Işık']],
  ['normal', ['Işık']],
  ['FİZİK', ['Işık']],
  [' math  yuzde ', ['Yüzde']],
  ['%', ['Yüzde']],
  ['_', ['Dizi']],
  ["'", ['Dizi']],
  ['"', []],
])('searching for [%s] finds %j', async (search, topics) => {
  expect(await topicsFound({ search })).toEqual(topics);
});

test.each([
  [{ stages: ['closed', 'check'] }, ['Yüzde']],
  [{ reasonIds: [REASONS.time, null] }, ['Yüzde', 'Işık']],
  [{ isOftenMissed: true }, ['Yüzde']],
  [{ wasMissedLastTime: true }, ['Yüzde']],
  [{ topics: ['ışık', 'DİZİ'] }, ['Dizi', 'Işık']],
  [{ sources: ['tyt DENEME 12'] }, ['Işık']],
  [{ isToAsk: true }, ['Işık']],
])('the filter %j finds %j', async (filter, topics) => {
  expect(await topicsFound(filter)).toEqual(topics);
});

describe('words', () => {
  async function search(text, ...questions) {
    const phone = await anApp();
    for (const fields of questions) await seedQuestion(phone, fields);
    const found = await searchQuestions(phone.database, { ...EVERY_QUESTION, search: text }, 10);
    return found.map(({ topic }) => topic);
  }

  test('match only from their start', async () => {
    const found = await search('ısı', { topic: 'Atomun yapısı' }, { topic: 'Öz ısılar' });

    expect(found).toEqual(['Öz ısılar']);
  });

  test('of a subject match only from their start', async () => {
    expect(await search('metri', { subject: 'Geometri' })).toEqual([]);
  });

  test('also start after a hyphen or a bracket', async () => {
    const found = await search('baz', { topic: 'Asit-baz' }, { topic: 'Çözelti (bazik)' });

    expect(found).toEqual(['Çözelti (bazik)', 'Asit-baz']);
  });

  test('are not looked for in answers while something else matches', async () => {
    const found = await search(
      'mol',
      { topic: 'Mol' },
      { topic: 'Gazlar', correctAnswer: '2 mol' },
    );

    expect(found).toEqual(['Mol']);
  });

  test('are looked for in answers when nothing else matches', async () => {
    expect(await search('gaz mol', { topic: 'Gazlar', correctAnswer: '2 mol' })).toEqual([
      'Gazlar',
    ]);
  });

  test('that are numbers do not match the start of a longer answer', async () => {
    expect(await search('Ünite 1', { topic: 'Ünite 2', correctAnswer: '12' })).toEqual([]);
  });
});
