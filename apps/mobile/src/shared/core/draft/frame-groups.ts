import type { DraftPage, PageFrame } from './records';

export interface PlacedFrame {
  pageId: number;
  frame: PageFrame;
}

/** The frames that make one question's photo. */
export interface FrameGroup {
  /** Where the question itself begins. */
  lead: PlacedFrame;
  /** Any passage, then the lead, then its continuations. */
  parts: PlacedFrame[];
}

/** Only whole pages run on into each other. Any other photo stands alone. */
export function groupPages(pages: Pick<DraftPage, 'id' | 'role' | 'frames'>[]): FrameGroup[] {
  const runs: PlacedFrame[][] = [];
  for (const [index, { id, role, frames }] of pages.entries()) {
    if (role !== 'wholePage' || pages[index - 1]?.role !== 'wholePage') runs.push([]);
    runs.at(-1)?.push(...frames.map((frame) => ({ pageId: id, frame })));
  }
  return runs.flatMap(groupFrames);
}

/**
 * Sorts frames, given in reading order, into questions. No frame is dropped: a passage that no
 * question has, or a continuation with nothing before it, is a question of its own.
 */
export function groupFrames(frames: PlacedFrame[]): FrameGroup[] {
  const groups: FrameGroup[] = [];
  const sharedPassages = new Set<FrameGroup>();
  let passage: FrameGroup | null = null;

  for (const group of joinContinuations(frames)) {
    if (group.lead.frame.role === 'passage') {
      passage = group;
      groups.push(group);
    } else if (passage && wantsPassage(group.lead, passage)) {
      sharedPassages.add(passage);
      groups.push({ lead: group.lead, parts: [...passage.parts, ...group.parts] });
    } else {
      groups.push(group);
    }
  }
  return groups.filter((group) => !sharedPassages.has(group));
}

function joinContinuations(frames: PlacedFrame[]): FrameGroup[] {
  const groups: FrameGroup[] = [];
  for (const placed of frames) {
    const previous = groups.at(-1);
    if (previous && placed.frame.role === 'continuation') previous.parts.push(placed);
    else groups.push({ lead: placed, parts: [placed] });
  }
  return groups;
}

function wantsPassage({ pageId, frame }: PlacedFrame, passage: FrameGroup): boolean {
  return frame.hasPassage ?? passage.parts.some((part) => part.pageId === pageId);
}
