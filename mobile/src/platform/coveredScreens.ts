import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ViewStyle } from 'react-native';

interface CoveredScreens {
  presentation: NativeStackNavigationOptions['presentation'];
  /** For a screen while another is in front of it. */
  style?: ViewStyle;
}

export const coveredScreens: CoveredScreens = { presentation: 'card' };
