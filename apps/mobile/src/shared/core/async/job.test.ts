import { Cancellation, createJob } from './job';

beforeEach(() => jest.useFakeTimers());

test('a job waits for a timer once it has run for over 30 ms', () => {
  const job = createJob();
  jest.advanceTimersByTime(31);

  job.checkpoint();

  expect(jest.getTimerCount()).toBe(1);
});

test('a job that has just yielded carries straight on', async () => {
  const job = createJob();
  jest.advanceTimersByTime(31);
  await Promise.all([job.checkpoint(), jest.runAllTimersAsync()]);

  job.checkpoint();

  expect(jest.getTimerCount()).toBe(0);
});

test('a cancel ends the wait for work that cannot be stopped', async () => {
  const job = createJob();
  const waiting = job.waitFor(new Promise(() => undefined));

  job.cancel();

  await expect(waiting).rejects.toThrow(Cancellation);
});
