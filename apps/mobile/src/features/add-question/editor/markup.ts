import type { Region } from '@/shared/core/canvas/geometry';
import { turnedRegion } from '@/shared/core/canvas/regions';
import type { PhotoEdit } from '../draft/draft';

export const TOOLS = ['crop', 'split', 'cover'] as const;
export type Tool = (typeof TOOLS)[number];

/** The areas that each tool has marked on the turned page. There is always exactly one crop. */
export interface Markup extends Record<Tool, Region[]> {
  quarterTurns: number;
}

export function markupOf({ quarterTurns, frame, covers }: PhotoEdit): Markup {
  return { quarterTurns, crop: [frame], split: [], cover: covers };
}

/** The frames that become questions. A split takes the place of the crop. */
export function framesOf({ crop, split }: Markup): Region[] {
  return split.length > 0 ? split : crop;
}

export function editsOf(markup: Markup): PhotoEdit[] {
  return framesOf(markup).map((frame) => ({
    quarterTurns: markup.quarterTurns,
    frame,
    covers: markup.cover,
  }));
}

export function turned({ quarterTurns, crop, split, cover }: Markup): Markup {
  return {
    quarterTurns: (quarterTurns + 1) % 4,
    crop: crop.map(turnedRegion),
    split: split.map(turnedRegion),
    cover: cover.map(turnedRegion),
  };
}

/** Sets a tool's area at `index`, which may be one past its last. A new crop ends a split. */
export function withArea(markup: Markup, tool: Tool, index: number, area: Region): Markup {
  if (tool === 'crop') return { ...markup, crop: [area], split: [] };
  return { ...markup, [tool]: markup[tool].toSpliced(index, 1, area) };
}
