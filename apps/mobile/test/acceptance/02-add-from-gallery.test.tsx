import { anApp, renderApp } from '../support/app';
import { storedQuestions } from '../support/archive';
import { pickPhotos } from '../support/journeys';
import { tap, type } from '../support/student';

test('three gallery photos become three wrong questions, each with its own answer', async () => {
  const app = await anApp();
  await renderApp(app);

  await pickPhotos(app, {}, {}, {});
  await tap('Math');
  for (const [index, answer] of ['12', 'x = 3', 'B'].entries()) {
    await tap(`Question ${index + 1}, no answer yet`);
    await tap('Type the answer');
    await type('Correct answer (optional)', answer);
  }
  await tap('Save 3 questions');

  expect(await storedQuestions(app)).toMatchObject([
    { correctAnswer: '12', stage: 'wrong' },
    { correctAnswer: 'x = 3', stage: 'wrong' },
    { correctAnswer: 'B', stage: 'wrong' },
  ]);
});
