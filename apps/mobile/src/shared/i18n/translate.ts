import { I18n } from 'i18n-js';
import { LANGUAGES, type Language } from '../core/profile';
import * as areas from './strings';

type Areas = typeof areas;

/** Every `area.key` that has a string, such as `home.title`. */
export type StringKey = {
  [Area in keyof Areas]: `${Area}.${keyof Areas[Area]['en'] & string}`;
}[keyof Areas];

export type StringValues = Record<string, string | number>;
export type Translate = (key: StringKey, values?: StringValues) => string;

const i18n = new I18n();
for (const [area, phrases] of Object.entries(areas)) {
  for (const language of LANGUAGES) {
    i18n.store({ [language]: { [area]: phrases[language] } });
  }
}

// The library fills one placeholder after another, and so would also fill a "%{count}" that is
// part of a name the student typed. This fills them all in one pass.
i18n.interpolate = (_, message, values) =>
  message.replace(/%\{(\w+)\}/g, (_placeholder, name: string) => String(values[name]));

export const translators: Record<Language, Translate> = {
  tr: (key, values) => i18n.t(key, { ...values, locale: 'tr' }),
  en: (key, values) => i18n.t(key, { ...values, locale: 'en' }),
};
