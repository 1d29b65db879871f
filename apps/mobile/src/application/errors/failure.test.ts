import { InjectedFault } from '@test/fakes/faults';
import { anApp } from '@test/support/launch';
import { Failure, logAndExplain } from './failure';

test('an error without a message of its own gets the fallback', async () => {
  const notice = await logAndExplain(
    await anApp(),
    'save',
    new InjectedFault(),
    'failure.notSaved',
  );

  expect(notice.messageKey).toBe('failure.notSaved');
});

test('the cause of a failure is logged', async () => {
  const app = await anApp();
  const failure = new Failure('failure.photoNotStored', { cause: new InjectedFault() });

  await logAndExplain(app, 'save', failure, 'failure.notSaved');

  expect(await app.errorLog.read()).toEqual(['save']);
});

test('a refusal is not logged', async () => {
  const app = await anApp();

  await logAndExplain(app, 'save', new Failure('failure.questionGone'), 'failure.notSaved');

  expect(await app.errorLog.read()).toEqual([]);
});

test('on a full disk, any error is blamed on the disk', async () => {
  const app = await anApp();
  app.files.setFreeBytes(0);

  const notice = await logAndExplain(app, 'save', new InjectedFault(), 'failure.notSaved');

  expect(notice.messageKey).toBe('failure.diskFull');
});
