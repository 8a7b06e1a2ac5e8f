import { fullName, type Inbox } from '@church-directory/core';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { inboxQuery } from '@/api/inbox';
import { Fetched } from '@/components/ui/Fetched';
import { List } from '@/components/ui/List';
import { Page } from '@/components/ui/Page';
import { Placeholder } from '@/components/ui/Placeholder';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { AdmitDialog } from './AdmitDialog';
import { ApplicationCard, ChangeRequestCard, DeletionCard } from './cards';
import type { Pending } from './decide';
import { RejectDialog } from './RejectDialog';

type Item =
  | { kind: 'heading'; id: keyof Inbox; count: number }
  | ({ kind: 'applications' } & Pending<'applications'>)
  | ({ kind: 'changeRequests' } & Pending<'changeRequests'>)
  | ({ kind: 'deletionRequests' } & Pending<'deletionRequests'>);

function itemsOf(inbox: Inbox): Item[] {
  const section = <Kind extends keyof Inbox, Request>(kind: Kind, requests: Request[]) =>
    requests.length === 0
      ? []
      : [
          { kind: 'heading' as const, id: kind, count: requests.length },
          ...requests.map((request) => ({ ...request, kind })),
        ];
  return [
    ...section('applications', inbox.applications),
    ...section('changeRequests', inbox.changeRequests),
    ...section('deletionRequests', inbox.deletionRequests),
  ];
}

export function InboxScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useQuery({ ...inboxQuery, select: itemsOf });
  // The dialogs outlive their card, so an admin who loses to another keeps what they typed.
  const [admitting, setAdmitting] = useState<Pending<'applications'>>();
  const [rejecting, setRejecting] = useState<{ id: string; name: string }>();

  function renderItem(item: Item): ReactElement {
    const rejects = (name: string) => ({
      name,
      onReject: () => setRejecting({ id: item.id, name }),
    });
    switch (item.kind) {
      case 'heading':
        return (
          <Text look="label" tone="quiet" level={2} style={styles.heading}>
            {t(`inbox.${item.id}`, { total: item.count })}
          </Text>
        );
      case 'applications':
        return (
          <ApplicationCard
            request={item}
            onApprove={() => setAdmitting(item)}
            {...rejects(item.name)}
          />
        );
      case 'changeRequests':
        return <ChangeRequestCard request={item} {...rejects(fullName(item.person))} />;
      case 'deletionRequests':
        return <DeletionCard request={item} {...rejects(item.name ?? item.email)} />;
    }
  }

  return (
    <Page title={t('screens.Inbox')} holdsList needsConnection={query.data !== undefined}>
      <Fetched query={query}>
        {(items) =>
          items.length === 0 ? (
            <Placeholder icon="inbox" title={t('inbox.empty')} message={t('inbox.emptyNext')} />
          ) : (
            <List
              data={items}
              keyExtractor={({ id }) => id}
              renderItem={({ item }) => <View style={styles.item}>{renderItem(item)}</View>}
            />
          )
        }
      </Fetched>
      {admitting && <AdmitDialog application={admitting} onClose={() => setAdmitting(undefined)} />}
      {rejecting && <RejectDialog {...rejecting} onClose={() => setRejecting(undefined)} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: space.xs },
  item: { paddingBottom: space.md },
});
