import { useStore } from 'zustand';
import type { Transaction } from '@/infrastructure/database/database';
import {
  readProfile,
  writeProfile,
  type ProfileChanges,
} from '@/infrastructure/database/tables/profile';
import type { Profile } from '@/shared/core/profile';
import { useApp, type App } from '../app';

export function useProfile(): Profile {
  return useStore(useApp().profile);
}

export function updateProfile(app: App, changes: ProfileChanges): Promise<void> {
  return writeWithProfile(app, (sql) => writeProfile(sql, changes));
}

/** A write that may change the profile, after which every screen shows the new one. */
export async function writeWithProfile(app: App, work: Transaction<void>): Promise<void> {
  const profile = await app.database.write(async (sql) => {
    await work(sql);
    return readProfile(sql);
  });
  app.profile.setState(profile);
}
