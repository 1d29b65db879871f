import { paperColors } from '@ramak/tokens';
import type { ReactNode, Ref } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useApp } from '@/application/app';
import { Measured } from '@/shared/components/canvas/measured';
import type { Question, QuestionPhoto, ShownPhoto } from '@/shared/core/question';
import { useLayout } from '@/shared/theme/use-layout';
import { PenCanvas, type PenCanvasHandle } from '../pen/pen-canvas';
import { PenTools } from '../pen/pen-tools';
import { PHOTO_INSET } from '../pen/working-page';
import type { Quiz } from './quiz-store';

/** On Android a stroke that starts this near a side of the screen can be the Back gesture. */
const BACK_GESTURE_WIDTH = 32;

interface QuestionPaperProps {
  ref: Ref<PenCanvasHandle>;
  quiz: Quiz;
  /** Missing while it is read, or if it is gone. */
  question: Question | undefined;
}

/** The question on its working paper, with the pen's tools floating above. */
export function QuestionPaper({ ref, quiz, question }: QuestionPaperProps): ReactNode {
  const { files } = useApp();
  const { hasTwoPanes } = useLayout();
  // Above an open answer, the tools would cover what the student wrote.
  const showsTools = hasTwoPanes || !quiz.showsAnswer;

  function shown(photo: QuestionPhoto): ShownPhoto {
    const path = quiz.showsOriginal ? (photo.originalPath ?? photo.path) : photo.path;
    return { ...photo, uri: files.uriOf(path), covers: quiz.showsAnswer ? [] : photo.covers };
  }

  return (
    <View style={styles.paper}>
      <Measured key={quiz.position} style={styles.canvas}>
        {(canvasSize) =>
          question && (
            <PenCanvas
              ref={ref}
              ink={quiz.ink}
              photo={shown(question.photo)}
              textHeight={question.photo.textHeight}
              isReadOnly={!showsTools}
              canvasSize={canvasSize}
            />
          )
        }
      </Measured>
      {showsTools && <PenTools ink={quiz.ink} />}
    </View>
  );
}

const styles = StyleSheet.create({
  paper: { flex: 1, backgroundColor: paperColors.photoGround },
  canvas: { marginHorizontal: Platform.OS === 'android' ? BACK_GESTURE_WIDTH - PHOTO_INSET : 0 },
});
