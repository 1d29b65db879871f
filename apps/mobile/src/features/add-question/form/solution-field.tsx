import { space } from '@ramak/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/shared/components/controls/button';
import { RoundButton } from '@/shared/components/controls/round-button';
import { Text } from '@/shared/components/display/text';
import { useOverlay } from '@/shared/components/overlays/use-overlay';
import { useTranslation } from '@/shared/i18n/use-translation';
import type { DraftItem } from '../draft/draft';
import { useDraftStore } from '../draft/draft-context';
import { CARD_LINK } from './card-link';
import { DraftPicture, PhotoProblem } from './draft-picture';
import { SourceSheet } from './photo-source';

export function SolutionField({ item: { key, solution } }: { item: DraftItem }): ReactNode {
  const { t } = useTranslation();
  const { changeItem } = useDraftStore();
  const sheet = useOverlay();

  if (!solution) {
    return (
      <>
        <Button
          kind="plain"
          icon="photo"
          label={t('draft.addSolution')}
          onPress={sheet.open}
          style={CARD_LINK}
        />
        <SourceSheet
          overlay={sheet}
          title={t('draft.addSolution')}
          target={{ slot: 'solution', item: key }}
        />
      </>
    );
  }
  return (
    <>
      <View style={styles.row}>
        <DraftPicture photo={solution} style={styles.picture} />
        <Text style={styles.label}>{t('common.solutionPhoto')}</Text>
        <RoundButton
          icon="close"
          label={t('draft.removeSolution')}
          onPress={() => changeItem(key, { solution: null })}
        />
      </View>
      <PhotoProblem photo={solution} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.s12, marginBottom: space.s8 },
  picture: { width: 56, height: 56 },
  label: { flex: 1 },
});
