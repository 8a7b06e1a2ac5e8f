import {
  addDays,
  CELEBRATION_DAYS,
  startOfWeek,
  upcomingCelebrations,
  type CalendarDate,
  type Celebration,
} from '@church-directory/core';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Choice } from '@/components/form/Choice';
import { List } from '@/components/ui/List';
import { Page } from '@/components/ui/Page';
import { Placeholder } from '@/components/ui/Placeholder';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useCopy, useToday, useViewer } from '@/hooks/useCopy';
import { useFollowedIds } from '@/hooks/useQueued';
import { formatDate } from '@/i18n/dates';
import { CelebrationRow } from './CelebrationRow';

type Filter = 'everyone' | 'following';
/** A week's heading is the date on which it starts. */
type Item = CalendarDate | Celebration;

function underWeekHeadings(celebrations: Celebration[]): Item[] {
  const items: Item[] = [];
  let nextWeek = '';
  for (const celebration of celebrations) {
    if (celebration.date >= nextWeek) {
      const week = startOfWeek(celebration.date);
      nextWeek = addDays(week, 7);
      items.push(week);
    }
    items.push(celebration);
  }
  return items;
}

function WeekHeading({ week, today }: { week: CalendarDate; today: CalendarDate }): ReactElement {
  const { t } = useTranslation();
  const names = {
    [startOfWeek(today)]: t('celebrations.thisWeek'),
    [startOfWeek(addDays(today, 7))]: t('celebrations.nextWeek'),
  };
  const date = formatDate(week, { day: 'numeric', month: 'long' });
  return (
    <Text look="title" level={2} style={styles.heading}>
      {names[week] ?? t('celebrations.weekOf', { date })}
    </Text>
  );
}

function NoCelebrations({
  filter,
  followsAnyone,
  onShowEveryone,
}: {
  filter: Filter;
  followsAnyone: boolean;
  onShowEveryone: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { hiddenFields } = useViewer();
  const title = t('celebrations.noneTitle', { days: CELEBRATION_DAYS });
  if (filter === 'everyone') {
    const isHidden = hiddenFields.includes('birthday') && hiddenFields.includes('anniversary');
    const message = t(isHidden ? 'celebrations.hiddenMessage' : 'celebrations.noneMessage');
    return <Placeholder icon="gift" title={title} message={message} />;
  }
  return (
    <Placeholder
      icon="bell"
      title={followsAnyone ? title : t('celebrations.followNobodyTitle')}
      message={t(`celebrations.${followsAnyone ? 'noneFollowed' : 'followNobody'}Message`)}
    >
      <Button kind="secondary" label={t('celebrations.showEveryone')} onPress={onShowEveryone} />
    </Placeholder>
  );
}

export function CelebrationsScreen(): ReactElement {
  const { t } = useTranslation();
  const people = useCopy((copy) => copy.people);
  const relations = useCopy((copy) => copy.relations);
  const today = useToday();
  const followed = useFollowedIds();
  const canFollow = !useViewer().hiddenFields.includes('birthday');
  const [chosen, setChosen] = useState<Filter>('everyone');
  const filter = canFollow ? chosen : 'everyone';

  const upcoming = useMemo(
    () => upcomingCelebrations({ people, relations }, today),
    [people, relations, today],
  );
  const isFollowed = (celebration: Celebration) =>
    celebration.people.some(({ id }) => followed.has(id));
  const items = underWeekHeadings(filter === 'following' ? upcoming.filter(isFollowed) : upcoming);

  return (
    <Page title={t('screens.Celebrations')} isTab holdsList>
      {canFollow && (
        <Choice
          label={t('celebrations.show')}
          isLabelHidden
          options={(['everyone', 'following'] as const).map((value) => ({
            value,
            label: t(`celebrations.${value}`),
          }))}
          value={filter}
          onChange={setChosen}
        />
      )}
      <List
        key={filter}
        data={items}
        keyExtractor={(item) => (typeof item === 'string' ? item : item.kind + item.people[0].id)}
        contentContainerStyle={styles.list}
        renderItem={({ item, index }) =>
          typeof item === 'string' ? (
            <WeekHeading week={item} today={today} />
          ) : (
            <CelebrationRow
              celebration={item}
              today={today}
              isFollowed={isFollowed(item)}
              opensWeek={typeof items[index - 1] !== 'object'}
              closesWeek={typeof items[index + 1] !== 'object'}
            />
          )
        }
        ListEmptyComponent={
          <NoCelebrations
            filter={filter}
            followsAnyone={followed.size > 0}
            onShowEveryone={() => setChosen('everyone')}
          />
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  heading: { paddingVertical: space.sm },
  list: { paddingBottom: space.lg },
});
