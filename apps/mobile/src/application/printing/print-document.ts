/** What the worksheet and the printed report share: the page style and the print queue. */
import { html, type Html } from '@ramak/html';
import { paperColors } from '@ramak/tokens';
import { createSerialQueue } from '@/shared/core/async/serial-queue';
import { withTimeLimit } from '@/shared/core/async/time-limit';
import type { Language } from '@/shared/core/profile';
import type { App } from '../app';

const PRINT_LIMIT_MS = 120_000;

export const HAIRLINE = `0.5pt solid ${paperColors.print}`;

const BASE_CSS = `
  * { box-sizing: border-box; margin: 0; }
  body {
    color: ${paperColors.print};
    font: 11pt/15pt 'Times New Roman', serif;
    font-variant-ligatures: no-common-ligatures;
    overflow-wrap: anywhere;
    -webkit-text-size-adjust: none;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }
  h1 { font-size: 18pt; font-weight: normal; line-height: 1.2; }
  .small-print { color: ${paperColors.smallPrint}; font: 9pt/12pt Menlo, monospace; }
  .spread { display: flex; justify-content: space-between; gap: 6mm; }`;

export interface PrintDocument {
  title: string;
  language: Language;
  css: string;
  body: Html;
}

// Overlapping jobs hang on Android.
const enqueue = createSerialQueue();

/** Resolves with the URI of a PDF in the cache. */
export function printDocument(
  { printer }: App,
  { title, language, css, body }: PrintDocument,
): Promise<string> {
  const page = html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8">
        <title>${title}</title>
        <style>${{ markup: printer.pageRule + BASE_CSS + css }}</style>
      </head>
      <body>${body}</body>
    </html>`;
  // If the printer's web view dies, neither platform ever answers.
  return enqueue(() => withTimeLimit(PRINT_LIMIT_MS, printer.printToFile(page.markup)));
}
