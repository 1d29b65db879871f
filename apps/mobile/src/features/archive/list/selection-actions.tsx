import { space } from '@ramak/tokens';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useApp } from '@/application/app';
import { useAction } from '@/application/hooks/use-action';
import { deleteQuestions, moveQuestions } from '@/application/questions/save-questions';
import { useSelection } from '@/application/questions/selection';
import { searchQuestionIds } from '@/infrastructure/database/question-search';
import { Button } from '@/shared/components/controls/button';
import { LinkRow, ListRow, RowGroup } from '@/shared/components/controls/list-row';
import { RoundButton } from '@/shared/components/controls/round-button';
import type { ConfirmOptions } from '@/shared/components/dialogs/confirm-dialog';
import { useConfirm } from '@/shared/components/dialogs/use-confirm';
import { Note, Text } from '@/shared/components/display/text';
import { Sheet } from '@/shared/components/overlays/sheet';
import { useToast } from '@/shared/components/overlays/toast';
import { useOverlay } from '@/shared/components/overlays/use-overlay';
import { Banner } from '@/shared/components/status/banner';
import type { Label } from '@/shared/core/labels';
import { chunked } from '@/shared/core/lists';
import type { QuestionFilter } from '@/shared/core/question-filter';
import { MAX_WORKSHEET_QUESTIONS } from '@/shared/core/worksheet';
import type { Translate } from '@/shared/i18n/translate';
import { useTranslation } from '@/shared/i18n/use-translation';
import { haptics } from '@/shared/theme/haptics';
import { deleteWarning } from '../delete-warning';
import { describeSelection } from './describe-selection';

interface SelectionActionsProps {
  filter: QuestionFilter;
  subjects: Label[];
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

export function SelectionActions({ filter, subjects }: SelectionActionsProps): ReactNode {
  const app = useApp();
  const { t } = useTranslation();
  const toast = useToast();
  const { picked, pick, stop } = useSelection((selection) => selection);
  const menu = useOverlay();
  const subjectSheet = useOverlay();
  const confirm = useConfirm();
  const [description, setDescription] = useState('');
  const ids = [...picked.keys()];
  const count = ids.length;

  const selectAll = useAction(
    'select all',
    async () => {
      const newestFirst = await searchQuestionIds(app.database, filter);
      // A worksheet takes the newest questions, and prints them in the order that they were added.
      pick(chunked(newestFirst, MAX_WORKSHEET_QUESTIONS).flatMap((sheet) => sheet.toReversed()));
      haptics.picked();
    },
    'failure.notLoaded',
  );

  const openMenu = useAction(
    'describe selection',
    async () => {
      setDescription(await describeSelection(app.database, ids, filter, t));
      menu.open();
    },
    'failure.notLoaded',
  );

  const createPdf = useAction('open worksheet form', async () => {
    if (count > MAX_WORKSHEET_QUESTIONS && !(await confirm(worksheetLimitOffer(count, t)))) return;
    router.navigate('/worksheet/new');
  });

  const move = useAction('move questions', async (subjectId: number) => {
    await subjectSheet.close();
    await moveQuestions(app, ids, subjectId);
    toast(t('archive.moved', { count }));
    stop();
  });

  const remove = useAction('delete questions', async () => {
    await menu.close();
    const details = <Text>{description}</Text>;
    if (!(await confirm({ ...deleteWarning(count, t), details }))) return;
    await deleteQuestions(app, ids);
    toast(t('archive.deleted', { count }));
  });

  return (
    <>
      <Banner message={selectAll.message ?? openMenu.message ?? move.message ?? remove.message} />
      <View style={styles.row}>
        <RoundButton
          icon="more"
          label={t('common.more')}
          disabled={count === 0}
          onPress={openMenu.run}
        />
        <Button
          kind="outline"
          label={t('archive.selectAll')}
          onPress={selectAll.run}
          style={styles.button}
        />
        <Button
          label={t('worksheets.create')}
          disabled={count === 0}
          onPress={createPdf.run}
          style={styles.button}
        />
      </View>

      <Sheet overlay={menu} title={t('common.questions', { count })}>
        <RowGroup>
          {subjects.length > 1 && (
            <LinkRow
              icon="subject"
              label={t('archive.move')}
              onPress={() => menu.closeThen(subjectSheet.open)}
            />
          )}
          <ListRow icon="delete" isDestructive label={t('common.delete')} onPress={remove.run} />
        </RowGroup>
      </Sheet>
      <Sheet overlay={subjectSheet} title={t('archive.move')}>
        <Note>{description}</Note>
        <RowGroup>
          {subjects.map(({ id, name }) => (
            <ListRow key={id} label={name} onPress={() => move.run(id)} />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.s8 },
  button: { flex: 1 },
});
