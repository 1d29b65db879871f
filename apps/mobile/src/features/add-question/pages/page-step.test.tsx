import { screen } from '@testing-library/react-native';
import { UNREADABLE } from '@test/fakes/photos';
import { renderApp } from '@test/support/app';
import { storedQuestions } from '@test/support/archive';
import { cell, killApp } from '@test/support/drafts';
import { anApp } from '@test/support/launch';
import { tap } from '@test/support/student';
import { aPage, choose, layOutPage, pickWholePages, tapFrame } from '@test/support/whole-pages';

const [FIRST, SECOND] = [cell(0, 0), cell(1, 0)];

let app;

async function start(...pages) {
  app = await anApp();
  await renderApp(app);
  await pickWholePages(app, ...pages);
}

async function take(...frames) {
  await layOutPage();
  for (const frame of frames) await tapFrame(frame);
}

test('a restart comes back to the open page, with the frames taken on it', async () => {
  await start(aPage('one', FIRST), aPage('two', FIRST, SECOND));
  await take(FIRST);
  await tap('Next page');
  await take(SECOND);

  await renderApp(await killApp(app));
  await tap('Continue');

  expect(screen.getByText('Continue with 2 questions')).toBeOnTheScreen();
});

test('any page can be opened from the list', async () => {
  await start(aPage('one'), aPage('two'), aPage('three'));

  await tap('All pages');
  await tap(/^Page 3/);

  expect(screen.getByText('Page 3 / 3')).toBeOnTheScreen();
});

test('going back to a page keeps the answers of its questions', async () => {
  await start(aPage('one', FIRST, SECOND));
  await choose('Subject', 'Math');
  await take(SECOND);
  await tap('Continue with 1 question');
  await tap('D');

  await tap('Pages');
  await take(FIRST);
  await tap('Continue with 2 questions');
  await tap('Save 2 questions');

  expect(await storedQuestions(app)).toMatchObject([
    { correctAnswer: null },
    { correctAnswer: 'D' },
  ]);
});

test('Save goes to the question that has no subject', async () => {
  await start(aPage('one', FIRST), aPage('two', FIRST));
  await take(FIRST);
  await tap('Next page');
  await choose('Subject', 'Math');
  await take(FIRST);
  await tap('Continue with 2 questions');
  await tap('A');

  await tap('Save 2 questions');

  expect(screen.getByText('Question 1 / 2')).toBeOnTheScreen();
});

test('the form says when stacked parts will be too small to read', async () => {
  await start({ ...aPage('one', FIRST, SECOND), textHeight: 9 });
  await take(FIRST, SECOND);

  await tap('Joins previous');
  await tap('Continue with 1 question');

  expect(screen.getByRole('alert')).toHaveTextContent(/too small to read/);
});

test('an unreadable page can be removed', async () => {
  await start(UNREADABLE, aPage('two'));

  await tap('Remove page');

  expect(screen.getByText('Page 1 / 1')).toBeOnTheScreen();
});

test('the camera takes whole pages too', async () => {
  await renderApp(await anApp(), '/draft');
  await tap(/^Whole pages/);

  for (const name of ['Camera', 'Take photo', 'Take photo', 'Done (2)']) await tap(name);

  expect(screen.getByText('Page 1 / 2')).toBeOnTheScreen();
});
