import { createSerialQueue } from './serial-queue';

test('a job starts only after the one before it has finished', async () => {
  const enqueue = createSerialQueue();
  const steps = [];
  const job = (name) => async () => {
    steps.push(`${name} starts`);
    await Promise.resolve();
    steps.push(`${name} ends`);
  };

  await Promise.all([enqueue(job('first')), enqueue(job('second'))]);

  expect(steps).toEqual(['first starts', 'first ends', 'second starts', 'second ends']);
});

test('a failed job does not stop the next', async () => {
  const enqueue = createSerialQueue();

  const outcomes = await Promise.allSettled([
    enqueue(() => Promise.reject(new Error('failed'))),
    enqueue(() => Promise.resolve('ran')),
  ]);

  expect(outcomes.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
});
