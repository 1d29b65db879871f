import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { collectLicences, LICENCES_PATH } from '../../../../tools/licences/collect.mts';

test('the licences in the app are those of the installed packages', () => {
  const isCurrent = readFileSync(LICENCES_PATH, 'utf8') === collectLicences();

  assert.ok(isCurrent, 'The dependencies have changed. Run npm run licences.');
});
