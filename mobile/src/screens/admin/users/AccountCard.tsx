import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '@/components/directory/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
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
  const { id, email, newEmail, name, person, role, status } = account;
  const isOwn = useViewer().userId === id;
  return (
    <Card style={styles.card}>
      <Pressable aria-expanded={isOpen} onPress={onPress}>
        <Row gap="md">
          <Avatar person={person ?? { id, firstName: email, lastName: '' }} />
          <Column grow>
            <Row wrap style={styles.name}>
              <Text look="title" style={styles.title}>
                {name}
              </Text>
              {isOwn && <Badge mood="success" label={t('admin.you')} />}
              {role === 'admin' && <Badge icon="shield" label={t('common.role.admin')} />}
              {status === 'suspended' && (
                <Badge mood="danger" label={t('admin.status.suspended')} />
              )}
            </Row>
            <Text look="caption">{person ? email : t('admin.notLinked')}</Text>
            {newEmail ? (
              <Text look="caption">{t('admin.move.begun', { email: newEmail })}</Text>
            ) : null}
          </Column>
          <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} tone="outline" />
        </Row>
      </Pressable>
      {isOpen && <AccountActions key={id} account={account} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.md },
  name: { rowGap: 0 },
  title: { flexShrink: 1 },
});
