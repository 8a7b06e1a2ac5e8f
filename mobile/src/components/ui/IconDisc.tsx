import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { color, radius, TOUCH_TARGET } from '@/constants/theme';
import { Icon, type IconName } from './Icon';

/** Stands where a person's row has an avatar. */
export function IconDisc({ icon }: { icon: IconName }): ReactElement {
  return (
    <View style={styles.disc}>
      <Icon name={icon} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: color.paleTeal,
  },
});
