import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Page } from '@/components/Page';
import { useInboxCount } from '@/hooks/useInboxCount';
import { adminPages } from '@/navigation/menu';
import { JoinCode } from './church/JoinCode';

export function AdminHomeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useInboxCount();
  return (
    <Page title={t('screens.Admin')} isTab needsConnection>
      <Card>
        {adminPages.map(({ route, icon }) => (
          <ListRow
            key={route}
            title={
              route === 'Inbox' && count > 0
                ? t('common.waiting', { label: t('screens.Inbox'), count })
                : t(`screens.${route}`)
            }
            detail={t(`office.about.${route}`)}
            start={<Icon name={icon} size={22} />}
            onPress={() => navigation.navigate(route)}
          />
        ))}
      </Card>
      <JoinCode />
    </Page>
  );
}
