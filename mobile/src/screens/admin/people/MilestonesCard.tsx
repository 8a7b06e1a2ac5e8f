import {
  differences,
  milestoneDetails,
  milestoneProblems,
  type MilestoneDetails,
  type Person,
} from '@church-directory/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { addMilestone, editMilestone, removeMilestone } from '@/api/editors';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { FormDate, FormSubmit, FormText } from '@/components/form/FormFields';
import { ListRow } from '@/components/ui/ListRow';
import { useCopy, useToday } from '@/hooks/useCopy';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { formatDate } from '@/i18n/dates';
import { rowsOfPerson } from '@/stores/copy/lookups';
import { ListCard } from '../editing/ListCard';
import { RemoveButton } from '../editing/RemoveButton';
import { useCreateOnce } from '../editing/useCreateOnce';

export function MilestonesCard({ person }: { person: Person }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const milestones = useCopy((copy) => rowsOfPerson(copy.milestones, person.id));
  const [isAdding, setAdding] = useState(false);
  const creation = useCreateOnce<MilestoneDetails>();
  // Held outside the dialog, so that closing it by mistake loses nothing.
  const form = useSchemaForm({
    schema: milestoneDetails,
    defaults: { label: '', date: '' },
    moreProblems: (details) => milestoneProblems(details, today),
    async onSubmit(details): Promise<void> {
      await creation.send(details, {
        create: (key) => addMilestone(person.id, details, key),
        amend: (_changes, milestone) => editMilestone(milestone, details),
      });
      setAdding(false);
      form.fields.reset();
    },
  });

  function open() {
    // A try whose reply was lost is in the list by now, so this is another milestone.
    const hasArrived = (tried: MilestoneDetails) =>
      milestones.some((milestone) => !differences(milestone, tried));
    if (creation.unanswered().some(hasArrived)) {
      creation.forget();
      form.fields.reset();
    }
    setAdding(true);
  }

  return (
    <ListCard
      title={t('editors.milestones.title')}
      items={[...milestones].sort((left, right) => Date.parse(left.date) - Date.parse(right.date))}
      whenEmpty={t('editors.milestones.none')}
      renderItem={(milestone) => (
        <ListRow
          key={milestone.id}
          title={milestone.label}
          detail={formatDate(milestone.date)}
          end={
            <RemoveButton
              isIcon
              label={t('editors.removeNamed', { name: milestone.label })}
              question={t('editors.removeQuestion', { name: milestone.label })}
              consequence={t('editors.cannotUndo')}
              remove={() => removeMilestone(milestone)}
            />
          }
        />
      )}
    >
      <Button kind="secondary" icon="plus" label={t('editors.milestones.add')} onPress={open} />
      {isAdding && (
        <Dialog title={t('editors.milestones.add')} onClose={() => setAdding(false)}>
          <FormText
            form={form}
            name="label"
            label={t('editors.milestones.label')}
            hint={t('editors.milestones.labelHint')}
            autoFocus
          />
          <FormDate form={form} name="date" label={t('editors.milestones.date')} />
          <FormSubmit form={form} label={t('common.save')} />
        </Dialog>
      )}
    </ListCard>
  );
}
