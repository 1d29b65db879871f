import {
  paperColors,
  PEN_COLOR_NAMES,
  penColors,
  sizes,
  space,
  type PenColor,
} from '@ramak/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { RoundButton } from '@/shared/components/controls/round-button';
import { ToolTray } from '@/shared/components/controls/tool-tray';
import { Touchable } from '@/shared/components/controls/touchable';
import { Icon } from '@/shared/components/display/icon';
import { useTranslation } from '@/shared/i18n/use-translation';
import { circleOf } from '@/shared/theme/circle';
import { SchemeContext } from '@/shared/theme/colors';
import { haptics } from '@/shared/theme/haptics';
import type { InkStore } from './ink-store';

export function PenTools({ ink }: { ink: InkStore }): ReactNode {
  const { t } = useTranslation();
  const tool = useStore(ink, (state) => state.tool);
  const color = useStore(ink, (state) => state.color);
  const canUndo = useStore(ink, (state) => state.past.length > 0);
  const canRedo = useStore(ink, (state) => state.future.length > 0);
  const hasInk = useStore(ink, (state) => state.strokes.length > 0);
  const showsColors = useStore(ink, (state) => state.showsColors);
  const { pickTool, pickColor, undo, redo, clear } = ink.getState();

  function chooseColor(next: PenColor): void {
    haptics.picked();
    pickColor(next);
  }

  return (
    <View style={styles.tools}>
      {showsColors && (
        <ToolTray>
          {PEN_COLOR_NAMES.map((name) => (
            <ColorDot
              key={name}
              color={name}
              isChosen={name === color}
              onPress={() => chooseColor(name)}
            />
          ))}
        </ToolTray>
      )}
      {canRedo && !showsColors && (
        <View style={styles.aboveUndo}>
          <ToolTray>
            <RoundButton icon="redo" label={t('review.redo')} onPress={redo} />
          </ToolTray>
        </View>
      )}
      <ToolTray>
        <RoundButton
          icon="pen"
          label={t('review.pen')}
          isActive={tool === 'pen'}
          onPress={() => pickTool('pen')}
        >
          <View style={[styles.dot, styles.penDot, { backgroundColor: penColors[color] }]} />
        </RoundButton>
        <RoundButton
          icon="eraser"
          label={t('review.eraser')}
          isActive={tool === 'eraser'}
          onPress={() => pickTool('eraser')}
        />
        <RoundButton
          icon="hand"
          label={t('review.hand')}
          isActive={tool === 'hand'}
          onPress={() => pickTool('hand')}
        />
        <RoundButton icon="undo" label={t('common.undo')} disabled={!canUndo} onPress={undo} />
        <RoundButton icon="clear" label={t('review.clear')} disabled={!hasInk} onPress={clear} />
      </ToolTray>
    </View>
  );
}

interface ColorDotProps {
  color: PenColor;
  isChosen: boolean;
  onPress: () => void;
}

function ColorDot({ color, isChosen, onPress }: ColorDotProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable
      role="radio"
      label={t(`review.${color}`)}
      aria-checked={isChosen}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.dot, styles.colorDot, { backgroundColor: penColors[color] }]}>
        {/* Inks are dark in both themes, so the tick is always the light one. */}
        <SchemeContext value="light">
          {isChosen && <Icon name="tick" color="onAccent" size={sizes.smallIcon} />}
        </SchemeContext>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tools: {
    position: 'absolute',
    left: space.s12,
    right: space.s12,
    bottom: space.s12,
    alignItems: 'flex-start',
    gap: space.s8,
    pointerEvents: 'box-none',
  },
  aboveUndo: { marginLeft: 3 * sizes.target },
  target: circleOf(sizes.target),
  dot: { borderColor: paperColors.photoGround },
  colorDot: { ...circleOf(28), borderWidth: 2 },
  penDot: { ...circleOf(14), position: 'absolute', right: 0, bottom: 0, borderWidth: 1.5 },
});
