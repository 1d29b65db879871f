export const A4_POINTS = { width: 595, height: 842 };
export const PAGE_MARGIN_POINTS = 36;
export const A4_PAGE_RULE = `@page { size: A4; margin: ${PAGE_MARGIN_POINTS}pt; }`;

export interface Printer {
  /** The CSS that a document needs for its margins. It is empty if the printer sets them itself. */
  pageRule: string;
  /** Resolves with the URI of an A4 PDF in the cache. Calls must not overlap. */
  printToFile: (html: string) => Promise<string>;
}

export interface PagePosition {
  page: number;
  pageCount: number;
}

export interface PdfViewerProps {
  uri: string;
  onLoad: () => void;
  onPageChange: (position: PagePosition) => void;
  onFailure: () => void;
}
