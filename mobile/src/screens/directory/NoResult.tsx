import type { DirectoryIndex } from '@church-directory/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { changeSearch, type Query } from '@/stores/copy/search';
import { useFilterName } from './FilterChip';
import { countOf } from './sections';

const LONGEST_QUOTE = 40;

function shortened(text: string): string {
  const characters = [...text];
  return characters.length > LONGEST_QUOTE
    ? `${characters.slice(0, LONGEST_QUOTE).join('')}…`
    : text;
}

interface NoResultProps {
  index: DirectoryIndex;
  query: Query;
  /** They say enough, and need the room. */
  hasCloseMatches: boolean;
}

/** Says what was searched, and offers to drop the chips that stand in the way. */
export function NoResult({ index, query, hasCloseMatches }: NoResultProps): ReactElement {
  const { t } = useTranslation();
  const group = useFilterName('groupId', query.groupId);
  const family = useFilterName('familyId', query.familyId);
  const within = [group, family].filter(Boolean).join(t('directory.and'));
  const text = shortened(query.text);

  const withoutChips = (name: string | undefined, dropped: Partial<Query>) => {
    if (!name) return [];
    const chips = { ...query, ...dropped };
    const count =
      countOf(index.search(query.text, chips)) ||
      (hasCloseMatches ? 0 : index.closeMatches(query.text, chips).length);
    return count > 0 ? [{ name, dropped, count }] : [];
  };
  const single = [
    ...withoutChips(group, { groupId: null }),
    ...withoutChips(family, { familyId: null }),
  ];
  const offers =
    single.length === 0 && group && family
      ? withoutChips(within, { groupId: null, familyId: null })
      : single;

  const buttons = offers.map(({ name, dropped, count }, at) => (
    <Button
      key={at}
      kind="secondary"
      label={t('directory.dropChip', { name, count })}
      onPress={() => changeSearch(dropped)}
    />
  ));
  if (hasCloseMatches) return <>{buttons}</>;
  return (
    <Card>
      <Text look="title">
        {!within
          ? t('directory.noOneFor', { text })
          : t(text ? 'directory.noOneForWithin' : 'directory.noOneWithin', { text, within })}
      </Text>
      {buttons}
    </Card>
  );
}
