import { space } from '@ramak/tokens';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { DoubleTapGuard } from '@/shared/components/controls/double-tap-guard';
import { Touchable } from '@/shared/components/controls/touchable';
import { cardSurface } from '@/shared/components/display/card';
import { IconDisc } from '@/shared/components/display/icon';
import { Note, Text } from '@/shared/components/display/text';
import { NEW_QUESTIONS } from '@/shared/core/draft/draft';
import { useTranslation } from '@/shared/i18n/use-translation';
import { useColors } from '@/shared/theme/colors';
import { WholePagesSwitch } from './photo-source';
import { PickStatus, usePhotoSources } from './pick-provider';

/** Fills the form while it has no photo. iOS would refuse a sheet while the form slides in. */
export function FirstSourceChoice(): ReactNode {
  const [target, setTarget] = useState(NEW_QUESTIONS);
  const { openCamera, openGallery } = usePhotoSources(target);
  return (
    <DoubleTapGuard style={styles.choices}>
      <SourceCard source="camera" onPress={openCamera} />
      <SourceCard source="gallery" onPress={openGallery} />
      <WholePagesSwitch target={target} onChange={setTarget} />
      <PickStatus />
    </DoubleTapGuard>
  );
}

function SourceCard({
  source,
  onPress,
}: {
  source: 'camera' | 'gallery';
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Touchable
      label={t(`draft.${source}`)}
      onPress={onPress}
      style={[cardSurface(colors), styles.card]}
    >
      <IconDisc name={source} size={56} />
      <Text kind="heading" style={styles.title}>
        {t(`draft.${source}`)}
      </Text>
      <Note isCentered>{t(`draft.${source}Hint`)}</Note>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  choices: { gap: space.s12, marginVertical: 'auto' },
  card: { alignItems: 'center', padding: space.s20 },
  title: { marginTop: space.s12 },
});
