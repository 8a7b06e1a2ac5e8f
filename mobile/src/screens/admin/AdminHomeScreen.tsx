import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Page } from '@/components/ui/Page';
import { useInboxCount } from '@/hooks/useInboxCount';
import type { Catalogue } from '@/i18n/catalogues';
import type { ScreenName } from '@/navigation/routes';
import { JoinCode } from './church/JoinCode';

type AdminPage = keyof Catalogue['admin']['about'];

export function AdminHomeScreen({
  pages,
}: {
  pages: { name: ScreenName; icon: IconName }[];
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useInboxCount();
  return (
    <Page title={t('screens.Admin')} isTab needsConnection>
      <Card>
        {(pages as { name: AdminPage; icon: IconName }[]).map(({ name: route, icon }) => (
          <ListRow
            key={route}
            title={
              route === 'Inbox' && count > 0
                ? t('common.waiting', { label: t('screens.Inbox'), count })
                : t(`screens.${route}`)
            }
            detail={t(`admin.about.${route}`)}
            start={<Icon name={icon} size={22} />}
            onPress={() => navigation.navigate(route)}
          />
        ))}
      </Card>
      <JoinCode />
    </Page>
  );
}
