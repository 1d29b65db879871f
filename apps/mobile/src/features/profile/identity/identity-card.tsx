import { pressedScale, space } from '@ramak/tokens';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useApp } from '@/application/app-context';
import { useProfile } from '@/application/profile';
import { useAction } from '@/application/use-action';
import { Badge } from '@/shared/components/badge';
import { Banner } from '@/shared/components/banner';
import { Button } from '@/shared/components/button';
import { LeadCard } from '@/shared/components/card';
import { Icon } from '@/shared/components/icon';
import { Sheet } from '@/shared/components/sheet';
import { Target } from '@/shared/components/target';
import { Text } from '@/shared/components/text';
import { Field, TextField } from '@/shared/components/text-field';
import { useOverlay } from '@/shared/components/use-overlay';
import { isTooLong, TEXT_LIMITS } from '@/shared/core/text';
import { useTranslation } from '@/shared/i18n/use-translation';
import { Avatar, EmojiGrid } from './avatar';
import { pickAvatarPhoto, saveIdentity, type AvatarChoice } from './save-identity';

export function IdentityCard(): ReactNode {
  const app = useApp();
  const { t } = useTranslation();
  const { avatarType, avatarValue, displayName, isPro } = useProfile();
  const sheet = useOverlay();
  const [name, setName] = useState('');
  const [newAvatar, setNewAvatar] = useState<AvatarChoice | null>(null);
  const savedAvatar =
    avatarType === 'emoji' ? { emoji: avatarValue } : { uri: app.files.uriOf(avatarValue) };

  function startEditing(): void {
    setName(displayName ?? '');
    setNewAvatar(null);
    sheet.open();
  }

  const pickPhoto = useAction(async () => {
    const photo = await pickAvatarPhoto(app);
    if (photo) setNewAvatar(photo);
  }, 'profile.photoUnreadable');

  const save = useAction(async () => {
    if (isTooLong(name, TEXT_LIMITS.displayName)) return;
    await saveIdentity(app, name, newAvatar);
    await sheet.close();
  });

  return (
    <>
      <Target label={t('profile.edit')} onPress={startEditing} pressedStyle={styles.pressed}>
        <LeadCard style={styles.row}>
          <Avatar avatar={savedAvatar} />
          <View style={styles.words}>
            <Text
              kind="heading"
              color={displayName === null ? 'textMuted' : 'text'}
              numberOfLines={2}
            >
              {displayName ?? t('profile.noName')}
            </Text>
            {isPro && <Badge kind="pro" />}
          </View>
          <Icon name="edit" color="textHint" size={18} />
        </LeadCard>
      </Target>

      <Sheet
        overlay={sheet}
        title={t('profile.edit')}
        action={
          <>
            <Banner message={save.failure ?? pickPhoto.failure} />
            <Button
              label={t('common.save')}
              isBusy={save.isBusy}
              disabled={pickPhoto.isBusy}
              onPress={save.run}
            />
          </>
        }
      >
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
          <EmojiGrid avatar={newAvatar ?? savedAvatar} onChange={setNewAvatar} />
        </Field>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.inset },
  words: { flex: 1, gap: space.hair },
  fill: { flex: 1 },
  pressed: { transform: [{ scale: pressedScale }] },
});
