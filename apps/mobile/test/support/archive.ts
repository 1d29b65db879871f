import { listReferencedPaths } from '@/infrastructure/database/archive/file-references';
import { insertAttempt, selectAttempts } from '@/infrastructure/database/tables/attempts';
import { selectQuestions } from '@/infrastructure/database/tables/question-rows';
import { insertQuestion } from '@/infrastructure/database/tables/questions';
import { findOrAddSubject } from '@/infrastructure/database/tables/subjects';
import { pictureBytes } from '../fakes/photos';
import { aQuestion, instant, NOW } from './builders';

let filesSeeded = 0;

export async function seedFile(app, folder, extension) {
  filesSeeded += 1;
  const path = `${folder}/seeded-${filesSeeded}.${extension}`;
  await app.files.write(path, pictureBytes({ name: path, width: 1200, height: 900 }));
  return path;
}

async function seedScannedFile(app, look) {
  const path = await seedFile(app, 'photos', 'jpg');
  const originalPath = look === 'original' ? null : await seedFile(app, 'photos', 'jpg');
  return { path, look, originalPath };
}

/** Stores a question with its photo. It is due at `NOW` unless the fields say otherwise. */
export async function seedQuestion(
  app,
  {
    subject = 'Math',
    covers = [],
    look = 'original',
    textHeight = null,
    hasSolution,
    ...fields
  } = {},
) {
  const photo = {
    ...(await seedScannedFile(app, look)),
    width: 1200,
    height: 900,
    covers,
    textHeight,
  };
  const solutionPhoto = hasSolution ? await seedScannedFile(app, look) : null;

  return app.database.write(async (sql) => {
    const subjectId = await findOrAddSubject(sql, subject, instant(NOW));
    const question = aQuestion({ subjectId, photo, solutionPhoto, ...fields });
    return { ...question, id: await insertQuestion(sql, question) };
  });
}

export async function seedQuestions(app, count, fields = {}) {
  const questions = [];
  while (questions.length < count) questions.push(await seedQuestion(app, fields));
  return questions;
}

/** Stores an attempt, and leaves its question's schedule as it is. */
export async function seedAttempt(app, question, { hasInk, ...fields } = {}) {
  const page = { x: -40, y: -40, width: 1280, height: 2400 };
  const ink = hasInk ? { path: await seedFile(app, 'ink', 'png'), page, photo: null } : null;
  const attempt = {
    questionId: question.id,
    at: instant(NOW),
    result: 'unsolved',
    mode: 'review',
    letter: null,
    seconds: null,
    ink,
    ...fields,
  };
  await app.database.write((sql) => insertAttempt(sql, attempt));
}

export function storedQuestions(app) {
  return selectQuestions(app.database, 'ORDER BY id');
}

export function storedAttempts(app) {
  return selectAttempts(app.database, 'ORDER BY id');
}

export async function referencedPaths(app) {
  return [...new Set(await listReferencedPaths(app.database))].sort();
}
