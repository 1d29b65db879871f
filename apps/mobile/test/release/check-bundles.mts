/** Fails if a bundle from `npm run build` holds anything that only development needs. */
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const DEVELOPMENT_ONLY =
  /^\/apps\/mobile\/(dev|test|bench)\/|\.test\.tsx?$|\/node_modules\/(react-native-web|react-dom)\//;

for (const platform of ['ios', 'android']) {
  const folder = join(import.meta.dirname, '../../dist/_expo/static/js', platform);
  const sources = readdirSync(folder)
    .filter((name) => name.endsWith('.map'))
    .flatMap((name) => JSON.parse(readFileSync(join(folder, name), 'utf8')).sources);

  if (!sources.includes('/apps/mobile/index.tsx'))
    throw new Error(`The ${platform} source map does not list the entry point.`);
  const strays = sources.filter((source) => DEVELOPMENT_ONLY.test(source));
  if (strays.length > 0) throw new Error(`The ${platform} bundle holds:\n${strays.join('\n')}`);
  console.log(`The ${sources.length} modules of the ${platform} bundle hold no development code.`);
}
