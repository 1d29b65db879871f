import type { App } from '@/application/app';
import { listFolders, removeFiles } from '@/application/files/stored-files';
import { FOLDERS_IN_USE } from '@/application/launch/lost-archive';
import { listTableNames } from '@/infrastructure/database/archive/raw-tables';

/** Leaves the app as a fresh install would find it. It must be launched again afterwards. */
export async function eraseApp(app: App): Promise<void> {
  await app.database.write(async (sql) => {
    for (const name of (await listTableNames(sql)).reverse())
      await sql.execAsync(`DROP TABLE ${name}`);
    await sql.execAsync('PRAGMA user_version = 0');
  });
  await removeFiles(app, await listFolders(app.files, [...FOLDERS_IN_USE, 'transit']));
}
