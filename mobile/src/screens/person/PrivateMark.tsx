import type { Person, PersonField } from '@church-directory/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';

/** Only an admin, the person and their parent are told, and shown such a value. */
export function isPrivate(person: Person, field: PersonField): boolean {
  return person.privateFields?.some((own) => own === field) ?? false;
}

/** Marks what members do not see: one detail, or an unlisted person as a whole. */
export function PrivateMark({ isWholePerson }: { isWholePerson?: boolean }): ReactElement {
  const { t } = useTranslation();
  return <Badge icon="lock" label={t(isWholePerson ? 'person.unlisted' : 'person.private')} />;
}
