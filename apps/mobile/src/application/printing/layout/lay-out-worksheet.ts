import type { Point, Rect } from '@/shared/core/canvas/geometry';
import type { WorksheetLayout } from '@/shared/core/worksheet';
import { layOutAnswerKey, type KeyPage } from './answer-key';
import { arrangeBooklet } from './booklet';
import {
  ABOVE_PHOTO,
  bandHeight,
  bodyTop,
  COLUMN_GAP,
  columnHeight,
  columnWidthIn,
  NUMBER_BOX,
  PAGE,
  scaleIn,
  type Band,
  type Block,
  type PrintedPhoto,
  type Slot,
} from './page';
import { arrangeTwoPerPage } from './two-per-page';

/** In points. Smaller text is hard to read on paper. */
const MIN_TEXT_SIZE = 8;
/** A photo in which no print was found is taken to be this many text heights wide. */
const GUESSED_WIDTH = 30;

const layouts = {
  twoPerPage: { textSize: 11, arrange: arrangeTwoPerPage },
  booklet: { textSize: 9.5, arrange: arrangeBooklet },
};

export interface PlacedQuestion {
  number: number;
  photo: PrintedPhoto;
  numberBox: Rect;
  photoBox: Rect;
  /** The size at which its text prints, or `null` if no print was found in it. */
  textSize: number | null;
}

export interface QuestionPage {
  questions: PlacedQuestion[];
  /** Each has either no height or no width. */
  lines: Rect[];
}

export interface WorksheetPages {
  questionPages: QuestionPage[];
  keyPages: KeyPage[];
  pageCount: number;
}

/**
 * Places everything on a worksheet, in points from the corner of the margins. The preview and the
 * printed HTML both draw from this alone.
 */
export function layOutWorksheet(
  questions: { photo: PrintedPhoto; correctAnswer: string | null }[],
  layout: WorksheetLayout,
): WorksheetPages {
  const { textSize, arrange } = layouts[layout];
  const blocks = questions.map(({ photo }, index) => blockOf(photo, index + 1, textSize));
  const questionPages = arrange(blocks).map((bands, index) => placeBands(bands, bodyTop(index)));
  const keyPages = layOutAnswerKey(questions.map(({ correctAnswer }) => correctAnswer));
  return { questionPages, keyPages, pageCount: questionPages.length + keyPages.length };
}

export function placedQuestions({ questionPages }: WorksheetPages): PlacedQuestion[] {
  return questionPages.flatMap(({ questions }) => questions);
}

/** The numbers of the questions that would print too small to read. */
export function tooSmallNumbers(pages: WorksheetPages): number[] {
  return placedQuestions(pages)
    .filter(({ textSize }) => textSize !== null && textSize < MIN_TEXT_SIZE)
    .map(({ number }) => number);
}

function blockOf(photo: PrintedPhoto, number: number, textSize: number): Block {
  const textHeight = photo.textHeight ?? photo.width / GUESSED_WIDTH;
  const pointsPerPixel = textSize / textHeight;
  return {
    number,
    photo,
    width: photo.width * pointsPerPixel,
    height: photo.height * pointsPerPixel,
  };
}

function placeBands(bands: Band[], top: number): QuestionPage {
  const page: QuestionPage = { questions: [], lines: [] };
  let y = top;
  for (const band of bands) {
    const height = bandHeight(band);
    if (y > top) page.lines.push({ x: 0, y, width: PAGE.width, height: 0 });
    if (band.length === 2) page.lines.push({ x: PAGE.width / 2, y, width: 0, height });
    page.questions.push(...placeBand(band, y));
    y += height;
  }
  return page;
}

function placeBand(band: Band, top: number): PlacedQuestion[] {
  const width = columnWidthIn(band);
  return band.flatMap((column, columnIndex) =>
    column.map((slot, index) => {
      const x = columnIndex * (width + COLUMN_GAP);
      return placeSlot(slot, { x, y: top + columnHeight(column.slice(0, index)) }, width);
    }),
  );
}

function placeSlot(slot: Slot, { x, y }: Point, columnWidth: number): PlacedQuestion {
  const { number, photo } = slot.block;
  const scale = scaleIn(slot, columnWidth);
  const width = slot.block.width * scale;
  return {
    number,
    photo,
    numberBox: { ...NUMBER_BOX, x, y: y + NUMBER_BOX.y },
    photoBox: { x, y: y + ABOVE_PHOTO, width, height: slot.block.height * scale },
    textSize: photo.textHeight && (photo.textHeight * width) / photo.width,
  };
}
