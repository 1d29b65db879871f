import { Asset } from 'expo-asset';
import { readWeakTopics } from '@/features/home/weak-topics';
import { listSubjects } from '@/infrastructure/database/tables/subjects';
import { loadSampleArchive } from '../../dev/sample-archive/load';
import { pictureBytes } from '../fakes/photos';
import { storedAttempts, storedQuestions } from '../support/archive';
import { anApp } from '../support/launch';

async function withSamples(language) {
  const app = await anApp({ language });
  const localUri = app.files.addToCache(pictureBytes());
  jest.spyOn(Asset, 'fromModule').mockReturnValue({ downloadAsync: async () => ({ localUri }) });
  await loadSampleArchive(app);
  return app;
}

test.each([
  ['en', 'Physics'],
  ['tr', 'Fizik'],
])('the subjects follow the language %s', async (language, name) => {
  const app = await withSamples(language);

  expect(await listSubjects(app.database)).toContainEqual(expect.objectContaining({ name }));
});

test.each([
  ['en', 'Motion'],
  ['tr', 'Hareket'],
])('the topics follow the language %s', async (language, topic) => {
  const app = await withSamples(language);

  expect(await storedQuestions(app)).toContainEqual(expect.objectContaining({ topic }));
});

test('Home has three topics to work on', async () => {
  const app = await withSamples('en');

  expect(await readWeakTopics(app.database, 'en')).toHaveLength(3);
});

test('no attempt lies in the future', async () => {
  const app = await withSamples('en');

  const attempts = await storedAttempts(app);

  expect(attempts.filter(({ at }) => new Date(at) > app.clock.now())).toEqual([]);
});
