import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

export interface FillingImageProps {
  /** An address on this device. */
  source: string;
  fit?: 'cover' | 'contain';
  /** Without one, screen readers pass over the image. */
  label?: string;
}

/** An image as large as the view that it is in. */
export function FillingImage({
  source,
  fit = 'cover',
  label = '',
}: FillingImageProps): ReactElement {
  return (
    <Image
      source={source}
      recyclingKey={source}
      contentFit={fit}
      cachePolicy="memory"
      accessible={label !== ''}
      accessibilityLabel={label}
      style={StyleSheet.absoluteFill}
    />
  );
}
