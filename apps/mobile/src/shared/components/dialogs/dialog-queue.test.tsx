import { act, fireEvent, screen } from '@testing-library/react-native';
import { router, Stack } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { LanguageContext } from '@/shared/i18n/use-translation';
import { control, doubleTap, settle, tap } from '@test/support/student';
import { Screen } from '../layout/screen';
import { createDialogQueue, DialogQueueContext } from './dialog-queue';
import { useConfirm } from './use-confirm';
import { useProgress } from './use-progress';

const question = (title) => ({ title, message: 'It will be gone.', confirmLabel: 'Delete' });
const WORKING = { icon: 'archive', title: 'Working', message: 'Keep the app open.' };

/** Opens a screen over another, and returns the dialog hooks of the one in front. */
async function renderScreens() {
  const hooks = {};
  const queue = createDialogQueue();

  function FrontScreen() {
    Object.assign(hooks, { confirm: useConfirm(), progress: useProgress() });
    return <Screen />;
  }

  renderRouter(
    { _layout: () => <Stack />, index: () => <Screen />, front: FrontScreen },
    {
      wrapper: ({ children }) => (
        <LanguageContext value="en">
          <DialogQueueContext value={queue}>{children}</DialogQueueContext>
        </LanguageContext>
      ),
    },
  );
  act(() => router.navigate('/front'));
  await settle();
  return hooks;
}

/** Starts a request, and returns a mock that is called with its outcome. */
function start(request) {
  const onEnd = jest.fn();
  act(() => void request().then(onEnd, onEnd));
  return onEnd;
}

describe('a question', () => {
  test.each([
    ['Delete', true],
    ['Cancel', false],
  ])('answered with %s resolves as %s', async (button, expected) => {
    const { confirm } = await renderScreens();
    const onAnswer = start(() => confirm(question('First?')));

    await tap(button);

    expect(onAnswer).toHaveBeenCalledWith(expected);
  });

  test('is drawn by the focused screen alone', async () => {
    const { confirm } = await renderScreens();

    start(() => confirm(question('First?')));

    expect(screen.getAllByText('First?', { includeHiddenElements: true })).toHaveLength(1);
  });

  test('resolves only after its dialog has left the screen', async () => {
    const { confirm } = await renderScreens();
    const onAnswer = start(() => confirm(question('First?')));

    await act(async () => fireEvent.press(control('Delete')));

    expect(onAnswer).not.toHaveBeenCalled();
  });

  test('asked while a confirmed one closes does not take that one’s answer', async () => {
    const { confirm } = await renderScreens();
    start(() => confirm(question('First?')));
    fireEvent.press(control('Delete'));
    const onSecondAnswer = start(() => confirm(question('Second?')));
    await settle();

    await tap('Cancel');

    expect(onSecondAnswer).toHaveBeenCalledWith(false);
  });

  test('that was cancelled stays cancelled after a late tap on Delete', async () => {
    const { confirm } = await renderScreens();
    const onAnswer = start(() => confirm(question('First?')));
    fireEvent.press(control('Cancel'));

    await tap('Delete');

    expect(onAnswer).toHaveBeenCalledWith(false);
  });

  test('that waits is not answered by a double tap on the one before it', async () => {
    const { confirm } = await renderScreens();
    start(() => confirm(question('First?')));
    start(() => confirm(question('Second?')));

    await doubleTap('Delete');

    expect(screen.getByText('Second?')).toBeOnTheScreen();
  });

  test('is cancelled by Android’s Back', async () => {
    const { confirm } = await renderScreens();
    const onAnswer = start(() => confirm(question('First?')));

    fireEvent(screen.getByTestId('modal'), 'requestClose');
    await settle();

    expect(onAnswer).toHaveBeenCalledWith(false);
  });

  test('is cancelled when its screen closes', async () => {
    const { confirm } = await renderScreens();
    const onAnswer = start(() => confirm(question('First?')));

    act(() => router.back());
    await settle();

    expect(onAnswer).toHaveBeenCalledWith(false);
  });
});

describe('work behind a progress dialog', () => {
  async function countTo(total, job) {
    for (let done = 1; done <= total; done += 1) {
      job.report({ done, total });
      await new Promise((resolve) => setTimeout(resolve, 300));
      await job.checkpoint();
    }
    return 'counted';
  }

  test('shows its steps', async () => {
    const { progress } = await renderScreens();

    start(() => progress.run(WORKING, (job) => countTo(9, job)));

    expect(screen.getByRole('progressbar', { name: '1 / 9' })).toBeOnTheScreen();
  });

  test('resolves with its value', async () => {
    const { progress } = await renderScreens();

    const onEnd = start(() => progress.run(WORKING, async () => 'saved'));
    await settle();

    expect(onEnd).toHaveBeenCalledWith('saved');
  });

  test('closes its dialog when it fails', async () => {
    const { progress } = await renderScreens();

    start(() => progress.run(WORKING, () => Promise.reject(new Error('No space'))));
    await settle();

    expect(screen.queryByText('Working')).toBeNull();
  });

  test('resolves as cancelled after Cancel', async () => {
    const { progress } = await renderScreens();
    const onEnd = start(() => progress.runCancellable(WORKING, (job) => countTo(9, job)));

    await tap('Cancel');

    expect(onEnd).toHaveBeenCalledWith('cancelled');
  });
});
