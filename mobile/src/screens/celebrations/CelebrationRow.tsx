import { addDays, fullName, type CalendarDate, type Celebration } from '@church-directory/core';
import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '@/components/directory/Avatar';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Stack';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { color, radius, space } from '@/constants/theme';
import { formatDate } from '@/i18n/dates';

function namesOf({ people: [one, other] }: Celebration, t: TFunction): string {
  if (!other) return fullName(one);
  return t('celebrations.couple', { one: fullName(one), other: fullName(other) });
}

function occasionOf({ kind, years }: Celebration, t: TFunction): string {
  if (kind === 'birthday')
    return years ? t('celebrations.turns', { count: years }) : t('common.field.birthday');
  return years ? t('celebrations.married', { count: years }) : t('celebrations.wedding');
}

function dayOf({ date }: Celebration, today: CalendarDate, t: TFunction): string {
  if (date === today) return t('celebrations.today');
  if (date === addDays(today, 1)) return t('celebrations.tomorrow');
  return formatDate(date, { weekday: 'long', day: 'numeric', month: 'long' });
}

interface CelebrationRowProps {
  celebration: Celebration;
  today: CalendarDate;
  isFollowed: boolean;
  /** A week's rows make one card. */
  opensWeek: boolean;
  closesWeek: boolean;
}

export function CelebrationRow({
  celebration,
  today,
  isFollowed,
  opensWeek,
  closesWeek,
}: CelebrationRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { kind, date, people } = celebration;
  const names = namesOf(celebration, t);
  const event = `${dayOf(celebration, today, t)} · ${occasionOf(celebration, t)}`;
  return (
    <Pressable
      aria-label={isFollowed ? [names, event, t('celebrations.following')].join(', ') : undefined}
      style={[
        styles.row,
        opensWeek ? styles.opening : styles.following,
        closesWeek && styles.closing,
        date === today && styles.today,
      ]}
      onPress={() => navigation.navigate('Person', { id: people[0].id })}
    >
      <Avatar person={people[0]} size={40} />
      <Column grow>
        <Text look="title">{names}</Text>
        <Text look="caption" tone={date === today ? 'onAmber' : 'prose'}>
          {event}
        </Text>
      </Column>
      {kind !== 'birthday' && <Icon name="heart" size={16} tone="onAmber" />}
      {isFollowed && <Icon name="bell" size={16} />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    backgroundColor: color.card,
  },
  opening: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  following: { borderTopWidth: 1, borderTopColor: color.ground },
  closing: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  today: { backgroundColor: color.paleAmber },
});
