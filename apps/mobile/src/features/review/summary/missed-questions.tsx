import { space, textScaleLimits } from '@ramak/tokens';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useApp } from '@/application/app';
import { useDatabaseQuery } from '@/application/queries/use-database-query';
import type { QuestionList } from '@/application/questions/links';
import { shownPhoto } from '@/application/questions/shown-photo';
import { findQuestions } from '@/infrastructure/database/tables/questions';
import { Button } from '@/shared/components/controls/button';
import { PRESSED_SCALE, Touchable } from '@/shared/components/controls/touchable';
import { Text, TextScaleLimit } from '@/shared/components/display/text';
import { Section } from '@/shared/components/layout/section';
import { Photo } from '@/shared/components/photos/photo';
import type { Question } from '@/shared/core/question';
import { toJsonParam } from '@/shared/core/route-params';
import { useTranslation } from '@/shared/i18n/use-translation';
import { useLayout } from '@/shared/theme/use-layout';
import { AskOffer } from '../quiz/ask-offer';
import { idsOf, needsAsking, numberIn, withResult } from '../quiz/quiz-results';
import type { Quiz } from '../quiz/quiz-store';

export function MissedQuestions({ quiz }: { quiz: Quiz }): ReactNode {
  const { t } = useTranslation();
  const { gutter } = useLayout();
  // Read afresh, since the student can open one and then edit or delete it.
  const { data: questions = [] } = useDatabaseQuery('missed questions', findQuestions, [
    idsOf(withResult(quiz.results, 'unsolved')),
  ]);
  if (questions.length === 0) return null;

  const ids = questions.map(({ id }) => id);
  const idsToAsk = idsOf(quiz.results.filter(needsAsking)).filter((id) => ids.includes(id));

  function open(id: number): void {
    const list: QuestionList = { ids };
    router.navigate({ pathname: '/review/question', params: { id, list: toJsonParam(list) } });
  }

  return (
    <Section title={t('review.missed')}>
      <FlatList
        horizontal
        showsHorizontalScrollIndicator={false}
        data={questions}
        keyExtractor={({ id }) => String(id)}
        renderItem={({ item }) => (
          <Thumbnail
            question={item}
            number={numberIn(quiz, item.id)}
            onPress={() => open(item.id)}
          />
        )}
        style={{ marginHorizontal: -gutter }}
        contentContainerStyle={{ gap: space.s8, paddingHorizontal: gutter }}
      />
      {idsToAsk.length > 0 && <AskOffer quiz={quiz} ids={idsToAsk} />}
      <Button
        kind="soft"
        icon="repeat"
        label={t('review.retryMissed')}
        onPress={() => quiz.retry(ids)}
      />
    </Section>
  );
}

interface ThumbnailProps {
  question: Question;
  /** Its place in the quiz. */
  number: number;
  onPress: () => void;
}

function Thumbnail({ question, number, onPress }: ThumbnailProps): ReactNode {
  const { files } = useApp();
  const { t } = useTranslation();
  const name = t('review.numbered', { number });

  return (
    <Touchable
      label={question.topic === null ? name : `${name}, ${question.topic}`}
      onPress={onPress}
      style={styles.thumbnail}
      pressedStyle={PRESSED_SCALE}
    >
      <Photo photo={shownPhoto(files, question)} style={styles.photo} />
      <TextScaleLimit value={textScaleLimits.figure}>
        <Text kind="tag" color="textMuted" numberOfLines={2}>
          {question.topic === null ? name : `${number}. ${question.topic}`}
        </Text>
      </TextScaleLimit>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 120, gap: space.s4 },
  photo: { height: 104 },
});
