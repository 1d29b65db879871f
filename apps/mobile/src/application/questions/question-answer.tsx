import type { ReactNode } from 'react';
import { Answer } from '@/shared/components/display/answer';
import type { Question } from '@/shared/core/question';
import { useApp } from '../app';
import { originalUriOf } from './original-uri';
import { solutionUri } from './shown-photo';

/** A stored question's answer, note and solution photo. */
export function QuestionAnswer({ question }: { question: Question }): ReactNode {
  const { files } = useApp();
  return (
    <Answer
      answer={question.correctAnswer}
      note={question.note}
      solutionUri={solutionUri(files, question)}
      originalUri={originalUriOf(files, question.solutionPhoto)}
    />
  );
}
