import { screen } from '@testing-library/react-native';
import { anApp, renderApp } from '@test/support/app';
import { seedQuestion, seedQuestions, storedQuestions } from '@test/support/archive';
import { instant } from '@test/support/builders';
import { control, tap, type } from '@test/support/student';

let app;

async function typeNewName(topic, name) {
  await tap('Edit');
  await tap(`Rename ${topic}`);
  await type('Topic', name);
}

async function storedTopics() {
  return (await storedQuestions(app)).map(({ topic }) => topic);
}

beforeEach(async () => {
  app = await anApp();
  await seedQuestion(app, { topic: 'Turev', createdAt: instant('2026-11-02 10:00') });
  await seedQuestions(app, 2, { topic: 'Turev' });
  await seedQuestion(app, { topic: 'Türev' });
  await seedQuestion(app, { topic: 'Turev', subject: 'Physics' });
  await renderApp(app, '/progress');
});

test('a row opens the questions that it counts', async () => {
  await tap('Turev, 2 of 2 open');

  expect(control('Solve 2')).toBeOnTheScreen();
});

test('over all time, Solve takes in the older questions', async () => {
  await tap('All time');

  await tap('Solve 3 in Turev');

  expect(screen.getByText('1 / 3')).toBeOnTheScreen();
});

test('a new name reaches all of a topic’s questions in its own subject', async () => {
  await typeNewName('Turev', ' Limit  2 ');

  await tap('Save');

  expect(await storedTopics()).toEqual(['Limit 2', 'Limit 2', 'Limit 2', 'Türev', 'Turev']);
});

test('another topic’s name merges the two, in that topic’s spelling', async () => {
  await typeNewName('Turev', 'TÜREV');

  await tap('Merge topics');

  expect(await storedTopics()).toEqual(['Türev', 'Türev', 'Türev', 'Türev', 'Turev']);
});

test('a blank name is refused', async () => {
  await typeNewName('Turev', ' ');

  await tap('Save');

  expect(screen.getByText('Type a name.')).toBeOnTheScreen();
});
