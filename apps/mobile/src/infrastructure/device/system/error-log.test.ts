import { createFaults, InjectedFault } from '@test/fakes/faults';
import { createFakeFiles } from '@test/fakes/files';
import { createErrorLog, logUncaughtErrors } from './error-log';

function aLog(faults = createFaults()) {
  const files = createFakeFiles(faults);
  return { files, log: createErrorLog(files) };
}

async function entryFor(error) {
  const { log } = aLog();
  log.record('save questions', error);
  const [entry] = await log.read();
  return entry;
}

test('an entry starts with the operation, the class and the code', async () => {
  const error = Object.assign(new TypeError('No space'), { code: 'ERR_NO_SPACE' });

  expect((await entryFor(error)).split('\n')[0]).toBe('save questions: TypeError ERR_NO_SPACE');
});

test('an entry has the stack frames', async () => {
  expect(await entryFor(new Error())).toMatch(/\n {4}at .*error-log\.test/);
});

test.each([
  ['a message', new Error('No subject named Türev')],
  ['a message that looks like a frame', new Error('Bad note:\n    at Türev')],
  ['a code', Object.assign(new Error(), { code: 'No file Türev 1.jpg' })],
  ['a thrown string', 'Türev'],
])('the student’s text in %s stays out of the log', async (_, error) => {
  expect(await entryFor(error)).not.toContain('Türev');
});

test('the log keeps only the latest 40 entries', async () => {
  const { log } = aLog();

  for (let number = 1; number <= 41; number += 1) log.record(`step ${number}`, null);

  const entries = await log.read();
  expect([entries.length, entries[0]]).toEqual([40, 'step 2: object']);
});

test('the log outlives a restart', async () => {
  const { files, log } = aLog();
  log.record('save questions', null);
  await log.read();

  expect(await createErrorLog(files).read()).toEqual(['save questions: object']);
});

test('an entry that cannot be written goes to the system’s log', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  const faults = createFaults();
  const { log } = aLog(faults);
  faults.failWrite(1);

  log.record('save questions', null);
  await log.read();

  expect(warn).toHaveBeenCalledWith('save questions: object', expect.any(InjectedFault));
});

test('an uncaught error is in the file before the app ends', async () => {
  const { files, log } = aLog();
  const filesAtExit = new Promise((resolve) => {
    ErrorUtils.setGlobalHandler(() => resolve(files.paths()));
  });
  logUncaughtErrors(log);

  ErrorUtils.reportFatalError(new Error());

  expect(await filesAtExit).toEqual(['log/errors.txt']);
});
