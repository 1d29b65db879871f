import { fonts, palettes, paperColors } from '@ramak/tokens';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Path, Rect as SvgRect, Text as SvgText } from 'react-native-svg';
import { shallow } from 'zustand/shallow';
import { WHOLE_PHOTO, type Rect, type Region } from '@/shared/core/canvas/geometry';
import { selectedArea, type Editor } from './editor-store';

// These lie on the photo, which is light in both themes.
const { accent, text: outline, scrim } = palettes.light;
const white = paperColors.photoGround;

const BRACKET_LENGTH = 14;
const NUMBER_RADIUS = 11;

interface MarkupLayerProps {
  editor: Editor;
  onScreen: (region: Region) => Rect;
}

/** Drawn in the canvas's own points, so that lines and handles keep their size at any zoom. */
export function MarkupLayer({ editor, onScreen }: MarkupLayerProps): ReactNode {
  const { markup, tool } = editor;
  const selected = selectedArea(editor);
  const showsCrop = tool === 'crop' || (tool === 'cover' && markup.split.length === 0);
  const crops = showsCrop ? markup.crop.map(onScreen) : [];
  // A page's only frame is also its crop, and is drawn once.
  const frames = markup.split.filter((frame) => !showsCrop || !shallow(frame, markup.crop[0]));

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
      {frames.map((frame, index) => (
        <NumberedFrame key={index} frame={onScreen(frame)} number={index + 1} />
      ))}
      {selected && <WhiteLine path={bracketsOf(onScreen(selected))} width={5} />}
    </Svg>
  );
}

function NumberedFrame({ frame, number }: { frame: Rect; number: number }): ReactNode {
  const x = frame.x + frame.width - NUMBER_RADIUS - 3;
  const y = frame.y + NUMBER_RADIUS + 3;
  return (
    <G>
      <SvgRect {...frame} fill={accent} fillOpacity={0.12} />
      <WhiteLine path={outlineOf(frame)} width={2} />
      <Circle cx={x} cy={y} r={NUMBER_RADIUS} fill={accent} />
      <SvgText
        transform={`translate(${x} ${y + 4.5})`}
        fill={white}
        fontFamily={fonts.mono}
        fontSize={13}
        textAnchor="middle"
      >
        {number}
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
