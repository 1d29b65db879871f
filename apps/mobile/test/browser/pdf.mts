import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';

/** Each page's size in whole points, and its text. */
export async function readPdf(bytes) {
  const pdf = await getDocument({ data: new Uint8Array(bytes) }).promise;
  const pages = [];
  while (pages.length < pdf.numPages) {
    const page = await pdf.getPage(pages.length + 1);
    const { width, height } = page.getViewport({ scale: 1 });
    const { items } = await page.getTextContent();
    const text = items.map(({ str, hasEOL }) => str + (hasEOL ? ' ' : '')).join('');
    pages.push({ width: Math.round(width), height: Math.round(height), text });
  }
  return pages;
}
