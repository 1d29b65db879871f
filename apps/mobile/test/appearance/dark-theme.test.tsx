import { palettes, paperColors, penColors } from '@ramak/tokens';
import { screen } from '@testing-library/react-native';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet, useColorScheme } from 'react-native';
import { anApp, renderApp } from '../support/app';
import { seedQuestion } from '../support/archive';
import { drag, layOutCanvas } from '../support/canvas';
import { tap } from '../support/student';

async function openInDarkMode(url) {
  useColorScheme.mockReturnValue('dark');
  const app = await anApp();
  await seedQuestion(app, { covers: [{ x: 0, y: 0, width: 0.5, height: 0.5 }] });
  await renderApp(app, url);
}

/** Every colour that is given to the element or to anything inside it, as a prop or in a style. */
function colorsIn(element) {
  const values = element
    // A switch's thumb is light on purpose.
    .findAll(({ props }) => !(props.thumbColor ?? props.thumbTintColor))
    .flatMap(({ props }) => Object.values({ ...props, ...StyleSheet.flatten(props.style) }));
  return values.filter((value) => typeof value === 'string' && /^(#|rgba)/.test(value));
}

function themesIn(element) {
  const colors = colorsIn(element);
  return Object.keys(palettes).filter((theme) =>
    Object.values(palettes[theme]).some((color) => colors.includes(color)),
  );
}

// The paywall is left out: its drawn page is light on purpose.
test.each([
  '/',
  '/archive',
  '/pdfs',
  '/profile',
  '/subjects',
  '/question/1',
  '/review',
  '/review/quiz',
  '/report',
  '/account',
])('%s uses only the dark palette', async (url) => {
  await openInDarkMode(url);

  expect(themesIn(screen.root)).toEqual(['dark']);
});

test('a dialog uses only the dark palette', async () => {
  await openInDarkMode('/question/1');

  await tap('Delete');

  expect(themesIn(screen.getByTestId('modal'))).toEqual(['dark']);
});

test('the status bar has light text', async () => {
  await openInDarkMode('/');

  expect(screen.UNSAFE_getByType(StatusBar).props.style).toBe('light');
});

test('the canvas keeps the colours of paper', async () => {
  await openInDarkMode('/review/quiz');
  await layOutCanvas();

  drag([[100, 100]]);

  expect(new Set(colorsIn(screen.getByLabelText(/Draw with one finger/)))).toEqual(
    new Set([paperColors.photoGround, paperColors.dot, penColors.blue]),
  );
});
