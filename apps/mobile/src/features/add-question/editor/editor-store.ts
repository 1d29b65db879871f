import { createStore, type StoreApi } from 'zustand';
import type { Point, Region, Size } from '@/shared/core/canvas/geometry';
import { contains } from '@/shared/core/canvas/regions';
import { newFrame } from '@/shared/core/draft/records';
import type { FoundFrame } from '@/shared/core/scan/page-scan';
import { distanceOnScreen, dragFrom, type AreaDrag } from './area-drag';
import {
  areasOf,
  roleToTake,
  untakenFrames,
  withArea,
  withFrame,
  type Markup,
  type Tool,
} from './markup';

const TAP_SLOP = 5;
/** In points on screen. A smaller area is ignored as accidental. */
const MIN_SIDE: Record<Tool, number> = { crop: 16, split: 16, cover: 4 };

export interface Editor {
  tool: Tool;
  markup: Markup;
  /** The index of the tool's selected area. */
  selected: number | null;
  past: Markup[];

  pickTool: (tool: Tool) => void;
  select: (index: number | null) => void;
  /** One step that can be undone. */
  commit: (markup: Markup) => void;
  take: (found: FoundFrame) => void;
  removeSelected: () => void;
  undo: () => void;
  startDrag: (point: Point, photoOnScreen: Size) => void;
  moveDrag: (point: Point) => void;
  endDrag: () => void;
  cancelDrag: () => void;
}

interface Drag extends AreaDrag {
  start: Point;
  photoOnScreen: Size;
  before: Markup;
  /** `null` for as long as the drag could still be a tap. */
  area: Region | null;
}

/** The one crop is always selected. A new frame or cover is not, so the next can start at its corner. */
function defaultSelection(tool: Tool): number | null {
  return tool === 'crop' ? 0 : null;
}

export function selectedArea({ markup, tool, selected }: Editor): Region | undefined {
  return selected === null ? undefined : areasOf(markup, tool)[selected];
}

/** A tap takes the found frame under it, or else selects the area under it. */
function tap({ markup, tool, take, select }: Editor, point: Point): void {
  const found = untakenFrames(markup, tool).find(({ region }) => contains(region, point));
  const index = areasOf(markup, tool).findLastIndex((area) => contains(area, point));
  if (found) take(found);
  else select(index === -1 ? null : index);
}

export function createEditorStore(
  initial: Pick<Editor, 'markup' | 'tool' | 'selected'>,
): StoreApi<Editor> {
  let drag: Drag | null = null;

  return createStore<Editor>((set, get) => ({
    ...initial,
    past: [],

    pickTool: (tool) => set({ tool, selected: defaultSelection(tool) }),
    select: (index) => set({ selected: index ?? defaultSelection(get().tool) }),
    commit: (next) => set((editor) => ({ markup: next, past: [...editor.past, editor.markup] })),

    take(found) {
      const { markup, tool, commit, select } = get();
      const index = tool === 'split' ? markup.split.length : 0;
      const frame = newFrame(found.region, roleToTake(markup, found));
      commit(
        tool === 'split'
          ? withFrame(markup, index, frame)
          : withArea(markup, tool, index, found.region),
      );
      select(index);
    },

    removeSelected() {
      const { markup: current, tool, selected, commit, select } = get();
      commit({ ...current, [tool]: current[tool].filter((_, index) => index !== selected) });
      select(null);
    },

    undo() {
      const { past, tool } = get();
      const previous = past.at(-1);
      if (previous)
        set({ markup: previous, past: past.slice(0, -1), selected: defaultSelection(tool) });
    },

    startDrag(start, photoOnScreen) {
      const areaDrag = dragFrom(start, selectedArea(get()), photoOnScreen);
      drag = { ...areaDrag, start, photoOnScreen, before: get().markup, area: null };
    },

    moveDrag(point) {
      if (!drag) return;
      if (!drag.area && distanceOnScreen(drag.start, point, drag.photoOnScreen) < TAP_SLOP) return;
      const { tool } = get();
      const selected = drag.isNew ? defaultSelection(tool) : get().selected;
      drag.area = drag.areaAt(point);
      set({
        selected,
        markup: withArea(drag.before, tool, selected ?? drag.before[tool].length, drag.area),
      });
    },

    endDrag() {
      if (!drag) return;
      const { start, before, area, photoOnScreen } = drag;
      const { tool, past } = get();
      drag = null;

      if (!area) {
        tap(get(), start);
        return;
      }
      const shortSide = Math.min(
        area.width * photoOnScreen.width,
        area.height * photoOnScreen.height,
      );
      set(shortSide < MIN_SIDE[tool] ? { markup: before } : { past: [...past, before] });
    },

    cancelDrag() {
      if (drag) set({ markup: drag.before });
      drag = null;
    },
  }));
}
