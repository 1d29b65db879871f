import type { ReactNode } from 'react';
import { useApp } from '@/application/app-context';
import { useAction } from '@/application/hooks/use-action';
import { useQuery } from '@/application/hooks/use-query';
import type { CountedLabel } from '@/application/labels/read-labels';
import {
  addReason,
  countByReason,
  deleteReason,
  listReasons,
  renameReason,
} from '@/infrastructure/database/error-reasons';
import type { Connection } from '@/infrastructure/ports/connection';
import { Button } from '@/shared/components/controls/button';
import { LinkRow, ListRow, RowGroup } from '@/shared/components/controls/list-row';
import { useConfirm } from '@/shared/components/dialogs/use-confirm';
import { Note } from '@/shared/components/display/text';
import { Column, Screen } from '@/shared/components/layout/screen';
import { TopBar } from '@/shared/components/navigation/top-bar';
import { Banner } from '@/shared/components/status/banner';
import { Loaded } from '@/shared/components/status/loaded';
import { reasonLabels, type ErrorReason, type LabelCounts } from '@/shared/core/labels';
import { LANGUAGES } from '@/shared/core/profile';
import { useTranslation } from '@/shared/i18n/use-translation';
import { LabelSheet, useLabelEditing } from './label-sheet';

async function readReasons(
  sql: Connection,
): Promise<{ reasons: ErrorReason[]; counts: LabelCounts }> {
  return { reasons: await listReasons(sql), counts: await countByReason(sql) };
}

export function ReasonsScreen(): ReactNode {
  const { database } = useApp();
  const { t, language } = useTranslation();
  const query = useQuery(readReasons);
  const editing = useLabelEditing();
  const confirm = useConfirm();
  // A name must stay unique after a change of language too.
  const inEveryLanguage = LANGUAGES.flatMap((code) =>
    reasonLabels(query.data?.reasons ?? [], code),
  );

  function save(name: string): Promise<unknown> {
    const { label } = editing;
    if (label) return database.write((sql) => renameReason(sql, label.id, name));
    return database.write((sql) => addReason(sql, name));
  }

  const remove = useAction('delete reason', async ({ id, count }: CountedLabel) => {
    const warning = {
      title: t('labels.deleteReasonTitle'),
      message: t('labels.deleteReasonMessage'),
      confirmLabel: t('labels.deleteReason'),
    };
    if (count > 0 && !(await confirm(warning))) return;
    await database.write((sql) => deleteReason(sql, id));
  });

  return (
    <Screen
      topBar={<TopBar title={t('labels.reasonList')} />}
      actions={
        <Button icon="add" label={t('labels.reasonAdd')} onPress={() => editing.start(null)} />
      }
    >
      <Column>
        <Banner message={remove.message} />
        <Loaded query={query} skeleton={[284]}>
          {({ reasons, counts }) => (
            <RowGroup>
              {reasonLabels(reasons, language).map(({ id, name, isBuiltIn }) => {
                const count = counts.get(id) ?? 0;
                const words = { label: name, value: t('common.questions', { count }) };
                if (isBuiltIn) return <ListRow key={id} {...words} endIcon="lock" />;
                return (
                  <LinkRow key={id} {...words} onPress={() => editing.start({ id, name, count })} />
                );
              })}
            </RowGroup>
          )}
        </Loaded>
        <Note>{t('labels.builtInNote')}</Note>
      </Column>
      <LabelSheet
        kind="reason"
        editing={editing}
        existing={inEveryLanguage}
        onSave={save}
        onDelete={remove.run}
      />
    </Screen>
  );
}
