import type { Connection, SqlReader } from '@/infrastructure/ports/connection';
import type { Identity, Language, Preferences, Profile } from '@/shared/core/profile';
import { getRow } from '../database';

type Flag = 'reminderOn' | 'weeklyReminderOn' | 'savesInk' | 'onboardingSeen' | 'isPro';
type ProfileRow = Omit<Profile, Flag> & Record<Flag, number>;

export type ProfileChanges = Partial<Preferences & Identity>;

export async function addProfileIfMissing(sql: Connection, language: Language): Promise<void> {
  await sql.runAsync('INSERT INTO profile (id, language) VALUES (1, ?) ON CONFLICT DO NOTHING', [
    language,
  ]);
}

export async function readProfile(sql: SqlReader): Promise<Profile> {
  const row = await getRow<ProfileRow>(
    sql,
    `SELECT avatar_type AS avatarType, avatar_value AS avatarValue, display_name AS displayName,
       language, reminder_on AS reminderOn, reminder_time AS reminderTime,
       weekly_reminder_on AS weeklyReminderOn, onboarding_seen AS onboardingSeen,
       saves_ink AS savesInk, exam_date AS examDate,
       auth_uid AS authUid, auth_provider AS authProvider,
       worksheet_layout AS worksheetLayout,
       (store_state = 'owned' AND NOT is_refunded) OR account_pro AS isPro
     FROM profile, entitlement`,
  );
  return {
    ...row,
    reminderOn: row.reminderOn === 1,
    weeklyReminderOn: row.weeklyReminderOn === 1,
    savesInk: row.savesInk === 1,
    onboardingSeen: row.onboardingSeen === 1,
    isPro: row.isPro === 1,
  };
}

export async function writeProfile(sql: Connection, changes: ProfileChanges): Promise<void> {
  const profile = { ...(await readProfile(sql)), ...changes };
  await sql.runAsync(
    `UPDATE profile SET avatar_type = ?, avatar_value = ?, display_name = ?, language = ?,
       reminder_on = ?, reminder_time = ?, weekly_reminder_on = ?, onboarding_seen = ?,
       saves_ink = ?, exam_date = ?, auth_uid = ?, auth_provider = ?, worksheet_layout = ?`,
    [
      profile.avatarType,
      profile.avatarValue,
      profile.displayName,
      profile.language,
      Number(profile.reminderOn),
      profile.reminderTime,
      Number(profile.weeklyReminderOn),
      Number(profile.onboardingSeen),
      Number(profile.savesInk),
      profile.examDate,
      profile.authUid,
      profile.authProvider,
      profile.worksheetLayout,
    ],
  );
}
