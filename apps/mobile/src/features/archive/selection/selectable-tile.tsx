import { memo, type ReactNode } from 'react';
import { QuestionTile } from '@/application/questions/question-tile';
import { useSelection } from '@/application/questions/selection';
import type { Question } from '@/shared/core/question';
import { haptics } from '@/shared/theme/haptics';

interface SelectableTileProps {
  question: Question;
  subject: string | null;
}

export const SelectableTile = memo(function SelectableTile({
  question,
  subject,
}: SelectableTileProps): ReactNode {
  const isSelecting = useSelection((selection) => selection.isSelecting);
  const number = useSelection((selection) => selection.picked.get(question.id) ?? 0);
  const unpick = useSelection((selection) => selection.unpick);
  const pick = useSelection((selection) => selection.pick);

  function toggle(): void {
    haptics.picked();
    if (number > 0) unpick([question.id]);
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
