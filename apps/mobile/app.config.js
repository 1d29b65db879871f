const GOOGLE_CLIENT_ID = {
  pattern: /^[\w-]+\.apps\.googleusercontent\.com$/,
  expected: 'a client id that ends in .apps.googleusercontent.com',
};

/** The operator's settings, which are under `extra` in app.json. Only a store build needs them. */
const SETTING_FORMS = {
  serverUrl: { pattern: /^https:\/\/\S+$/, expected: 'an https:// address' },
  proProductId: { pattern: /^[a-z\d][a-z\d._]*$/, expected: 'lowercase letters, digits, . and _' },
  googleWebClientId: GOOGLE_CLIENT_ID,
  googleIosClientId: GOOGLE_CLIENT_ID,
};

function checkSettings(settings) {
  for (const [name, { pattern, expected }] of Object.entries(SETTING_FORMS)) {
    if (settings[name] && !pattern.test(settings[name])) {
      throw new Error(`extra.${name} in app.json must be ${expected}.`);
    }
  }
}

/** The plugin is needed even without a client id, because it also prepares the Podfile. */
function googlePlugin(iosClientId) {
  const clientId = iosClientId || 'unset.apps.googleusercontent.com';
  const iosUrlScheme = clientId.split('.').reverse().join('.');
  return ['react-native-nitro-google-signin', { iosUrlScheme }];
}

function storeBuildPlugin(settings, appleTeamId) {
  const missing = Object.keys(SETTING_FORMS)
    .filter((name) => !settings[name])
    .map((name) => `extra.${name}`);
  return [
    './plugins/store-build',
    {
      missingOnIos: appleTeamId ? missing : [...missing, 'APPLE_TEAM_ID'],
      missingOnAndroid: missing.filter((name) => name !== 'extra.googleIosClientId'),
    },
  ];
}

module.exports = ({ config }) => {
  checkSettings(config.extra);
  const appleTeamId = process.env.APPLE_TEAM_ID?.trim() || undefined;
  return {
    ...config,
    ios: { ...config.ios, appleTeamId },
    plugins: [
      ...config.plugins,
      googlePlugin(config.extra.googleIosClientId),
      storeBuildPlugin(config.extra, appleTeamId),
    ],
  };
};
