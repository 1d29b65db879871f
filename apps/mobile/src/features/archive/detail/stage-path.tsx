import { space } from '@ramak/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { badgeLooks } from '@/shared/components/display/badge';
import { IconDisc } from '@/shared/components/display/icon';
import { Text } from '@/shared/components/display/text';
import type { Day } from '@/shared/core/days';
import { describeDay } from '@/shared/i18n/dates';
import { useTranslation } from '@/shared/i18n/use-translation';
import { circleOf } from '@/shared/theme/circle';
import { useColors } from '@/shared/theme/colors';
import { useLayout } from '@/shared/theme/use-layout';
import type { StageStep } from './stage-steps';

const DISC = 28;
const HALO = 36;

function isReached({ state }: StageStep): boolean {
  return state === 'passed' || state === 'current';
}

export function StagePath({ steps, today }: { steps: StageStep[]; today: Day }): ReactNode {
  const { t, language } = useTranslation();
  const { hasLargeText } = useLayout();

  return (
    <View style={!hasLargeText && styles.row}>
      {!hasLargeText && <JoiningLines steps={steps} />}
      {steps.map((step) => (
        <View
          key={step.stage}
          accessible
          style={[styles.step, hasLargeText ? styles.row : styles.column]}
        >
          <StageDisc step={step} />
          <View style={!hasLargeText && styles.centered}>
            <Text
              kind="tag"
              color={isReached(step) ? 'text' : 'textHint'}
              isCentered={!hasLargeText}
              style={step.state !== 'current' && styles.regular}
            >
              {t(`common.${step.stage}`)}
            </Text>
            {step.state !== 'ahead' && (
              <Text kind="tag" color="textHint" style={styles.regular}>
                {step.day ? describeDay(step.day, today, language) : t('archive.skipped')}
              </Text>
            )}
          </View>
        </View>
      ))}
    </View>
  );
}

function JoiningLines({ steps }: { steps: StageStep[] }): ReactNode {
  const colors = useColors();
  const centreOf = (index: number): string => `${(100 * (index + 0.5)) / steps.length}%`;

  return (
    <Svg width="100%" height={HALO} style={styles.lines}>
      {steps.slice(1).map((step, index) => (
        <Line
          key={step.stage}
          x1={centreOf(index)}
          x2={centreOf(index + 1)}
          y1={HALO / 2}
          y2={HALO / 2}
          stroke={isReached(step) ? colors.accent : colors.edge}
          strokeWidth={2}
          strokeDasharray={isReached(step) ? undefined : [3, 4]}
        />
      ))}
    </Svg>
  );
}

function StageDisc({ step }: { step: StageStep }): ReactNode {
  const colors = useColors();
  const look = badgeLooks[step.stage];
  const ringColor = colors[step.stage === 'check' ? look.fill : look.color];

  return (
    <View
      style={[
        styles.halo,
        {
          backgroundColor: colors.card,
          borderColor: step.state === 'current' ? ringColor : colors.card,
        },
      ]}
    >
      {isReached(step) ? (
        <IconDisc {...look} size={DISC} />
      ) : (
        <View style={[styles.hollow, { borderColor: colors.edge }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  centered: { alignItems: 'center' },
  step: { alignItems: 'center', gap: space.s4 },
  lines: { position: 'absolute' },
  regular: { fontWeight: '400' },
  halo: { ...circleOf(HALO), borderWidth: 2 },
  hollow: { ...circleOf(DISC), borderWidth: 1.5 },
});
