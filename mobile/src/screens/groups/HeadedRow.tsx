import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RowCard } from '@/components/ui/RowCard';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';

/** The first row of a part of a list carries that part's heading. */
export type Headed<Row> = Row & { heading?: string };

export function underHeading<Row extends object>(heading: string, rows: Row[]): Headed<Row>[] {
  return rows.map((row, at) => (at === 0 ? { ...row, heading } : row));
}

export function HeadedRow({
  heading,
  children,
}: {
  heading: string | undefined;
  children: ReactElement;
}): ReactElement {
  return (
    <>
      {heading !== undefined && (
        <Text look="title" tone="deepTeal" level={2} style={styles.heading}>
          {heading}
        </Text>
      )}
      <RowCard>{children}</RowCard>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: space.md, paddingVertical: space.sm },
});
