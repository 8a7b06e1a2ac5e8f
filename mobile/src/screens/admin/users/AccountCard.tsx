import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Stack';
import { Touchable } from '@/components/Touchable';
import { Words } from '@/components/Words';
import { space } from '@/constants/theme';
import { useViewer } from '@/hooks/useCopy';
import { AccountActions } from './AccountActions';
import type { NamedAccount } from './useAccounts';

interface AccountCardProps {
  account: NamedAccount;
  isOpen: boolean;
  onPress: () => void;
}

/** Its buttons open in place: they lead to dialogs, and iOS shows one dialog at a time. */
export function AccountCard({ account, isOpen, onPress }: AccountCardProps): ReactElement {
  const { t } = useTranslation();
  const { id, email, name, person, role, status } = account;
  const isOwn = useViewer().userId === id;
  return (
    <Card style={styles.card}>
      <Touchable aria-expanded={isOpen} onPress={onPress}>
        <Row gap="md">
          <Avatar person={person ?? { id, firstName: email, lastName: '' }} />
          <Column grow>
            <Row wrap style={styles.name}>
              <Words look="title" style={styles.title}>
                {name}
              </Words>
              {isOwn && <Badge mood="success" label={t('office.you')} />}
              {role === 'admin' && <Badge icon="shield" label={t('common.role.admin')} />}
              {status === 'suspended' && (
                <Badge mood="danger" label={t('office.status.suspended')} />
              )}
            </Row>
            <Words look="caption">{person ? email : t('office.notLinked')}</Words>
          </Column>
          <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} tone="outline" />
        </Row>
      </Touchable>
      {isOpen && <AccountActions key={id} account={account} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.md },
  name: { rowGap: 0 },
  title: { flexShrink: 1 },
});
