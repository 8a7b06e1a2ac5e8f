import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { color, radius, space } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { Pressable, type PressableProps } from './Pressable';
import { Text } from './Text';

interface ChipProps extends Omit<PressableProps, 'children'> {
  label: string;
  isChosen?: boolean;
  icon?: IconName;
  endIcon?: IconName;
}

export function Chip({ label, isChosen, icon, endIcon, style, ...props }: ChipProps): ReactElement {
  const iconTone = isChosen ? 'card' : 'teal';
  return (
    <Pressable style={[styles.chip, isChosen && styles.chosen, style]} {...props}>
      {icon && <Icon name={icon} size={16} tone={iconTone} />}
      <Text look="label" tone={isChosen ? 'card' : 'ink'} style={styles.label}>
        {label}
      </Text>
      {endIcon && <Icon name={endIcon} size={16} tone={iconTone} />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: color.divider,
    backgroundColor: color.card,
  },
  chosen: { backgroundColor: color.teal, borderColor: color.teal },
  label: { flexShrink: 1 },
});
