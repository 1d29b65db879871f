/** What a student does with the mounted app. Each step waits for its effects. */
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { AppState } from 'react-native';

const CONTROL_ROLES = /^(button|checkbox|radio|switch|tab)$/;
const SETTLE_STEPS = 7;
const STEP_MS = 100;

let taps = 0;

/** Lets reads, writes and short animations finish. React renders only between the steps. */
export async function settle() {
  for (let step = 0; step < SETTLE_STEPS; step += 1) {
    await act(() => jest.advanceTimersByTimeAsync(STEP_MS));
  }
}

export async function wait(milliseconds) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
  await settle();
}

/** The open sheet or dialog if there is one, since nothing behind it can be reached. */
export function front() {
  const modal = screen.queryAllByTestId('modal').at(-1);
  return modal ? within(modal) : screen;
}

export function controls(name) {
  return front()
    .queryAllByLabelText(name)
    .filter(({ props }) => CONTROL_ROLES.test(props.role));
}

export function controlNames(name) {
  return controls(name).map(({ props }) => props.accessibilityLabel);
}

export function control(name, index = 0) {
  // The slower search runs only to fail with a list of what is on screen.
  return controls(name)[index] ?? front().getAllByRole(CONTROL_ROLES, { name })[index];
}

export async function tap(name, index = 0) {
  taps += 1;
  fireEvent.press(control(name, index));
  await settle();
}

/** Taps every control of this name, once each. */
export async function tapEach(name) {
  for (const target of controls(name)) {
    taps += 1;
    fireEvent.press(target);
  }
  await settle();
}

export async function doubleTap(name) {
  const target = control(name);
  act(() => {
    fireEvent.press(target);
    fireEvent.press(target);
  });
  await settle();
}

export async function type(label, text, index = 0) {
  const fields = front()
    .getAllByLabelText(label)
    .filter((element) => element.type === 'TextInput');
  fireEvent.changeText(fields[index], text);
  await settle();
}

export async function countTaps(journey) {
  const before = taps;
  await journey();
  return taps - before;
}

export async function returnToApp() {
  act(() => AppState.listeners.forEach((listener) => listener('active')));
  await settle();
}
