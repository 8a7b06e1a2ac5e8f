import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '@/components/ui/Page';
import { Loading, Placeholder } from '@/components/ui/Placeholder';
import { useCopy } from '@/hooks/useCopy';
import { useQueued } from '@/hooks/useQueued';
import { useQueue } from '@/stores/queue/queue';
import { NoOwnRecord } from './NoOwnRecord';
import { RequestForm, type FormStart } from './RequestForm';
import { useOwnRecord } from './useOwnRecord';

export function RequestChangeScreen(): ReactElement {
  const { t } = useTranslation();
  const { person, family, me, isLoading } = useOwnRecord();
  const isQueueRead = useQueue(({ entries }) => entries !== null);
  const [queued] = useQueued('changeRequest');
  const wasWaitingAtSync = useCopy(({ hasWaitingRequest }) => hasWaitingRequest);
  const isWaiting = me ? me.pendingRequest !== null : wasWaitingAtSync;
  const isBlocked = isWaiting || (queued !== undefined && !queued.refusal);

  // Once open, the form keeps what it began with: a refresh must not take away what is being typed.
  const [start, setStart] = useState<FormStart>();
  if (!start && person && isQueueRead && !isLoading && !isBlocked)
    setStart({ person, family, refused: queued?.write });

  return (
    <Page title={t('screens.RequestChange')}>
      {start ? (
        <RequestForm {...start} />
      ) : !person ? (
        <NoOwnRecord />
      ) : isBlocked ? (
        <Placeholder
          icon="clock"
          title={t('profile.onePending')}
          message={t('profile.onePendingNext')}
        />
      ) : (
        <Loading />
      )}
    </Page>
  );
}
