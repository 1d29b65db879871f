import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useApp } from '@/application/app';
import { AskSection } from '@/application/asking/ask-section';
import { useAction } from '@/application/hooks/use-action';
import { updateProfile, useProfile } from '@/application/profile/profile';
import { ListRow, RowGroup, SwitchRow } from '@/shared/components/controls/list-row';
import { RoundButton } from '@/shared/components/controls/round-button';
import { Sheet } from '@/shared/components/overlays/sheet';
import { useOverlay } from '@/shared/components/overlays/use-overlay';
import { Banner } from '@/shared/components/status/banner';
import type { Question } from '@/shared/core/question';
import { useTranslation } from '@/shared/i18n/use-translation';
import type { Quiz } from './quiz-store';

interface QuizMenuProps {
  quiz: Quiz;
  /** Missing while it is read, or if it is gone. */
  question: Question | undefined;
  onFit: () => void;
  onShare: (includesInk: boolean) => void;
}

export function QuizMenu({ quiz, question, onFit, onShare }: QuizMenuProps): ReactNode {
  const app = useApp();
  const { t } = useTranslation();
  const sheet = useOverlay();
  const { savesInk } = useProfile();
  const setSavesInk = useAction('change Save my ink', (isOn: boolean) =>
    updateProfile(app, { savesInk: isOn }),
  );
  const isStylusOnly = useStore(quiz.ink, (state) => state.isStylusOnly);
  const hasInk = useStore(quiz.ink, (state) => state.strokes.length > 0);
  const share = (includesInk: boolean): void => sheet.closeThen(() => onShare(includesInk));

  return (
    <>
      <RoundButton icon="more" label={t('common.more')} onPress={sheet.open} />
      <Sheet overlay={sheet} title={t('common.more')}>
        <RowGroup>
          <SwitchRow
            icon="pen"
            label={t('review.saveInk')}
            detail={t('review.saveInkDetail')}
            isOn={savesInk}
            onChange={setSavesInk.run}
          />
          {isStylusOnly !== null && (
            <SwitchRow
              icon="edit"
              label={t('review.stylusOnly')}
              detail={t('review.stylusOnlyDetail')}
              isOn={isStylusOnly}
              onChange={quiz.ink.getState().setStylusOnly}
            />
          )}
          {question?.photo.originalPath && (
            <SwitchRow
              icon="photo"
              label={t('question.uncleaned')}
              detail={t('question.uncleanedDetail')}
              isOn={quiz.showsOriginal}
              onChange={quiz.setShowsOriginal}
            />
          )}
          <ListRow icon="fit" label={t('review.fit')} onPress={() => sheet.closeThen(onFit)} />
        </RowGroup>
        <Banner message={setSavesInk.message} />
        {question && (
          <AskSection
            questionId={question.id}
            onShare={() => share(false)}
            withInk={hasInk ? { onPress: () => share(true) } : undefined}
          />
        )}
      </Sheet>
    </>
  );
}
