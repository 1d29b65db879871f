import { corners, space } from '@ramak/tokens';
import { router } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useApp } from '@/application/app';
import { useImportToHome } from '@/application/backup/dialogs/use-import-to-home';
import { useAction } from '@/application/hooks/use-action';
import { updateProfile } from '@/application/profile/profile';
import { Button } from '@/shared/components/controls/button';
import { Chip, ChipWrap } from '@/shared/components/controls/chip';
import { Column, Screen } from '@/shared/components/layout/screen';
import { BAR_ROW } from '@/shared/components/navigation/top-bar';
import { Banner } from '@/shared/components/status/banner';
import { LANGUAGES, type Language } from '@/shared/core/profile';
import { useTranslation } from '@/shared/i18n/use-translation';
import { useColors } from '@/shared/theme/colors';
import { useReducedMotion } from '@/shared/theme/motion';
import { GUIDE_TOPICS, GuideCard } from './guide-card';

export function GuideScreen(): ReactNode {
  const app = useApp();
  const { t, language } = useTranslation();
  const { width } = useWindowDimensions();
  const reduceMotion = useReducedMotion();
  const pager = useRef<ScrollView>(null);
  const pageInView = useRef(0);
  const [page, setPage] = useState(0);
  const isLast = page === GUIDE_TOPICS.length - 1;

  const importing = useImportToHome();
  const setLanguage = useAction('change language', (next: Language) =>
    updateProfile(app, { language: next }),
  );
  const finish = useAction('finish guide', async () => {
    await updateProfile(app, { onboardingSeen: true });
    router.dismissTo('/');
  });

  function showNext(): void {
    setPage(page + 1);
    pager.current?.scrollTo({ x: (page + 1) * width, animated: !reduceMotion });
  }

  // Only a change counts, since the slide after Next starts on the card that is being left.
  function followSwipe(offset: number): void {
    const inView = Math.round(offset / width);
    if (inView !== pageInView.current) setPage(inView);
    pageInView.current = inView;
  }

  return (
    <Screen
      topBar={
        <View style={styles.bar}>
          <ChipWrap>
            {LANGUAGES.map((code) => (
              <Chip
                key={code}
                label={code.toUpperCase()}
                isOn={code === language}
                onPress={() => setLanguage.run(code)}
              />
            ))}
          </ChipWrap>
          <Button kind="plain" label={t('guide.skip')} onPress={finish.run} />
        </View>
      }
      actions={
        <>
          <PageDots page={page} />
          <Banner message={finish.message ?? setLanguage.message ?? importing.message} />
          <Button
            label={t(isLast ? 'common.done' : 'guide.next')}
            onPress={isLast ? finish.run : showNext}
          />
          <Button
            kind="plain"
            icon="download"
            label={t('common.haveBackup')}
            isBusy={importing.isBusy}
            onPress={importing.chooseFile}
          />
        </>
      }
    >
      <ScrollView
        ref={pager}
        horizontal
        pagingEnabled
        bounces={false}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        contentContainerStyle={styles.pages}
        onScroll={({ nativeEvent }) => followSwipe(nativeEvent.contentOffset.x)}
      >
        {GUIDE_TOPICS.map((topic, index) => (
          <View key={topic} aria-hidden={index !== page} style={[styles.pages, { width }]}>
            <Column>
              <GuideCard topic={topic} />
            </Column>
          </View>
        ))}
      </ScrollView>
    </Screen>
  );
}

function PageDots({ page }: { page: number }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View
      accessible
      aria-label={t('guide.page', { number: page + 1, total: GUIDE_TOPICS.length })}
      style={styles.dots}
    >
      {GUIDE_TOPICS.map((topic, index) => (
        <View
          key={topic}
          style={[
            styles.dot,
            index === page
              ? { width: 20, backgroundColor: colors.accent }
              : { backgroundColor: colors.edge },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { ...BAR_ROW, paddingTop: space.s8, paddingLeft: space.s20 },
  pages: { height: '100%' },
  dots: { flexDirection: 'row', justifyContent: 'center', gap: 6, marginBottom: space.s8 },
  dot: { width: 6, height: 6, borderRadius: corners.round },
});
