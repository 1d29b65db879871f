import type { PageView } from '@/application/draft/scan-photos';
import { WHOLE_PHOTO, type Point, type Region } from '@/shared/core/canvas/geometry';
import { contains, isWholePhoto } from '@/shared/core/canvas/regions';
import { inReadingOrder } from '@/shared/core/draft/reading-order';
import {
  newFrame,
  type DraftPage,
  type DraftPicture,
  type PageEdit,
  type PageFrame,
} from '@/shared/core/draft/records';
import { moversBetween } from '@/shared/core/draft/rescan';
import type { FoundFrame } from '@/shared/core/scan/page-scan';

export const TOOLS = ['crop', 'split', 'cover'] as const;
export type Tool = (typeof TOOLS)[number];

/** The page as the editor shows it. */
export interface ShownPage extends Pick<PageEdit, 'quarterTurns' | 'scan'> {
  preview: DraftPicture;
}

/** The areas that each tool has marked on the page. A whole page has no crop, and any other has one. */
export interface Markup {
  page: ShownPage;
  crop: PageFrame[];
  split: PageFrame[];
  cover: Region[];
}

/** Whether the page is one question, so that a crop can stand for its frames. */
export function isOneFrame({ frames }: PageEdit, role: DraftPage['role']): boolean {
  return (
    role !== 'wholePage' &&
    frames.length === 1 &&
    frames.every((frame) => frame.role === 'question')
  );
}

/** A page's only frame is its crop. Split shows it too, so that a second frame does not replace it. */
export function markupOf(edit: PageEdit & ShownPage, role: DraftPage['role']): Markup {
  const { quarterTurns, scan, preview, frames, covers } = edit;
  const markup = { page: { quarterTurns, scan, preview }, cover: covers };
  if (isOneFrame(edit, role))
    return { ...markup, crop: frames, split: frames.filter(({ region }) => !isWholePhoto(region)) };
  return { ...markup, crop: role === 'wholePage' ? [] : [newFrame(WHOLE_PHOTO)], split: frames };
}

/**
 * A split takes the place of the crop, and its first question takes over the crop's question unless
 * that has a frame in the split.
 */
function framesOf({ crop, split }: Markup): PageFrame[] {
  if (split.length === 0) return crop;
  const questionId = crop[0]?.questionId ?? null;
  if (questionId === null || split.some((frame) => frame.questionId === questionId)) return split;
  const heir = split.find(({ role }) => role === 'question');
  return split.map((frame) => (frame === heir ? { ...frame, questionId } : frame));
}

export function editOf(markup: Markup): PageEdit {
  return { ...markup.page, frames: inReadingOrder(framesOf(markup)), covers: markup.cover };
}

export function areasOf(markup: Markup, tool: Tool): Region[] {
  return tool === 'cover' ? markup.cover : markup[tool].map(({ region }) => region);
}

/** The frames that the scanner found and the tool has not taken. */
export function untakenFrames(markup: Markup, tool: Tool): FoundFrame[] {
  if (tool === 'cover') return [];
  const taken = areasOf(markup, tool).filter((area) => !isWholePhoto(area));
  return (markup.page.scan?.frames ?? []).filter(
    ({ region }) =>
      !taken.some((area) => contains(area, centreOf(region)) || contains(region, centreOf(area))),
  );
}

export function isWholePage({ crop }: Markup): boolean {
  return crop.length === 0;
}

/** A continuation whose beginning has not been taken would join some other question. */
export function roleToTake(markup: Markup, found: FoundFrame): PageFrame['role'] {
  if (found.role !== 'continuation') return found.role;
  const all = markup.page.scan?.frames ?? [];
  const beginning = all[all.indexOf(found) - 1];
  const canJoin = beginning
    ? !untakenFrames(markup, 'split').includes(beginning)
    : isWholePage(markup);
  return canJoin ? 'continuation' : 'question';
}

function centreOf({ x, y, width, height }: Region): Point {
  return { x: x + width / 2, y: y + height / 2 };
}

export function cleared({ crop }: Markup, page: ShownPage): Markup {
  return {
    page,
    crop: crop.map((frame) => ({ ...frame, region: WHOLE_PHOTO })),
    split: [],
    cover: [],
  };
}

/** The same areas on the page after a quarter turn, which is straightened anew. */
export function turned({ page: before, crop, split, cover }: Markup, page: PageView): Markup {
  const { moveRegion, moveFrame } = moversBetween(before.scan, page.scan);
  return {
    page,
    crop: crop.map(moveFrame),
    split: split.map(moveFrame),
    cover: cover.map(moveRegion),
  };
}

/**
 * Sets a tool's area at `index`, which may be one past its last. A frame keeps its question. A new
 * crop drops the split's new frames.
 */
export function withArea(markup: Markup, tool: Tool, index: number, region: Region): Markup {
  if (tool === 'cover') return { ...markup, cover: markup.cover.toSpliced(index, 1, region) };
  if (tool === 'split')
    return withFrame(markup, index, { ...newFrame(region), ...markup.split[index], region });

  const crop = markup.crop.map((frame) => ({ ...frame, region }));
  const isShownInSplit = markup.split.some(({ questionId }) => questionId !== null);
  return { ...markup, crop, split: isShownInSplit ? crop : [] };
}

export function withFrame(markup: Markup, index: number, frame: PageFrame): Markup {
  return { ...markup, split: markup.split.toSpliced(index, 1, frame) };
}
