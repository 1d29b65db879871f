import Constants from 'expo-constants';
import { openSettings, openURL } from 'expo-linking';
import { getLocales } from 'expo-localization';
import type { Clock, System } from '@/infrastructure/ports/system';

export const clock: Clock = { now: () => new Date() };

export const system: System = {
  language: getLocales()[0].languageCode === 'tr' ? 'tr' : 'en',
  appVersion: Constants.expoConfig?.version ?? '',
  openSettings,
  openInBrowser: openURL,
};
