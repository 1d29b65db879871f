import { deleteDraftRow } from '@/infrastructure/database/tables/drafts';
import { logAs } from '@/infrastructure/ports/error-log';
import { nextChange } from '@/shared/core/async/next-change';
import type { App } from '../app';
import { removeDraftFiles } from './draft-files';
import { hasUnsavedWork, type DraftStore } from './draft-store';

/** Ends a draft with a write that deletes its rows, and then deletes its files. */
export async function endDraft(
  app: App,
  store: DraftStore,
  lastWrite: () => Promise<void>,
): Promise<void> {
  await store.writer.stopAfter(lastWrite);
  store.state.setState({ isClosed: true });
  await removeDraftFiles(app, store.kind).catch(logAs(app.errorLog, 'remove draft files'));
}

export function discardDraft(app: App, store: DraftStore): Promise<void> {
  return endDraft(app, store, () => app.database.write((sql) => deleteDraftRow(sql, store.kind)));
}

/**
 * For when the form has gone. New questions wait for later and an edit does not, except that a form
 * which Android closed behind the picker always comes back.
 */
export async function closeDraft(app: App, store: DraftStore): Promise<void> {
  const state = store.state.getState();
  if (state.isClosed) return;

  store.state.setState({ isClosed: true });
  const isKept = state.pickTarget !== null || (store.kind === 'new' && hasUnsavedWork(state));
  await (isKept ? store.writer.stop() : discardDraft(app, store));
}

/** Resolves once every picked photo has been copied in, and the draft is stored. */
export async function keepDraft(store: DraftStore): Promise<void> {
  while (store.state.getState().addingCount > 0) await nextChange(store.state);
  await store.writer.flush();
}
