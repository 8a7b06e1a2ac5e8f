import type { Account } from '@church-directory/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Choice } from '@/components/form/Choice';
import { Fetched } from '@/components/ui/Fetched';
import { Page } from '@/components/ui/Page';
import { Placeholder } from '@/components/ui/Placeholder';
import { mapFound } from '@/components/directory/listed';
import { SearchableList } from '@/components/directory/SearchableList';
import { AccountCard } from './AccountCard';
import { useAccounts, useAccountSearch } from './useAccounts';

const filters = {
  all: () => true,
  admins: ({ role }: Account) => role === 'admin',
  suspended: ({ status }: Account) => status === 'suspended',
};
type Filter = keyof typeof filters;

function AccountList({ accounts }: { accounts: Account[] }): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<Filter>('all');
  const [openId, setOpenId] = useState<string | null>(null);
  const search = useAccountSearch(accounts);
  return (
    <>
      <Choice
        label={t('admin.show')}
        isLabelHidden
        options={(Object.keys(filters) as Filter[]).map((value) => ({
          value,
          label: t(`admin.shown.${value}`),
        }))}
        value={filter}
        onChange={setFilter}
      />
      <SearchableList
        label={t('admin.searchUsers')}
        find={(text) => mapFound(search(text), (found) => found.filter(filters[filter]))}
        whenEmpty={<Placeholder icon="users" title={t('admin.noUsers')} />}
        renderRow={(account) => (
          <AccountCard
            account={account}
            isOpen={account.id === openId}
            onPress={() => setOpenId(account.id === openId ? null : account.id)}
          />
        )}
      />
    </>
  );
}

export function UsersScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useAccounts();
  return (
    <Page title={t('screens.Users')} holdsList needsConnection={query.data !== undefined}>
      <Fetched query={query}>{(accounts) => <AccountList accounts={accounts} />}</Fetched>
    </Page>
  );
}
