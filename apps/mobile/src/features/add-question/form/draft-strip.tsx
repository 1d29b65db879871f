import { corners } from '@ramak/tokens';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/shared/components/icon';
import { Rail } from '@/shared/components/rail';
import { Target } from '@/shared/components/target';
import { THUMBNAIL } from '@/shared/components/thumbnail-strip';
import { useOverlay } from '@/shared/components/use-overlay';
import { useTranslation } from '@/shared/i18n/use-translation';
import { useColors } from '@/shared/theme/colors';
import { NEW_QUESTIONS } from '../draft/draft';
import { useDraft } from '../draft/draft-context';
import { DraftPicture } from './draft-picture';
import { SourceSheet } from './photo-source';

export function DraftStrip(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const items = useDraft((draft) => draft.items);
  const sheet = useOverlay();

  return (
    <>
      <Rail>
        {items.map(({ key, photo }) => (
          <DraftPicture key={key} photo={photo} style={THUMBNAIL} />
        ))}
        <Target
          label={t('draft.addPhotos')}
          onPress={sheet.open}
          style={[styles.add, { borderColor: colors.edge }]}
        >
          <Icon name="add" color="accent" />
        </Target>
      </Rail>
      <SourceSheet overlay={sheet} title={t('draft.addPhotos')} target={NEW_QUESTIONS} />
    </>
  );
}

const styles = StyleSheet.create({
  add: {
    ...THUMBNAIL,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: corners.control,
  },
});
