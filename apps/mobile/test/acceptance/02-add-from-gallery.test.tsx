import { anApp, renderApp } from '../support/app';
import { storedQuestions } from '../support/archive';
import { pickPhotos } from '../support/journeys';
import { tap, type } from '../support/student';

test('three gallery photos become three wrong questions, each with its own answer', async () => {
  const app = await anApp();
  await renderApp(app);

  await pickPhotos(app, {}, {}, {});
  await tap('Math');
  await type('Correct answer (optional)', '12', 0);
  await type('Correct answer (optional)', 'x = 3', 1);
  await type('Correct answer (optional)', 'B', 2);
  await tap('Save 3 questions');

  expect(await storedQuestions(app)).toMatchObject([
    { correctAnswer: '12', stage: 'wrong' },
    { correctAnswer: 'x = 3', stage: 'wrong' },
    { correctAnswer: 'B', stage: 'wrong' },
  ]);
});
