import { useWindowDimensions } from 'react-native';
import { breakpoint } from '@/constants/theme';

export function useLayout(): { hasTwoPanes: boolean; hasSideBar: boolean } {
  const { width } = useWindowDimensions();
  return { hasTwoPanes: width >= breakpoint.twoPanes, hasSideBar: width >= breakpoint.sideBar };
}
