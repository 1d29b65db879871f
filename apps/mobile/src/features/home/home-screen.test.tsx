import { screen } from '@testing-library/react-native';
import { InjectedFault } from '@test/fakes/faults';
import { anApp, renderApp } from '@test/support/app';
import { seedQuestion, seedQuestions } from '@test/support/archive';
import { instant, NOW } from '@test/support/builders';
import { returnToApp, tap, wait } from '@test/support/student';

test('overdue questions count as due', async () => {
  const app = await anApp();
  await seedQuestion(app, { dueDate: '2027-02-20' });
  await seedQuestion(app, { dueDate: '2027-03-01' });
  await seedQuestion(app, { dueDate: '2027-03-02' });

  await renderApp(app);

  expect(screen.getByLabelText('2 questions due')).toBeOnTheScreen();
});

test('the ring counts checked questions as closed', async () => {
  const app = await anApp();
  await seedQuestion(app, { stage: 'revisited' });
  await seedQuestion(app, { stage: 'closed' });
  await seedQuestion(app, { stage: 'check', dueDate: null });

  await renderApp(app);

  expect(screen.getByText('2/3')).toBeOnTheScreen();
});

test('with nothing due, Home names the next review day', async () => {
  const app = await anApp();
  await seedQuestion(app, { dueDate: '2027-03-02' });

  await renderApp(app);

  expect(screen.getByText('Next review: Tomorrow')).toBeOnTheScreen();
});

test('with everything closed, Home leads to a mock exam', async () => {
  const app = await anApp();
  await seedQuestions(app, 10, { stage: 'check', dueDate: null });
  const view = await renderApp(app);

  await tap('Take a mock exam');

  expect(view.getPathname()).toBe('/mock-exam');
});

test('the week’s figures lead to the report', async () => {
  const app = await anApp();
  await seedQuestion(app, { createdAt: instant(NOW) });
  const view = await renderApp(app);

  await tap('Weekly report, 1 new');

  expect(view.getPathname()).toBe('/report');
});

test('an open app notices midnight', async () => {
  const app = await anApp({ now: '2027-03-01 23:59' });
  await seedQuestion(app, { dueDate: '2027-03-02' });
  await renderApp(app);

  app.clock.set('2027-03-02 00:00');
  await wait(60_000);

  expect(screen.getByLabelText('1 question due')).toBeOnTheScreen();
});

test('a resumed app notices the new day', async () => {
  const app = await anApp();
  await seedQuestion(app, { dueDate: '2027-03-02' });
  await renderApp(app);

  app.clock.set('2027-03-02 08:00');
  await returnToApp();

  expect(screen.getByLabelText('1 question due')).toBeOnTheScreen();
});

test('Turkish capitals keep the dot on İ', async () => {
  await renderApp(await anApp({ language: 'tr' }));

  expect(screen.getByText('1 MART PAZARTESİ')).toBeOnTheScreen();
});

test('Try again recovers from a failed read', async () => {
  const app = await anApp();
  const reads = jest
    .spyOn(app.connection, 'getAllAsync')
    .mockRejectedValue(new InjectedFault('I/O error'));
  await renderApp(app);
  reads.mockRestore();

  await tap('Try again');

  expect(screen.getByLabelText('0 questions due')).toBeOnTheScreen();
});

test('an empty Home leads to importing a backup', async () => {
  const view = await renderApp(await anApp());

  await tap('I have a backup');

  expect(view.getPathname()).toBe('/backup/import');
});

test('after a break, a first portion of ten is one tap away', async () => {
  const app = await anApp();
  await seedQuestions(app, 11, { dueDate: '2027-02-20' });
  await renderApp(app);

  await tap('Start with 10');

  expect(screen.getByText('1 / 10')).toBeOnTheScreen();
});

test('the week ahead is hidden while it is empty', async () => {
  const app = await anApp();
  await seedQuestion(app, { dueDate: '2027-03-01' });

  await renderApp(app);

  expect(screen.queryByLabelText(/^Tuesday 2 March/)).toBeNull();
});

test('the week ahead shows what is coming', async () => {
  const app = await anApp();
  await seedQuestion(app, { dueDate: '2027-03-02' });

  await renderApp(app);

  expect(screen.getByLabelText('Tuesday 2 March: 1 question')).toBeOnTheScreen();
});
