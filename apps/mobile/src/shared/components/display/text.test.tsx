import { render, screen } from '@testing-library/react-native';
import { PixelRatio, Platform } from 'react-native';
import { LanguageContext } from '@/shared/i18n/use-translation';
import { Text } from './text';

function atDoubleSize(props) {
  jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(2);
  render(
    <LanguageContext value="tr">
      <Text {...props}>Çalışma</Text>
    </LanguageContext>,
  );
  return screen.getByText('Çalışma');
}

test('only iOS is left to scale text by itself', () => {
  expect(atDoubleSize({}).props.allowFontScaling).toBe(Platform.OS === 'ios');
});

test.each([
  ['a heading keeps its proportions', { kind: 'heading' }, [20, 28], 2],
  ['a headline stops at its limit', { kind: 'headline' }, [30, 40], 1.5],
  ['a size from a style grows too', { style: { fontSize: 18, lineHeight: 24 } }, [18, 24], 2],
  ['text that may not scale stays as it is', { allowFontScaling: false }, [16, 24], 1],
])('at 200%% text, %s', (_, props, [fontSize, lineHeight], scaleOnAndroid) => {
  const scale = Platform.select({ android: scaleOnAndroid, ios: 1 });

  expect(atDoubleSize(props)).toHaveStyle({
    fontSize: fontSize * scale,
    lineHeight: lineHeight * scale,
  });
});
