/** What the app and the server say to each other. */
export * from './account';
export * from './errors';
export * from './purchases';
