import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { Fetched } from '@/components/Fetched';
import { Words } from '@/components/Words';
import { space } from '@/constants/theme';
import { useMe } from '@/hooks/useMe';

/** Its children are buttons. */
export function JoinCode({ children }: { children?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card title={t('office.joinCode')}>
      <Fetched query={useMe()}>
        {({ church }) => (
          <>
            <Words look="pageTitle" selectable style={styles.code}>
              {church?.joinCode}
            </Words>
            <Words tone="quiet">{t('office.joinCodeHint')}</Words>
            {children}
          </>
        )}
      </Fetched>
    </Card>
  );
}

const styles = StyleSheet.create({ code: { letterSpacing: space.xs } });
