import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { color, radius } from '@/constants/theme';
import { usePhoto } from '@/hooks/usePhoto';
import { FillingImage } from '@/platform/FillingImage';
import { Icon } from '@/components/ui/Icon';

interface PhotoProps {
  label: string;
  /** A photo on the server. */
  photoUrl?: string | null;
  /** A photo on this device, shown in its place. */
  localUri?: string;
  style?: StyleProp<ViewStyle>;
}

/** A whole photo in a rounded frame, which stays empty if there is none to show. */
export function Photo({ label, photoUrl, localUri, style }: PhotoProps): ReactElement {
  const stored = usePhoto(photoUrl, 'full');
  const source = localUri ?? stored;
  return (
    <View style={[styles.frame, style]}>
      {source ? (
        <FillingImage source={source} fit="contain" label={label} />
      ) : (
        <Icon name="image" size={28} tone="outline" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 4 / 3,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.photo,
    backgroundColor: color.ground,
  },
});
