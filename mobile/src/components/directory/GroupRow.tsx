import type { Group } from '@church-directory/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCopy } from '@/hooks/useCopy';
import { sizeOfGroup } from '@/stores/copy/rosters';
import { IconDisc } from '@/components/ui/IconDisc';
import { ListRow } from '@/components/ui/ListRow';

export function GroupRow({ group, onPress }: { group: Group; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const count = useCopy((copy) => sizeOfGroup(copy, group.id));
  return (
    <ListRow
      title={group.name}
      detail={`${t(`common.groupType.${group.type}`)} · ${t('directory.people', { count })}`}
      start={<IconDisc icon="users" />}
      onPress={onPress}
    />
  );
}
