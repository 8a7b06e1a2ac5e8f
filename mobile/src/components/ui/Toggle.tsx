import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { color, radius, space } from '@/constants/theme';
import { Column } from './Stack';
import { Pressable } from './Pressable';
import { Text } from './Text';

interface ToggleProps {
  label: string;
  detail?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  disabled?: boolean;
  /** In a grid, where the headings show the label. */
  isLabelHidden?: boolean;
}

/** A switch whose whole row can be tapped. */
export function Toggle({
  label,
  detail,
  isOn,
  onChange,
  disabled,
  isLabelHidden,
}: ToggleProps): ReactElement {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      disabled={disabled}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      {!isLabelHidden && (
        <Column grow>
          <Text look="label">{label}</Text>
          {detail ? <Text look="caption">{detail}</Text> : null}
        </Column>
      )}
      <View style={[styles.track, isOn && styles.on]}>
        <View style={styles.thumb} />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.md },
  track: { width: 52, padding: 3, borderRadius: radius.pill, backgroundColor: color.outline },
  on: { alignItems: 'flex-end', backgroundColor: color.teal },
  thumb: { width: 26, height: 26, borderRadius: radius.pill, backgroundColor: color.card },
});
