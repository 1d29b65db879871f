import type { ReactNode } from 'react';
import { useApp } from '@/application/app';
import { useAction } from '@/application/hooks/use-action';
import type { CountedLabel } from '@/application/labels/read-labels';
import { deleteReason, saveReason } from '@/application/labels/save-labels';
import { useDatabaseQuery } from '@/application/queries/use-database-query';
import { countByReason, listReasons } from '@/infrastructure/database/tables/error-reasons';
import type { SqlReader } from '@/infrastructure/ports/connection';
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
  sql: SqlReader,
): Promise<{ reasons: ErrorReason[]; counts: LabelCounts }> {
  return { reasons: await listReasons(sql), counts: await countByReason(sql) };
}

export function ReasonsScreen(): ReactNode {
  const app = useApp();
  const { t, language } = useTranslation();
  const query = useDatabaseQuery('reasons', readReasons, []);
  const editing = useLabelEditing();
  const confirm = useConfirm();
  // A name must stay unique after a change of language too.
  const inEveryLanguage = LANGUAGES.flatMap((code) =>
    reasonLabels(query.data?.reasons ?? [], code),
  );

  const remove = useAction('delete reason', async ({ id, count }: CountedLabel) => {
    const warning = {
      title: t('labels.deleteReasonTitle'),
      message: t('labels.deleteReasonMessage'),
      confirmLabel: t('labels.deleteReason'),
    };
    if (count > 0 && !(await confirm(warning))) return;
    await deleteReason(app, id);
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
                const rowText = { label: name, value: t('common.questions', { count }) };
                if (isBuiltIn) return <ListRow key={id} {...rowText} endIcon="lock" />;
                return (
                  <LinkRow
                    key={id}
                    {...rowText}
                    onPress={() => editing.start({ id, name, count })}
                  />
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
        onSave={(name) => saveReason(app, editing.label?.id ?? null, name)}
        onDelete={remove.run}
      />
    </Screen>
  );
}
