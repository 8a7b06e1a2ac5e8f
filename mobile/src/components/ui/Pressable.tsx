import type { ReactElement } from 'react';
import {
  Pressable as NativePressable,
  StyleSheet,
  type PressableProps as NativePressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TOUCH_TARGET } from '@/constants/theme';
import { oncePerTap } from '@/platform/doubleTap';

export interface PressableProps extends Omit<NativePressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be tapped: large enough for a thumb, and dimmed while pressed. */
export function Pressable({
  role = 'button',
  style,
  onPress,
  ...props
}: PressableProps): ReactElement {
  // Browsers expect Space to work on these roles; react-native-web gives them only Enter.
  const spaceBar = ['checkbox', 'radio', 'switch', 'tab'].includes(role) && {
    onKeyDown(event: KeyboardEvent) {
      if (event.key !== ' ' || props.disabled) return;
      event.preventDefault();
      onPress();
    },
  };
  return (
    <NativePressable
      role={role}
      onPress={oncePerTap(onPress)}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
      {...spaceBar}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.5 },
});
