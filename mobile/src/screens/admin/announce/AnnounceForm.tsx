import { ANNOUNCEMENT_LIMITS, announcementDraft, type Group } from '@church-directory/core';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { announce, fetchReach } from '@/api/announcements';
import { Card } from '@/components/ui/Card';
import { Banner } from '@/components/ui/Banner';
import { askFirst } from '@/components/ui/Confirmations';
import { FormSubmit, FormText } from '@/components/form/FormFields';
import { toast } from '@/components/ui/Toasts';
import { Text } from '@/components/ui/Text';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { queryClient } from '@/stores/queryClient';
import { GroupChoice } from '../GroupChoice';
import { describeOutcome, describeReach, statusMoods } from './outcome';
import { useSendOnce } from './useSendOnce';

export function AnnounceForm({ mailIsSetUp }: { mailIsSetUp?: boolean }): ReactElement {
  const { t } = useTranslation();
  const [group, setGroup] = useState<Group | null>(null);
  const sendOnce = useSendOnce();
  const reachQuery = {
    queryKey: ['admin', 'reach', group?.id],
    queryFn: () => fetchReach(group?.id),
  };
  const reachesNobody = useQuery(reachQuery).data?.recipients === 0;
  const form = useSchemaForm({
    schema: announcementDraft,
    defaults: { title: '', body: '' },
    async onSubmit(words) {
      const reach = await fetchReach(group?.id);
      queryClient.setQueryData(reachQuery.queryKey, reach);
      if (reach.recipients === 0) return;
      const agreed = await askFirst({
        title: group ? t('announce.askGroup', { group: group.name }) : t('announce.askEveryone'),
        message: `${describeReach(reach, 'willReach', t)} ${t('announce.final')}`,
        action: t('announce.send'),
        isHarmless: true,
      });
      if (!agreed) return;
      const sent = await sendOnce((key) => announce({ ...words, groupId: group?.id }, key));
      toast(describeOutcome(sent, t), statusMoods[sent.deliveryStatus]);
      if (sent.deliveryStatus !== 'failed') form.fields.reset();
    },
  });
  useLeaveGuard(form);
  const typed = useWatch({ control: form.fields.control });
  const length = (name: keyof typeof ANNOUNCEMENT_LIMITS) =>
    t('announce.length', {
      used: [...(typed[name] ?? '')].length,
      limit: ANNOUNCEMENT_LIMITS[name],
    });

  return (
    <Card>
      <GroupChoice label={t('announce.audience')} group={group} onChange={setGroup} />
      <FormText form={form} name="title" label={t('announce.title')} hint={length('title')} />
      <FormText
        form={form}
        name="body"
        label={t('announce.body')}
        hint={length('body')}
        multiline
        numberOfLines={5}
      />
      <Text tone="quiet">
        {t('announce.closedApp')}{' '}
        {mailIsSetUp !== undefined && t(mailIsSetUp ? 'announce.byMail' : 'announce.noMail')}
      </Text>
      {reachesNobody ? (
        <Banner mood="warning" message={t('announce.reachesNobody')} />
      ) : (
        <FormSubmit form={form} label={t('announce.send')} />
      )}
    </Card>
  );
}
