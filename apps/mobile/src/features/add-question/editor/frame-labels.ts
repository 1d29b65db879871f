import type { Region } from '@/shared/core/canvas/geometry';
import type { FrameGroup, PlacedFrame } from '@/shared/core/draft/frame-groups';

/** Frames are matched by their regions, which an edit passes on as the same objects. */
function isAt(region: Region): (placed: PlacedFrame) => boolean {
  return ({ frame }) => frame.region === region;
}

/** A question's number, "3+" for the rest of question 3, and "¶" for a shared passage. */
export function labelOfFrame(groups: FrameGroup[], region: Region): string {
  const index = groups.findIndex(({ parts }) => parts.some(isAt(region)));
  const group = groups[index];
  if (!group) return '';

  const stepsFromLead = group.parts.findIndex(isAt(region)) - group.parts.indexOf(group.lead);
  if (stepsFromLead < 0) return '¶';
  if (stepsFromLead > 0) return `${index + 1}+`;
  return hasPassageOnTop(group) ? `¶${index + 1}` : String(index + 1);
}

function hasPassageOnTop({ lead, parts }: FrameGroup): boolean {
  return parts[0] !== lead;
}

export interface FrameOptions {
  canContinue: boolean;
  /** A passage comes before it, on its own page or the last page that has a frame. */
  canHavePassage: boolean;
  hasPassage: boolean;
}

export function optionsOfFrame(
  groups: FrameGroup[],
  { pageId, frame }: PlacedFrame,
  isOnWholePage: boolean,
): FrameOptions {
  const frames = groups
    .flatMap(({ parts }) => parts)
    .filter((placed) => isOnWholePage || placed.pageId === pageId);
  const earlier = frames.slice(0, frames.findIndex(isAt(frame.region)));
  const nearPageIds = [pageId, earlier.findLast((placed) => placed.pageId !== pageId)?.pageId];
  const passage = earlier.findLast((placed) => placed.frame.role === 'passage');
  const hasPassage = groups.some(
    (group) => isAt(frame.region)(group.lead) && hasPassageOnTop(group),
  );

  return {
    canContinue: earlier.length > 0 || frame.role === 'continuation',
    canHavePassage:
      hasPassage ||
      (frame.role === 'question' && passage !== undefined && nearPageIds.includes(passage.pageId)),
    hasPassage,
  };
}
