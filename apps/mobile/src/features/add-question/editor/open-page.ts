import type { StoreApi } from 'zustand';
import type { DraftStore } from '@/application/draft/draft-store';
import { readPageEdit } from '@/application/draft/edit-page';
import type { DraftPage } from '@/shared/core/draft';
import { createEditorStore, type Editor } from './editor-store';
import { markupOf, TOOLS, type Tool } from './markup';

/** A page in the editor, with the frames of all of its questions. */
export interface OpenedPage {
  pageId: number;
  preview: NonNullable<DraftPage['preview']>;
  tools: Tool[];
  canRotate: boolean;
  editorStore: StoreApi<Editor>;
}

/** Opens a question's page with that question's frame selected. `null` if there is none to edit. */
export function openPage(store: DraftStore, questionId: number): OpenedPage | null {
  const question = store.questions.find(questionId);
  if (!question) return null;
  const { pageId, status } = store.photos.get(question.photoId);
  const { preview } = store.pages.get(pageId);
  if (!preview) return null;

  const edit = readPageEdit(store, pageId);
  const isSaved = status === 'saved';
  // A crop leaves one frame, so on a split page it would remove the other questions.
  const isOffered = {
    crop: !isSaved && edit.frames.length === 1,
    split: store.kind === 'new',
    cover: true,
  };
  const tools = TOOLS.filter((name) => isOffered[name]);
  const [tool = 'cover'] = tools;
  const selected =
    tool === 'cover' ? null : edit.frames.findIndex((frame) => frame.questionId === questionId);

  const editorStore = createEditorStore({ markup: markupOf(edit), tool, selected });
  return { pageId, preview, tools, canRotate: !isSaved, editorStore };
}
