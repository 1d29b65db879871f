import { screen } from '@testing-library/react-native';
import { anApp, renderApp } from '@test/support/app';
import { control, tap, type } from '@test/support/student';

test('Home counts the days to the chosen exam date', async () => {
  await renderApp(await anApp(), '/profile');

  await tap('Exam date, Not set');
  await type('Day wheel', '2027-04-03');
  await tap('Save');
  await tap('Home');

  expect(screen.getByText('33 days to the exam')).toBeOnTheScreen();
});

test('the exam date can be removed', async () => {
  await renderApp(await anApp({ examDate: '2027-04-03' }), '/profile');

  await tap('Remove exam date');

  expect(control('Exam date, Not set')).toBeOnTheScreen();
});

test('Home says nothing of an exam that has passed', async () => {
  await renderApp(await anApp({ examDate: '2027-02-28' }));

  expect(screen.queryByText(/exam/i)).toBeNull();
});
