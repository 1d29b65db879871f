import { html, type Html } from '@ramak/html';
import { paperColors } from '@ramak/tokens';
import { scaleToFit, type Size } from '@/shared/core/canvas/geometry';
import { chunked } from '@/shared/core/lists';
import type { Language } from '@/shared/core/profile';
import type { Question } from '@/shared/core/question';
import { lengthOf } from '@/shared/core/text';
import { translators, type Translate } from '@/shared/i18n/translate';
import { ENTRY_GAP, layOutAnswerKey, type KeyEntry } from './answer-key';
import { HAIRLINE, type PrintDocument } from './print-document';

export const PHOTO_BOX_MM: Size = { width: 150, height: 99 };

const QUESTIONS_PER_PAGE = 2;
/** A longer title is set smaller, so that it still fits on two lines. */
const LONG_TITLE = 50;

// Header, body and footer total 244 mm. Older iPhones print CSS millimetres too large, so a
// taller block would overflow onto an extra page there.
const CSS = `
  .page { display: flex; flex-direction: column; min-height: 244mm; }
  .page + .page { break-before: page; page-break-before: always; }
  header { display: flex; flex-direction: column; justify-content: space-between; }
  header { height: 26mm; padding-bottom: 2mm; border-bottom: ${HAIRLINE}; }
  h1.long { font-size: 13pt; }
  footer { align-items: flex-end; height: 8mm; margin-top: auto; }
  .slot { display: flex; align-items: flex-start; gap: 3mm; height: 105mm; padding-top: 4mm; }
  .slot + .slot { border-top: ${HAIRLINE}; }
  .number { width: 9mm; height: 9mm; border: ${HAIRLINE}; }
  .number { font-size: 14pt; line-height: 8.6mm; text-align: center; }
  .photo { position: relative; }
  .photo > * { position: absolute; top: 0; left: 0; width: 100%; height: 100%; }
  .key-title { padding-bottom: 3mm; border-bottom: ${HAIRLINE}; }
  .key { padding-top: 5mm; }
  .key > div { width: 48%; }
  .entry { display: flex; padding-bottom: ${ENTRY_GAP}pt; break-inside: avoid; }
  .entry > :first-child { flex: none; width: 8mm; }`;

export interface PrintedQuestion extends Question {
  jpegBase64: string;
}

export function worksheetDocument(
  title: string,
  questions: PrintedQuestion[],
  language: Language,
): PrintDocument {
  const t = translators[language];
  const slots = questions.map((question, index) => slot(question, index + 1));
  const questionPages = chunked(slots, QUESTIONS_PER_PAGE);
  const answers = questions.map(({ correctAnswer }) => correctAnswer);
  const keyPages = layOutAnswerKey(answers).map((columns) => keyPage(columns, t));

  const pages = [...questionPages, ...keyPages].map(
    (content, index, { length }) => html`
      <section class="page">
        ${index === 0 ? head(title, questions.length, t) : ''}
        ${content}
        <footer class="spread small-print">
          <span>${t('common.appName')}</span><span>${index + 1} / ${length}</span>
        </footer>
      </section>`,
  );
  return { title, language, css: CSS, body: html`${pages}` };
}

function head(title: string, count: number, t: Translate): Html {
  return html`
    <header>
      <h1 class="${lengthOf(title) > LONG_TITLE ? 'long' : ''}">${title}</h1>
      <p class="spread small-print">
        <span>${t('common.questions', { count })}</span>
        <span>${t('worksheets.nameBlank')} ${'_'.repeat(26)}</span>
        <span>${t('worksheets.dateBlank')} ${'_'.repeat(14)}</span>
      </p>
    </header>`;
}

function slot({ photo, jpegBase64 }: PrintedQuestion, number: number): Html {
  const mmPerPixel = scaleToFit(photo, PHOTO_BOX_MM);
  const covers = photo.covers.map(
    ({ x, y, width, height }) =>
      html`<rect x="${x}" y="${y}" width="${width}" height="${height}"/>`,
  );
  return html`
    <div class="slot">
      <div class="number">${number}</div>
      <div class="photo" style="width: ${photo.width * mmPerPixel}mm; height: ${photo.height * mmPerPixel}mm">
        <img src="data:image/jpeg;base64,${{ markup: jpegBase64 }}">
        <svg viewBox="0 0 1 1" preserveAspectRatio="none" fill="${paperColors.photoGround}">${covers}</svg>
      </div>
    </div>`;
}

function keyPage(columns: KeyEntry[][], t: Translate): Html {
  const entryHtml = ({ number, answer }: KeyEntry): Html =>
    html`<p class="entry"><span>${number}.</span> <span>${answer}</span></p>`;
  return html`
    <h1 class="key-title">${t('worksheets.answerKey')}</h1>
    <div class="key spread">
      ${columns.map((entries) => html`<div>${entries.map(entryHtml)}</div>`)}
    </div>`;
}
