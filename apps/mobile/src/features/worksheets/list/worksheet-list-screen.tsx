import { router, useScrollToTop } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import { FlatList } from 'react-native';
import { useDatabaseQuery } from '@/application/queries/use-database-query';
import { useSelection } from '@/application/questions/selection';
import { listWorksheets } from '@/infrastructure/database/tables/worksheets';
import { Button } from '@/shared/components/controls/button';
import { Screen, useColumnStyle } from '@/shared/components/layout/screen';
import { ScreenTitle } from '@/shared/components/layout/screen-title';
import { Banner } from '@/shared/components/status/banner';
import { EmptyMessage } from '@/shared/components/status/empty-message';
import { Loaded } from '@/shared/components/status/loaded';
import type { Worksheet } from '@/shared/core/worksheet';
import { useTranslation } from '@/shared/i18n/use-translation';
import { useQuota } from '../use-quota';
import { useWorksheetActions, WorksheetMenu } from './worksheet-menu';
import { WorksheetRow } from './worksheet-row';

export function WorksheetListScreen(): ReactNode {
  const { t } = useTranslation();
  const column = useColumnStyle();
  const list = useRef<FlatList<Worksheet>>(null);
  useScrollToTop(list);
  const quota = useQuota();
  const query = useDatabaseQuery('worksheets', listWorksheets, []);
  const startSelecting = useSelection((selection) => selection.start);
  const actions = useWorksheetActions();
  const [menuWorksheet, setMenuWorksheet] = useState<Worksheet | null>(null);

  function openMenu(worksheet: Worksheet): void {
    setMenuWorksheet(worksheet);
    actions.menu.open();
  }

  function pickQuestions(): void {
    startSelecting();
    router.navigate('/archive');
  }

  return (
    <Screen
      actions={
        <>
          <Banner message={actions.message} />
          <Button icon="add" label={t('worksheets.new')} onPress={pickQuestions} />
        </>
      }
    >
      <FlatList
        ref={list}
        data={query.isError ? [] : query.data}
        contentContainerStyle={[column, { flexGrow: 1 }]}
        ListHeaderComponent={<ScreenTitle overline={quota.summary} title={t('common.pdfs')} />}
        renderItem={({ item }) => (
          <WorksheetRow worksheet={item} onOpenMenu={() => openMenu(item)} />
        )}
        ListEmptyComponent={
          <Loaded query={query} skeleton={[132, 132, 132]}>
            {() => (
              <EmptyMessage
                icon="document"
                title={t('worksheets.emptyTitle')}
                message={t('worksheets.empty')}
              />
            )}
          </Loaded>
        }
      />
      {menuWorksheet && <WorksheetMenu worksheet={menuWorksheet} actions={actions} offersOpen />}
    </Screen>
  );
}
