import { writeTypedName } from '@/infrastructure/database/tables/names';
import { writeProfile, type ProfileChanges } from '@/infrastructure/database/tables/profile';
import { normalizeOrNull } from '@/shared/core/text';
import { refreshEntitlementQuietly } from '../account/entitlement';
import type { App } from '../app';
import { discardFiles, removeFiles, withNewFiles, type NewPath } from '../files/stored-files';
import { writeWithProfile } from './profile';

export type AvatarChoice = { emoji: string } | { uri: string };

/** Resolves with a stored-size copy in the cache, or `null` after a cancel. */
export async function pickAvatarPhoto(app: App): Promise<AvatarChoice | null> {
  const [original] = await app.photoPicker.pick(1);
  if (original === undefined) return null;
  return app.scanner.resize(original.uri).finally(() => discardFiles(app, [original.uri]));
}

/** With no new avatar, the present one stays. */
export async function saveIdentity(
  app: App,
  name: string,
  avatar: AvatarChoice | null,
): Promise<void> {
  const before = app.profile.getState();

  await withNewFiles(app, async (newPath) => {
    const avatarChanges = avatar && (await storeAvatar(app, avatar, newPath));
    await writeWithProfile(app, async (sql) => {
      await writeTypedName(sql, normalizeOrNull(name));
      if (avatarChanges) await writeProfile(sql, avatarChanges);
    });
  });
  // The refresh takes the name to the account.
  if (before.authUid !== null) refreshEntitlementQuietly(app);
  if (avatar && before.avatarType === 'photo') await removeFiles(app, [before.avatarValue]);
}

async function storeAvatar(
  app: App,
  avatar: AvatarChoice,
  newPath: NewPath,
): Promise<ProfileChanges> {
  if ('emoji' in avatar) return { avatarType: 'emoji', avatarValue: avatar.emoji };
  const path = newPath('photos');
  await app.files.copyIn(avatar.uri, path);
  return { avatarType: 'photo', avatarValue: path };
}
