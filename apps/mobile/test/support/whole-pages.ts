import { drag, layOutCanvas } from './canvas';
import { settle, tap } from './student';

const SIDE = 400;
const INSET = 24;

/** A square page, which the editor shows at its own size. Its frames are cells. */
export function aPage(name, ...frames) {
  return { name, width: SIDE, height: SIDE, kind: 'page', frames };
}

export function layOutPage() {
  return layOutCanvas({ width: SIDE + 2 * INSET, height: SIDE + 2 * INSET });
}

export async function tapFrame({ x, y, width, height }) {
  drag([[INSET + (x + width / 2) * SIDE, INSET + (y + height / 2) * SIDE]]);
  await settle();
}

/** From Home to the first of these pages. */
export async function pickWholePages(app, ...pages) {
  app.photoPicker.willPick(...pages);
  await tap('Add new question');
  await tap(/^Whole pages/);
  await tap('Gallery');
}

/** Opens the Subject, Topic or Source sheet, and taps a choice in it. */
export async function choose(field, name) {
  await tap(new RegExp(`^${field},`));
  await tap(name);
}
