import { sizes } from '@ramak/tokens';
import type { ReactNode } from 'react';
import { useApp } from '@/application/app';
import { useToday } from '@/application/calendar/today';
import { originalUriOf } from '@/application/questions/original-uri';
import { QuestionAnswer } from '@/application/questions/question-answer';
import { shownPhoto } from '@/application/questions/shown-photo';
import { Note } from '@/shared/components/display/text';
import { Sheet } from '@/shared/components/overlays/sheet';
import type { Overlay } from '@/shared/components/overlays/use-overlay';
import { EnlargeablePhoto } from '@/shared/components/photos/enlargeable-photo';
import { scaleToFit } from '@/shared/core/canvas/geometry';
import { modeOn } from '@/shared/core/schedule';
import { hasFinalMark, type WorksheetEntry } from '@/shared/core/worksheet';
import { useTranslation } from '@/shared/i18n/use-translation';

/** About as wide as a phone, and low enough to leave the answer in view. */
const PHOTO_BOX = { width: 340, height: 260 };

interface EntrySheetProps {
  overlay: Overlay;
  entry: WorksheetEntry;
}

/** A printed question with its answer, note and solution photo. */
export function EntrySheet({ overlay, entry }: EntrySheetProps): ReactNode {
  const { files } = useApp();
  const { t } = useTranslation();
  const today = useToday();
  const { number, question, mark } = entry;
  if (!question) return null;

  const photo = shownPhoto(files, question);
  return (
    <Sheet overlay={overlay} title={t('worksheets.question', { number })}>
      <EnlargeablePhoto
        label={t('common.questionPhoto')}
        photo={photo}
        originalUri={originalUriOf(files, question.photo)}
        style={{ height: Math.max(sizes.target, photo.height * scaleToFit(photo, PHOTO_BOX)) }}
      />
      <QuestionAnswer question={question} />
      <Note>
        {mark
          ? t('worksheets.recorded', { result: t(`common.${mark}`) })
          : t(`worksheets.${modeOn(question, today)}Mark`)}
      </Note>
      {hasFinalMark(entry) && <Note>{t('worksheets.finalMark')}</Note>}
    </Sheet>
  );
}
