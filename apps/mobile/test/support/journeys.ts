/** Steps through several screens, for tests that are about what comes after them. */
import { tap } from './student';

export const ANY_TILE = /, (Wrong|Revisited|Closed|Check)$/;

/** From Home to the question form, with these pictures picked from the gallery. */
export async function pickPhotos(app, ...pictures) {
  app.photoPicker.willPick(...pictures);
  await tap('Add new question');
  await tap('Gallery');
}

/** From Home back to Home, with one Math question added. */
export async function addQuestion(app) {
  await pickPhotos(app, {});
  await tap('Math');
  await tap('Save question');
}

/** From Home to the first due question. */
export async function startReview() {
  await tap('Start review');
  await tap('Start');
}

/** From any tab to PDFs, with a worksheet of the newest questions, or else to the paywall. */
export async function createPdf() {
  await tap('Archive');
  await tap('Select');
  await tap('Select all');
  await tap('Create PDF');
  await tap('Create PDF');
}
