import { updateProfile } from '@/application/profile/profile';
import { insertReason } from '@/infrastructure/database/tables/error-reasons';
import { deleteQuestionRows } from '@/infrastructure/database/tables/questions';
import { LETTERS, LOOKS, MODES, RESULTS, STAGES } from '@/shared/core/question';
import { seedAttempt, seedFile, seedQuestion } from './archive';
import { instant, NOW } from './builders';
import { anApp } from './launch';
import { seededRandom } from './random';

const COVER = { x: 0.1, y: 0.25, width: 0.5, height: 1 / 3 };
const TEXTS = [null, 'C', 'Işık ve gölge', 'x² + "y" \\ 5', '🦉'.repeat(60), "'; DROP TABLE --"];
const END_OF_ZIP = [0x50, 0x4b, 5, 6];
const DATA_DESCRIPTOR = [0x50, 0x4b, 7, 8];

/** A phone with two questions and one of everything else that a backup carries: six files in all. */
export async function aFullPhone() {
  const app = await anApp();
  const errorReasonId = await app.database.write((sql) => insertReason(sql, 'İşlem hatası'));
  const first = await seedQuestion(app, {
    subject: 'Coğrafya',
    topic: 'İklim',
    correctAnswer: 'C',
    errorReasonId,
    covers: [COVER],
    hasSolution: true,
  });
  await seedQuestion(app, { stage: 'closed', closedAt: instant(NOW), dueDate: '2027-03-15' });
  await seedAttempt(app, first, { hasInk: true });
  await seedWorksheet(app, 'Deneme 1', [
    [first.id, 'unsolved'],
    [null, null],
  ]);
  await seedAvatar(app);
  await updateProfile(app, { displayName: 'Çağla', reminderTime: '20:30' });
  return app;
}

export async function aRandomPhone(seed) {
  const random = seededRandom(seed);
  const { below, pick } = random;
  const app = await anApp({
    language: pick(['tr', 'en']),
    displayName: pick(TEXTS),
    reminderOn: pick([true, false]),
    reminderTime: pick(['00:00', '23:59']),
    weeklyReminderOn: pick([true, false]),
  });
  if (pick([true, false])) await seedAvatar(app);

  const ownReasonId = await app.database.write((sql) => insertReason(sql, 'Şıkkı kaydırdım'));
  const ids = [];
  for (let left = below(12); left > 0; left -= 1) {
    ids.push(await seedRandomQuestion(app, random, pick([null, 1, 5, ownReasonId])));
  }
  for (let left = below(3); left > 0; left -= 1) {
    const entries = ids.map((id) => [id, pick([null, ...RESULTS])]);
    await seedWorksheet(app, pick(TEXTS) ?? 'Test', entries);
  }
  await app.database.write((sql) => deleteQuestionRows(sql, ids.slice(0, below(3))));

  for (const path of app.files.paths()) await app.files.write(path, randomBytes(random));
  return app;
}

async function seedRandomQuestion(app, { below, pick }, errorReasonId) {
  const moment = () => new Date(Date.UTC(2026, 0) + below(2 ** 30)).toISOString();
  const stage = pick(STAGES);
  const question = await seedQuestion(app, {
    subject: pick(['Matematik', 'Türkçe', 'İnkılap Tarihi']),
    topic: pick(TEXTS),
    correctAnswer: pick(TEXTS),
    errorReasonId,
    covers: Array(below(3)).fill(COVER),
    hasSolution: pick([true, false]),
    look: pick(LOOKS),
    textHeight: pick([null, 31.5]),
    source: pick(TEXTS),
    note: pick([...TEXTS, 'İki\nsatır']),
    isToAsk: pick([true, false]),
    stage,
    intervalStep: below(3),
    dueDate: stage === 'check' ? null : pick(['2027-03-01', '2028-02-29']),
    closedAt: pick([null, moment()]),
    checkedAt: pick([null, moment()]),
    createdAt: moment(),
    updatedAt: moment(),
  });
  for (let left = below(4); left > 0; left -= 1) {
    const attempt = {
      at: moment(),
      result: pick(RESULTS),
      mode: pick(MODES),
      letter: pick([null, ...LETTERS]),
      seconds: pick([null, 0, 102]),
    };
    await seedAttempt(app, question, { ...attempt, hasInk: pick([true, false]) });
  }
  return question.id;
}

/** They may span several of jszip's chunks, or end like one of a zip's own records. */
function randomBytes({ below, pick }) {
  const noise = Array.from({ length: pick([1, 300, 40_000]) }, () => below(256));
  return Uint8Array.from([...noise, ...pick([[], END_OF_ZIP, DATA_DESCRIPTOR])]);
}

async function seedAvatar(app) {
  const avatarValue = await seedFile(app, 'photos', 'jpg');
  await updateProfile(app, { avatarType: 'photo', avatarValue });
}

async function seedWorksheet(app, title, entries) {
  const path = await seedFile(app, 'worksheets', 'pdf');
  await app.database.write(async (sql) => {
    const { lastInsertRowId } = await sql.runAsync(
      'INSERT INTO worksheets (title, file_path, created_at) VALUES (?, ?, ?)',
      [title, path, instant(NOW)],
    );
    for (const [index, [questionId, mark]] of entries.entries()) {
      const values = [lastInsertRowId, index + 1, questionId, mark];
      await sql.runAsync(
        'INSERT INTO worksheet_entries (worksheet_id, number, question_id, mark) VALUES (?, ?, ?, ?)',
        values,
      );
    }
  });
}
