/** The id in a route parameter. Any app can open a link, so anything else is `null`. */
export function parseId(param: unknown): number | null {
  return typeof param === 'string' && /^\d{1,15}$/.test(param) ? Number(param) : null;
}

/** The distinct ids in a comma-separated route parameter. */
export function parseIds(param: unknown): number[] {
  if (typeof param !== 'string') return [];
  return [...new Set(param.split(',').map(parseId))].filter((id) => id !== null);
}
