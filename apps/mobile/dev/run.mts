/** `npm run dev`: one bundler for phones and the browser preview, and the preview's printer. */
import { spawn } from 'node:child_process';
import { existsSync } from 'node:fs';
import { createRequire } from 'node:module';
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import getPort from 'get-port';
import { findChromium, NO_CHROMIUM } from './chromium.mts';
import { startPrintServer } from './print-server.mts';

const USUAL_PORT = 8081;

const envFile = join(import.meta.dirname, '../../../.env');
if (existsSync(envFile)) process.loadEnvFile(envFile);

const port = await getPort({ port: Number(process.env.PREVIEW_PORT ?? USUAL_PORT) });
const previewOrigins = [`http://localhost:${port}`, `http://127.0.0.1:${port}`];
const printPort = await getPort();
startPrintServer(printPort, previewOrigins);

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
    },
  },
);

bundler.on('exit', (code) => process.exit(code ?? 0));
process.on('SIGINT', () => bundler.kill());
process.on('SIGTERM', () => bundler.kill());

const lan = Object.values(networkInterfaces())
  .flat()
  .find((network) => network?.family === 'IPv4' && !network.internal);
const phoneHost = `${lan?.address ?? 'localhost'}:${port}`;

console.log(`
Ramak is starting. Ctrl-C stops it.

  Browser preview     http://localhost:${port}
  Expo Go             exp://${phoneHost}  (on the same Wi-Fi)
  Development build   set its bundler address to ${phoneHost}
`);
if (!findChromium()) console.log(`The preview cannot make PDFs. ${NO_CHROMIUM}`);
