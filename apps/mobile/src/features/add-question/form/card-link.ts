import { sizes, space } from '@ramak/tokens';
import type { ViewStyle } from 'react-native';

/** Lines a plain button's icon up with the left edge of a card's content. */
export const CARD_LINK: ViewStyle = {
  alignSelf: 'flex-start',
  minHeight: sizes.target,
  marginLeft: -space.s12,
};
