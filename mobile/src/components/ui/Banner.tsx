import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { color, radius, space } from '@/constants/theme';
import { Icon } from './Icon';
import { moods, type Mood } from './moods';
import { Column, Row } from './Stack';
import { Text } from './Text';

/** A message within a page. Its children are the buttons for the next step. */
export function Banner({
  message,
  mood = 'info',
  children,
}: {
  message: string;
  mood?: Mood;
  children?: ReactNode;
}): ReactElement {
  const { ground, tone, icon } = moods[mood];
  return (
    <Row
      gap="md"
      role={mood === 'danger' ? 'alert' : 'status'}
      accessibilityLiveRegion="polite"
      style={[styles.banner, { backgroundColor: color[ground] }]}
    >
      <Icon name={icon} tone={tone} />
      <Column grow gap="sm">
        <Text tone={tone}>{message}</Text>
        {children ? <Row wrap>{children}</Row> : null}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { alignItems: 'flex-start', padding: space.md, borderRadius: radius.photo },
});
