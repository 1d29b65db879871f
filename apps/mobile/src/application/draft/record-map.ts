/** Records by id. Each has its own listeners, so a change costs the same however many there are. */
export interface RecordMap<Value> {
  find: (id: number) => Value | undefined;
  /** For an id that another record names. */
  get: (id: number) => Value;
  all: () => Value[];
  put: (record: Value) => void;
  remove: (id: number) => void;
  /** Returns an unsubscribe function. */
  subscribe: (id: number, listener: () => void) => () => void;
}

/** `onChange` is given the new record, or `null` for one that was removed. */
export function createRecordMap<Value extends { id: number }>(
  initial: Value[],
  onChange: (id: number, record: Value | null) => void,
): RecordMap<Value> {
  const records = new Map(initial.map((record) => [record.id, record]));
  const listenersById = new Map<number, Set<() => void>>();

  function notify(id: number): void {
    onChange(id, records.get(id) ?? null);
    listenersById.get(id)?.forEach((listener) => listener());
  }

  return {
    find: (id) => records.get(id),
    get(id) {
      const record = records.get(id);
      if (!record) throw new Error(`The draft has no record ${id}.`);
      return record;
    },
    all: () => [...records.values()],
    put(record) {
      records.set(record.id, record);
      notify(record.id);
    },
    remove(id) {
      records.delete(id);
      notify(id);
    },
    subscribe(id, listener) {
      const listeners = listenersById.get(id) ?? new Set();
      listenersById.set(id, listeners.add(listener));
      return () => listeners.delete(listener);
    },
  };
}
