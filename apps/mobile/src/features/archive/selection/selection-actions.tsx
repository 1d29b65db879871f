import { sizes, space, textScaleLimits } from '@ramak/tokens';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAction } from '@/application/hooks/use-action';
import { quizHref } from '@/application/questions/links';
import { useSelection } from '@/application/questions/selection';
import { Button, ButtonHeight } from '@/shared/components/controls/button';
import { DoubleTapGuard } from '@/shared/components/controls/double-tap-guard';
import type { ConfirmOptions } from '@/shared/components/dialogs/confirm-dialog';
import { useConfirm } from '@/shared/components/dialogs/use-confirm';
import { TextScaleLimit } from '@/shared/components/display/text';
import { Banner } from '@/shared/components/status/banner';
import type { QuestionFilter } from '@/shared/core/question-filter';
import { MAX_WORKSHEET_QUESTIONS } from '@/shared/core/worksheet';
import type { Translate } from '@/shared/i18n/translate';
import { useTranslation } from '@/shared/i18n/use-translation';
import { ButtonPair } from '../button-pair';
import type { ArchiveOverview } from '../list/archive-overview';
import { SelectionSheets } from './selection-sheets';
import { useSelectAll } from './use-select-all';
import { useSelectionMenu } from './use-selection-menu';

interface SelectionActionsProps {
  filter: QuestionFilter;
  overview: ArchiveOverview;
}

function worksheetLimitOffer(count: number, t: Translate): ConfirmOptions {
  const limit = MAX_WORKSHEET_QUESTIONS;
  return {
    title: t('archive.tooManyTitle', { limit }),
    message: t('archive.tooMany', { count, limit }),
    confirmLabel: t('archive.useFirst', { limit }),
    isHarmless: true,
  };
}

export function SelectionActions({ filter, overview }: SelectionActionsProps): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const picked = useSelection((selection) => selection.picked);
  const ids = [...picked.keys()];
  const count = ids.length;
  const selectAll = useSelectAll(filter);
  const menu = useSelectionMenu(ids, filter);

  const createPdf = useAction('open worksheet form', async () => {
    if (count > MAX_WORKSHEET_QUESTIONS && !(await confirm(worksheetLimitOffer(count, t)))) return;
    router.navigate('/worksheet/new');
  });

  return (
    // These buttons take the place of a filter's Select all while the finger is still there.
    <DoubleTapGuard style={styles.bar}>
      <Banner message={selectAll.message ?? menu.message} />
      <ButtonHeight value={sizes.target}>
        <TextScaleLimit value={textScaleLimits.figure}>
          <View style={styles.links}>
            <Button kind="plain" label={t('archive.selectAll')} onPress={selectAll.run} />
            <Button
              kind="plain"
              icon="more"
              label={t('common.more')}
              disabled={count === 0}
              onPress={menu.open}
            />
          </View>
        </TextScaleLimit>
      </ButtonHeight>
      <ButtonPair
        other={{
          label: count === 0 ? t('common.solve') : t('common.solveCount', { count }),
          disabled: count === 0,
          onPress: () => router.navigate(quizHref(ids, 'set')),
        }}
        main={{ label: t('worksheets.create'), disabled: count === 0, onPress: createPdf.run }}
      />
      <SelectionSheets menu={menu} count={count} overview={overview} />
    </DoubleTapGuard>
  );
}

const styles = StyleSheet.create({
  bar: { gap: space.s4, marginTop: -space.s8 },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
