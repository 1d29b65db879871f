import { screen } from '@testing-library/react-native';
import { anApp, renderApp } from '@test/support/app';
import { seedQuestions, storedQuestions } from '@test/support/archive';
import { control, controls, tap } from '@test/support/student';

const NUDGE = '20 questions are not backed up.';

async function homeWith(count, fields) {
  const app = await anApp();
  await seedQuestions(app, count, fields);
  await renderApp(app);
  return app;
}

test('reminders are not offered before the first question', async () => {
  await homeWith(0);

  expect(controls('Remind me')).toEqual([]);
});

test('accepting the offer schedules reminders', async () => {
  const app = await homeWith(1);

  await tap('Remind me');

  expect([...app.notifications.scheduled.values()][0].title).toBe('1 question is waiting');
});

test('a refused permission leads to Settings', async () => {
  const app = await homeWith(1);
  app.notifications.allowed = false;

  await tap('Remind me');

  expect(control('Open Settings')).toBeOnTheScreen();
});

test('a declined offer goes away', async () => {
  await homeWith(1);

  await tap('No thanks');

  expect(controls('Remind me')).toEqual([]);
});

describe('a question due in a year', () => {
  let app;

  beforeEach(async () => {
    app = await homeWith(1, { dueDate: '2028-03-02' });
  });

  test('makes Home ask if the phone’s date is right', () => {
    expect(screen.getByRole('alert')).toHaveTextContent(/today is 1 Mar 2027\. Is that right\?/);
  });

  test('keeps its date until the student answers', async () => {
    expect(await storedQuestions(app)).toMatchObject([{ dueDate: '2028-03-02' }]);
  });

  test('is due tomorrow once the student says yes', async () => {
    await tap('Yes, fix their dates');

    expect(await storedQuestions(app)).toMatchObject([{ dueDate: '2027-03-02' }]);
  });
});

test('wrong dates come before the backup nudge', async () => {
  await homeWith(20, { dueDate: '2028-03-02' });

  expect(screen.queryByText(NUDGE)).toBeNull();
});

test('the backup nudge comes before the offer of reminders', async () => {
  await homeWith(20);

  expect(screen.getByText(NUDGE)).toBeOnTheScreen();
  expect(controls('Remind me')).toEqual([]);
});

test('Later puts the nudge off', async () => {
  await homeWith(20);

  await tap('Later');

  expect(screen.queryByText(NUDGE)).toBeNull();
});

test('the nudge is gone on the way back from an export', async () => {
  await homeWith(20);

  for (const name of ['Back up', 'Export backup', 'Back']) await tap(name);

  expect(control('Remind me')).toBeOnTheScreen();
});
