import { everythingIn, exportZip, importZip, MANIFEST } from '@test/support/backup';
import { aFullPhone } from '@test/support/backup-archives';
import { anApp } from '@test/support/launch';
import { renamed, unzip, zipOf } from '@test/support/zips';

const inFolder = (contents, folder) => renamed(contents, (name) => `${folder}/${name}`);

function likeFinder(contents) {
  const folder = inFolder(contents, 'Yedeğim');
  const forks = renamed(folder, (name) => `__MACOSX/${name.replace(/[^/]+$/, '._$&')}`);
  const all = { 'Yedeğim/': '', 'Yedeğim/.DS_Store': 'Bud1', ...forks, ...folder };
  return zipOf(all, { deflate: true, descriptors: true });
}

function likeExplorer(contents) {
  const folder = inFolder({ ...contents, 'photos/Thumbs.db': 'thumbnails' }, 'Yeni klasör');
  return zipOf(folder, { deflate: true, nameEncoding: 'latin1' });
}

function withBackslashes(contents) {
  return zipOf(renamed(inFolder(contents, 'yedek'), (name) => name.replaceAll('/', '\\')));
}

function savedAs(save) {
  return (contents) => zipOf({ ...contents, [MANIFEST]: save(JSON.parse(contents[MANIFEST])) });
}

function likeNotepad(json) {
  return `\uFEFF${JSON.stringify(json, null, '\t')}\n`.replaceAll('\n', '\r\n');
}

test.each([
  ['zipped again by Finder', likeFinder],
  ['zipped again by Windows Explorer', likeExplorer],
  ['with backslashes in its names', withBackslashes],
  ['with zip64 records', (contents) => zipOf(contents, { deflate: true, zip64: true })],
  ['with a zip comment', (contents) => zipOf(contents, { comment: 'Yedek' })],
  ['whose JSON was saved again by Notepad', savedAs(likeNotepad)],
])('a backup %s imports like the original', async (_, repack) => {
  const oldPhone = await aFullPhone();
  const zip = repack(await unzip(await exportZip(oldPhone)));
  const app = await anApp();

  await importZip(app, zip);

  expect(await everythingIn(app)).toEqual(await everythingIn(oldPhone));
});
