import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { EditButton } from '@/components/directory/EditButton';
import { Gone } from '@/components/ui/Gone';
import { List } from '@/components/ui/List';
import { Page } from '@/components/ui/Page';
import { PersonRow } from '@/components/directory/PersonRow';
import { Placeholder } from '@/components/ui/Placeholder';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useCopy } from '@/hooks/useCopy';
import { useSearchIndex } from '@/hooks/useSearchIndex';
import type { ScreenProps } from '@/navigation/routes';
import { findById, rowsOfGroup } from '@/stores/copy/lookups';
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
              <Text look="caption">{t('directory.people', { count: people.length })}</Text>
            </Row>
            {group.description ? <Text selectable>{group.description}</Text> : null}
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
