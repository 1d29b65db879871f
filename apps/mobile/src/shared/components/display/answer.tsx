import { space } from '@ramak/tokens';
import { useEffect, useState, type ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { clamp } from '@/shared/core/canvas/geometry';
import { STORED_PHOTO_BOX } from '@/shared/core/canvas/photo-sizing';
import { useTranslation } from '@/shared/i18n/use-translation';
import { EnlargeablePhoto } from '../photos/enlargeable-photo';
import { Text } from './text';

const SHORT_ANSWER = 20;
const MIN_ASPECT_RATIO = 0.4;
const MAX_ASPECT_RATIO = 5;

interface AnswerProps {
  answer: string | null;
  note: string | null;
  solutionUri: string | null;
  /** The solution photo before cleaning. */
  originalUri?: string | null;
}

export function Answer({ answer, note, solutionUri, originalUri }: AnswerProps): ReactNode {
  const { t } = useTranslation();
  if (answer === null && note === null && solutionUri === null)
    return <Text color="textMuted">{t('common.noAnswer')}</Text>;

  return (
    <View style={styles.answer}>
      {answer !== null && (
        <Part title={t('common.correctAnswer')}>
          <AnswerText answer={answer} />
        </Part>
      )}
      {note !== null && (
        <Part title={t('common.note')}>
          <Text>{note}</Text>
        </Part>
      )}
      {solutionUri !== null && (
        <Part title={t('common.solutionPhoto')}>
          <SolutionPhoto uri={solutionUri} originalUri={originalUri} />
        </Part>
      )}
    </View>
  );
}

function Part({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View style={styles.part}>
      <Text kind="overline" color="textHint">
        {title}
      </Text>
      {children}
    </View>
  );
}

function AnswerText({ answer }: { answer: string }): ReactNode {
  return <Text kind={answer.length > SHORT_ANSWER ? 'prose' : 'heading'}>{answer}</Text>;
}

function SolutionPhoto({
  uri,
  originalUri,
}: {
  uri: string;
  originalUri?: string | null;
}): ReactNode {
  const { t } = useTranslation();
  const [size, setSize] = useState(STORED_PHOTO_BOX);

  useEffect(() => Image.getSize(uri, (width, height) => setSize({ width, height })), [uri]);

  const aspectRatio = clamp(size.width / size.height, MIN_ASPECT_RATIO, MAX_ASPECT_RATIO);
  return (
    <EnlargeablePhoto
      label={t('common.solutionPhoto')}
      photo={{ uri, ...size, covers: [] }}
      originalUri={originalUri}
      style={[styles.photo, { aspectRatio }]}
    />
  );
}

const styles = StyleSheet.create({
  answer: { gap: space.s12 },
  part: { gap: space.s4 },
  photo: { marginTop: space.s4 },
});
