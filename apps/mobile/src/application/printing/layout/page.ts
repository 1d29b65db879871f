/** The measures of a worksheet's page, in points, and the parts that both layouts divide it into. */
import { A4_POINTS, PAGE_MARGIN_POINTS } from '@/infrastructure/ports/pdf';
import { scaleToFit, type Size } from '@/shared/core/canvas/geometry';
import { sumOf } from '@/shared/core/lists';
import type { QuestionPhoto } from '@/shared/core/question';

/** A printer rounds its page to whole pixels, and one pixel too many makes a blank page. */
const ROUNDING_ROOM = 6;

/** What lies inside the margins. */
export const PAGE: Size = {
  width: A4_POINTS.width - 2 * PAGE_MARGIN_POINTS,
  height: A4_POINTS.height - 2 * PAGE_MARGIN_POINTS - ROUNDING_ROOM,
};
/** Only the first page has a header. */
export const HEADER_HEIGHT = 66;
const FOOTER_HEIGHT = 20;

export const COLUMN_GAP = 20;
export const COLUMN_WIDTH = (PAGE.width - COLUMN_GAP) / 2;

/** The number stands above its photo, since beside it a column would be too narrow for the text. */
export const NUMBER_BOX = { y: 10, width: 22, height: 16 };
export const ABOVE_PHOTO = 30;
const BELOW_PHOTO = 6;

export interface PrintedPhoto extends QuestionPhoto {
  /** It shows print and has never been through the scanner, so its print copy is cleaned. */
  needsCleaning: boolean;
}

/** A question's photo, at the size that gives its text the layout's size. */
export interface Block extends Size {
  number: number;
  photo: PrintedPhoto;
}

/** The part of a column that a question gets: its number, its photo and the room to work. */
export interface Slot {
  block: Block;
  height: number;
}

/** A strip across the page, as one column or two. */
export type Band = Slot[][];

export function bodyTop(pageIndex: number): number {
  return pageIndex === 0 ? HEADER_HEIGHT : 0;
}

export function bodyHeight(pageIndex: number): number {
  return PAGE.height - FOOTER_HEIGHT - bodyTop(pageIndex);
}

export function columnHeight(column: Slot[]): number {
  return sumOf(column.map(({ height }) => height));
}

export function bandHeight(band: Band): number {
  return Math.max(...band.map(columnHeight));
}

export function columnWidthIn(band: Band): number {
  return band.length === 1 ? PAGE.width : COLUMN_WIDTH;
}

/** A block is shrunk to fit its slot, and never enlarged. */
export function scaleIn({ block, height }: Slot, width: number): number {
  return Math.min(1, scaleToFit(block, { width, height: height - ABOVE_PHOTO - BELOW_PHOTO }));
}

/** The height of a slot that leaves no room to work. */
export function heightNeeded(block: Block, width: number): number {
  return ABOVE_PHOTO + block.height * Math.min(1, width / block.width) + BELOW_PHOTO;
}
