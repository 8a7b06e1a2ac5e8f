import {
  groupBy,
  type ImportChoices,
  type ImportPreview,
  type ImportRow,
} from '@church-directory/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { nameOf, valueLabel } from './labels';

export type Household = ImportPreview['households'][number] & { rows: ImportRow[] };

/** With the people who are not left out. The largest come first: a wrong one is most often too large. */
export function householdsOf(
  { households, rows }: ImportPreview,
  choices: ImportChoices,
): Household[] {
  const members = groupBy(rows, ({ key, household }) =>
    choices[key] === 'skip' ? null : household,
  );
  return households
    .map((household) => ({ ...household, rows: members.get(household.id) ?? [] }))
    .filter((household) => household.rows.length > 0)
    .sort((a, b) => Number(b.isNew) - Number(a.isNew) || b.rows.length - a.rows.length);
}

export function HouseholdCard({
  household: { name, isNew, rows },
}: {
  household: Household;
}): ReactElement {
  const { t } = useTranslation();
  const address = rows.find(({ person }) => person.address)?.person.address;
  return (
    <Card>
      <Row>
        <Column grow>
          <Text look="title">{name}</Text>
          {address ? <Text look="caption">{valueLabel('address', address)}</Text> : null}
        </Column>
        <Badge
          mood={isNew ? 'success' : 'info'}
          label={t(isNew ? 'csv.newHousehold' : 'csv.knownHousehold')}
        />
      </Row>
      <Text>{rows.map(nameOf).join(' · ')}</Text>
    </Card>
  );
}
