import { memo, type ReactNode } from 'react';
import { QuestionTile } from '@/application/questions/question-tile';
import { useSelection } from '@/application/questions/selection';
import type { Question } from '@/shared/core/question';
import { usePick } from './use-pick';

interface SelectableTileProps {
  question: Question;
  subject: string | null;
}

export const SelectableTile = memo(function SelectableTile({
  question,
  subject,
}: SelectableTileProps): ReactNode {
  const isSelecting = useSelection((selection) => selection.isSelecting);
  const number = useSelection((selection) => selection.ids.indexOf(question.id) + 1);
  const unpick = useSelection((selection) => selection.unpick);
  const pick = usePick();

  function toggle(): void {
    if (number > 0) unpick(question.id);
    else pick([question.id]);
  }

  return (
    <QuestionTile
      question={question}
      subject={subject}
      picking={isSelecting ? { number, onToggle: toggle } : undefined}
      onLongPress={toggle}
    />
  );
});
