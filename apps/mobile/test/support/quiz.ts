import { anApp, renderApp } from './app';
import { seedQuestion } from './archive';

/** Stores a question for each set of fields, and opens the quiz at this address. */
export async function quizOf(url, ...questions) {
  const app = await anApp();
  for (const fields of questions) await seedQuestion(app, fields);
  await renderApp(app, url);
  return app;
}

export function reviewOf(...questions) {
  return quizOf('/review/quiz', ...questions);
}
