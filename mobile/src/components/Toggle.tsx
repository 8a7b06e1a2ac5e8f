import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { color, radius, space } from '@/constants/theme';
import { Column } from './Stack';
import { Touchable } from './Touchable';
import { Words } from './Words';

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
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      disabled={disabled}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      {!isLabelHidden && (
        <Column grow>
          <Words look="label">{label}</Words>
          {detail ? <Words look="caption">{detail}</Words> : null}
        </Column>
      )}
      <View style={[styles.track, isOn && styles.on]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.md },
  track: { width: 52, padding: 3, borderRadius: radius.pill, backgroundColor: color.outline },
  on: { alignItems: 'flex-end', backgroundColor: color.teal },
  thumb: { width: 26, height: 26, borderRadius: radius.pill, backgroundColor: color.card },
});
