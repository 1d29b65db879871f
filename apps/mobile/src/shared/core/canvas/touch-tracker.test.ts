import { createTouchTracker } from './touch-tracker';

const PALM = { id: 0, x: 300, y: 400 };
const THUMB = { id: 1, x: 100, y: 100 };
const FINGER = { id: 2, x: 200, y: 100 };

function aTracker(options = {}) {
  const listener = {
    onDragMove: jest.fn(),
    onPinch: jest.fn(),
    onPinchEnd: jest.fn(),
    onDoubleTap: jest.fn(),
    ...options,
  };
  return { ...listener, tracker: createTouchTracker(listener) };
}

beforeEach(() => jest.useFakeTimers());

describe('beside a resting palm, when only the stylus draws', () => {
  function withRestingPalm() {
    const { tracker, onPinch } = aTracker({ isStylusOnly: true });
    tracker.down(PALM, false);
    jest.advanceTimersByTime(200);
    return { tracker, onPinch };
  }

  test('one more touch starts no pinch', () => {
    const { tracker, onPinch } = withRestingPalm();

    tracker.down(THUMB, false);
    tracker.move([{ ...THUMB, x: 90 }]);

    expect(onPinch).not.toHaveBeenCalled();
  });

  test('two fingers that land together pinch', () => {
    const { tracker, onPinch } = withRestingPalm();

    tracker.down(THUMB, false);
    tracker.down(FINGER, false);
    tracker.move([{ ...THUMB, x: 90 }]);

    expect(onPinch).toHaveBeenCalledWith([THUMB, FINGER], [{ ...THUMB, x: 90 }, FINGER]);
  });
});

test.each([
  ['a finger lifts', (tracker) => tracker.up(THUMB)],
  ['a finger is cancelled', (tracker) => tracker.cancel(THUMB)],
  ['the gesture ends', (tracker) => tracker.reset()],
  ['a stylus lands', (tracker) => tracker.down({ id: 3, x: 0, y: 0 }, true)],
])('a pinch ends when %s', (_, end) => {
  const { tracker, onPinchEnd } = aTracker();
  tracker.down(THUMB, false);
  tracker.down(FINGER, false);

  end(tracker);

  expect(onPinchEnd).toHaveBeenCalledTimes(1);
});

test.each([
  ['half a second apart', 500, THUMB],
  ['far from each other', 100, FINGER],
])('two taps %s are no double tap', (_, pauseMs, second) => {
  const { tracker, onDoubleTap } = aTracker();
  tracker.down(THUMB, false);
  tracker.up(THUMB);
  jest.advanceTimersByTime(pauseMs);

  tracker.down(second, false);
  tracker.up(second);

  expect(onDoubleTap).not.toHaveBeenCalled();
});
