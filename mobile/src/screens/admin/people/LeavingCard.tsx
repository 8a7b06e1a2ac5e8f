import { fullName, partnerOf, type Person } from '@church-directory/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { archivePerson, erasePerson } from '@/api/editors';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Dialog } from '@/components/ui/Dialog';
import { Row } from '@/components/ui/Stack';
import { toast } from '@/components/ui/Toasts';
import { Toggle } from '@/components/ui/Toggle';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { useCopy, useViewer } from '@/hooks/useCopy';
import { RemoveButton } from '../editing/RemoveButton';

interface ArchiveDialogProps {
  person: Person;
  warning: string | null;
  onArchive: (clearSpouseAnniversary: boolean) => void;
  onClose: () => void;
}

function ArchiveDialog({ person, warning, onArchive, onClose }: ArchiveDialogProps): ReactElement {
  const { t } = useTranslation();
  const [clears, setClears] = useState(false);
  const spouse = useCopy((copy) => partnerOf(person.id, copy));
  return (
    <Dialog title={t('editors.archive.question', { name: fullName(person) })} onClose={onClose}>
      <Text>{t('editors.archive.consequence')}</Text>
      {warning ? <Banner mood="warning" message={warning} /> : null}
      {spouse?.anniversary ? (
        <Toggle
          label={t('editors.archive.clearAnniversary', { name: fullName(spouse) })}
          detail={t('editors.archive.clearAnniversaryHint')}
          isOn={clears}
          onChange={setClears}
        />
      ) : null}
      <Row wrap>
        <Button
          kind="danger"
          label={t('editors.archive.action')}
          onPress={() => onArchive(clears)}
        />
        <Button kind="secondary" label={t('common.cancel')} onPress={onClose} />
      </Row>
    </Dialog>
  );
}

export function LeavingCard({
  person,
  onErased,
}: {
  person: Person;
  onErased: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const [isAsking, setAsking] = useState(false);
  const warning = useViewer().personId === person.id ? t('editors.archive.ownRecord') : null;
  const name = fullName(person);
  const archive = useAction(async (clearSpouseAnniversary: boolean) => {
    setAsking(false);
    await archivePerson(person.id, { clearSpouseAnniversary });
    toast(t('editors.archive.done', { name }));
  });
  return (
    <Card title={t('editors.archive.title')}>
      <Text tone="quiet">{t('editors.archive.explanation')}</Text>
      <Row wrap>
        {person.status === 'active' && (
          <Button
            kind="secondary"
            icon="archive"
            label={t('editors.archive.action')}
            isBusy={archive.isBusy}
            onPress={() => setAsking(true)}
          />
        )}
        <RemoveButton
          label={t('editors.erase.action')}
          question={t('editors.erase.question', { name })}
          consequence={[t('editors.erase.consequence'), warning].filter(Boolean).join('\n\n')}
          labels={{ agree: t('editors.erase.agree'), done: t('editors.erase.done') }}
          remove={() => erasePerson(person.id).then(onErased)}
        />
      </Row>
      {isAsking && (
        <ArchiveDialog
          person={person}
          warning={warning}
          onArchive={archive.run}
          onClose={() => setAsking(false)}
        />
      )}
    </Card>
  );
}
