import { existsSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { z } from 'zod';

/** Dependencies that never reach a phone. Anything not named here is taken to ship. */
const NOT_SHIPPED = [
  // Build tools and types.
  /^(@types\/|@babel\/(?!runtime)|babel-|metro(?!-runtime)|@testing-library\/|jest-)/,
  /^@expo\/(cli|config|metro|fingerprint|env|image-utils|plist|schema|local-build|devtools)/,
  /^@react-native\/(codegen|community|gradle|babel)/,
  /^(expo-modules-autolinking|expo-build-properties|react-devtools-core|hermes-compiler|patch-package)$/,
  /^(chalk|commander|glob|tinyglobby|type-fest|ws|xml2js|yargs|@jest\/schemas|@webgpu\/types)$/,
  // Other platforms.
  /^(@radix-ui\/.*|@egjs\/hammerjs|badgin|barcode-detector|fontfaceobserver|html2canvas|vaul)$/,
  /-(macos|tvos)$/,
];

const manifest = z.object({
  name: z.string(),
  license: z.string().default(''),
  author: z
    .union([z.string(), z.object({ name: z.string() }).transform(({ name }) => name)])
    .catch(''),
  repository: z
    .union([z.string(), z.object({ url: z.string() }).transform(({ url }) => url)])
    .catch(''),
  dependencies: z.record(z.string(), z.string()).default({}),
});

export interface Package extends z.infer<typeof manifest> {
  folder: string;
}

/** Everything that the app in this folder depends on, once each and by name. */
export function shippedPackages(appFolder: string): Package[] {
  const packages = new Map<string, Package>();
  const folders = new Set([appFolder]);
  for (const folder of folders) {
    const found = manifest.parse(JSON.parse(readFileSync(join(folder, 'package.json'), 'utf8')));
    if (!found.name.startsWith('@ramak/')) packages.set(found.name, { ...found, folder });
    for (const name of Object.keys(found.dependencies)) {
      if (!NOT_SHIPPED.some((pattern) => pattern.test(name))) folders.add(folderOf(name, folder));
    }
  }
  return [...packages.values()].sort((a, b) => a.name.localeCompare(b.name, 'en'));
}

function folderOf(name: string, dependentFolder: string): string {
  const searched = createRequire(join(dependentFolder, 'package.json')).resolve.paths(`${name}/`);
  const folder = searched?.map((path) => join(path, name)).find(existsSync);
  if (!folder) throw new Error(`${name} is not installed. Run npm ci.`);
  return folder;
}
