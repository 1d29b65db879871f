import type { StoreApi } from 'zustand';
import { shallow } from 'zustand/shallow';
import type { DraftStore } from '@/application/draft/draft-store';
import type { DraftPage, DraftPhoto } from '@/shared/core/draft/records';
import type { Look } from '@/shared/core/question';
import { createEditorStore, type Editor } from './editor-store';
import { areasOf, isOneFrame, markupOf, TOOLS, type ShownPage, type Tool } from './markup';

/** A page in the editor, with the frames of all of its questions. */
export interface OpenedPage {
  pageId: number;
  tools: Tool[];
  /** The look in which the page is shown again after Rotate. */
  look: Look;
  editorStore: StoreApi<Editor>;
}

interface Opening {
  tool: Tool;
  look: Look;
  /** The frame to select: the last of these that is on the page. */
  parts?: DraftPhoto['parts'];
}

export function openPage(
  store: DraftStore,
  page: DraftPage & ShownPage,
  { tool: wanted, look, parts = [] }: Opening,
): OpenedPage {
  const isSolution = page.role === 'solution';
  const isOffered = {
    // A crop leaves one frame, so on a split page it would remove the other questions.
    crop: isOneFrame(page, page.role),
    split: store.kind === 'new' && !isSolution,
    cover: !isSolution,
  };
  const tools = TOOLS.filter((name) => isOffered[name]);
  const tool = isOffered[wanted] ? wanted : (tools[0] ?? wanted);

  const markup = markupOf(page, page.role);
  const index = areasOf(markup, tool).findLastIndex((area) =>
    parts.some(({ region }) => shallow(region, area)),
  );
  const editorStore = createEditorStore({ markup, tool, selected: index === -1 ? null : index });
  return { pageId: page.id, tools, look, editorStore };
}
