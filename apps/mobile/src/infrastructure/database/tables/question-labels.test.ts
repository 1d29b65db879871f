import { EVERY_QUESTION } from '@/shared/core/question-filter';
import { seedQuestion, storedQuestions } from '@test/support/archive';
import { instant, NOW, REASONS } from '@test/support/builders';
import { anApp } from '@test/support/launch';
import { listSources, searchQuestionIds } from '../queries/question-search';
import { countLostLabels, updateLabels } from './question-labels';

const LABELS = { topic: 'Limit', source: 'Deneme 1', note: 'İşaret', errorReasonId: REASONS.time };

let app;
let questions;

beforeEach(async () => {
  app = await anApp();
  questions = [await seedQuestion(app, LABELS), await seedQuestion(app, LABELS)];
});

const relabelFirst = (changes) =>
  app.database.write((sql) => updateLabels(sql, [1], changes, instant(NOW)));

test.each([{ topic: '12' }, { source: `["O'Neil"]` }, { errorReasonId: null }, { topic: null }])(
  'relabelling with %j changes nothing else',
  async (changes) => {
    await relabelFirst(changes);

    expect(await storedQuestions(app)).toEqual([
      { ...questions[0], ...changes, updatedAt: instant(NOW) },
      questions[1],
    ]);
  },
);

test.each([
  [{ topics: ['TÜREV'] }, [1]],
  [{ search: 'turev deneme isaret' }, [1]],
  [{ search: 'limit' }, [2]],
])('after a new topic, the filter %j finds %j', async (filter, ids) => {
  await relabelFirst({ topic: 'Türev' });

  expect(await searchQuestionIds(app.database, { ...EVERY_QUESTION, ...filter })).toEqual(ids);
});

test('questions that are relabelled together are still found by their own notes', async () => {
  await seedQuestion(app, { note: 'Birim' });

  await app.database.write((sql) =>
    updateLabels(sql, [1, 2, 3], { source: 'Kitap' }, instant(NOW)),
  );

  expect(
    await searchQuestionIds(app.database, { ...EVERY_QUESTION, search: 'kitap isaret' }),
  ).toEqual([2, 1]);
});

test.each([
  [{ topic: 'Türev' }, 1],
  [{ topic: 'LİMİT' }, 0],
  [{ source: null }, 1],
  [{ errorReasonId: REASONS.blank }, 1],
  [{ errorReasonId: REASONS.time }, 0],
])('%j would take a label from %i of a labelled and a bare question', async (changes, count) => {
  const bare = await seedQuestion(app);

  expect(await countLostLabels(app.database, [1, bare.id], changes)).toBe(count);
});

test('each source is listed once, latest first', async () => {
  await seedQuestion(app, { source: 'Kitap' });
  await seedQuestion(app, { source: 'DENEME 1' });

  expect(await listSources(app.database)).toEqual(['DENEME 1', 'Kitap']);
});
