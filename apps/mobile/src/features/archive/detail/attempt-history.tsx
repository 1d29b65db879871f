import { space } from '@ramak/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useApp } from '@/application/app';
import { originalUriOf } from '@/application/questions/original-uri';
import { shownPhoto } from '@/application/questions/shown-photo';
import { Chip, ChipWrap } from '@/shared/components/controls/chip';
import { badgeLooks } from '@/shared/components/display/badge';
import { Card } from '@/shared/components/display/card';
import { IconDisc } from '@/shared/components/display/icon';
import { Note, Text } from '@/shared/components/display/text';
import { useOverlay } from '@/shared/components/overlays/use-overlay';
import { PhotoViewer } from '@/shared/components/photos/photo-viewer';
import { dayOf, type Day } from '@/shared/core/days';
import type { Attempt, Question, SavedInk } from '@/shared/core/question';
import { describeDay } from '@/shared/i18n/dates';
import { describeTime } from '@/shared/i18n/durations';
import { useTranslation } from '@/shared/i18n/use-translation';
import { useColors } from '@/shared/theme/colors';

interface AttemptHistoryProps {
  attempts: Attempt[];
  question: Question;
  /** A chosen option or saved ink can give the answer away, so both wait for it. */
  showsAnswer: boolean;
  today: Day;
}

export function AttemptHistory({
  attempts,
  question,
  showsAnswer,
  today,
}: AttemptHistoryProps): ReactNode {
  const { t, language } = useTranslation();
  const colors = useColors();
  const hasHiddenParts = !showsAnswer && attempts.some(({ letter, ink }) => letter ?? ink);

  return (
    <Card>
      {attempts.length === 0 && <Text color="textMuted">{t('archive.noAttempts')}</Text>}
      {attempts.toReversed().map(({ id, at, result, mode, letter, seconds, ink }, index) => (
        <View key={id} style={styles.attempt}>
          <View style={styles.rail}>
            <IconDisc {...badgeLooks[result === 'solved' ? 'closed' : 'revisited']} size={28} />
            {index < attempts.length - 1 && (
              <View style={[styles.line, { backgroundColor: colors.rule }]} />
            )}
          </View>
          <View style={styles.body}>
            <View accessible>
              <Text kind="strong">{t(`common.${result}`)}</Text>
              <Note>{`${describeDay(dayOf(at), today, language)} · ${t(`common.${mode}Mode`)}`}</Note>
              {seconds !== null && (
                <Note>
                  {describeTime(
                    seconds,
                    attempts.filter((other) => other.id < id),
                    t,
                  )}
                </Note>
              )}
              {showsAnswer && letter && <Note>{t('question.chose', { letter })}</Note>}
            </View>
            {showsAnswer && ink && <InkLink ink={ink} question={question} />}
          </View>
        </View>
      ))}
      {hasHiddenParts && <Note>{t('question.behindAnswer')}</Note>}
    </Card>
  );
}

function InkLink({ ink, question }: { ink: SavedInk; question: Question }): ReactNode {
  const { files } = useApp();
  const { t } = useTranslation();
  const viewer = useOverlay();

  return (
    <ChipWrap>
      <Chip icon="pen" label={t('archive.savedInk')} onPress={viewer.open} />
      <PhotoViewer
        overlay={viewer}
        title={t('archive.savedInk')}
        photo={shownPhoto(files, { photo: ink.photo ?? question.photo })}
        originalUri={ink.photo ? null : originalUriOf(files, question.photo)}
        ink={{ uri: files.uriOf(ink.path), page: ink.page }}
      />
    </ChipWrap>
  );
}

const styles = StyleSheet.create({
  attempt: { flexDirection: 'row', gap: space.s12 },
  rail: { alignItems: 'center' },
  line: { flexGrow: 1, width: 2, marginBottom: -space.s12 },
  body: { flex: 1, gap: space.s8 },
});
