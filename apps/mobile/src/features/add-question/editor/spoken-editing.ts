/** What a screen reader offers in place of dragging. */
import type { ViewProps } from 'react-native';
import { clamp, regionOn, type Point, type Region } from '@/shared/core/canvas/geometry';
import { movedRegion } from '@/shared/core/canvas/regions';
import type { Translate } from '@/shared/i18n/translate';
import { selectedArea, type Editor } from './editor-store';
import { untakenFrames, withArea } from './markup';

const STEP = 0.05;
const NEW_AREA: Region = { x: 0.25, y: 0.25, width: 0.5, height: 0.25 };

const ACTIONS = [
  'add',
  'next',
  'left',
  'right',
  'up',
  'down',
  'wider',
  'narrower',
  'taller',
  'shorter',
] as const;
type SpokenAction = (typeof ACTIONS)[number];

function resized(area: Region, by: Point): Region {
  return {
    ...area,
    width: clamp(area.width + by.x, STEP, 1 - area.x),
    height: clamp(area.height + by.y, STEP, 1 - area.y),
  };
}

const nudges: Record<Exclude<SpokenAction, 'add' | 'next'>, (area: Region) => Region> = {
  left: (area) => movedRegion(area, { x: -STEP, y: 0 }),
  right: (area) => movedRegion(area, { x: STEP, y: 0 }),
  up: (area) => movedRegion(area, { x: 0, y: -STEP }),
  down: (area) => movedRegion(area, { x: 0, y: STEP }),
  wider: (area) => resized(area, { x: STEP, y: 0 }),
  narrower: (area) => resized(area, { x: -STEP, y: 0 }),
  taller: (area) => resized(area, { x: 0, y: STEP }),
  shorter: (area) => resized(area, { x: 0, y: -STEP }),
};

function perform(action: SpokenAction, editor: Editor): void {
  const { markup, tool, selected, commit, select } = editor;
  const count = markup[tool].length;
  const area = selectedArea(editor);

  if (action === 'add') {
    const added = withArea(markup, tool, count, NEW_AREA);
    commit(added);
    select(added[tool].length - 1);
  } else if (action === 'next') {
    if (count > 0) select(selected === null ? 0 : (selected + 1) % count);
  } else if (area && selected !== null) {
    commit(withArea(markup, tool, selected, nudges[action](area)));
  }
}

function describe(editor: Editor, t: Translate): string {
  const area = selectedArea(editor);
  if (!area || editor.selected === null)
    return t('editor.canvas', { count: editor.markup[editor.tool].length });

  const { x, y, width, height } = regionOn({ width: 100, height: 100 }, area);
  return t('editor.area', {
    number: editor.selected + 1,
    x: Math.round(x),
    y: Math.round(y),
    width: Math.round(width),
    height: Math.round(height),
  });
}

export function spokenEditing(editor: Editor, t: Translate): Omit<ViewProps, 'children'> {
  const found = untakenFrames(editor.markup, editor.tool).map((frame, index) => {
    const { x, y } = regionOn({ width: 100, height: 100 }, frame.region);
    return {
      frame,
      name: `take ${index}`,
      label: t('editor.take', { x: Math.round(x), y: Math.round(y) }),
    };
  });

  return {
    accessible: true,
    'aria-label': describe(editor, t),
    accessibilityActions: [
      ...found.map(({ name, label }) => ({ name, label })),
      ...ACTIONS.map((name) => ({ name, label: t(`editor.${name}`) })),
    ],
    onAccessibilityAction({ nativeEvent }) {
      const action = ACTIONS.find((name) => name === nativeEvent.actionName);
      const taken = found.find(({ name }) => name === nativeEvent.actionName);
      if (action) perform(action, editor);
      if (taken) editor.take(taken.frame);
    },
  };
}
