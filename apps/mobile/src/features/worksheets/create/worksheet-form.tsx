import { space } from '@ramak/tokens';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useApp } from '@/application/app';
import { useAction } from '@/application/hooks/use-action';
import { shownPhoto } from '@/application/questions/shown-photo';
import { createWorksheet } from '@/application/worksheets/worksheets';
import { Button } from '@/shared/components/controls/button';
import { TextField } from '@/shared/components/controls/text-field';
import type { ProgressOptions } from '@/shared/components/dialogs/progress-dialog';
import { useProgress } from '@/shared/components/dialogs/use-progress';
import { Badge } from '@/shared/components/display/badge';
import { Note } from '@/shared/components/display/text';
import { Column, Screen } from '@/shared/components/layout/screen';
import { Section } from '@/shared/components/layout/section';
import { TopBar } from '@/shared/components/navigation/top-bar';
import { useLeaveGuard } from '@/shared/components/navigation/use-leave-guard';
import { useToast } from '@/shared/components/overlays/toast';
import { ThumbnailStrip } from '@/shared/components/photos/thumbnail-strip';
import { Banner } from '@/shared/components/status/banner';
import type { Question } from '@/shared/core/question';
import { findNameProblem, normalizeText, TEXT_LIMITS } from '@/shared/core/text';
import { formatDay } from '@/shared/i18n/dates';
import { useTranslation } from '@/shared/i18n/use-translation';
import { haptics } from '@/shared/theme/haptics';
import { useQuota, type Quota } from '../use-quota';

interface WorksheetFormProps {
  questions: Question[];
  suggestedTitle: string;
  onCreated?: () => void;
}

export function WorksheetForm({
  questions,
  suggestedTitle,
  onCreated,
}: WorksheetFormProps): ReactNode {
  const app = useApp();
  const { t } = useTranslation();
  const toast = useToast();
  const quota = useQuota();
  const progress = useProgress();
  const [title, setTitle] = useState(suggestedTitle);

  const titleProblem = findNameProblem(title, TEXT_LIMITS.worksheetTitle);
  const guard = useLeaveGuard(title !== suggestedTitle, t('worksheets.leaveTitled'));

  function createWithProgress(): Promise<'created' | 'quotaUsedUp'> {
    const options: ProgressOptions = {
      icon: 'document',
      title: t('worksheets.creating'),
      message: t('common.preparingPhotos'),
      finalMessage: t('worksheets.printing'),
    };
    return progress.run(options, (job) =>
      createWorksheet(app, { title: normalizeText(title), questions }, job),
    );
  }

  const create = useAction('create worksheet', async () => {
    if (titleProblem) return;
    if (quota.isUsedUp || (await createWithProgress()) === 'quotaUsedUp') {
      router.navigate('/pro');
      return;
    }
    haptics.succeeded();
    toast(t('worksheets.created'));
    onCreated?.();
    guard.allowLeaving();
    router.dismissTo('/pdfs');
  });

  const reassurance = quota.isPro ? '' : ` ${t('worksheets.quotaKept')}`;

  return (
    <Screen
      topBar={<TopBar exit="close" title={t('worksheets.create')} />}
      actions={
        <>
          <Banner message={create.message && create.message + reassurance} />
          <QuotaLine quota={quota} />
          <Button
            icon="document"
            label={t('worksheets.create')}
            isBusy={create.isBusy}
            onPress={create.run}
          />
        </>
      }
    >
      <Column>
        <TextField
          label={t('worksheets.title')}
          limit={TEXT_LIMITS.worksheetTitle}
          value={title}
          error={titleProblem === 'blank' ? t('worksheets.titleNeeded') : null}
          onChangeText={setTitle}
        />
        <Section title={t('common.questions', { count: questions.length })}>
          <ThumbnailStrip
            isNumbered
            photos={questions.map((question) => shownPhoto(app.files, question))}
          />
          <Note>{t('worksheets.layout')}</Note>
        </Section>
      </Column>
    </Screen>
  );
}

function QuotaLine({ quota }: { quota: Quota }): ReactNode {
  const { t, language } = useTranslation();
  if (quota.isUsedUp) {
    const day = formatDay(quota.renewsOn, 'long', language);
    return <Banner kind="info" message={t('worksheets.quotaUsedUp', { day })} />;
  }
  return (
    <View style={styles.quota}>
      {quota.isPro && <Badge kind="pro" />}
      <Note isCentered>{quota.summary}</Note>
    </View>
  );
}

const styles = StyleSheet.create({
  quota: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.s8 },
});
