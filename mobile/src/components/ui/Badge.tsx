import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { color, radius } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { moods, type Mood } from './moods';
import { Row } from './Stack';
import { Text } from './Text';

export function Badge({
  label,
  mood = 'info',
  icon,
}: {
  label: string;
  mood?: Mood;
  icon?: IconName;
}): ReactElement {
  const { ground, tone } = moods[mood];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: color[ground] }]}>
      {icon && <Icon name={icon} size={13} tone={tone} />}
      <Text look="caption" tone={tone} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 1 },
  badge: { maxWidth: '100%', paddingHorizontal: 10, paddingVertical: 3, borderRadius: radius.pill },
});
