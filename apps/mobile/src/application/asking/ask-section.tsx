import type { ReactNode } from 'react';
import { ListRow, RowGroup, SwitchRow } from '@/shared/components/controls/list-row';
import { Section } from '@/shared/components/layout/section';
import { Banner } from '@/shared/components/status/banner';
import { useTranslation } from '@/shared/i18n/use-translation';
import { useToAsk } from './to-ask';

interface AskSectionProps {
  questionId: number;
  onShare: () => void;
  /** The row for sharing with ink. Omit it if there is no ink. */
  withInk?: { onPress: () => void; detail?: string; disabled?: boolean };
}

/** The ways to take a question to a teacher. */
export function AskSection({ questionId, onShare, withInk }: AskSectionProps): ReactNode {
  const { t } = useTranslation();
  const toAsk = useToAsk([questionId]);

  return (
    <Section title={t('question.askTeacher')}>
      <RowGroup>
        <ListRow icon="share" label={t('question.share')} onPress={onShare} />
        {withInk && <ListRow icon="pen" label={t('question.shareWithInk')} {...withInk} />}
        <SwitchRow
          icon="ask"
          label={t('common.toAsk')}
          detail={t('question.toAskDetail')}
          isOn={toAsk.isOn}
          onChange={toAsk.change.run}
        />
      </RowGroup>
      <Banner message={toAsk.change.message} />
    </Section>
  );
}
