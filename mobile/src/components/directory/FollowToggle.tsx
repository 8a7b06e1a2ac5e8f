import type { Person } from '@church-directory/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { messageOf } from '@/api/ApiError';
import { useViewer } from '@/hooks/useCopy';
import { useFollowedIds } from '@/hooks/useQueued';
import { askForAlerts } from '@/stores/alerts/alertPermission';
import { submitWrite } from '@/stores/queue/queue';
import { AlertsNote } from './AlertsNote';
import { Banner } from '@/components/ui/Banner';
import { Column } from '@/components/ui/Stack';
import { toast } from '@/components/ui/Toasts';
import { Toggle } from '@/components/ui/Toggle';

/** Shows where the viewer can see the person's birthday, or still follows one that was cleared. */
export function FollowToggle({ person }: { person: Person }): ReactElement | null {
  const { t } = useTranslation();
  const { birthdayAlerts } = useViewer().preferences;
  const isFollowed = useFollowedIds().has(person.id);
  if (!(person.birthday || isFollowed) || person.status !== 'active') return null;

  function change(isFollowing: boolean) {
    Promise.all([
      submitWrite({ kind: 'follow', personId: person.id, isFollowing }),
      isFollowing && birthdayAlerts && askForAlerts(),
    ]).catch((error: unknown) => toast(messageOf(error), 'danger'));
  }

  return (
    <Column gap="sm">
      <Toggle label={t('celebrations.follow')} isOn={isFollowed} onChange={change} />
      {isFollowed &&
        Boolean(person.birthday) &&
        (birthdayAlerts ? <AlertsNote /> : <Banner message={t('notices.birthdayAlertsOff')} />)}
    </Column>
  );
}
