import type { ReactNode } from 'react';
import type { Label } from '@/shared/core/labels';
import { useTranslation } from '@/shared/i18n/use-translation';
import { SubjectDot } from '../display/subject-dot';
import { HorizontalList } from '../layout/horizontal-list';
import { Chip } from './chip';

interface SubjectFilterProps {
  subjects: Label[];
  /** `null` stands for every subject. */
  subjectId: number | null;
  onChange: (subjectId: number | null) => void;
}

export function SubjectFilter({ subjects, subjectId, onChange }: SubjectFilterProps): ReactNode {
  const { t } = useTranslation();
  return (
    <HorizontalList>
      <Chip
        label={t('common.allSubjects')}
        isOn={subjectId === null}
        onPress={() => onChange(null)}
      />
      {subjects.map(({ id, name }) => (
        <Chip
          key={id}
          label={name}
          marker={<SubjectDot subjectId={id} />}
          isOn={id === subjectId}
          onPress={() => onChange(id === subjectId ? null : id)}
        />
      ))}
    </HorizontalList>
  );
}
