import type { Me, Person } from '@church-directory/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Choice } from '@/components/form/Choice';
import { PrivacyCard } from './PrivacyCard';

/** A member's own privacy, and that of the children whose they set. */
export function HouseholdPrivacy({ person, me }: { person: Person; me: Me }): ReactElement {
  const { t } = useTranslation();
  const [chosenId, choose] = useState(person.id);
  const chosen = me.children.find(({ id }) => id === chosenId) ?? person;
  return (
    <PrivacyCard person={chosen}>
      {me.children.length > 0 && (
        <Choice
          label={t('profile.privacy.whose')}
          options={[
            { value: person.id, label: t('profile.privacy.me') },
            ...me.children.map(({ id, firstName }) => ({ value: id, label: firstName })),
          ]}
          value={chosen.id}
          onChange={choose}
        />
      )}
    </PrivacyCard>
  );
}
