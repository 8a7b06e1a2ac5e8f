import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Fetched } from '@/components/ui/Fetched';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useMe } from '@/hooks/useMe';
import { JoinLink } from './JoinLink';

/** Its children are buttons. */
export function JoinCode({ children }: { children?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card title={t('admin.joinCode')}>
      <Fetched query={useMe()}>
        {({ church }) => (
          <>
            <Text look="pageTitle" selectable style={styles.code}>
              {church?.joinCode}
            </Text>
            <Text tone="quiet">{t('admin.joinCodeHint')}</Text>
            <JoinLink joinCode={church?.joinCode} />
            {children}
          </>
        )}
      </Fetched>
    </Card>
  );
}

const styles = StyleSheet.create({ code: { letterSpacing: space.xs } });
