import { fonts, palettes, paperColors } from '@ramak/tokens';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { G, Line, Rect as SvgRect, Text as SvgText } from 'react-native-svg';
import { useApp } from '@/application/app';
import type { QuestionPage } from '@/application/printing/layout/lay-out-worksheet';
import { HEADER_HEIGHT, PAGE } from '@/application/printing/layout/page';
import { titleSize } from '@/application/printing/worksheet-document';
import { shownPhoto } from '@/application/questions/shown-photo';
import { A4_POINTS, PAGE_MARGIN_POINTS } from '@/infrastructure/ports/pdf';
import { Photo } from '@/shared/components/photos/photo';
import type { Rect } from '@/shared/core/canvas/geometry';

const VIEW_BOX = [-PAGE_MARGIN_POINTS, -PAGE_MARGIN_POINTS, A4_POINTS.width, A4_POINTS.height].join(
  ' ',
);
const HEADER_LINE: Rect = { x: 0, y: HEADER_HEIGHT, width: PAGE.width, height: 0 };
/** Thicker than in print, since a hairline would vanish at this size. */
const STROKE = { stroke: paperColors.smallPrint, strokeWidth: 1.5 };
const PRINT = { fontFamily: fonts.serif, fill: paperColors.print };
const NUMBER_SIZE = 12;

interface PagePreviewProps {
  title: string;
  /** `undefined` while it is being laid out. */
  page: QuestionPage | undefined;
}

/** A worksheet's first page, as wide as its parent. */
export function PagePreview({ title, page }: PagePreviewProps): ReactNode {
  const { files } = useApp();
  if (!page) return <ActivityIndicator color={palettes.light.accent} style={styles.paper} />;

  return (
    <View style={styles.paper}>
      {page.questions.map((question) => (
        <Photo
          key={question.number}
          photo={shownPhoto(files, question)}
          style={[styles.photo, onPaper(question.photoBox)]}
        />
      ))}
      <Svg width="100%" height="100%" viewBox={VIEW_BOX} style={StyleSheet.absoluteFill}>
        <SvgText dy={titleSize(title)} fontSize={titleSize(title)} {...PRINT}>
          {title}
        </SvgText>
        {[HEADER_LINE, ...page.lines].map(({ x, y, width, height }, index) => (
          <Line key={index} x1={x} y1={y} x2={x + width} y2={y + height} {...STROKE} />
        ))}
        {page.questions.map(({ number, numberBox }) => (
          <QuestionNumber key={number} number={number} box={numberBox} />
        ))}
      </Svg>
    </View>
  );
}

function QuestionNumber({ number, box }: { number: number; box: Rect }): ReactNode {
  return (
    <G transform={`translate(${box.x} ${box.y})`}>
      <SvgRect width={box.width} height={box.height} fill="none" {...STROKE} />
      <SvgText
        transform={`translate(${box.width / 2} ${NUMBER_SIZE})`}
        textAnchor="middle"
        fontSize={NUMBER_SIZE}
        {...PRINT}
      >
        {number}
      </SvgText>
    </G>
  );
}

function onPaper({ x, y, width, height }: Rect): ViewStyle {
  return {
    left: `${(100 * (PAGE_MARGIN_POINTS + x)) / A4_POINTS.width}%`,
    top: `${(100 * (PAGE_MARGIN_POINTS + y)) / A4_POINTS.height}%`,
    width: `${(100 * width) / A4_POINTS.width}%`,
    height: `${(100 * height) / A4_POINTS.height}%`,
  };
}

const styles = StyleSheet.create({
  paper: {
    width: '100%',
    aspectRatio: A4_POINTS.width / A4_POINTS.height,
    backgroundColor: paperColors.photoGround,
    pointerEvents: 'none',
  },
  photo: { position: 'absolute', borderWidth: 0, borderRadius: 0 },
});
