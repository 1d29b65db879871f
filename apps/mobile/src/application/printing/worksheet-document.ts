import { html, type Html } from '@ramak/html';
import type { Rect } from '@/shared/core/canvas/geometry';
import type { Language } from '@/shared/core/profile';
import { lengthOf } from '@/shared/core/text';
import { translators, type Translate } from '@/shared/i18n/translate';
import { ENTRY_GAP, type KeyEntry, type KeyPage } from './layout/answer-key';
import type { PlacedQuestion, QuestionPage, WorksheetPages } from './layout/lay-out-worksheet';
import { HEADER_HEIGHT, PAGE } from './layout/page';
import { HAIRLINE, type PrintDocument } from './print-document';

/** A longer title is set smaller, so that it still fits on two lines. */
const LONG_TITLE = 50;

// A CSS point is 7% larger on older iPhones than on other printers, so a page of fixed height would
// either overflow there or end short everywhere else. All agree on the page's shape. So the height
// comes from the width, as padding in percent does, and everything is placed in percent.
const CSS = `
  .page { position: relative; padding-top: ${percentOf(PAGE.height, PAGE.width)}; }
  .page + .page { break-before: page; page-break-before: always; }
  .page > * { position: absolute; }
  header, footer, .key { left: 0; width: 100%; }
  header { display: flex; flex-direction: column; justify-content: space-between; }
  header { top: 0; height: ${percentOf(HEADER_HEIGHT, PAGE.height)}; }
  header, .key h1 { padding-bottom: 5pt; border-bottom: ${HAIRLINE}; }
  footer { bottom: 0; }
  .across { border-top: ${HAIRLINE}; }
  .down { border-left: ${HAIRLINE}; }
  .number { display: flex; align-items: center; justify-content: center; }
  .number { border: ${HAIRLINE}; font-weight: bold; }
  .key { top: 0; }
  .columns { display: grid; gap: 6mm; padding-top: 5mm; }
  .entry { display: flex; gap: 2mm; padding-bottom: ${ENTRY_GAP}pt; }
  .entry > :first-child { flex: none; width: 6mm; text-align: right; }`;

export interface PrintedWorksheet {
  title: string;
  pages: WorksheetPages;
  /** A JPEG in base64 for each question, in the order of their numbers. */
  copies: string[];
}

export function worksheetDocument(
  { title, pages, copies }: PrintedWorksheet,
  language: Language,
): PrintDocument {
  const t = translators[language];
  const contents = [
    ...pages.questionPages.map((page) => questionPage(page, copies)),
    ...pages.keyPages.map((page) => keyPage(page, t)),
  ];
  const sections = contents.map(
    (content, index) => html`
      <section class="page">
        ${index === 0 ? header(title, copies.length, t) : ''}
        ${content}
        <footer class="spread small-print">
          <span>${t('common.appName')}</span><span>${index + 1} / ${pages.pageCount}</span>
        </footer>
      </section>`,
  );
  return { title, language, css: CSS, body: html`${sections}` };
}

/** In points. */
export function titleSize(title: string): number {
  return lengthOf(title) > LONG_TITLE ? 13 : 18;
}

function header(title: string, count: number, t: Translate): Html {
  return html`
    <header>
      <h1 style="font-size: ${titleSize(title)}pt">${title}</h1>
      <p class="spread small-print">
        <span>${t('common.questions', { count })}</span>
        <span>${t('worksheets.nameBlank')} ${'_'.repeat(26)}</span>
        <span>${t('worksheets.dateBlank')} ${'_'.repeat(14)}</span>
      </p>
    </header>`;
}

function questionPage({ questions, lines }: QuestionPage, copies: string[]): Html {
  const questionHtml = ({ number, numberBox, photoBox }: PlacedQuestion): Html => html`
    <div style="${placed(numberBox)}" class="number">${number}</div>
    <img style="${placed(photoBox)}" src="data:image/jpeg;base64,${{ markup: copies[number - 1] ?? '' }}">`;
  const lineHtml = (line: Rect): Html =>
    html`<div style="${placed(line)}" class="${line.width > 0 ? 'across' : 'down'}"></div>`;
  return html`${questions.map(questionHtml)}${lines.map(lineHtml)}`;
}

function keyPage({ columns, columnsAcross }: KeyPage, t: Translate): Html {
  const entryHtml = ({ number, answer }: KeyEntry): Html =>
    html`<p class="entry"><span>${number}.</span> <span>${answer}</span></p>`;
  return html`
    <div class="key">
      <h1>${t('worksheets.answerKey')}</h1>
      <div class="columns" style="grid-template-columns: repeat(${columnsAcross}, 1fr)">
        ${columns.map((entries) => html`<div>${entries.map(entryHtml)}</div>`)}
      </div>
    </div>`;
}

function placed({ x, y, width, height }: Rect): string {
  const across = `left: ${percentOf(x, PAGE.width)}; width: ${percentOf(width, PAGE.width)}`;
  return `${across}; top: ${percentOf(y, PAGE.height)}; height: ${percentOf(height, PAGE.height)}`;
}

function percentOf(part: number, whole: number): string {
  return `${((100 * part) / whole).toFixed(3)}%`;
}
