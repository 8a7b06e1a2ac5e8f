import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { ApiError, messageOf } from '@/api/ApiError';
import { color, radius, space } from '@/constants/theme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';

interface PlaceholderProps {
  icon: IconName;
  title: string;
  message?: string;
  /** Buttons for the next step. */
  children?: ReactNode;
}

/** Stands where there is nothing to show, and says what to do next. */
export function Placeholder({ icon, title, message, children }: PlaceholderProps): ReactElement {
  return (
    <Column gap="md" style={styles.placeholder}>
      <Column style={styles.disc}>
        <Icon name={icon} size={28} />
      </Column>
      <Text look="title" centered>
        {title}
      </Text>
      {message ? (
        <Text tone="quiet" centered>
          {message}
        </Text>
      ) : null}
      {children}
    </Column>
  );
}

export function Loading({ label }: { label?: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="md" role="status" style={styles.placeholder}>
      <ActivityIndicator size="large" color={color.teal} aria-hidden />
      <Text tone="quiet">{label ?? t('common.loading')}</Text>
    </Column>
  );
}

export function LoadFailure({
  error,
  onRetry,
  isRetrying,
}: {
  error: unknown;
  onRetry: () => void;
  isRetrying?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const isOffline = error instanceof ApiError && error.status === 0;
  return (
    <Column role="alert">
      <Placeholder
        icon={isOffline ? 'wifi-off' : 'alert-circle'}
        title={t('common.loadFailed')}
        message={messageOf(error)}
      >
        <Button label={t('common.retry')} icon="refresh-cw" isBusy={isRetrying} onPress={onRetry} />
      </Placeholder>
    </Column>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    alignItems: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 440,
    paddingHorizontal: space.lg,
    paddingVertical: space.xxl,
  },
  disc: { padding: space.lg, borderRadius: radius.pill, backgroundColor: color.paleTeal },
});
