import type { Family } from '@church-directory/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Photo } from '@/components/directory/Photo';
import { usePhoto } from '@/hooks/usePhoto';
import { useIsOnline } from '@/stores/connection';

interface FamilyPhotoProps {
  family: Family | undefined;
  style: StyleProp<ViewStyle>;
  /** Stands in its place if there is none, or none on this device while it is offline. */
  fallback?: ReactNode;
}

export function FamilyPhoto({ family, style, fallback }: FamilyPhotoProps): ReactNode {
  const { t } = useTranslation();
  const source = usePhoto(family?.photoUrl, 'full');
  const isOnline = useIsOnline();
  if (!source && !(family?.photoUrl && isOnline)) return fallback;
  return <Photo label={t('directory.familyPhoto')} localUri={source} style={style} />;
}
