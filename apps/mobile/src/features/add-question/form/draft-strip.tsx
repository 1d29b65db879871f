import { corners } from '@ramak/tokens';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SHRUNK, Touchable } from '@/shared/components/controls/touchable';
import { Icon } from '@/shared/components/display/icon';
import { HorizontalList } from '@/shared/components/layout/horizontal-list';
import { useOverlay } from '@/shared/components/overlays/use-overlay';
import { THUMBNAIL } from '@/shared/components/photos/thumbnail-strip';
import { useTranslation } from '@/shared/i18n/use-translation';
import { useColors } from '@/shared/theme/colors';
import { NEW_QUESTIONS } from '../draft/draft';
import { useDraft } from '../draft/draft-context';
import { DraftPicture } from './draft-picture';
import { openEditor } from './open-editor';
import { SourceSheet } from './photo-source';

export function DraftStrip({ canAdd }: { canAdd: boolean }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const items = useDraft((draft) => draft.items);
  const sheet = useOverlay();

  return (
    <>
      <HorizontalList>
        {items.map(({ key, photo }, index) => (
          <Touchable
            key={key}
            label={t('draft.question', { number: index + 1 })}
            onPress={() => openEditor({ key, photo })}
            pressedStyle={SHRUNK}
          >
            <DraftPicture photo={photo} style={THUMBNAIL} />
          </Touchable>
        ))}
        {canAdd && (
          <Touchable
            label={t('draft.addPhotos')}
            onPress={sheet.open}
            style={[styles.add, { borderColor: colors.edge }]}
          >
            <Icon name="add" color="accent" />
          </Touchable>
        )}
      </HorizontalList>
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
