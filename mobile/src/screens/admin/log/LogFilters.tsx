import {
  fullName,
  logDays,
  logEntities,
  type Account,
  type LogQuery,
} from '@church-directory/core';
import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Choice } from '@/components/form/Choice';
import { Dialog } from '@/components/ui/Dialog';
import { Fetched } from '@/components/ui/Fetched';
import { FormDate, FormSubmit } from '@/components/form/FormFields';
import { ListRow } from '@/components/ui/ListRow';
import { asFound, mapFound } from '@/components/directory/listed';
import { Picker, type PickerProps } from '@/components/directory/pickers/Picker';
import { PersonPicker } from '@/components/directory/pickers/PersonPicker';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useCopy } from '@/hooks/useCopy';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { formatDate } from '@/i18n/dates';
import { findById } from '@/stores/copy/lookups';
import { useAccounts, useAccountSearch, type NamedAccount } from '../users/useAccounts';
import { isFiltering, type LogFilter } from './logFilter';

type Days = Pick<LogQuery, 'from' | 'to'>;

interface DialogProps {
  filter: LogFilter;
  onPick: (change: LogFilter) => void;
  onClose: () => void;
}

function ActorPicker({
  accounts,
  ...props
}: PickerProps<NamedAccount> & { accounts: Account[] }): ReactElement {
  const search = useAccountSearch(accounts);
  // A member may once have been an admin, so they can be found, after today's admins.
  const find = (text: string) =>
    mapFound(asFound(search(text)), (found) =>
      [...found].sort((one, other) => +(other.role === 'admin') - +(one.role === 'admin')),
    );
  return (
    <Picker
      {...props}
      label={t('admin.searchUsers')}
      find={find}
      renderRow={({ name, email, person, role }, onPress) => (
        <ListRow
          title={name}
          detail={[t(`common.role.${role}`), person && email].filter(Boolean).join(' · ')}
          onPress={onPress}
        />
      )}
    />
  );
}

function WhoDialog({ onPick, onClose }: DialogProps): ReactElement {
  const query = useAccounts();
  const frame = { title: t('actionLog.who'), onClose };
  return query.data ? (
    <ActorPicker {...frame} accounts={query.data} onPick={({ id }) => onPick({ userId: id })} />
  ) : (
    <Dialog {...frame}>
      <Fetched query={query}>{() => null}</Fetched>
    </Dialog>
  );
}

function AboutDialog({ onPick, onClose }: DialogProps): ReactElement {
  return (
    <PersonPicker
      title={t('actionLog.about')}
      includesArchived
      onPick={({ id }) => onPick({ personId: id })}
      onClose={onClose}
    />
  );
}

function WhatDialog({ filter, onPick, onClose }: DialogProps): ReactElement {
  return (
    <Dialog title={t('actionLog.what')} onClose={onClose}>
      <Choice
        label={t('actionLog.what')}
        isLabelHidden
        options={[
          { value: 'any', label: t('actionLog.anything') },
          ...logEntities.map((value) => ({ value, label: t(`actionLog.entity.${value}`) })),
        ]}
        value={filter.entity ?? 'any'}
        onChange={(value) => onPick({ entity: value === 'any' ? undefined : value })}
      />
    </Dialog>
  );
}

function WhenDialog({ filter, onPick, onClose }: DialogProps): ReactElement {
  const form = useSchemaForm({
    schema: logDays,
    defaults: { from: filter.from ?? '', to: filter.to ?? '' },
    onSubmit: ({ from, to }) =>
      Promise.resolve(onPick(from && to && from > to ? { from: to, to: from } : { from, to })),
  });
  return (
    <Dialog title={t('actionLog.when')} onClose={onClose}>
      <Text tone="quiet">{t('actionLog.daysHint')}</Text>
      <FormDate form={form} name="from" label={t('actionLog.from')} />
      <FormDate form={form} name="to" label={t('actionLog.to')} />
      <FormSubmit form={form} label={t('actionLog.apply')} />
    </Dialog>
  );
}

function daysText(days: Days): string | undefined {
  const [from, to] = [days.from, days.to].map(
    (day) => day && formatDate(day, { day: 'numeric', month: 'short', year: 'numeric' }),
  );
  if (from && to) return from === to ? from : t('actionLog.between', { from, to });
  if (from) return t('actionLog.since', { from });
  return to ? t('actionLog.until', { to }) : undefined;
}

function useActorName(userId: string | undefined): string | undefined {
  const account = useAccounts().data?.find(({ id }) => id === userId);
  const person = useCopy(({ people }) => findById(people, account?.personId));
  return person ? fullName(person) : account?.email;
}

export function LogFilters({
  filter,
  onChange,
}: {
  filter: LogFilter;
  onChange: (filter: LogFilter) => void;
}): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState<string | null>(null);
  const actor = useActorName(filter.userId);
  const person = useCopy(({ people }) => findById(people, filter.personId));
  const what = filter.entity && t(`actionLog.entity.${filter.entity}`);
  const chips = [
    { name: 'who', chosen: actor, Ask: WhoDialog },
    {
      name: 'about',
      chosen: person && t('actionLog.aboutName', { name: fullName(person) }),
      Ask: AboutDialog,
    },
    { name: 'what', chosen: what, Ask: WhatDialog },
    { name: 'when', chosen: daysText(filter), Ask: WhenDialog },
  ] as const;
  const Ask = chips.find(({ name }) => name === open)?.Ask;
  return (
    <Row wrap>
      {chips.map(({ name, chosen }) => (
        <Chip
          key={name}
          label={chosen ?? t(`actionLog.${name}`)}
          aria-label={chosen && `${t(`actionLog.${name}`)}: ${chosen}`}
          isChosen={chosen !== undefined}
          endIcon="chevron-down"
          onPress={() => setOpen(name)}
        />
      ))}
      {isFiltering(filter) && (
        <Button kind="plain" icon="x" label={t('actionLog.clear')} onPress={() => onChange({})} />
      )}
      {Ask && (
        <Ask
          filter={filter}
          onClose={() => setOpen(null)}
          onPick={(change) => {
            setOpen(null);
            onChange({ ...filter, ...change });
          }}
        />
      )}
    </Row>
  );
}
