import type { ReactElement } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { color, faintShadow, radius, space } from '@/constants/theme';
import { Column } from './Stack';
import { Text } from './Text';

export function Card({
  title,
  children,
  style,
  ...props
}: ViewProps & { title?: string }): ReactElement {
  return (
    <Column gap="md" style={[styles.card, style]} {...props}>
      {title !== undefined && (
        <Text look="title" level={2}>
          {title}
        </Text>
      )}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: space.lg,
    borderRadius: radius.card,
    backgroundColor: color.card,
    boxShadow: faintShadow,
  },
});
