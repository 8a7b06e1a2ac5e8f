import { churchDetails, differences } from '@church-directory/core';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { changeChurch, renewJoinCode } from '@/api/admin';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { askFirst } from '@/components/ui/Confirmations';
import { FormSubmit, FormText, keypads } from '@/components/form/FormFields';
import { FormTimeZone } from '@/components/form/FormTimeZone';
import { Page } from '@/components/ui/Page';
import { Row } from '@/components/ui/Stack';
import { toast } from '@/components/ui/Toasts';
import { useAction } from '@/hooks/useAction';
import { useViewer } from '@/hooks/useCopy';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { JoinCode } from './JoinCode';

function DetailsForm(): ReactElement {
  const { t } = useTranslation();
  const { name, timeZone } = useViewer().church;
  const form = useSchemaForm({
    schema: churchDetails,
    defaults: { name, timeZone },
    async onSubmit(details) {
      await changeChurch(differences({ name, timeZone }, details)?.after ?? {});
      form.fields.reset(details);
      toast(t('common.saved'));
    },
  });
  useLeaveGuard(form);

  // Another admin's change shows in the fields that were left alone, so saving cannot undo it.
  const { reset } = form.fields;
  useEffect(() => reset({ name, timeZone }, { keepDirtyValues: true }), [reset, name, timeZone]);

  return (
    <Card>
      <FormText form={form} name="name" label={t('signIn.churchName')} {...keypads.name} />
      <FormTimeZone form={form} name="timeZone" />
      <FormSubmit form={form} label={t('common.save')} />
    </Card>
  );
}

export function ChurchScreen(): ReactElement {
  const { t } = useTranslation();
  const renewal = useAction(async () => {
    const agreed = await askFirst({
      title: t('admin.renewTitle'),
      message: t('admin.renewMessage'),
      action: t('admin.renewCode'),
    });
    if (!agreed) return;
    await renewJoinCode();
    toast(t('admin.renewed'));
  });
  return (
    <Page title={t('screens.Church')} needsConnection>
      <DetailsForm />
      <JoinCode>
        <Row>
          <Button
            kind="secondary"
            icon="refresh-cw"
            label={t('admin.renewCode')}
            isBusy={renewal.isBusy}
            onPress={renewal.run}
          />
        </Row>
      </JoinCode>
    </Page>
  );
}
