/** A `PersistedValue` that writes no file. */
export function inMemory(value) {
  return { get: () => value, set: async (next) => void (value = next) };
}
