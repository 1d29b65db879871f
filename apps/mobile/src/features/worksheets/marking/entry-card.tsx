import { space } from '@ramak/tokens';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useApp } from '@/application/app';
import { shownPhoto } from '@/application/questions/shown-photo';
import { Chip } from '@/shared/components/controls/chip';
import { AnswerText } from '@/shared/components/display/answer';
import { Card } from '@/shared/components/display/card';
import { Note, Text } from '@/shared/components/display/text';
import { EnlargeablePhoto } from '@/shared/components/photos/enlargeable-photo';
import type { Day } from '@/shared/core/days';
import type { Result } from '@/shared/core/question';
import { modeOn } from '@/shared/core/schedule';
import type { WorksheetEntry } from '@/shared/core/worksheet';
import { useTranslation } from '@/shared/i18n/use-translation';

/** In the same order as on the solving screen. */
const CHOICES: Result[] = ['unsolved', 'solved'];

interface EntryCardProps {
  entry: WorksheetEntry;
  today: Day;
  /** Chosen here, and not yet saved. */
  result: Result | null;
  onChange: (number: number, result: Result | null) => void;
}

export const EntryCard = memo(function EntryCard({
  entry,
  today,
  result,
  onChange,
}: EntryCardProps): ReactNode {
  const { files } = useApp();
  const { t } = useTranslation();
  const { number, question, mark } = entry;
  const numberText = (
    <Text kind="heading" style={styles.number}>
      {number}
    </Text>
  );

  if (!question) {
    return (
      <Card style={[styles.card, styles.row]}>
        {numberText}
        <Note style={styles.fill}>{t('worksheets.questionDeleted')}</Note>
      </Card>
    );
  }
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        {numberText}
        <EnlargeablePhoto
          label={t('draft.question', { number })}
          photo={shownPhoto(files, question)}
          style={styles.photo}
        />
        <View accessible style={styles.fill}>
          {question.correctAnswer === null ? (
            <Text color="textMuted">{t('common.noAnswer')}</Text>
          ) : (
            <AnswerText answer={question.correctAnswer} />
          )}
          <Note>
            {mark
              ? t('worksheets.recorded', { result: t(`common.${mark}`) })
              : t(`worksheets.${modeOn(question, today)}Mark`)}
          </Note>
        </View>
      </View>
      {!mark && (
        <View style={styles.row}>
          {CHOICES.map((choice) => (
            <View key={choice} style={styles.fill}>
              <Chip
                label={t(`common.${choice}`)}
                isOn={choice === result}
                onPress={() => onChange(number, choice === result ? null : choice)}
              />
            </View>
          ))}
        </View>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: space.s12 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.s12 },
  fill: { flex: 1 },
  number: { minWidth: 24, textAlign: 'center' },
  photo: { width: 76, height: 57, borderRadius: space.s8 },
});
