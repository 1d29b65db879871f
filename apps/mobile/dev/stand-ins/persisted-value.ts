import type { ZodType } from 'zod';
import type { Files } from '@/infrastructure/ports/files';

export interface PersistedValue<Value> {
  get: () => Value;
  set: (value: Value) => Promise<void>;
}

/** A value that a stand-in keeps across launches. Resetting the app leaves it alone. */
export async function openPersistedValue<Value>(
  files: Files,
  name: string,
  schema: ZodType<Value>,
  initial: Value,
): Promise<PersistedValue<Value>> {
  const path = `dev/${name}.json`;
  let value = initial;
  if (await files.sizeOf(path)) {
    value = schema.parse(JSON.parse(new TextDecoder().decode(await files.read(path))));
  }

  return {
    get: () => value,
    set(next) {
      value = next;
      return files.write(path, new TextEncoder().encode(JSON.stringify(next)));
    },
  };
}
