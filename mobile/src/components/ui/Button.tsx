import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { color, radius, space } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { Pressable, type PressableProps } from './Pressable';
import { Text } from './Text';

const kinds = {
  primary: { tone: 'card', backgroundColor: color.teal, borderColor: color.teal },
  secondary: { tone: 'teal', backgroundColor: color.card, borderColor: color.teal },
  danger: { tone: 'danger', backgroundColor: color.card, borderColor: color.danger },
  plain: { tone: 'teal', backgroundColor: 'transparent', borderColor: 'transparent' },
} as const;

interface ButtonProps extends Omit<PressableProps, 'children'> {
  label: string;
  kind?: keyof typeof kinds;
  icon?: IconName;
  /** Shows a spinner and ignores presses, but keeps the keyboard's focus. */
  isBusy?: boolean;
}

export function Button({
  label,
  kind = 'primary',
  icon,
  isBusy,
  onPress,
  style,
  ...props
}: ButtonProps): ReactElement {
  const { tone, ...colors } = kinds[kind];
  return (
    <Pressable
      aria-busy={isBusy}
      onPress={() => !isBusy && onPress()}
      style={[styles.button, kind === 'plain' && styles.plain, colors, style]}
      {...props}
    >
      {isBusy ? (
        <ActivityIndicator color={color[tone]} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={18} tone={tone} />
      )}
      <Text look="label" tone={tone} centered style={styles.label}>
        {label}
      </Text>
    </Pressable>
  );
}

export function IconButton({
  icon,
  label,
  tone,
  ...props
}: Omit<PressableProps, 'children' | 'style'> & {
  icon: IconName;
  label: string;
  tone?: keyof typeof color;
}): ReactElement {
  return (
    <Pressable aria-label={label} style={styles.iconButton} {...props}>
      <Icon name={icon} size={22} tone={tone} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingHorizontal: 20,
    paddingVertical: space.sm,
    borderRadius: radius.pill,
    borderWidth: 1.5,
  },
  plain: { paddingHorizontal: space.sm },
  label: { flexShrink: 1 },
  iconButton: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
