import type { ReactNode } from 'react';
import { useApp } from '@/application/app';
import { useComingExamDate } from '@/application/calendar/exam-date';
import { useToday } from '@/application/calendar/today';
import { useAction } from '@/application/hooks/use-action';
import { updateProfile } from '@/application/profile/profile';
import { Button } from '@/shared/components/controls/button';
import { Banner } from '@/shared/components/status/banner';
import type { Day } from '@/shared/core/days';
import { formatDay } from '@/shared/i18n/dates';
import { useTranslation } from '@/shared/i18n/use-translation';
import { PickerRow } from './picker-row';

export function ExamDateRow(): ReactNode {
  const app = useApp();
  const { t, language } = useTranslation();
  const today = useToday();
  const examDate = useComingExamDate();
  const save = useAction('save exam date', (day: Day | null) =>
    updateProfile(app, { examDate: day }),
  );

  return (
    <>
      <PickerRow
        icon="calendar"
        label={t('progress.examDate')}
        text={examDate ? formatDay(examDate, 'withYear', language) : t('progress.noExamDate')}
        picker={app.dayPicker}
        initialValue={examDate ?? today}
        onPick={save.run}
      />
      {examDate && (
        <Button kind="plain" label={t('progress.removeExamDate')} onPress={() => save.run(null)} />
      )}
      <Banner message={save.message} />
    </>
  );
}
