import type { Database } from './database/database';
import type { Vendors } from './vendors';

/** What the routes work with. */
export interface Services {
  database: Database;
  vendors: Vendors;
}
