import { Redirect, useLocalSearchParams } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { useApp } from '@/application/app';
import { useToday } from '@/application/calendar/today';
import { useAction } from '@/application/hooks/use-action';
import { useDatabaseQuery } from '@/application/queries/use-database-query';
import { markWorksheet } from '@/application/worksheets/worksheets';
import { findWorksheet, listEntries } from '@/infrastructure/database/worksheets';
import type { SqlReader } from '@/infrastructure/ports/connection';
import { Button } from '@/shared/components/controls/button';
import { Note } from '@/shared/components/display/text';
import { Column, Screen } from '@/shared/components/layout/screen';
import { TopBar } from '@/shared/components/navigation/top-bar';
import { useLeave } from '@/shared/components/navigation/use-leave';
import { useLeaveGuard } from '@/shared/components/navigation/use-leave-guard';
import { useToast } from '@/shared/components/overlays/toast';
import { Banner } from '@/shared/components/status/banner';
import { LoadingScreen } from '@/shared/components/status/loading-screen';
import type { Result } from '@/shared/core/question';
import { parseId } from '@/shared/core/route-params';
import { modeOn } from '@/shared/core/schedule';
import type { Worksheet, WorksheetEntry } from '@/shared/core/worksheet';
import { useTranslation } from '@/shared/i18n/use-translation';
import { haptics } from '@/shared/theme/haptics';
import { EntryCard } from './entry-card';

interface Marking {
  worksheet: Worksheet;
  entries: WorksheetEntry[];
}

async function readMarking(sql: SqlReader, id: number | null): Promise<Marking | null> {
  const worksheet = await findWorksheet(sql, id);
  return worksheet && { worksheet, entries: await listEntries(sql, worksheet.id) };
}

export function MarkingScreen(): ReactNode {
  const id = parseId(useLocalSearchParams().id);
  const query = useDatabaseQuery('worksheet entries', readMarking, [id]);

  if (query.data === undefined) return <LoadingScreen query={query} />;
  if (query.data === null) return <Redirect href="/pdfs" />;
  return <MarkingForm {...query.data} />;
}

function MarkingForm({ worksheet, entries }: Marking): ReactNode {
  const app = useApp();
  const { t } = useTranslation();
  const today = useToday();
  const toast = useToast();
  const leave = useLeave();
  const [results, setResults] = useState<Record<number, Result | null>>({});

  const marks = entries.flatMap(({ number, question, mark }) => {
    const result = results[number];
    if (!question || !result || mark) return [];
    return { number, question, result, mode: modeOn(question, today) };
  });

  const setResult = useCallback((number: number, result: Result | null) => {
    setResults((current) => ({ ...current, [number]: result }));
  }, []);

  const guard = useLeaveGuard(marks.length > 0, t('worksheets.leaveMessage'));

  const save = useAction('mark worksheet', async () => {
    await markWorksheet(app, worksheet.id, marks);
    haptics.succeeded();
    toast(t('worksheets.marksSaved'));
    guard.allowLeaving();
    leave();
  });

  return (
    <Screen
      topBar={<TopBar title={t('worksheets.mark')} subtitle={worksheet.title} />}
      actions={
        <>
          <Banner message={save.message} />
          <Button
            label={
              marks.length > 0
                ? t('worksheets.saveMarks', { count: marks.length })
                : t('common.save')
            }
            disabled={marks.length === 0}
            isBusy={save.isBusy}
            onPress={save.run}
          />
        </>
      }
    >
      <Column>
        <Note>{t('worksheets.markHint')}</Note>
        {entries.map((entry) => (
          <EntryCard
            key={entry.number}
            entry={entry}
            today={today}
            result={results[entry.number] ?? null}
            onChange={setResult}
          />
        ))}
      </Column>
    </Screen>
  );
}
