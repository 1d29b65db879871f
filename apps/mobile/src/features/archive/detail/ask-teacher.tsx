import type { ReactNode } from 'react';
import { useApp } from '@/application/app';
import { AskSection } from '@/application/asking/ask-section';
import { shareQuestion } from '@/application/asking/share-question';
import { useAction } from '@/application/hooks/use-action';
import { Banner } from '@/shared/components/status/banner';
import { dayOf, type Day } from '@/shared/core/days';
import type { SavedInk } from '@/shared/core/question';
import { describeDay } from '@/shared/i18n/dates';
import { useTranslation } from '@/shared/i18n/use-translation';
import type { QuestionDetail } from './question-detail';

interface AskTeacherProps {
  detail: QuestionDetail;
  showsAnswer: boolean;
  today: Day;
}

export function AskTeacher({
  detail: { question, subject, attempts },
  showsAnswer,
  today,
}: AskTeacherProps): ReactNode {
  const app = useApp();
  const { t, language } = useTranslation();
  const share = useAction('share question', (ink: SavedInk | null) =>
    shareQuestion(app, { photo: question.photo, subject }, ink ?? undefined),
  );

  const latest = attempts.findLast(({ ink }) => ink !== null);
  // The share sheet previews the picture, and old working can hold the answer.
  const withInk = latest && {
    disabled: !showsAnswer,
    detail: showsAnswer
      ? describeDay(dayOf(latest.at), today, language)
      : t('question.showAnswerFirst'),
    onPress: () => share.run(latest.ink),
  };

  return (
    <>
      <AskSection questionId={question.id} onShare={() => share.run(null)} withInk={withInk} />
      <Banner message={share.message} />
    </>
  );
}
