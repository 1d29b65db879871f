import { space } from '@ramak/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useToAsk } from '@/application/asking/to-ask';
import { Chip } from '@/shared/components/controls/chip';
import { Note } from '@/shared/components/display/text';
import { Banner } from '@/shared/components/status/banner';
import { useTranslation } from '@/shared/i18n/use-translation';
import { numberIn } from './quiz-results';
import type { Quiz } from './quiz-store';

interface AskOfferProps {
  quiz: Quiz;
  ids: number[];
  style?: StyleProp<ViewStyle>;
}

/** Offers to mark questions that keep being missed as To ask. */
export function AskOffer({ quiz, ids, style }: AskOfferProps): ReactNode {
  const { t } = useTranslation();
  const { isOn, change } = useToAsk(ids);
  const numbers = ids.map((id) => numberIn(quiz, id)).join(', ');

  return (
    <View style={style}>
      <View style={styles.row}>
        <Note style={styles.message}>{t('review.askOffer', { count: ids.length, numbers })}</Note>
        <Chip icon="ask" label={t('common.toAsk')} isOn={isOn} onPress={() => change.run(!isOn)} />
      </View>
      <Banner message={change.message} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.s8 },
  message: { flex: 1 },
});
