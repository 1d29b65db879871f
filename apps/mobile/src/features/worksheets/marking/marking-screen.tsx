import { Redirect, useLocalSearchParams } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { useApp } from '@/application/app';
import { useAction } from '@/application/hooks/use-action';
import { useDatabaseQuery } from '@/application/queries/use-database-query';
import { markRestSolved, takeBackMarks } from '@/application/worksheets/marks';
import { listWorksheetEntries } from '@/infrastructure/database/tables/worksheet-entries';
import { findWorksheet } from '@/infrastructure/database/tables/worksheets';
import type { SqlReader } from '@/infrastructure/ports/connection';
import { Button } from '@/shared/components/controls/button';
import { DoubleTapGuard } from '@/shared/components/controls/double-tap-guard';
import { RowGroup } from '@/shared/components/controls/list-row';
import { RoundButton } from '@/shared/components/controls/round-button';
import { useConfirm } from '@/shared/components/dialogs/use-confirm';
import { Note } from '@/shared/components/display/text';
import { Column, Screen } from '@/shared/components/layout/screen';
import { TopBar } from '@/shared/components/navigation/top-bar';
import { useLeave } from '@/shared/components/navigation/use-leave';
import { useOverlay } from '@/shared/components/overlays/use-overlay';
import { Banner } from '@/shared/components/status/banner';
import { LoadingScreen } from '@/shared/components/status/loading-screen';
import { parseId } from '@/shared/core/route-params';
import type { Worksheet, WorksheetEntry } from '@/shared/core/worksheet';
import { useTranslation } from '@/shared/i18n/use-translation';
import { haptics } from '@/shared/theme/haptics';
import { EntryRow } from './entry-row';
import { EntrySheet } from './entry-sheet';

interface Marking {
  worksheet: Worksheet;
  entries: WorksheetEntry[];
}

async function readMarking(sql: SqlReader, id: number | null): Promise<Marking | null> {
  const worksheet = await findWorksheet(sql, id);
  return worksheet && { worksheet, entries: await listWorksheetEntries(sql, worksheet.id) };
}

export function MarkingScreen(): ReactNode {
  const id = parseId(useLocalSearchParams().id);
  const query = useDatabaseQuery('worksheet entries', readMarking, [id]);

  if (query.data === undefined) return <LoadingScreen query={query} />;
  if (query.data === null) return <Redirect href="/pdfs" />;
  return <MarkingList {...query.data} />;
}

/** There is no Save: each mark is stored as it is given, and can be taken back. */
function MarkingList({ worksheet, entries }: Marking): ReactNode {
  const app = useApp();
  const { t } = useTranslation();
  const leave = useLeave();
  const confirm = useConfirm();
  const sheet = useOverlay();
  const [openedNumber, setOpenedNumber] = useState<number | null>(null);

  const { id, markedCount: done, markableCount: total } = worksheet;
  const opened = entries.find(({ number }) => number === openedNumber);
  const undoableCount = entries.filter(({ undo }) => undo !== null).length;

  const open = useCallback(
    (number: number) => {
      setOpenedNumber(number);
      sheet.open();
    },
    [sheet],
  );

  const markRest = useAction('mark worksheet', async () => {
    await markRestSolved(app, id);
    haptics.succeeded();
  });

  const takeBack = useAction('take back marks', async () => {
    const isConfirmed = await confirm({
      title: t('worksheets.takeBackTitle', { count: undoableCount }),
      message: t('worksheets.takeBackMessage'),
      confirmLabel: t('worksheets.takeBackConfirm'),
    });
    if (isConfirmed) await takeBackMarks(app, id);
  });

  return (
    <Screen
      topBar={
        <TopBar
          title={t('worksheets.mark')}
          subtitle={worksheet.title}
          action={
            <RoundButton
              icon="undo"
              label={t('worksheets.takeBack')}
              disabled={undoableCount === 0}
              onPress={takeBack.run}
            />
          }
        />
      }
      actions={
        <>
          <Banner message={markRest.message ?? takeBack.message} />
          <Note isCentered>{t('worksheets.markedCount', { done, total })}</Note>
          <DoubleTapGuard step={Number(done === total)}>
            {done === total ? (
              <Button label={t('common.done')} onPress={leave} />
            ) : (
              <Button
                icon="tick"
                label={
                  done === 0
                    ? t('worksheets.allSolved')
                    : t('worksheets.restSolved', { count: total - done })
                }
                isBusy={markRest.isBusy}
                onPress={markRest.run}
              />
            )}
          </DoubleTapGuard>
        </>
      }
    >
      <Column>
        <Note>{t('worksheets.markHint')}</Note>
        <RowGroup>
          {entries.map((entry) => (
            <EntryRow key={entry.number} worksheetId={id} entry={entry} onOpen={open} />
          ))}
        </RowGroup>
        <Note>{t('worksheets.countsAs')}</Note>
      </Column>
      {opened && <EntrySheet overlay={sheet} entry={opened} />}
    </Screen>
  );
}
