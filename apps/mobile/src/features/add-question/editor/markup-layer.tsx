import { corners, fonts, palettes, paperColors } from '@ramak/tokens';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { G, Path, Rect as SvgRect, Text as SvgText } from 'react-native-svg';
import { shallow } from 'zustand/shallow';
import { WHOLE_PHOTO, type Rect, type Region } from '@/shared/core/canvas/geometry';
import type { FrameGroup } from '@/shared/core/draft/frame-groups';
import { selectedArea, type Editor } from './editor-store';
import { labelOfFrame } from './frame-labels';
import { areasOf, untakenFrames } from './markup';

// These lie on the photo, which is light in both themes.
const { accent, text: outline, scrim } = palettes.light;
const white = paperColors.photoGround;

const BRACKET_LENGTH = 14;
const BADGE_SIZE = 22;
const CHARACTER_WIDTH = 8;

interface MarkupLayerProps {
  editor: Editor;
  groups: FrameGroup[];
  onScreen: (region: Region) => Rect;
}

/** Drawn in the canvas's own points, so that lines and handles keep their size at any zoom. */
export function MarkupLayer({ editor, groups, onScreen }: MarkupLayerProps): ReactNode {
  const { markup, tool } = editor;
  const selected = selectedArea(editor);
  const showsCrop = tool === 'crop' || (tool === 'cover' && markup.split.length === 0);
  const crops = showsCrop ? areasOf(markup, 'crop').map(onScreen) : [];
  // A page's only frame is also its crop, and is drawn once.
  const frames = areasOf(markup, 'split').filter(
    (frame) => !showsCrop || !shallow(frame, markup.crop[0]?.region),
  );

  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      {markup.cover.map((cover, index) => (
        <SvgRect
          key={index}
          {...onScreen(cover)}
          fill={white}
          stroke={outline}
          strokeDasharray={[4, 3]}
        />
      ))}
      {crops.map((crop, index) => (
        <G key={index}>
          <Path
            d={outlineOf(onScreen(WHOLE_PHOTO)) + outlineOf(crop)}
            fill={scrim}
            fillRule="evenodd"
          />
          <WhiteLine path={outlineOf(crop)} width={2} />
        </G>
      ))}
      {untakenFrames(markup, tool).map(({ region }, index) => (
        <UntakenFrame key={index} frame={onScreen(region)} />
      ))}
      {frames.map((frame, index) => (
        <TakenFrame key={index} frame={onScreen(frame)} label={labelOfFrame(groups, frame)} />
      ))}
      {selected && <WhiteLine path={bracketsOf(onScreen(selected))} width={5} />}
    </Svg>
  );
}

function UntakenFrame({ frame }: { frame: Rect }): ReactNode {
  return (
    <G>
      <SvgRect
        testID="found-frame"
        {...frame}
        rx={corners.badge}
        fill="none"
        stroke={accent}
        strokeWidth={1.5}
        strokeDasharray={[5, 4]}
      />
      <FrameBadge frame={frame} label="+" fill={white} color={accent} />
    </G>
  );
}

function TakenFrame({ frame, label }: { frame: Rect; label: string }): ReactNode {
  return (
    <G>
      <SvgRect {...frame} rx={corners.badge} fill="none" stroke={white} strokeWidth={4} />
      <SvgRect
        {...frame}
        rx={corners.badge}
        fill={accent}
        fillOpacity={0.14}
        stroke={accent}
        strokeWidth={2}
      />
      <FrameBadge frame={frame} label={label} fill={accent} color={white} />
    </G>
  );
}

interface FrameBadgeProps {
  frame: Rect;
  label: string;
  fill: string;
  color: string;
}

/** At the right, where it leaves the book's own number in view. */
function FrameBadge({ frame, label, fill, color }: FrameBadgeProps): ReactNode {
  const width = BADGE_SIZE + (label.length - 1) * CHARACTER_WIDTH;
  return (
    <G transform={`translate(${frame.x + frame.width - width - 3} ${frame.y + 3})`}>
      <SvgRect width={width} height={BADGE_SIZE} rx={BADGE_SIZE / 2} fill={fill} stroke={accent} />
      <SvgText
        transform={`translate(${width / 2} ${BADGE_SIZE / 2 + 4.5})`}
        fill={color}
        fontFamily={fonts.mono}
        fontSize={13}
        textAnchor="middle"
      >
        {label}
      </SvgText>
    </G>
  );
}

/** A dark edge keeps the line visible on white paper. */
function WhiteLine({ path, width }: { path: string; width: number }): ReactNode {
  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      <Path d={path} stroke={outline} strokeWidth={width + 2} />
      <Path d={path} stroke={white} strokeWidth={width} />
    </G>
  );
}

function outlineOf({ x, y, width, height }: Rect): string {
  return `M${x} ${y}h${width}v${height}h${-width}Z`;
}

function bracketsOf({ x: left, y: top, width, height }: Rect): string {
  const length = Math.min(BRACKET_LENGTH, width / 3, height / 3);
  const right = left + width;
  const bottom = top + height;
  return [
    `M${left} ${top + length}V${top}h${length}`,
    `M${right} ${top + length}V${top}h${-length}`,
    `M${left} ${bottom - length}V${bottom}h${length}`,
    `M${right} ${bottom - length}V${bottom}h${-length}`,
  ].join('');
}
