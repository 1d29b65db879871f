/** Still pictures of the app's controls. None of them can be tapped. */
import { corners, palettes, paperColors, penColors, sizes, space } from '@ramak/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { ToolTray } from '@/shared/components/controls/tool-tray';
import { LeadCard } from '@/shared/components/display/card';
import { Icon, IconDisc } from '@/shared/components/display/icon';
import { PageDrawing } from '@/shared/components/display/page-drawing';
import { Ring } from '@/shared/components/display/ring';
import { Note, Text } from '@/shared/components/display/text';
import { useTranslation } from '@/shared/i18n/use-translation';
import { useColors } from '@/shared/theme/colors';

const TEXT_LINES = 'M18 20h164M18 32h110M18 124h18M54 124h18M90 124h18M126 124h18M162 124h18';
const TRIANGLE = 'M24 104l38-54 46 54zM31 94q8 3 8 10';
const HANDWRITING =
  'M120 64q7 5 12 15M133 63q-8 7-13 16M141 68l12-1M141 75l12-1M174 56q-14 8-12 20q3 8 10 3q5-9-8-9M99 114q-17 0-17 11q2 9 18 8q17-1 16-11q-2-8-20-7';

function QuestionDrawing({ isInked }: { isInked?: boolean }): ReactNode {
  return (
    <Svg width={200} height={144}>
      <Rect width={200} height={144} rx={corners.control} fill={paperColors.photoGround} />
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path d={TEXT_LINES} stroke={paperColors.dot} strokeWidth={5} />
        <Path d={TRIANGLE} stroke={palettes.light.textMuted} strokeWidth={1.5} />
        {isInked && <Path d={HANDWRITING} stroke={penColors.blue} strokeWidth={sizes.penWidth} />}
      </G>
    </Svg>
  );
}

export function AddMiniature(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <>
      <QuestionDrawing />
      <View style={[styles.button, { backgroundColor: colors.accent }]}>
        <Icon name="add" color="onAccent" size={sizes.smallIcon} />
        <Text kind="tag" color="onAccent">
          {t('common.addQuestion')}
        </Text>
      </View>
    </>
  );
}

export function ReviewMiniature(): ReactNode {
  const { t } = useTranslation();
  return (
    <LeadCard hasWorkWaiting style={styles.review}>
      <View style={styles.due}>
        <Text kind="figure">6</Text>
        <Note>{t('home.due', { count: 6 })}</Note>
      </View>
      <Ring completed={12} total={40} />
    </LeadCard>
  );
}

export function PenMiniature(): ReactNode {
  return (
    <>
      <QuestionDrawing isInked />
      <ToolTray>
        <IconDisc name="pen" size={sizes.target} />
        <IconDisc name="eraser" size={sizes.target} color="text" fill="card" />
        <IconDisc name="undo" size={sizes.target} color="text" fill="card" />
        <IconDisc name="clear" size={sizes.target} color="text" fill="card" />
      </ToolTray>
    </>
  );
}

export function PrintMiniature(): ReactNode {
  return <PageDrawing width={148} />;
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    width: 200,
    height: 36,
    borderRadius: space.s8,
  },
  review: { flexDirection: 'row', alignItems: 'center', width: 248 },
  due: { flex: 1 },
});
