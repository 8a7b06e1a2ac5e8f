import type { TextStyle } from 'react-native';
import { fontFamily, textUnits } from '@/platform/typeface';

export const color = {
  teal: '#006e94',
  deepTeal: '#005480',
  paleTeal: '#daf3fe',
  ground: '#edf7fb',
  card: '#ffffff',
  divider: '#d9e3e7',
  outline: '#78909b',
  ink: '#0f222a',
  prose: '#233036',
  quiet: '#4f6b77',
  amber: '#eeb154',
  paleAmber: '#fff3dd',
  onAmber: '#5c3d0a',
  danger: '#b3382c',
  paleDanger: '#fdeeec',
  success: '#2f7041',
  paleSuccess: '#e7f4ea',
  shade: 'rgba(15, 34, 42, 0.5)',
} as const;

export const avatarColors = ['#006e94', '#005480', '#26788a', '#3d7a4c', '#b5502c'] as const;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { input: 10, photo: 14, card: 18, pill: 999 } as const;
export const faintShadow = '0 1px 4px rgba(15, 34, 42, 0.06)';

/** The least that a thumb can hit. */
export const TOUCH_TARGET = 44;
export const SIDE_BAR_WIDTH = 260;
/** Window widths from which a list stands beside its detail, and the side bar replaces the tabs. */
export const breakpoint = { twoPanes: 720, sideBar: 1024 } as const;

function face(
  size: number,
  lineHeight: number,
  fontWeight: TextStyle['fontWeight'],
  ink: string,
): TextStyle {
  return {
    fontFamily,
    fontWeight,
    fontSize: textUnits(size),
    lineHeight: textUnits(lineHeight),
    color: ink,
  };
}

export const typography = {
  pageTitle: face(27, 36, '900', color.teal),
  heading: face(23, 30, '900', color.ink),
  title: face(17, 23, '700', color.ink),
  body: face(16, 23, '400', color.prose),
  label: face(15, 21, '700', color.ink),
  caption: face(13, 18, '600', color.quiet),
} as const;
