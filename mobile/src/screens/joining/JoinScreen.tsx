import { useFocusEffect, useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { WelcomePage } from '@/components/ui/WelcomePage';
import { Loading } from '@/components/ui/Placeholder';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useMe } from '@/hooks/useMe';
import { useQueued } from '@/hooks/useQueued';
import type { Routes } from '@/navigation/routes';
import { useQueue } from '@/stores/queue/queue';
import { useSession } from '@/stores/session/session';
import { JoinForm } from './JoinForm';
import { Rejected, Unsent, Waiting } from './Waiting';

/** The form, and then the application's status. Once it is approved, the directory takes over. */
export function JoinScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { params } = useRoute<RouteProp<Routes, 'Join'>>();
  const email = useSession(({ account }) => account?.email);
  const { data: me, error, isFetched, refetch } = useMe();
  const isQueueRead = useQueue(({ entries }) => entries !== null);
  const [queued] = useQueued('application');
  const [readRejectionId, setReadRejectionId] = useState<string>();
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));

  const application = me?.application;
  // An application that was refused on its way was made after the rejection, unless it met that one waiting.
  const hasAppliedAgain = queued?.refusal && queued.refusal.code !== 'application_pending';
  if (hasAppliedAgain && application?.status === 'rejected' && application.id !== readRejectionId)
    setReadRejectionId(application.id);

  function currentStep(): { title?: string; content: ReactElement } {
    if (application?.status === 'pending')
      return { title: t('joining.waiting'), content: <Waiting application={application} /> };
    if (queued && !queued.refusal)
      return { title: t('queue.waitingToSend'), content: <Unsent entry={queued} /> };
    if (!isFetched || !isQueueRead || application?.status === 'approved')
      return { content: <Loading /> };
    if (application?.status === 'rejected' && application.id !== readRejectionId) {
      const applyAgain = () => setReadRejectionId(application.id);
      return {
        title: t('joining.rejected'),
        content: <Rejected application={application} onApplyAgain={applyAgain} />,
      };
    }
    return {
      content: <JoinForm refused={queued} earlier={application} linkedCode={params?.code} />,
    };
  }
  const { title = t('screens.Join'), content } = currentStep();

  return (
    <WelcomePage title={title}>
      {error && !me && !queued && <Banner mood="warning" message={t('joining.statusUnknown')} />}
      {content}
      <Column>
        <Text look="caption" centered>
          {t('joining.signedInAs', { email })}
        </Text>
        <Button
          kind="plain"
          icon="settings"
          label={t('screens.Settings')}
          onPress={() => navigation.navigate('Settings')}
        />
      </Column>
    </WelcomePage>
  );
}
