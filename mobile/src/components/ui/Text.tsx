import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { color, typography } from '@/constants/theme';

interface TextProps extends NativeTextProps {
  look?: keyof typeof typography;
  tone?: keyof typeof color;
  /** Makes it a heading for screen readers. */
  level?: 1 | 2 | 3;
  centered?: boolean;
}

const looks = StyleSheet.create(typography);

export function Text({
  look = 'body',
  tone,
  level,
  centered,
  style,
  ...props
}: TextProps): ReactElement {
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      style={[
        styles.fitted,
        looks[look],
        tone && { color: color[tone] },
        centered && styles.centered,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // In a browser's row, a long word would otherwise run off the screen.
  fitted: { minWidth: 0, maxWidth: '100%' },
  centered: { textAlign: 'center' },
});
