import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { useRevocation } from '@/stores/session/revocation';

/** Tells someone whom the server signed out why it did, and what they lost by it. */
export function SignedOutNote(): ReactElement | null {
  const { t } = useTranslation();
  const { revocation } = useRevocation();
  if (!revocation) return null;
  const sentences = [
    revocation.reason,
    revocation.hasLostRequest && t('device.lostRequest'),
    revocation.hasLostFollow && t('device.lostFollow'),
  ];
  return <Banner mood="warning" message={sentences.filter(Boolean).join(' ')} />;
}
