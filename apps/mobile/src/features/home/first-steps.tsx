import type { ReactNode } from 'react';
import { ListRow, RowGroup } from '@/shared/components/controls/list-row';
import { Section } from '@/shared/components/layout/section';
import { useTranslation } from '@/shared/i18n/use-translation';

/** Tells a student with no questions yet what will become of the first. */
export function FirstSteps(): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('home.howItWorks')}>
      <RowGroup>
        <ListRow icon="camera" label={t('home.stepPhotograph')} />
        <ListRow icon="pen" label={t('home.stepSolve')} />
        <ListRow icon="seal" label={t('home.stepCheck')} />
      </RowGroup>
    </Section>
  );
}
