/** Resolves when the store's state next changes. */
export function nextChange(store: {
  subscribe: (listener: () => void) => () => void;
}): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = store.subscribe(() => {
      unsubscribe();
      resolve();
    });
  });
}
