import type { InvitationOffer } from '@church-directory/core';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { acceptInvitation, fetchOffers } from '@/api/accounts';
import { Button } from '@/components/ui/Button';
import { askFirst } from '@/components/ui/Confirmations';
import { Loading } from '@/components/ui/Placeholder';
import { Text } from '@/components/ui/Text';
import { WelcomePage } from '@/components/ui/WelcomePage';
import { useAction } from '@/hooks/useAction';

function Offers({
  offers,
  onNone,
}: {
  offers: InvitationOffer[];
  onNone: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const churches = [...new Set(offers.map(({ churchName }) => churchName))];
  // Only an admin can undo it, and it shows that person's private details.
  const accept = useAction(async ({ personId, name }: InvitationOffer) => {
    const agreed = await askFirst({
      title: t('invitations.areYou', { name }),
      message: t('invitations.onePerAddress'),
      action: t('invitations.thatIsMe'),
      isHarmless: true,
    });
    if (agreed) await acceptInvitation(personId);
  });
  return (
    <WelcomePage title={t('invitations.whoAreYou')}>
      <Text>{t('invitations.youAreInvited', { church: churches.join(', ') })}</Text>
      {offers.map((offer) => (
        <Button
          key={offer.personId}
          label={churches.length > 1 ? `${offer.name} · ${offer.churchName}` : offer.name}
          isBusy={accept.isBusy}
          onPress={() => accept.run(offer)}
        />
      ))}
      <Button kind="plain" label={t('invitations.someoneElse')} onPress={onNone} />
    </WelcomePage>
  );
}

/** Stands before its children, the way to apply, for as long as an invitation makes that needless. */
export function InvitationChoice({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const [isDeclined, setDeclined] = useState(false);
  const {
    data: offers = [],
    isLoading,
    isFetched,
  } = useQuery({ queryKey: ['offers'], queryFn: fetchOffers, refetchInterval: 60_000 });
  if (isLoading && !isFetched) {
    return (
      <WelcomePage title={t('common.appName')}>
        <Loading />
      </WelcomePage>
    );
  }
  if (offers.length === 0 || isDeclined) return children;
  return <Offers offers={offers} onNone={() => setDeclined(true)} />;
}
