import { act } from '@testing-library/react-native';
import { router, Stack } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { useState } from 'react';
import { countQuestions } from '@/infrastructure/database/tables/questions';
import { allowLoggedErrors } from '@test/fakes/error-log';
import { seedQuestion } from '@test/support/archive';
import { anApp } from '@test/support/launch';
import { settle, wait } from '@test/support/student';
import { AppProvider } from '../launch/app-provider';
import { useDatabaseQuery } from './use-database-query';

/** Mounts a screen that calls `read` with one input. `seen.data` is what it last rendered. */
async function renderQuery(app, read) {
  const seen = {};

  function Reader() {
    const [input, setInput] = useState('first');
    Object.assign(seen, { data: useDatabaseQuery('test rows', read, [input]).data, setInput });
    return null;
  }

  renderRouter(
    { _layout: () => <Stack />, index: Reader, other: () => null },
    { wrapper: ({ children }) => <AppProvider app={app}>{children}</AppProvider> },
  );
  await settle();
  return seen;
}

async function addQuestion(app) {
  await act(() => seedQuestion(app));
  await settle();
}

test('a write refreshes the screen in front', async () => {
  const app = await anApp();
  const seen = await renderQuery(app, countQuestions);

  await addQuestion(app);

  expect(seen.data).toBe(1);
});

test('a screen in the background does not read after a write', async () => {
  const app = await anApp();
  const read = jest.fn(countQuestions);
  await renderQuery(app, read);
  act(() => router.navigate('/other'));

  await addQuestion(app);

  expect(read).toHaveBeenCalledTimes(1);
});

test('a screen that comes back shows the writes that it missed', async () => {
  const app = await anApp();
  const seen = await renderQuery(app, countQuestions);
  act(() => router.navigate('/other'));
  await addQuestion(app);

  act(() => router.back());
  await settle();

  expect(seen.data).toBe(1);
});

test('a write during the first read is not missed', async () => {
  const app = await anApp();
  const seen = await renderQuery(app, async (sql) => {
    const count = await countQuestions(sql);
    await new Promise((resolve) => setTimeout(resolve, 5000));
    return count;
  });

  await addQuestion(app);
  await wait(5000);

  expect(seen.data).toBe(1);
});

test('the old input’s data is not shown for a new input', async () => {
  const seen = await renderQuery(await anApp(), async (_, input) => input);

  act(() => seen.setInput('second'));

  expect(seen.data).toBeUndefined();
});

test('a typo in the SQL is logged', async () => {
  allowLoggedErrors('read test rows');
  const app = await anApp();

  await renderQuery(app, (sql) => sql.getAllAsync('SELEC 1', []));

  expect(await app.errorLog.read()).toEqual(['read test rows']);
});
