import { corners, type ColorName } from '@ramak/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Legend } from '@/shared/components/display/legend';
import { sumOf } from '@/shared/core/lists';
import { STAGES, type Stage } from '@/shared/core/question';
import { useTranslation } from '@/shared/i18n/use-translation';
import { useColors } from '@/shared/theme/colors';
import type { Standing } from './standing';

const HEIGHT = 6;

const STAGE_COLORS: Record<Stage, ColorName> = {
  wrong: 'wrongMark',
  revisited: 'revisitedMark',
  closed: 'closedMark',
  check: 'accent',
};

/** A bar split by stage. Its row says the same in words. */
export function StageBar({ stages, total }: Pick<Standing, 'stages' | 'total'>): ReactNode {
  const colors = useColors();
  const countBefore = (index: number): number =>
    sumOf(STAGES.slice(0, index).map((stage) => stages[stage]));

  return (
    <View style={styles.bar}>
      <Svg width="100%" height={HEIGHT} viewBox={`0 0 ${total} 1`} preserveAspectRatio="none">
        {STAGES.map((stage, index) => (
          <Path
            key={stage}
            d={`M${countBefore(index)} 0 v1 h${stages[stage]} v-1 Z`}
            fill={colors[STAGE_COLORS[stage]]}
          />
        ))}
      </Svg>
    </View>
  );
}

export function StageLegend(): ReactNode {
  const { t } = useTranslation();
  return (
    <Legend
      entries={STAGES.map((stage) => ({ label: t(`common.${stage}`), color: STAGE_COLORS[stage] }))}
    />
  );
}

const styles = StyleSheet.create({
  bar: { borderRadius: corners.round, overflow: 'hidden' },
});
