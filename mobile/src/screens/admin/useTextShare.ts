import { useWindowDimensions, type ViewStyle } from 'react-native';
import { textUnits } from '@/platform/typeface';

/**
 * A share of a wrapping row that grows with the text size, so that large text moves to the next line
 * instead of being broken up in a narrow column. `points` is the least width at the usual size.
 */
export function useTextShare(points: number, flexGrow = 1): ViewStyle {
  const { fontScale } = useWindowDimensions();
  return { flexGrow, flexShrink: 1, flexBasis: textUnits(points * fontScale) };
}
