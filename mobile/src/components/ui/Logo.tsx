import type { ReactElement } from 'react';
import { Image } from 'react-native';
import icon from '../../../public/icon-192.png';

export function Logo({ size }: { size: number }): ReactElement {
  return (
    <Image
      source={icon}
      aria-hidden
      style={{ width: size, height: size, borderRadius: size / 4 }}
    />
  );
}
