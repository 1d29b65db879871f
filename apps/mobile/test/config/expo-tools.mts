import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { join } from 'node:path';

const APP_FOLDER = join(import.meta.dirname, '../..');
export const requireFromApp = createRequire(join(APP_FOLDER, 'package.json'));

/** What one of Expo's command-line tools reports about the app. */
export function askExpo(tool, ...args) {
  const script = requireFromApp.resolve(`expo/bin/${tool}`);
  const output = execFileSync(process.execPath, [script, ...args, '--json'], {
    cwd: APP_FOLDER,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  return JSON.parse(output);
}
