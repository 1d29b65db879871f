/** The routes that cover the whole screen. iOS shows any other route after one as a page sheet. */
export const MODAL_ROUTES = [
  'guide',
  'draft',
  'review/quiz',
  // A question's page, when it is opened from a quiz's summary.
  'review/question',
  'worksheet/new',
  'pro',
  // These two can follow the paywall.
  'account',
  'privacy',
];
