import type { z } from 'zod';

/** The id in a route parameter. Any app can open a link, so anything else is `null`. */
export function parseId(param: unknown): number | null {
  return typeof param === 'string' && /^\d{1,15}$/.test(param) ? Number(param) : null;
}

/** The distinct ids in a comma-separated route parameter. */
export function parseIds(param: unknown): number[] {
  if (typeof param !== 'string') return [];
  return [...new Set(param.split(',').map(parseId))].filter((id) => id !== null);
}

/** The router decodes a parameter more than once, so a % in the student's text is written as an escape. */
export function toJsonParam(value: unknown): string {
  return JSON.stringify(value).replaceAll('%', '\\u0025');
}

/** `null` if the parameter is not JSON of this shape. */
export function parseJsonParam<Value>(param: unknown, schema: z.ZodType<Value>): Value | null {
  try {
    return schema.parse(JSON.parse(String(param)));
    // eslint-disable-next-line no-restricted-syntax -- A bad link is not an error of the app's.
  } catch {
    return null;
  }
}
