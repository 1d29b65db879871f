import { penColors, type PenColor } from '@ramak/tokens';
import { createStore, type StoreApi } from 'zustand';
import type { Point } from '@/shared/core/canvas/geometry';
import {
  extendStroke,
  finishStroke,
  startStroke,
  strokesErased,
  type LiveStroke,
  type Stroke,
} from '@/shared/core/canvas/ink';
import { createGroupIds } from './stroke-groups';

const UNDO_STEPS = 50;

/** The sizes of both tools at the present zoom, in photo pixels. */
export interface ToolSizes {
  penWidth: number;
  eraserRadius: number;
}

export interface InkState {
  tool: 'pen' | 'eraser' | 'hand';
  color: PenColor;
  showsColors: boolean;
  /** `null` until a stylus has been seen. */
  isStylusOnly: boolean | null;
  /** When a button was last pressed, in milliseconds. */
  pressedAt: number;

  strokes: Stroke[];
  /** The stroke being drawn. A touch point changes nothing else, so nothing else renders. */
  liveStroke: LiveStroke | null;
  past: Stroke[][];
  future: Stroke[][];

  /** Picking the pen again opens its colours. */
  pickTool: (tool: InkState['tool']) => void;
  pickColor: (color: PenColor) => void;
  setStylusOnly: (isStylusOnly: boolean) => void;
  notePress: () => void;
  startDrag: (point: Point, toolSizes: ToolSizes) => void;
  moveDrag: (point: Point) => void;
  endDrag: () => void;
  cancelDrag: () => void;
  undo: () => void;
  redo: () => void;
  clear: () => void;
  /** Switches to another question's strokes, and puts the eraser away. */
  openPage: (strokes: Stroke[]) => void;
}

export type InkStore = StoreApi<InkState>;

type Drag =
  | { tool: 'pen'; stroke: LiveStroke }
  | { tool: 'eraser'; tip: Point; radius: number; before: Stroke[] };

const BLANK_PAGE = { strokes: [], liveStroke: null, past: [], future: [], showsColors: false };

export function createInkStore(): InkStore {
  let drag: Drag | null = null;
  let strokesDrawn = 0;
  const groupIdFor = createGroupIds();

  return createStore<InkState>((set, get) => {
    function addUndoStep(before: Stroke[], strokes: Stroke[]): void {
      if (strokes === before) return;
      const past = [...get().past, before].slice(-UNDO_STEPS);
      set({ strokes, liveStroke: null, past, future: [] });
    }

    function erase(from: Point, to: Point, radius: number): void {
      const { strokes } = get();
      const erased = strokesErased(strokes, { from, to, radius });
      if (erased.length > 0) set({ strokes: strokes.filter((stroke) => !erased.includes(stroke)) });
    }

    return {
      tool: 'pen',
      color: 'blue',
      isStylusOnly: null,
      pressedAt: 0,

      ...BLANK_PAGE,

      pickTool(tool) {
        const isPenReselected = tool === 'pen' && get().tool === 'pen';
        set({ tool, showsColors: isPenReselected && !get().showsColors });
      },

      pickColor: (color) => set({ color, showsColors: false }),
      setStylusOnly: (isStylusOnly) => set({ isStylusOnly }),
      notePress: () => set({ pressedAt: Date.now() }),

      startDrag(point, { penWidth, eraserRadius }) {
        const { tool, color, strokes } = get();
        if (tool === 'pen') {
          drag = { tool, stroke: startStroke({ color: penColors[color], width: penWidth }, point) };
          set({ liveStroke: { ...drag.stroke }, showsColors: false });
        } else if (tool === 'eraser') {
          drag = { tool, tip: point, radius: eraserRadius, before: strokes };
          erase(point, point, eraserRadius);
        }
      },

      moveDrag(point) {
        if (drag?.tool === 'pen') {
          extendStroke(drag.stroke, point);
          set({ liveStroke: { ...drag.stroke } });
        } else if (drag) {
          erase(drag.tip, point, drag.radius);
          drag.tip = point;
        }
      },

      endDrag() {
        const { strokes } = get();
        if (drag?.tool === 'pen') {
          strokesDrawn += 1;
          const stroke = finishStroke(drag.stroke, strokesDrawn, groupIdFor(drag.stroke));
          addUndoStep(strokes, [...strokes, stroke]);
        } else if (drag) {
          addUndoStep(drag.before, strokes);
        }
        drag = null;
      },

      cancelDrag() {
        set(drag?.tool === 'eraser' ? { strokes: drag.before } : { liveStroke: null });
        drag = null;
      },

      undo() {
        const { strokes, past, future } = get();
        const previous = past.at(-1);
        if (previous)
          set({ strokes: previous, past: past.slice(0, -1), future: [...future, strokes] });
      },

      redo() {
        const { strokes, past, future } = get();
        const next = future.at(-1);
        if (next) set({ strokes: next, past: [...past, strokes], future: future.slice(0, -1) });
      },

      clear() {
        const { strokes } = get();
        if (strokes.length > 0) addUndoStep(strokes, []);
      },

      openPage(strokes) {
        drag = null;
        set(({ tool }) => ({ ...BLANK_PAGE, strokes, tool: tool === 'eraser' ? 'pen' : tool }));
      },
    };
  });
}
