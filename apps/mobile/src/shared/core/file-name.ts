import { normalizeText } from './text';

/** Short enough for the 255 bytes of a file name, whatever the script. */
const MAX_NAME_LENGTH = 60;

/** A name for a shared file that every system accepts, made from text that the student typed. */
export function fileNameFor(title: string, extension: string): string {
  const safe = normalizeText(title.normalize('NFC').replace(/[^\p{L}\p{N}_-]/gu, ' '));
  const name = Array.from(safe).slice(0, MAX_NAME_LENGTH).join('').trim();
  return `${name || 'Ramak'}.${extension}`;
}
