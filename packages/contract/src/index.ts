/** The requests and replies of the server's API. */
export * from './account';
export * from './errors';
export * from './purchases';
