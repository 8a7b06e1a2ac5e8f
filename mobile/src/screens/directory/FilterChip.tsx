import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui/Chip';
import type { IconName } from '@/components/ui/Icon';
import { FamilyPicker } from '@/components/directory/pickers/FamilyPicker';
import { GroupPicker } from '@/components/directory/pickers/GroupPicker';
import { useCopy } from '@/hooks/useCopy';
import { findById } from '@/stores/copy/lookups';
import { changeSearch, type Query } from '@/stores/copy/search';

export type Filter = 'groupId' | 'familyId';

export const filterIcons: Record<Filter, IconName> = { groupId: 'users', familyId: 'home' };
const pickers = { groupId: GroupPicker, familyId: FamilyPicker };

export function useFilterName(filter: Filter, id: Query[Filter]): string | undefined {
  return useCopy(
    ({ groups, families }) =>
      (filter === 'groupId' ? findById(groups, id) : findById(families, id))?.name,
  );
}

/** Opens its picker; once something is chosen, a tap lets it go. */
export const FilterChip = memo(function FilterChip({
  filter,
  id,
}: {
  filter: Filter;
  id: Query[Filter];
}): ReactElement {
  const { t } = useTranslation();
  const [isPicking, setPicking] = useState(false);
  const name = useFilterName(filter, id);
  const Picker = pickers[filter];
  return (
    <>
      {name === undefined ? (
        <Chip
          label={t(`directory.filter.${filter}.label`)}
          endIcon="chevron-down"
          onPress={() => setPicking(true)}
        />
      ) : (
        <Chip
          isChosen
          label={name}
          aria-label={t(`directory.filter.${filter}.remove`, { name })}
          icon={filterIcons[filter]}
          endIcon="x"
          onPress={() => changeSearch({ [filter]: null })}
        />
      )}
      {isPicking && (
        <Picker
          title={t(`directory.filter.${filter}.choose`)}
          onClose={() => setPicking(false)}
          onPick={(row: { id: string }) => {
            setPicking(false);
            changeSearch({ [filter]: row.id });
          }}
        />
      )}
    </>
  );
});
