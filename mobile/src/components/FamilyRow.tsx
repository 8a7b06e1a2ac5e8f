import type { Family } from '@church-directory/core';
import type { ReactElement } from 'react';
import { useCopy } from '@/hooks/useCopy';
import { firstNamesOfFamily } from '@/stores/rosters';
import { IconDisc } from './IconDisc';
import { ListRow } from './ListRow';

export function FamilyRow({
  family,
  onPress,
}: {
  family: Family;
  onPress: () => void;
}): ReactElement {
  const firstNames = useCopy(({ people }) => firstNamesOfFamily(people, family.id));
  return (
    <ListRow
      title={family.name}
      detail={firstNames}
      start={<IconDisc icon="home" />}
      onPress={onPress}
    />
  );
}
