import { space } from '@ramak/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { removeSolution } from '@/application/draft/change-draft';
import { Button } from '@/shared/components/controls/button';
import { RoundButton } from '@/shared/components/controls/round-button';
import { Text } from '@/shared/components/display/text';
import { useOverlay } from '@/shared/components/overlays/use-overlay';
import type { DraftQuestion } from '@/shared/core/draft';
import { useTranslation } from '@/shared/i18n/use-translation';
import { useDraftStore } from '../draft/draft-context';
import { CARD_LINK } from './card-link';
import { DraftPicture } from './draft-picture';
import { SourceSheet } from './photo-source';

export function SolutionField({
  question: { id, solutionId },
}: {
  question: DraftQuestion;
}): ReactNode {
  const { t } = useTranslation();
  const store = useDraftStore();
  const sheet = useOverlay();

  return (
    <>
      {solutionId === null ? (
        <Button
          kind="plain"
          icon="photo"
          label={t('draft.addSolution')}
          onPress={sheet.open}
          style={CARD_LINK}
        />
      ) : (
        <View style={styles.row}>
          <DraftPicture photoId={solutionId} style={styles.picture} />
          <Text style={styles.label}>{t('common.solutionPhoto')}</Text>
          <RoundButton icon="photo" label={t('draft.replaceSolution')} onPress={sheet.open} />
          <RoundButton
            icon="close"
            label={t('draft.removeSolution')}
            onPress={() => removeSolution(store, id)}
          />
        </View>
      )}
      <SourceSheet
        overlay={sheet}
        title={t('common.solutionPhoto')}
        target={{ slot: 'solution', questionId: id }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginBottom: space.s8 },
  picture: { width: 56, height: 56 },
  label: { flex: 1, marginHorizontal: space.s12 },
});
