import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useApp } from '@/application/app';
import { useAction } from '@/application/hooks/use-action';
import { updateProfile, useProfile } from '@/application/profile/profile';
import { ListRow, RowGroup, SwitchRow } from '@/shared/components/controls/list-row';
import { RoundButton } from '@/shared/components/controls/round-button';
import { Sheet } from '@/shared/components/overlays/sheet';
import { useOverlay } from '@/shared/components/overlays/use-overlay';
import { Banner } from '@/shared/components/status/banner';
import { useTranslation } from '@/shared/i18n/use-translation';
import type { InkStore } from '../pen/ink-store';

interface QuizMenuProps {
  ink: InkStore;
  onFit: () => void;
  onSkip: () => void;
}

export function QuizMenu({ ink, onFit, onSkip }: QuizMenuProps): ReactNode {
  const app = useApp();
  const { t } = useTranslation();
  const sheet = useOverlay();
  const { savesInk } = useProfile();
  const setSavesInk = useAction('change Save my ink', (isOn: boolean) =>
    updateProfile(app, { savesInk: isOn }),
  );
  const isStylusOnly = useStore(ink, (state) => state.isStylusOnly);

  return (
    <>
      <RoundButton icon="more" label={t('common.more')} onPress={sheet.open} />
      <Sheet overlay={sheet} title={t('common.more')}>
        <RowGroup>
          <SwitchRow
            icon="pen"
            label={t('review.saveInk')}
            detail={t('review.saveInkDetail')}
            isOn={savesInk}
            onChange={setSavesInk.run}
          />
          {isStylusOnly !== null && (
            <SwitchRow
              icon="edit"
              label={t('review.stylusOnly')}
              detail={t('review.stylusOnlyDetail')}
              isOn={isStylusOnly}
              onChange={ink.getState().setStylusOnly}
            />
          )}
          <ListRow icon="fit" label={t('review.fit')} onPress={() => sheet.closeThen(onFit)} />
          <ListRow icon="skip" label={t('review.skip')} onPress={() => sheet.closeThen(onSkip)} />
        </RowGroup>
        <Banner message={setSavesInk.message} />
      </Sheet>
    </>
  );
}
