import type { App } from '@/application/app';
import { deleteKeptBackup } from '@/application/backup/kept-backup';
import { FILE_EXTENSIONS, removeFiles } from '@/application/files/stored-files';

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
  for (const folder of Object.keys(FILE_EXTENSIONS)) {
    await removeFiles(app, await app.files.list(folder));
  }
  await deleteKeptBackup(app);
}
