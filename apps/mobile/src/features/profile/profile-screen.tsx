import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { AccountNewsBanner } from '@/application/account/account-news-banner';
import { useProfile } from '@/application/profile/profile';
import { LinkRow, RowGroup } from '@/shared/components/controls/list-row';
import { Note } from '@/shared/components/display/text';
import { Column, Screen } from '@/shared/components/layout/screen';
import { ScreenTitle } from '@/shared/components/layout/screen-title';
import { Section } from '@/shared/components/layout/section';
import { useTranslation } from '@/shared/i18n/use-translation';
import { ExamDateRow } from './exam-date-row';
import { IdentityCard } from './identity/identity-card';
import { LanguageRow } from './language-row';
import { ProgressCard } from './progress-card';
import { ReminderSettings } from './reminders/reminder-settings';

const PROVIDER_NAMES = { google: 'Google', apple: 'Apple' };

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const { authProvider, isPro } = useProfile();
  const linkTo = (href: Href) => () => router.navigate(href);

  return (
    <Screen>
      <Column>
        <ScreenTitle overline={t('common.appName')} title={t('common.profile')} />
        <AccountNewsBanner />
        <IdentityCard />
        <ProgressCard />

        <Section title={t('profile.study')}>
          <RowGroup>
            <LinkRow icon="subject" label={t('labels.subjectList')} onPress={linkTo('/subjects')} />
            <LinkRow icon="tag" label={t('labels.reasonList')} onPress={linkTo('/reasons')} />
            <ExamDateRow />
          </RowGroup>
        </Section>

        <Section title={t('profile.reminders')}>
          <ReminderSettings />
        </Section>

        <Section title={t('backup.title')}>
          <RowGroup>
            <LinkRow icon="upload" label={t('backup.export')} onPress={linkTo('/backup/export')} />
            <LinkRow
              icon="download"
              label={t('backup.import')}
              onPress={linkTo('/backup/import')}
            />
          </RowGroup>
          <Note>{t('profile.onlyCopy')}</Note>
        </Section>

        <Section title={t('account.title')}>
          <RowGroup>
            <LinkRow
              icon="profile"
              label={
                authProvider
                  ? t('profile.signedInWith', { provider: PROVIDER_NAMES[authProvider] })
                  : t('account.signIn')
              }
              onPress={linkTo('/account')}
            />
            <LinkRow
              icon="pro"
              label={t(isPro ? 'pro.title' : 'profile.getPro')}
              value={isPro ? t('profile.proOwned') : undefined}
              onPress={linkTo('/pro')}
            />
          </RowGroup>
        </Section>

        <Section title={t('profile.app')}>
          <RowGroup>
            <LanguageRow />
            <LinkRow icon="guide" label={t('profile.showGuide')} onPress={linkTo('/guide')} />
            <LinkRow icon="warning" label={t('errorLog.title')} onPress={linkTo('/error-log')} />
            <LinkRow icon="info" label={t('about.title')} onPress={linkTo('/about')} />
          </RowGroup>
        </Section>
      </Column>
    </Screen>
  );
}
