import { space } from '@ramak/tokens';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useApp } from '@/application/app';
import { discardFiles } from '@/application/files/stored-files';
import { useAction } from '@/application/hooks/use-action';
import {
  pickAvatarPhoto,
  saveIdentity,
  type AvatarChoice,
} from '@/application/profile/save-identity';
import { Button } from '@/shared/components/controls/button';
import { Field, TextField } from '@/shared/components/controls/text-field';
import { Banner } from '@/shared/components/status/banner';
import { isTooLong, TEXT_LIMITS } from '@/shared/core/text';
import { useTranslation } from '@/shared/i18n/use-translation';
import { Avatar, EmojiGrid } from './avatar';

interface IdentityFormProps {
  savedName: string;
  savedAvatar: AvatarChoice;
  onSaved: () => Promise<void>;
}

export function IdentityForm({ savedName, savedAvatar, onSaved }: IdentityFormProps): ReactNode {
  const app = useApp();
  const { t } = useTranslation();
  const [name, setName] = useState(savedName);
  const [newAvatar, setNewAvatar] = useState<AvatarChoice | null>(null);

  useEffect(() => {
    if (newAvatar && 'uri' in newAvatar) return () => void discardFiles(app, [newAvatar.uri]);
  }, [app, newAvatar]);

  const pickPhoto = useAction(
    'pick avatar',
    async () => {
      const photo = await pickAvatarPhoto(app);
      if (photo) setNewAvatar(photo);
    },
    'profile.photoUnreadable',
  );

  const save = useAction('save name and avatar', async () => {
    if (isTooLong(name, TEXT_LIMITS.displayName)) return;
    await saveIdentity(app, name, newAvatar);
    await onSaved();
  });

  return (
    <>
      <TextField
        autoCapitalize="words"
        label={t('profile.name')}
        limit={TEXT_LIMITS.displayName}
        value={name}
        onChangeText={setName}
      />
      <Field label={t('profile.avatar')}>
        <View style={styles.row}>
          <Avatar avatar={newAvatar ?? savedAvatar} />
          <Button
            kind="soft"
            icon="gallery"
            label={t('profile.choosePhoto')}
            isBusy={pickPhoto.isBusy}
            onPress={pickPhoto.run}
            style={styles.fill}
          />
        </View>
        <Banner message={pickPhoto.message} />
        <EmojiGrid avatar={newAvatar ?? savedAvatar} onChange={setNewAvatar} />
      </Field>
      <Banner message={save.message} />
      <Button
        label={t('common.save')}
        isBusy={save.isBusy}
        disabled={pickPhoto.isBusy}
        onPress={save.run}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.s16 },
  fill: { flex: 1 },
});
