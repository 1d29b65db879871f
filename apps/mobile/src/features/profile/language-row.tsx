import type { ReactNode } from 'react';
import { useApp } from '@/application/app';
import { useAction } from '@/application/hooks/use-action';
import { updateProfile } from '@/application/profile/profile';
import { ChoiceRow, LinkRow, RowGroup } from '@/shared/components/controls/list-row';
import { Sheet } from '@/shared/components/overlays/sheet';
import { useOverlay } from '@/shared/components/overlays/use-overlay';
import { Banner } from '@/shared/components/status/banner';
import { LANGUAGES, type Language } from '@/shared/core/profile';
import { useTranslation } from '@/shared/i18n/use-translation';

const NATIVE_NAMES = { tr: 'Türkçe', en: 'English' };

export function LanguageRow(): ReactNode {
  const app = useApp();
  const { t, language } = useTranslation();
  const sheet = useOverlay();

  const choose = useAction('change language', async (next: Language) => {
    await updateProfile(app, { language: next });
    await sheet.close();
  });

  return (
    <>
      <LinkRow
        icon="language"
        label={t('profile.language')}
        value={NATIVE_NAMES[language]}
        onPress={sheet.open}
      />
      <Sheet overlay={sheet} title={t('profile.language')}>
        <RowGroup>
          {LANGUAGES.map((code) => (
            <ChoiceRow
              key={code}
              label={NATIVE_NAMES[code]}
              isChosen={code === language}
              onPress={() => choose.run(code)}
            />
          ))}
        </RowGroup>
        <Banner message={choose.message} />
      </Sheet>
    </>
  );
}
