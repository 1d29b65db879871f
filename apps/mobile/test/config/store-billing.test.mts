/** Autolinking also lists a class that does not exist, so its names are held to the sources. */
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { askExpo, requireFromApp } from './expo-tools.mts';

function linkedOn(platform) {
  const { modules } = askExpo('autolinking', 'resolve', '--platform', platform);
  return modules.find(({ packageName }) => packageName === 'store-billing');
}

function read(...path) {
  return readFileSync(join(...path), 'utf8');
}

function namesIn(source, pattern) {
  return [...source.matchAll(pattern)].map(([, name]) => name).sort();
}

const apple = linkedOn('apple');
const swiftClass = apple.modules[0].class;
const swift = read(apple.pods[0].podspecDir, `${swiftClass}.swift`);

const [android] = linkedOn('android').projects;
const kotlinClass = android.modules[0].classifier;
const kotlin = read(android.sourceDir, 'src/main/java', `${kotlinClass.replaceAll('.', '/')}.kt`);

const typescript = read(requireFromApp.resolve('./modules/store-billing/index.ts'));

test('iOS links the class that the Swift source declares', () => {
  assert.deepEqual(namesIn(swift, /public final class (\w+): Module/g), [swiftClass]);
});

test('Android links the class that the Kotlin source declares', () => {
  const [packageName] = namesIn(kotlin, /^package (\S+)/g);
  const [className] = namesIn(kotlin, /^class (\w+) : Module/gm);

  assert.equal(`${packageName}.${className}`, kotlinClass);
});

for (const [language, source] of Object.entries({ Swift: swift, Kotlin: kotlin })) {
  test(`${language} registers the module that TypeScript loads`, () => {
    const [name] = namesIn(source, /\bName\("(\w+)"\)/g);

    assert.match(typescript, new RegExp(`requireOptionalNativeModule<\\w+>\\('${name}'\\)`));
  });

  test(`${language} defines the functions that TypeScript declares`, () => {
    assert.deepEqual(
      namesIn(source, /AsyncFunction\("(\w+)"\)/g),
      namesIn(typescript, /(\w+): \(.*\) => Promise/g),
    );
  });
}
