import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Keyboard, Platform, ScrollView, TextInput } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { LanguageContext } from '@/shared/i18n/use-translation';
import { settle } from '@test/support/student';
import { InputBox } from '../controls/text-field';
import { Sheet } from './sheet';
import { createOverlay } from './use-overlay';

jest.useFakeTimers();

const { scrollTo } = ScrollView.prototype;
const { focus } = TextInput.prototype;

function openSheet(field = <TextInput aria-label="Note" />) {
  const overlay = createOverlay();
  render(
    <LanguageContext value="en">
      <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
        <Sheet overlay={overlay} title="Answer and note">
          {field}
        </Sheet>
      </SafeAreaInsetsContext>
    </LanguageContext>,
  );
  act(overlay.open);
}

function focusField({ top, height }) {
  const target = { measureLayout: (_, onMeasured) => onMeasured(0, top, 280, height) };
  fireEvent(screen.getByLabelText('Note'), 'focus', { target });
}

function shrinkContentTo(height) {
  fireEvent(screen.UNSAFE_getByType(ScrollView), 'layout', { nativeEvent: { layout: { height } } });
}

test('opening a sheet puts away the keyboard of the screen behind it', () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');

  openSheet();

  expect(dismiss).toHaveBeenCalledTimes(1);
});

test('only on Android does a field with autoFocus wait for the sheet to appear', async () => {
  openSheet(<InputBox aria-label="Note" autoFocus />);
  const atOnce = screen.getByLabelText('Note').props.autoFocus;

  await settle();

  expect({ atOnce, later: focus.mock.calls.length }).toEqual(
    Platform.select({ ios: { atOnce: true, later: 0 }, android: { atOnce: false, later: 1 } }),
  );
});

test('any other field is left without focus', async () => {
  openSheet(<InputBox aria-label="Note" />);

  await settle();

  expect(focus).not.toHaveBeenCalled();
});

describe('when the keyboard shrinks a sheet', () => {
  beforeEach(() => openSheet());

  test('it scrolls to the end of the focused field', () => {
    focusField({ top: 180, height: 96 });

    shrinkContentTo(150);

    expect(scrollTo).toHaveBeenCalledWith({ y: 126 });
  });

  test('it scrolls to the start of a field that is too tall to fit', () => {
    focusField({ top: 180, height: 400 });

    shrinkContentTo(150);

    expect(scrollTo).toHaveBeenCalledWith({ y: 180 });
  });

  test('it stays still if the field fits', () => {
    focusField({ top: 36, height: 48 });

    shrinkContentTo(150);

    expect(scrollTo).not.toHaveBeenCalled();
  });
});
