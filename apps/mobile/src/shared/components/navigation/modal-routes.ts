/** The routes that cover the whole screen. iOS shows any other route after one as a page sheet. */
export const MODAL_ROUTES = [
  'guide',
  'draft',
  'review/quiz',
  'worksheet/new',
  'pro',
  // These two can follow the paywall.
  'account',
  'privacy',
];
