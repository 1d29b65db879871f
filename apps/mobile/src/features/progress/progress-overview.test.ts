import { seedQuestion, seedQuestions } from '@test/support/archive';
import { anApp } from '@test/support/launch';
import { readProgressOverview } from './progress-overview';

let app;

async function topics() {
  const { subjects } = await readProgressOverview(app.database, 'allTime', '2027-03-01', 'en');
  return subjects[0].topics.map(({ topic }) => topic);
}

beforeEach(async () => {
  app = await anApp();
  await seedQuestions(app, 2, { topic: 'Sets', stage: 'closed' });
});

test('the topic with the most open questions comes first', async () => {
  await seedQuestion(app, { topic: 'Türev' });

  expect(await topics()).toEqual(['Türev', 'Sets']);
});

test('with everything closed, the topic with the most questions comes first', async () => {
  await seedQuestion(app, { topic: 'Limit', stage: 'closed' });

  expect(await topics()).toEqual(['Sets', 'Limit']);
});
