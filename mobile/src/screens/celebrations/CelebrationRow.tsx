import { addDays, fullName, type CalendarDate, type Celebration } from '@church-directory/core';
import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/directory/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Column, Row } from '@/components/ui/Stack';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { color, faintShadow, radius, space } from '@/constants/theme';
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

export function CelebrationRow({
  celebration,
  today,
  isFollowed,
}: {
  celebration: Celebration;
  today: CalendarDate;
  isFollowed: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { kind, date, people } = celebration;
  return (
    <View style={styles.slot}>
      <Pressable
        style={[styles.card, date === today && styles.today]}
        onPress={() => navigation.navigate('Person', { id: people[0].id })}
      >
        <Avatar person={people[0]} />
        <Column grow gap="xs">
          <Column>
            <Text look="title">{namesOf(celebration, t)}</Text>
            <Text>{dayOf(celebration, today, t)}</Text>
          </Column>
          <Row wrap gap="xs">
            <Badge
              mood="warning"
              icon={kind === 'birthday' ? 'gift' : 'heart'}
              label={occasionOf(celebration, t)}
            />
            {isFollowed && <Badge icon="bell" label={t('celebrations.following')} />}
          </Row>
        </Column>
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { paddingBottom: space.sm },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderWidth: 2,
    borderColor: color.card,
    borderRadius: radius.card,
    backgroundColor: color.card,
    boxShadow: faintShadow,
  },
  today: { borderColor: color.amber },
});
