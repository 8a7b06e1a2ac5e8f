import { findGroups, groupTypes, type Found, type Group } from '@church-directory/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupRow } from '@/components/directory/GroupRow';
import { Page } from '@/components/ui/Page';
import { Placeholder } from '@/components/ui/Placeholder';
import { SearchableList } from '@/components/directory/SearchableList';
import { useSearchIndex } from '@/hooks/useSearchIndex';
import { HeadedRow, underHeading, type Headed } from './HeadedRow';

export function GroupsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const index = useSearchIndex();
  const open = ({ id }: { id: string }) => navigation.navigate('Group', { id });
  const findByType = (text: string): Found<Headed<Group>> => {
    const { matches, close } = findGroups(index, text);
    const ofType = (type: Group['type']) =>
      underHeading(
        t(`directory.groupsOfType.${type}`),
        matches.filter((group) => group.type === type),
      );
    return { matches: groupTypes.flatMap(ofType), close };
  };
  return (
    <Page title={t('screens.Groups')} isTab holdsList>
      <SearchableList
        label={t('directory.searchGroups')}
        find={findByType}
        renderRow={(group) => (
          <HeadedRow heading={group.heading}>
            <GroupRow group={group} onPress={() => open(group)} />
          </HeadedRow>
        )}
        onOnlyRow={open}
        whenEmpty={
          <Placeholder
            icon="users"
            title={t('directory.noGroups')}
            message={t('directory.emptyHint')}
          />
        }
      />
    </Page>
  );
}
