import { render, screen } from '@testing-library/react-native';
import { DoubleTapGuard } from './double-tap-guard';

jest.mock('expo-router', () => ({ useFocusEffect: jest.fn() }));

test('the guard always has a native view, so that a sheet inside it stays open', () => {
  render(<DoubleTapGuard testID="guard" />);

  expect(screen.getByTestId('guard')).toHaveProp('collapsable', false);
});
