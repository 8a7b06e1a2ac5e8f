import type { Account } from '@church-directory/core';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Choice } from '@/components/Choice';
import { Fetched } from '@/components/Fetched';
import { Page } from '@/components/Page';
import { Placeholder } from '@/components/Placeholder';
import { SearchBox } from '@/components/SearchBox';
import { AccountCard } from './AccountCard';
import { useAccounts, useAccountSearch, type NamedAccount } from './useAccounts';

const filters = {
  all: () => true,
  admins: ({ role }: Account) => role === 'admin',
  suspended: ({ status }: Account) => status === 'suspended',
};
type Filter = keyof typeof filters;

function AccountList({ accounts }: { accounts: Account[] }): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [filter, setFilter] = useState<Filter>('all');
  const [openId, setOpenId] = useState<string | null>(null);
  const shown = useAccountSearch(accounts)(text).filter(filters[filter]);
  const list = useRef<FlashListRef<NamedAccount>>(null);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [text, filter]);
  return (
    <>
      <SearchBox label={t('office.searchUsers')} value={text} onChangeText={setText} />
      <Choice
        label={t('office.show')}
        isLabelHidden
        options={(Object.keys(filters) as Filter[]).map((value) => ({
          value,
          label: t(`office.shown.${value}`),
        }))}
        value={filter}
        onChange={setFilter}
      />
      {shown.length === 0 ? (
        <Placeholder icon="search" title={t('office.noUsers')} message={t('office.noUsersHint')} />
      ) : (
        <FlashList
          ref={list}
          data={shown}
          keyExtractor={({ id }) => id}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          renderItem={({ item }) => (
            <AccountCard
              account={item}
              isOpen={item.id === openId}
              onPress={() => setOpenId(item.id === openId ? null : item.id)}
            />
          )}
        />
      )}
    </>
  );
}

export function UsersScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Page title={t('screens.Users')} holdsList needsConnection>
      <Fetched query={useAccounts()}>{(accounts) => <AccountList accounts={accounts} />}</Fetched>
    </Page>
  );
}
