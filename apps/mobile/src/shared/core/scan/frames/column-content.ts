import type { InkBlob } from '../print/blobs';
import { heightOf, widthOf, type Box } from '../print/box';
import { isFigure, isSentence, type Print } from '../print/find-print';
import { printedLines } from '../print/handwriting';
import { indentOf } from '../print/margins';
import type { NumberedColumn } from './numbered-columns';

/** A circle around a number starts this far left of it. */
const CIRCLE_REACH_EM = 1.6;
/** Anything smaller both ways is grain or a full stop. */
const MIN_SIGN_SIZE_EM = 0.4;
const MAX_SIGN_HEIGHT_EM = 3.4;
/** Whatever reaches this far beyond a column runs across the page, as a heading's rule does. */
const MAX_OVERRUN_EM = 3;
/** A circle around an option's letter may take in the start of its text. */
const MAX_TEXT_INDENT_EM = 3.5;

/**
 * A `sentence` and `text` are printed lines that start near the margin, long and short. A `label`
 * is any other printed line. `ink` is a blob that may or may not be printed.
 */
export interface Piece extends Box {
  kind: 'sentence' | 'text' | 'label' | 'figure' | 'ink';
}

export function isPrinted({ kind }: Piece): boolean {
  return kind !== 'ink';
}

export function isText({ kind }: Piece): boolean {
  return kind === 'sentence' || kind === 'text';
}

/** Everything that lies in a column. */
export function contentOf(print: Print, { edge, hang, reach }: NumberedColumn): Piece[] {
  const { em } = print;
  function isInside(box: Box): boolean {
    const indent = indentOf(box, edge);
    const end = indent + widthOf(box);
    return (
      indent > -hang - CIRCLE_REACH_EM * em &&
      indent < reach &&
      end > -hang &&
      end < reach + MAX_OVERRUN_EM * em
    );
  }
  function kindOfLine(line: Box): Piece['kind'] {
    if (indentOf(line, edge) > MAX_TEXT_INDENT_EM * em) return 'label';
    return isSentence(line, em) ? 'sentence' : 'text';
  }

  const lines = printedLines(print, print.lines.filter(isInside));
  return [
    ...lines.map((line) => pieceOf(line, kindOfLine(line))),
    ...print.blobs.filter(isInside).flatMap((blob) => piecesOfBlob(blob, em)),
  ];
}

/** A speck gives none, and nor does an upright rule or the page's edge. */
function piecesOfBlob(blob: InkBlob, em: number): Piece[] {
  if (isFigure(blob, em)) return [pieceOf(blob, 'figure')];
  const isSpeck = Math.max(widthOf(blob), heightOf(blob)) < MIN_SIGN_SIZE_EM * em;
  return isSpeck || heightOf(blob) > MAX_SIGN_HEIGHT_EM * em ? [] : [pieceOf(blob, 'ink')];
}

function pieceOf({ left, top, right, bottom }: Box, kind: Piece['kind']): Piece {
  return { left, top, right, bottom, kind };
}
