import { startApp } from '@/application/launch/start-app';
import { EVERY_QUESTION } from '@/shared/core/question-filter';
import { createFakeServices } from '@test/fakes/services';
import { anApp } from '@test/support/launch';
import { openVersion1Database } from '@test/support/version-1';
import { listReferencedPaths } from '../archive/file-references';
import { searchQuestionIds } from '../queries/question-search';

async function openVersion1() {
  const connection = await openVersion1Database();
  return startApp({ ...(await createFakeServices()), openConnection: async () => connection });
}

async function everyRow(sql) {
  const tables = await sql.getAllAsync("SELECT name FROM sqlite_schema WHERE type = 'table'", []);
  const rows = {};
  for (const { name } of tables) rows[name] = await sql.getAllAsync(`SELECT * FROM ${name}`, []);
  return rows;
}

function schemaOf({ database }) {
  return database.getAllAsync('SELECT name, sql FROM sqlite_schema ORDER BY name', []);
}

describe('a version 1 database', () => {
  test('keeps every value but its search keys', async () => {
    const before = await everyRow(await openVersion1Database());
    for (const question of before.questions) delete question.search_key;

    const app = await openVersion1();

    expect(await everyRow(app.database)).toMatchObject(before);
  });

  test('gets the schema of a new install', async () => {
    expect(await schemaOf(await openVersion1())).toEqual(await schemaOf(await anApp()));
  });

  test('still names all of its files', async () => {
    const app = await openVersion1();

    expect(await listReferencedPaths(app.database)).toHaveLength(8);
  });

  test.each([
    ['ısı', [1]],
    ['cekirdek', [2]],
  ])('can be searched for %s', async (search, ids) => {
    const app = await openVersion1();

    expect(await searchQuestionIds(app.database, { ...EVERY_QUESTION, search })).toEqual(ids);
  });
});
