import { space } from '@ramak/tokens';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useApp } from '@/application/app';
import { useAction } from '@/application/hooks/use-action';
import { deleteQuestions, moveQuestions } from '@/application/questions/save-questions';
import { useSelection } from '@/application/questions/selection';
import { searchQuestionIds, type QuestionFilter } from '@/infrastructure/database/question-search';
import { Button } from '@/shared/components/controls/button';
import { LinkRow, ListRow, RowGroup } from '@/shared/components/controls/list-row';
import { RoundButton } from '@/shared/components/controls/round-button';
import { useConfirm } from '@/shared/components/dialogs/use-confirm';
import { Sheet } from '@/shared/components/overlays/sheet';
import { useToast } from '@/shared/components/overlays/toast';
import { useOverlay } from '@/shared/components/overlays/use-overlay';
import { Banner } from '@/shared/components/status/banner';
import type { Label } from '@/shared/core/labels';
import { MAX_WORKSHEET_QUESTIONS } from '@/shared/core/worksheet';
import { useTranslation } from '@/shared/i18n/use-translation';
import { deleteWarning } from '../delete-warning';
import { usePick } from './use-pick';

interface SelectionActionsProps {
  filter: QuestionFilter;
  subjects: Label[];
}

export function SelectionActions({ filter, subjects }: SelectionActionsProps): ReactNode {
  const app = useApp();
  const { t } = useTranslation();
  const toast = useToast();
  const pick = usePick();
  const { ids, stop } = useSelection((selection) => selection);
  const menu = useOverlay();
  const subjectSheet = useOverlay();
  const confirm = useConfirm();
  const count = ids.length;

  const selectAll = useAction(
    'select all',
    async () => {
      // One more than fits, to learn whether any were left out.
      const limit = MAX_WORKSHEET_QUESTIONS + 1;
      const newestFirst = await searchQuestionIds(app.database, filter, limit);
      const leftOut = newestFirst.splice(MAX_WORKSHEET_QUESTIONS);
      // An exam prints in the order that it was photographed.
      pick([...newestFirst.toReversed(), ...leftOut]);
    },
    'failure.notLoaded',
  );

  const move = useAction('move questions', async (subjectId: number) => {
    await subjectSheet.close();
    await moveQuestions(app, ids, subjectId);
    toast(t('archive.moved', { count }));
    stop();
  });

  const remove = useAction('delete questions', async () => {
    await menu.close();
    if (!(await confirm(deleteWarning(count, t)))) return;
    await deleteQuestions(app, ids);
    toast(t('archive.deleted', { count }));
    stop();
  });

  return (
    <>
      <Banner message={selectAll.message ?? move.message ?? remove.message} />
      <View style={styles.row}>
        <RoundButton
          icon="more"
          label={t('common.more')}
          disabled={count === 0}
          onPress={menu.open}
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
          onPress={() =>
            router.navigate({ pathname: '/worksheet/new', params: { questions: ids.join(',') } })
          }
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
