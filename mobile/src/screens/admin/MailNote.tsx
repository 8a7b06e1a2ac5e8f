import type { MailHoldUp } from '@church-directory/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';

/** How often a screen that shows waiting mail asks again. */
export const MAIL_POLL_MS = 5000;

export function MailNote({ holdUp }: { holdUp?: MailHoldUp | null }): ReactElement | null {
  const { t } = useTranslation();
  return holdUp ? <Banner mood="warning" message={t(`announce.holdUp.${holdUp}`)} /> : null;
}
