import { escapeUTF8 } from 'entities';

export interface Html {
  markup: string;
}

type Content = string | number | Html | Html[];

/** A template tag that escapes every string put into it. */
export function html(parts: TemplateStringsArray, ...contents: Content[]): Html {
  return { markup: String.raw({ raw: parts }, ...contents.map(markupOf)) };
}

function markupOf(content: Content): string {
  if (typeof content !== 'object') return escapeUTF8(String(content));
  return Array.isArray(content) ? content.map(markupOf).join('') : content.markup;
}
