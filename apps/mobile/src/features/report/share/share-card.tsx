import { palettes, space } from '@ramak/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LeadCard } from '@/shared/components/display/card';
import { Logo } from '@/shared/components/display/logo';
import { SubjectDot } from '@/shared/components/display/subject-dot';
import { Note, Text, TextScaleLimit } from '@/shared/components/display/text';
import { sumOf } from '@/shared/core/lists';
import { useTranslation } from '@/shared/i18n/use-translation';
import { SchemeContext } from '@/shared/theme/colors';
import { TallyRows } from '../tally-rows';
import { figuresWithFreeStudy } from '../week-figures';
import type { Tally, WeekReport } from '../week-report';

export const SHARE_CARD_SIZE = { width: 360, height: 450 };

const MAX_ROWS = 4;
const colors = palettes.light;

/** The rows that fit, with the last standing for all that do not. */
function fittingRows(tallies: Tally[], restName: string): Tally[] {
  if (tallies.length <= MAX_ROWS) return tallies;
  const rest = tallies.slice(MAX_ROWS - 1).map(({ count }) => count);
  return [...tallies.slice(0, MAX_ROWS - 1), { name: restName, count: sumOf(rest) }];
}

/** The report as a picture. It looks the same whatever the phone's theme and text size. */
export function ShareCard({ report }: { report: WeekReport }): ReactNode {
  const { t } = useTranslation();
  const { subject } = report;

  return (
    <SchemeContext value="light">
      <TextScaleLimit value={1}>
        <View style={styles.page}>
          <LeadCard style={styles.card}>
            <View>
              <Text kind="overline" color="accent">
                {t('home.weeklyReport')}
              </Text>
              <View style={styles.title}>
                {subject && <SubjectDot subjectId={subject.id} />}
                <Text kind="heading" numberOfLines={2} style={styles.fill}>
                  {subject?.name ?? t('common.allSubjects')}
                </Text>
              </View>
            </View>
            <View style={styles.figures}>
              {figuresWithFreeStudy(report.figures, t).map(({ label, value }) => (
                <View key={label} style={styles.fill}>
                  <Text kind="headline" numberOfLines={1} adjustsFontSizeToFit>
                    {value}
                  </Text>
                  <Text kind="tag" color="textMuted">
                    {label}
                  </Text>
                </View>
              ))}
            </View>
            <Text kind="overline" color="textHint">
              {t(subject ? 'report.byReason' : 'report.bySubject')}
            </Text>
            <TallyRows
              tallies={fittingRows(subject ? report.byReason : report.bySubject, t('report.other'))}
              nameLines={1}
            />
            <View style={styles.foot}>
              <Logo size={20} />
              <Text kind="overline" color="textMuted" style={styles.fill}>
                {t('common.appName')}
              </Text>
              <Note>{report.dates}</Note>
            </View>
          </LeadCard>
        </View>
      </TextScaleLimit>
    </SchemeContext>
  );
}

const styles = StyleSheet.create({
  page: { ...SHARE_CARD_SIZE, padding: space.s16, backgroundColor: colors.page },
  card: { flex: 1, gap: space.s8 },
  fill: { flex: 1 },
  title: { flexDirection: 'row', alignItems: 'center', gap: space.s8 },
  figures: { flexDirection: 'row', marginBottom: space.s8 },
  foot: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s8,
    marginTop: 'auto',
    paddingTop: space.s12,
    borderTopWidth: 1,
    borderTopColor: colors.rule,
  },
});
