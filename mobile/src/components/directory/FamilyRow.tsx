import type { Family } from '@church-directory/core';
import type { ReactElement } from 'react';
import { useCopy } from '@/hooks/useCopy';
import { firstNamesOfFamily } from '@/stores/copy/rosters';
import { IconDisc } from '@/components/ui/IconDisc';
import { ListRow } from '@/components/ui/ListRow';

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
