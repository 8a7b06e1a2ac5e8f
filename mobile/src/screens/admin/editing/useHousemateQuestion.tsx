import { fullName, housematesOf, type Person, type PersonEdit } from '@church-directory/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Fact } from '@/components/ui/Fact';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Toggle } from '@/components/ui/Toggle';
import { useSync } from '@/stores/copy/sync';

/** Who moves too, or `null` if the admin backed out. */
type Answer = Pick<PersonEdit, 'housemateIds'> | null;

interface Question {
  person: Person;
  address: string;
  housemates: Person[];
  answer: (answer: Answer) => void;
}

function HousematesDialog({ person, address, housemates, answer }: Question): ReactElement {
  const { t } = useTranslation();
  const [movingIds, setMovingIds] = useState(housemates.map(({ id }) => id));
  const name = fullName(person);
  return (
    <Dialog title={t('editors.household.question')} onClose={() => answer(null)}>
      <Fact label={t('editors.household.newAddress')} value={address} />
      <Column gap="xs">
        <Text>{t('editors.household.shared', { name })}</Text>
        {housemates.map((housemate) => (
          <Toggle
            key={housemate.id}
            label={fullName(housemate)}
            isOn={movingIds.includes(housemate.id)}
            onChange={(isOn) =>
              setMovingIds(
                movingIds.filter((id) => id !== housemate.id).concat(isOn ? housemate.id : []),
              )
            }
          />
        ))}
      </Column>
      {person.privateFields?.includes('address') && (
        <Banner mood="warning" message={t('editors.household.private', { name })} />
      )}
      <Row wrap>
        <Button
          label={t('editors.household.moveChosen')}
          disabled={movingIds.length === 0}
          onPress={() => answer({ housemateIds: movingIds })}
        />
        <Button
          kind="secondary"
          label={t('editors.household.moveOnly', { name })}
          onPress={() => answer({})}
        />
      </Row>
    </Dialog>
  );
}

/** Offers a person's new address to those who shared the old one. With no one to offer it to, it does not ask. */
export function useHousemateQuestion(): {
  askWhoMoves: (person: Person, address: Person['address']) => Promise<Answer>;
  housematesDialog: ReactElement | null;
} {
  const [question, setQuestion] = useState<Question | null>(null);
  return {
    async askWhoMoves(person, address) {
      const { copy } = useSync.getState();
      if (!copy || !address || address === person.address) return {};
      const housemates = housematesOf(person, copy);
      if (housemates.length === 0) return {};
      const chosen = await new Promise<Answer>((answer) =>
        setQuestion({ person, address, housemates, answer }),
      );
      setQuestion(null);
      return chosen;
    },
    housematesDialog: question && <HousematesDialog {...question} />,
  };
}
