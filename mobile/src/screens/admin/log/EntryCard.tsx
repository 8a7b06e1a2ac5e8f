import type { LogEntry } from '@church-directory/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Stack';
import { Words } from '@/components/Words';
import { color, space } from '@/constants/theme';
import { useTextShare } from '../useTextShare';
import { actorOf, fieldsOf, headlineOf, timeOf } from './entryInWords';

export function EntryCard({ entry }: { entry: LogEntry }): ReactElement {
  const { t } = useTranslation();
  const nameShare = useTextShare(88);
  const valueShare = useTextShare(150, 3);
  return (
    <Card role="article" style={styles.card}>
      <Column>
        <Words look="title" level={2}>
          {headlineOf(entry)}
        </Words>
        <Words look="caption">{`${actorOf(entry)} · ${timeOf(entry)}`}</Words>
      </Column>
      {fieldsOf(entry).map(({ field, before, value }) => (
        <Row key={field} wrap style={styles.field}>
          <Words look="label" tone="quiet" style={nameShare}>
            {field}
          </Words>
          <Column style={valueShare}>
            {before === undefined ? (
              <Words>{value}</Words>
            ) : (
              <>
                <Words tone="quiet">{`${t('actionLog.before')}: ${before}`}</Words>
                <Words>{`${t('actionLog.after')}: ${value}`}</Words>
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
