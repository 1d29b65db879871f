import { corners } from '@ramak/tokens';
import type { ViewStyle } from 'react-native';

/** A round view with its content in the middle. */
export function circleOf(size: number): ViewStyle {
  return {
    width: size,
    height: size,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corners.round,
  };
}
