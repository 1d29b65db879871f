import { createContext, use } from 'react';
import type { StoreApi } from 'zustand';
import type { Database } from '@/infrastructure/database/database';
import type { Services } from '@/infrastructure/ports/services';
import type { SerialQueue } from '@/shared/core/async/serial-queue';
import type { Day } from '@/shared/core/days';
import type { Profile } from '@/shared/core/profile';
import type { Selection } from './questions/selection';

/** The running app: the services that it was handed, its open database and its app-wide state. */
export interface App extends Services {
  database: Database;
  profile: StoreApi<Profile>;
  today: StoreApi<Day>;
  selection: StoreApi<Selection>;
  /** Saves the app store's answers in order. */
  billingQueue: SerialQueue;
  /** Runs the account's requests one at a time. A slow server holds up only this queue. */
  accountQueue: SerialQueue;
  /** Begins the name of every file that this launch stores. */
  launchId: string;
  /** This launch found the files of an archive without its database. */
  hasLostArchive: boolean;
}

export const AppContext = createContext<App | null>(null);

export function useApp(): App {
  const app = use(AppContext);
  if (!app) throw new Error('useApp needs an AppProvider above it.');
  return app;
}
