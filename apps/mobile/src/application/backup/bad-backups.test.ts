import { InjectedFault } from '@test/fakes/faults';
import { referencedPaths, seedQuestion } from '@test/support/archive';
import { edited, everythingIn, exportZip, importZip, MANIFEST } from '@test/support/backup';
import { aFullPhone } from '@test/support/backup-archives';
import { anApp } from '@test/support/launch';
import { seededRandom } from '@test/support/random';
import { renamed, unzip, zipOf } from '@test/support/zips';
import { Failure } from '../errors/failure';

const DAMAGE_RUNS = 300;

let app, before, original, zip, contents;

beforeAll(async () => {
  const oldPhone = await aFullPhone();
  original = await everythingIn(oldPhone);
  zip = await exportZip(oldPhone);
  contents = await unzip(zip);
});

async function startAfresh() {
  app = await anApp();
  await seedQuestion(app);
  before = await everythingIn(app);
}

beforeEach(startAfresh);

async function expectOnly(archive) {
  expect(await everythingIn(app)).toEqual(archive);
  expect([...app.files.paths(), ...app.files.cachedUris()]).toEqual(await referencedPaths(app));
}

async function expectRefusal(file, messageKey) {
  await expect(importZip(app, file)).rejects.toMatchObject({ messageKey });
  await expectOnly(before);
}

/** Each entry of the zip claims to unpack to this many bytes. */
function claimingSize(bytes, size) {
  const copy = Buffer.from(bytes);
  for (const { index } of copy.toString('latin1').matchAll('PK\x01\x02')) {
    copy.writeUInt32LE(size, index + 24);
  }
  return new Uint8Array(copy);
}

function withExtraEntries(count) {
  const extras = Array.from({ length: count }, (_, index) => [`extra/${index}`, '']);
  return zipOf({ ...contents, ...Object.fromEntries(extras) });
}

test.each([
  ['an empty file', 'notZip', () => new Uint8Array()],
  ['a PDF', 'notZip', () => new Uint8Array(Buffer.from('%PDF-1.7'.repeat(20)))],
  ['an empty zip', 'foreign', () => zipOf({})],
  ['a Word document', 'foreign', () => zipOf({ 'word/document.xml': '<document/>' })],
  ['other JSON under the same name', 'foreign', () => zipOf({ [MANIFEST]: '{"version":1}' })],
  ['a cut-off file', 'damaged', () => zip.slice(0, -100)],
  ['a zip with a password', 'locked', () => zipOf(contents, { flags: 1 })],
  ['JSON that breaks off', 'badJson', () => zipOf({ [MANIFEST]: '{"format":' })],
  ['an entry over 64 MB', 'tooLarge', () => claimingSize(zip, 64_000_001)],
  ['a total over 4 GB', 'tooLarge', () => claimingSize(withExtraEntries(60), 60_000_000)],
  ['a zip of over 65,000 entries', 'tooLarge', () => withExtraEntries(65_000)],
])('%s is refused as %s', async (_, messageKey, makeFile) => {
  await expectRefusal(makeFile(), `backup.${messageKey}`);
});

test('a zip of two backups is refused', async () => {
  const both = { ...contents, ...renamed(contents, (name) => `older/${name}`) };

  await expectRefusal(zipOf(both), 'backup.several');
});

test.each(['latin1', 'utf16le'])('JSON saved as %s is refused, not misread', async (encoding) => {
  const json = Buffer.from(contents[MANIFEST].toString(), encoding);

  await expectRefusal(zipOf({ ...contents, [MANIFEST]: json }), 'backup.badJson');
});

test('a newer format is refused whatever its rows look like', async () => {
  const newer = await edited(zip, (manifest) =>
    Object.assign(manifest, { version: 3, archive: [] }),
  );

  await expectRefusal(newer, 'backup.newer');
});

test.each([
  ['subjects', { name: 'MATH' }],
  ['subjects', { name: '' }],
  ['reasons', { isBuiltIn: false }],
  ['questions', { id: 2 }],
  ['questions', { stage: 'forgotten' }],
  ['questions', { dueDate: '2027-02-30' }],
  ['questions', { dueDate: null }],
  ['questions', { intervalStep: 4 }],
  ['questions', { topic: 'a'.repeat(61) }],
  ['attempts', { at: '01.03.2027 10:00' }],
  ['worksheets', { title: null }],
  ['worksheetEntries', { number: 2 }],
])('a row of %s with %j is refused as not valid', async (table, fields) => {
  const file = await edited(zip, ({ archive }) => Object.assign(archive[table][0], fields));

  await expectRefusal(file, 'backup.badRows');
});

test('a refusal names the field that is not valid', async () => {
  const file = await edited(zip, ({ archive }) => (archive.questions[1].dueDate = '15.03.2027'));

  await expect(importZip(app, file)).rejects.toMatchObject({
    values: { place: 'archive.questions.1.dueDate' },
  });
});

test.each([
  ['questions', 'subjectId'],
  ['questions', 'errorReasonId'],
  ['attempts', 'questionId'],
  ['worksheetEntries', 'worksheetId'],
  ['worksheetEntries', 'questionId'],
  ['worksheetEntries', 'attemptId'],
])('a row of %s whose %s points nowhere is refused', async (table, key) => {
  const file = await edited(zip, ({ archive }) => (archive[table][0][key] = 99));

  await expectRefusal(file, 'backup.brokenLinks');
});

test('a file that there is no room to copy is refused', async () => {
  app.files.setFreeBytes(1000);

  await expectRefusal(zip, 'backup.noSpace');
});

test('a small zip that there is no room to unpack is refused', async () => {
  const file = zipOf({ ...contents, 'photos/1.jpg': Buffer.alloc(2_000_000) }, { deflate: true });
  app.files.setFreeBytes(51_000_000);

  await expectRefusal(file, 'backup.noSpace');
});

test('a file that its provider fails to deliver is refused', async () => {
  app.files.copyIn = () => Promise.reject(new InjectedFault('Unable to open input stream'));

  await expectRefusal(zip, 'backup.notFetched');
});

test('a file that its provider delivers empty is not blamed for it', async () => {
  app.files.copyIn = (_, path) => app.files.write(path, new Uint8Array());

  await expectRefusal(zip, 'backup.notFetched');
});

function countSoundFiles() {
  const stored = app.files.paths().map((path) => app.files.bytesAt(app.files.uriOf(path)));
  return stored.filter((bytes) => Object.values(contents).some((sound) => sound.equals(bytes)))
    .length;
}

function damage(bytes, { below, pick }) {
  const at = below(bytes.length);
  const length = 1 + below(40);
  const noise = Array.from({ length }, () => below(256));
  const harm = pick([
    (list) => list.with(at, list[at] ^ (1 << below(8))),
    (list) => list.fill(pick([0, 0xff]), at, at + length),
    (list) => list.toSpliced(at, length, ...noise),
    (list) => list.toSpliced(at, 0, ...noise),
    (list) => list.toSpliced(at, length),
    (list) => list.slice(0, at),
  ]);
  return Uint8Array.from(harm([...bytes]));
}

test.each([
  ['an export', () => zip],
  ['a deflated zip64', () => zipOf(contents, { deflate: true, descriptors: true, zip64: true })],
])('random damage to %s is refused or counted, never stored', async (_, makeFile) => {
  const file = makeFile();

  for (let seed = 1; seed <= DAMAGE_RUNS; seed += 1) {
    const [outcome] = await Promise.allSettled([importZip(app, damage(file, seededRandom(seed)))]);

    if (outcome.status === 'rejected') {
      expect({ seed, reason: outcome.reason }).toEqual({ seed, reason: expect.any(Failure) });
      await expectOnly(before);
    } else {
      if (outcome.value.missingCount === 0) await expectOnly(original);
      expect(countSoundFiles()).toBe(app.files.paths().length);
      expect(countSoundFiles() + outcome.value.missingCount).toBe(6);
      await startAfresh();
    }
  }
});
