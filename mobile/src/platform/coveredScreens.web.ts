import type { ViewStyle } from 'react-native';

/**
 * Under a card, a screen is taken out of the layout: its list measures every row as nothing, draws them
 * all and loses its place. Other tabs stay within the Tab key's reach. Both are made invisible instead.
 */
export const coveredScreens = {
  presentation: 'transparentModal',
  style: { visibility: 'hidden' } as ViewStyle,
};
