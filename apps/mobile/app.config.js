const GOOGLE_CLIENT_ID = {
  pattern: /^[\w-]+\.apps\.googleusercontent\.com$/,
  expected: 'a client id that ends in .apps.googleusercontent.com',
};

/** The operator's settings, which are under `extra` in app.json. Each may be left empty. */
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

module.exports = ({ config }) => {
  checkSettings(config.extra);
  return { ...config, plugins: [...config.plugins, googlePlugin(config.extra.googleIosClientId)] };
};
