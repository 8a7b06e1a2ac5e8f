import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { color, typography } from '@/constants/theme';

interface WordsProps extends TextProps {
  look?: keyof typeof typography;
  tone?: keyof typeof color;
  /** Makes it a heading for screen readers. */
  level?: 1 | 2 | 3;
  centered?: boolean;
}

const looks = StyleSheet.create(typography);

export function Words({
  look = 'body',
  tone,
  level,
  centered,
  style,
  ...props
}: WordsProps): ReactElement {
  return (
    <Text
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
