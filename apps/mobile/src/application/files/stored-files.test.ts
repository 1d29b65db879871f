import { seedFile } from '@test/support/archive';
import { anApp } from '@test/support/launch';
import { discardFiles, removeFiles, withNewFiles } from './stored-files';

const BYTES = Uint8Array.of(1, 2, 3);

function storeIn(app, folder) {
  return withNewFiles(app, (newPath) => app.files.write(newPath(folder), BYTES));
}

test('each new file gets a name of its own', async () => {
  const app = await anApp();

  await storeIn(app, 'photos');
  await storeIn(app, 'photos');

  const photo = expect.stringMatching(/^photos\/\w+-\d+\.jpg$/);
  expect(app.files.paths()).toEqual([photo, photo]);
});

test('work that fails takes its new files with it', async () => {
  const app = await anApp();
  app.faults.failWrite(2);

  const work = withNewFiles(app, async (newPath) => {
    await app.files.write(newPath('photos'), BYTES);
    await app.files.write(newPath('ink'), BYTES);
  });

  await expect(work).rejects.toThrow('The write failed.');
  expect(app.files.paths()).toEqual([]);
});

test('a file that will not go does not hold up the others', async () => {
  const app = await anApp();
  const paths = [await seedFile(app, 'photos', 'jpg'), await seedFile(app, 'ink', 'png')];
  app.faults.failWrite(1);

  await removeFiles(app, paths);

  expect(app.files.paths()).toEqual([paths[0]]);
});

test('discarding removes only the temporary files named', async () => {
  const app = await anApp();
  const [used, inUse] = [app.files.addToCache(BYTES), app.files.addToCache(BYTES)];

  await discardFiles(app, [used]);

  expect(app.files.cachedUris()).toEqual([inUse]);
});
