import { foldName, type Person, type PersonDetails } from '@church-directory/core';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import type { SchemaForm } from '@/hooks/useSchemaForm';

const wordsOf = (names: string) => names.split(/[\s,;()-]+/).map(foldName);

/** Shown while the form holds a last name by which the old one would no longer be found. */
export function FormerNameOffer<Parsed>({
  person: { lastName: former },
  form: { fields },
}: {
  person: Person;
  form: SchemaForm<PersonDetails, Parsed>;
}): ReactElement | null {
  const { t } = useTranslation();
  const [lastName, otherNames] = useWatch({
    control: fields.control,
    name: ['lastName', 'otherNames'],
  });
  const kept = wordsOf(`${lastName} ${otherNames ?? ''}`);
  if (!lastName.trim() || wordsOf(former).every((word) => !word || kept.includes(word)))
    return null;
  const withFormer = [otherNames?.trim(), former].filter(Boolean).join(', ');
  return (
    <Banner message={t('editors.person.formerName', { former })}>
      <Button
        kind="secondary"
        label={t('editors.person.keepFormerName')}
        onPress={() => fields.setValue('otherNames', withFormer, { shouldDirty: true })}
      />
    </Banner>
  );
}
