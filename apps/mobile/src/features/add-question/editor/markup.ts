import type { PageEdit, PageFrame } from '@/application/draft/edit-page';
import { WHOLE_PHOTO, type Region } from '@/shared/core/canvas/geometry';
import { isWholePhoto, turnedRegion } from '@/shared/core/canvas/regions';

export const TOOLS = ['crop', 'split', 'cover'] as const;
export type Tool = (typeof TOOLS)[number];

/** The areas that each tool has marked on the turned page. There is always exactly one crop. */
export interface Markup {
  quarterTurns: number;
  crop: PageFrame[];
  split: PageFrame[];
  cover: Region[];
}

/** A page's only frame is its crop. Split shows it too, so that a second frame does not replace it. */
export function markupOf({ quarterTurns, frames, covers }: PageEdit): Markup {
  const isSplit = frames.length > 1;
  return {
    quarterTurns,
    crop: isSplit ? [WHOLE_PHOTO] : frames,
    split: frames.filter((frame) => isSplit || !isWholePhoto(frame)),
    cover: covers,
  };
}

/**
 * The frames that become questions. A split takes the place of the crop, and its first frame takes
 * over the crop's question unless that has a frame in the split.
 */
export function framesOf({ crop, split }: Markup): PageFrame[] {
  const [first, ...rest] = split;
  if (!first) return crop;
  return [{ ...crop[0], ...first }, ...rest];
}

export function editOf(markup: Markup): PageEdit {
  return { quarterTurns: markup.quarterTurns, frames: framesOf(markup), covers: markup.cover };
}

export function cleared({ crop }: Markup): Markup {
  return { quarterTurns: 0, crop: [{ ...crop[0], ...WHOLE_PHOTO }], split: [], cover: [] };
}

function turnedFrame(frame: PageFrame): PageFrame {
  return { ...frame, ...turnedRegion(frame) };
}

export function turned({ quarterTurns, crop, split, cover }: Markup): Markup {
  return {
    quarterTurns: (quarterTurns + 1) % 4,
    crop: crop.map(turnedFrame),
    split: split.map(turnedFrame),
    cover: cover.map(turnedRegion),
  };
}

/**
 * Sets a tool's area at `index`, which may be one past its last. A frame keeps its question. A new
 * crop drops the split's new frames.
 */
export function withArea(markup: Markup, tool: Tool, index: number, area: Region): Markup {
  if (tool === 'crop') {
    const crop = [{ ...markup.crop[0], ...area }];
    const isShownInSplit = markup.split.some(({ questionId }) => questionId !== undefined);
    return { ...markup, crop, split: isShownInSplit ? crop : [] };
  }
  return {
    ...markup,
    [tool]: markup[tool].toSpliced(index, 1, { ...markup[tool][index], ...area }),
  };
}
