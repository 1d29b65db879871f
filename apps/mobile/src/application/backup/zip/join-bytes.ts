import type { Bytes } from '@/infrastructure/ports/files';
import { sumOf } from '@/shared/core/lists';

export function joinBytes(parts: Uint8Array[]): Bytes {
  const whole = new Uint8Array(sumOf(parts.map((part) => part.length)));
  let offset = 0;
  for (const part of parts) {
    whole.set(part, offset);
    offset += part.length;
  }
  return whole;
}
