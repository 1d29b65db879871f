import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { FlatList } from 'react-native';
import { useQuery } from '@/application/hooks/use-query';
import { useSelection } from '@/application/questions/selection';
import { countQuestions } from '@/infrastructure/database/questions';
import { listWorksheets } from '@/infrastructure/database/worksheets';
import { Button } from '@/shared/components/controls/button';
import { Screen, useColumnStyle } from '@/shared/components/layout/screen';
import { ScreenTitle } from '@/shared/components/layout/screen-title';
import { EmptyMessage } from '@/shared/components/status/empty-message';
import { Loaded } from '@/shared/components/status/loaded';
import { useTranslation } from '@/shared/i18n/use-translation';
import { useQuota } from '../use-quota';
import { WorksheetRow } from './worksheet-row';

export function WorksheetListScreen(): ReactNode {
  const { t } = useTranslation();
  const column = useColumnStyle();
  const quota = useQuota();
  const query = useQuery(listWorksheets);
  const { data: questionCount } = useQuery(countQuestions);
  const startSelecting = useSelection((selection) => selection.start);

  function pickQuestions(): void {
    if (questionCount !== 0) startSelecting();
    router.navigate('/archive');
  }

  return (
    <Screen actions={<Button icon="add" label={t('worksheets.new')} onPress={pickQuestions} />}>
      <FlatList
        data={query.hasFailed ? [] : query.data}
        contentContainerStyle={[column, { flexGrow: 1 }]}
        ListHeaderComponent={<ScreenTitle overline={quota.summary} title={t('common.pdfs')} />}
        renderItem={({ item }) => <WorksheetRow worksheet={item} />}
        ListEmptyComponent={
          <Loaded query={query} skeleton={[82, 82, 82]}>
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
    </Screen>
  );
}
