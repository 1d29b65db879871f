import type { StringKey, StringValues } from '@/shared/i18n/translate';

/** What a banner tells the student about an action that has ended. */
export interface Notice {
  kind: 'info' | 'failure';
  messageKey: StringKey;
  values?: StringValues;
}
