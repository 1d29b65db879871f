import { space } from '@ramak/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useApp } from '@/application/app';
import { useProfile } from '@/application/profile/profile';
import { PRESSED_SCALE, Touchable } from '@/shared/components/controls/touchable';
import { Badge } from '@/shared/components/display/badge';
import { LeadCard } from '@/shared/components/display/card';
import { Icon } from '@/shared/components/display/icon';
import { Text } from '@/shared/components/display/text';
import { Sheet } from '@/shared/components/overlays/sheet';
import { useOverlay } from '@/shared/components/overlays/use-overlay';
import { useTranslation } from '@/shared/i18n/use-translation';
import { Avatar } from './avatar';
import { IdentityForm } from './identity-form';

export function IdentityCard(): ReactNode {
  const { files } = useApp();
  const { t } = useTranslation();
  const { avatarType, avatarValue, displayName, isPro } = useProfile();
  const sheet = useOverlay();
  const avatar =
    avatarType === 'emoji' ? { emoji: avatarValue } : { uri: files.uriOf(avatarValue) };

  return (
    <>
      <Touchable label={t('profile.edit')} onPress={sheet.open} pressedStyle={PRESSED_SCALE}>
        <LeadCard style={styles.row}>
          <Avatar avatar={avatar} />
          <View style={styles.text}>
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
      </Touchable>
      <Sheet overlay={sheet} title={t('profile.edit')}>
        <IdentityForm savedName={displayName ?? ''} savedAvatar={avatar} onSaved={sheet.close} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.s16 },
  text: { flex: 1, gap: space.s4 },
});
