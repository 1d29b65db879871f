import assert from 'node:assert/strict';
import { test } from 'node:test';
import { requireFromApp } from './expo-tools.mts';

const SETTINGS = {
  serverUrl: 'https://ramak.example',
  proProductId: 'ramak_pro',
  googleWebClientId: 'web.apps.googleusercontent.com',
  googleIosClientId: 'ios.apps.googleusercontent.com',
};

function configWith(changes, teamId = 'TEAM123456') {
  process.env.APPLE_TEAM_ID = teamId;
  const config = { extra: { ...SETTINGS, ...changes }, plugins: [] };
  return requireFromApp('./app.config.js')({ config });
}

const checksOf = ({ plugins }) => new Map(plugins).get('./plugins/store-build');

test('the team id comes from the environment', () => {
  assert.equal(configWith({}).ios.appleTeamId, 'TEAM123456');
});

for (const name of ['serverUrl', 'proProductId', 'googleWebClientId']) {
  test(`both stores' builds need ${name}`, () => {
    assert.deepEqual(checksOf(configWith({ [name]: '' })), {
      missingOnIos: [`extra.${name}`],
      missingOnAndroid: [`extra.${name}`],
    });
  });
}

test("Play's build needs none of iOS's own settings", () => {
  assert.deepEqual(checksOf(configWith({ googleIosClientId: '' }, '')), {
    missingOnIos: ['extra.googleIosClientId', 'APPLE_TEAM_ID'],
    missingOnAndroid: [],
  });
});
