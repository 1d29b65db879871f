import type { App } from '@/application/app';
import { listFolders, removeFiles } from '@/application/files/stored-files';
import { FOLDERS_IN_USE } from '@/application/launch/lost-archive';

/** Leaves the app as a fresh install would find it. It must be launched again afterwards. */
export async function eraseApp(app: App): Promise<void> {
  await app.database.write(async (sql) => {
    const tables = await sql.getAllAsync<{ name: string }>(
      `SELECT name FROM sqlite_schema
       WHERE type = 'table' AND name NOT LIKE 'sqlite%' ORDER BY rowid DESC`,
      [],
    );
    for (const { name } of tables) await sql.execAsync(`DROP TABLE ${name}`);
    await sql.execAsync('PRAGMA user_version = 0');
  });
  await removeFiles(app, await listFolders(app.files, [...FOLDERS_IN_USE, 'transit']));
}
