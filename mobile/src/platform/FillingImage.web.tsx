import type { ReactElement } from 'react';
import type { FillingImageProps } from './FillingImage';

const filling = { position: 'absolute', top: 0, left: 0, width: '100%', height: '100%' } as const;

export function FillingImage({
  source,
  fit = 'cover',
  label = '',
}: FillingImageProps): ReactElement {
  return <img src={source} alt={label} decoding="async" style={{ ...filling, objectFit: fit }} />;
}
