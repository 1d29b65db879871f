/**
 * `npm run dev`: one bundler for phones and the browser preview, the preview's printer and, given a
 * database, the sign-in server.
 */
import { fork, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createRequire } from 'node:module';
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import getPort from 'get-port';
import { findChromium, NO_CHROMIUM } from '../../../tools/chromium.mts';
import { startPrintServer } from './print-server.mts';

const DEFAULT_PORT = 8081;
const DEFAULT_SERVER_PORT = 3000;

const envFile = join(import.meta.dirname, '../../../.env');
if (existsSync(envFile)) process.loadEnvFile(envFile);

const port = await getPort({ port: Number(process.env.PREVIEW_PORT ?? DEFAULT_PORT) });
const previewOrigins = [`http://localhost:${port}`, `http://127.0.0.1:${port}`];
const printPort = await getPort();
startPrintServer(printPort, previewOrigins);

const serverPort = process.env.DATABASE_URL?.trim() ? await startSignInServer() : undefined;

const lan = Object.values(networkInterfaces())
  .flat()
  .find((network) => network?.family === 'IPv4' && !network.internal);
const lanAddress = lan?.address ?? 'localhost';

const expoCli = createRequire(import.meta.url).resolve('expo/bin/cli');
const bundler = spawn(
  process.execPath,
  [expoCli, 'start', import.meta.dirname, '--port', String(port)],
  {
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_PUBLIC_PRINT_URL: `http://127.0.0.1:${printPort}`,
      EXPO_PUBLIC_LAN_ADDRESS: lanAddress,
      EXPO_PUBLIC_DEV_SERVER_PORT: serverPort,
    },
  },
);
exitTogether(bundler);

const phoneHost = `${lanAddress}:${port}`;
const signInService = serverPort
  ? `http://localhost:${serverPort}  (test logins)`
  : 'the app uses the fake sign-in service, because DATABASE_URL is not set';

console.log(`
Ramak is starting. Ctrl-C stops it.

  Browser preview     http://localhost:${port}
  Expo Go             exp://${phoneHost}  (on the same Wi-Fi)
  Development build   set its bundler address to ${phoneHost}
  Sign-in             ${signInService}
`);
if (!findChromium()) console.log(`The preview cannot make PDFs. ${NO_CHROMIUM}`);

/** Resolves with the server's port once it listens. If it cannot start, it says why and exits. */
async function startSignInServer(): Promise<string> {
  const freePort = String(await getPort({ port: DEFAULT_SERVER_PORT }));
  const entry = join(import.meta.dirname, '../../server/dev/main.ts');
  const server = fork(entry, [freePort, ...previewOrigins]);
  exitTogether(server);
  await once(server, 'message');
  return freePort;
}

/** When either this process or the child ends, so does the other. */
function exitTogether(child: ChildProcess): void {
  child.on('exit', (code) => process.exit(code ?? 0));
  for (const event of ['SIGINT', 'SIGTERM', 'exit']) process.on(event, () => child.kill());
}
