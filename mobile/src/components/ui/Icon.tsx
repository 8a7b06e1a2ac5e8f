import type { ReactElement } from 'react';
import { color } from '@/constants/theme';
import { Glyph } from '@/platform/Glyph';

export type IconName = keyof typeof Glyph.glyphMap;

/** Decoration: whatever holds an icon says its meaning in words. */
export function Icon({
  name,
  size = 20,
  tone = 'teal',
}: {
  name: IconName;
  size?: number;
  tone?: keyof typeof color;
}): ReactElement {
  return <Glyph name={name} size={size} color={color[tone]} aria-hidden />;
}
