import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/Badge';
import { EditButton } from '@/components/EditButton';
import { Gone } from '@/components/Gone';
import { List } from '@/components/List';
import { Page } from '@/components/Page';
import { PersonRow } from '@/components/PersonRow';
import { Placeholder } from '@/components/Placeholder';
import { Column, Row } from '@/components/Stack';
import { Words } from '@/components/Words';
import { space } from '@/constants/theme';
import { useCopy } from '@/hooks/useCopy';
import { useSearchIndex } from '@/hooks/useSearchIndex';
import type { ScreenProps } from '@/navigation/routes';
import { findById, rowsOfGroup } from '@/stores/lookups';
import { HeadedRow, underHeading } from './HeadedRow';

export function GroupScreen({ route, navigation }: ScreenProps<'Group'>): ReactElement {
  const { t } = useTranslation();
  const groupId = route.params.id;
  const index = useSearchIndex();
  const group = useCopy(({ groups }) => findById(groups, groupId));
  const seats = useCopy(({ groupMembers }) => rowsOfGroup(groupMembers, groupId));
  if (!group)
    return (
      <Page title={t('screens.Group')}>
        <Gone what="Group" />
      </Page>
    );

  const leaderIds = new Set(seats.filter((seat) => seat.isLeader).map((seat) => seat.personId));
  const people = index.search('', { groupId }).byName;
  const leaders = people.filter(({ id }) => leaderIds.has(id));
  const members = people.filter(({ id }) => !leaderIds.has(id));
  return (
    <Page title={group.name} actions={<EditButton editor="EditGroup" id={groupId} />} holdsList>
      <List
        data={[
          ...underHeading(t('directory.leaders'), leaders),
          ...underHeading(t('directory.members'), members),
        ]}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={
          <Column gap="sm" style={styles.spaced}>
            <Row wrap>
              <Badge label={t(`common.groupType.${group.type}`)} />
              <Words look="caption">{t('directory.people', { count: people.length })}</Words>
            </Row>
            {group.description ? <Words selectable>{group.description}</Words> : null}
          </Column>
        }
        ListEmptyComponent={
          <Placeholder
            icon="users"
            title={t('directory.noMembers')}
            message={t('directory.emptyHint')}
          />
        }
        renderItem={({ item: person }) => (
          <View style={styles.spaced}>
            <HeadedRow heading={person.heading}>
              <PersonRow
                person={person}
                onPress={() => navigation.push('Person', { id: person.id })}
              />
            </HeadedRow>
          </View>
        )}
      />
    </Page>
  );
}

const styles = StyleSheet.create({ spaced: { paddingBottom: space.sm } });
