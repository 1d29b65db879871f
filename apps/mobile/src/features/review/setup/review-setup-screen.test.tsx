import { screen } from '@testing-library/react-native';
import { anApp, renderApp } from '@test/support/app';
import { seedQuestion, seedQuestions } from '@test/support/archive';
import { REASONS } from '@test/support/builders';
import { control, controls, tap } from '@test/support/student';

async function setupWith(...questions) {
  const app = await anApp();
  for (const fields of questions) await seedQuestion(app, fields);
  await renderApp(app, '/review');
}

async function setupAfterIllness() {
  const app = await anApp();
  await seedQuestions(app, 21, { subject: 'Math' });
  await seedQuestions(app, 4, { subject: 'Physics' });
  await renderApp(app, '/review');
}

test('several reasons can be on at once', async () => {
  await setupWith({ errorReasonId: REASONS.careless }, { errorReasonId: REASONS.misread }, {});

  await tap('Careless, 1');
  await tap('No reason, 1');
  await tap('Start');

  expect(screen.getByText('1 / 2')).toBeOnTheScreen();
});

test('several subjects can be on at once', async () => {
  await setupWith({ subject: 'Math' }, { subject: 'Physics' }, { subject: 'History' });

  await tap('Math, 1');
  await tap('Physics, 1');
  await tap('Start');

  expect(screen.getByText('1 / 2')).toBeOnTheScreen();
});

test('reviews are told from checks', async () => {
  await setupWith({}, {}, { stage: 'closed' });

  expect(screen.getByText('2 reviews · 1 check')).toBeOnTheScreen();
});

test('a reason with nothing due is disabled', async () => {
  await setupWith({});

  expect(control('Misread, 0')).toBeDisabled();
});

test('a short review offers no choice of size', async () => {
  await setupWith({});

  expect(controls('All due')).toEqual([]);
});

test('a long review starts with all of it chosen', async () => {
  await setupAfterIllness();

  expect(screen.getByLabelText('25 questions in this review')).toBeOnTheScreen();
});

test.each([
  ['10', '1 / 10'],
  ['20', '1 / 20'],
  ['Physics, 4', '1 / 4'],
])('choosing "%s" starts a review at %s', async (chip, position) => {
  await setupAfterIllness();

  await tap(chip);
  await tap('Start');

  expect(screen.getByText(position)).toBeOnTheScreen();
});

test('a shortened review still shows the true count', async () => {
  await setupAfterIllness();

  await tap('10');

  expect(screen.getByText(/25 due in all/)).toBeOnTheScreen();
});

test('the week ahead counts what comes due on each day', async () => {
  await setupWith({ dueDate: '2027-03-03' }, { dueDate: '2027-03-03' });

  expect(screen.getByLabelText('Wednesday 3 March: 2 questions')).toBeOnTheScreen();
});

test('Print these takes only the due questions to Create PDF', async () => {
  await setupWith({}, {}, { dueDate: '2027-03-05' });

  await tap('Print these');

  expect(screen.getByText('2 questions')).toBeOnTheScreen();
});
