test.each([
  ['tr', 'tr'],
  ['de', 'en'],
  [null, 'en'],
])('a phone set to %s starts the app in %s', (languageCode, language) => {
  jest.resetModules();
  jest.doMock('expo-localization', () => ({ getLocales: () => [{ languageCode }] }));

  expect(jest.requireActual('./system').system.language).toBe(language);
});
