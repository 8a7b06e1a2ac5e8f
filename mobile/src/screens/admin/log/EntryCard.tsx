import type { LogEntry } from '@church-directory/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { color, space } from '@/constants/theme';
import { useTextShare } from '../useTextShare';
import { bylineOf, fieldsOf, headlineOf } from './entryText';

export function EntryCard({ entry }: { entry: LogEntry }): ReactElement {
  const { t } = useTranslation();
  const nameShare = useTextShare(88);
  const valueShare = useTextShare(150, 3);
  return (
    <Card role="article" style={styles.card}>
      <Column>
        <Text look="title" level={2}>
          {headlineOf(entry)}
        </Text>
        <Text look="caption">{bylineOf(entry)}</Text>
      </Column>
      {fieldsOf(entry).map(({ field, before, value }) => (
        <Row key={field} wrap style={styles.field}>
          <Text look="label" tone="quiet" style={nameShare}>
            {field}
          </Text>
          <Column style={valueShare}>
            {before === undefined ? (
              <Text>{value}</Text>
            ) : (
              <>
                <Text tone="quiet">{`${t('actionLog.before')}: ${before}`}</Text>
                <Text>{`${t('actionLog.after')}: ${value}`}</Text>
              </>
            )}
          </Column>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, marginBottom: space.sm },
  field: {
    alignItems: 'baseline',
    rowGap: 0,
    paddingTop: space.sm,
    borderTopWidth: 1,
    borderTopColor: color.divider,
  },
});
