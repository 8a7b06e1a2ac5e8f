import type { Found } from '@church-directory/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useIsTimeForClose } from '@/hooks/useIsTimeForClose';

/** The matches, and then the close matches. */
export interface Listed<Row> {
  rows: Row[];
  /** The position of the first close match. */
  closeFrom: number;
}

export function asFound<Row>(found: Row[] | Found<Row>): Found<Row> {
  return Array.isArray(found) ? { matches: found, close: () => [] } : found;
}

/** Filters, or otherwise changes, the matches and the close matches alike. */
export function mapFound<Row, Changed>(
  { matches, close }: Found<Row>,
  change: (rows: Row[]) => Changed[],
): Found<Changed> {
  return { matches: change(matches), close: () => change(close()) };
}

export function joinFound<Row>(all: Found<Row>[]): Found<Row> {
  return {
    matches: all.flatMap(({ matches }) => matches),
    close: () => all.flatMap(({ close }) => close()),
  };
}

export function useListed<Row>(text: string, { matches, close }: Found<Row>): Listed<Row> {
  const isTime = useIsTimeForClose(text, matches.length > 0);
  return { rows: isTime && text ? matches.concat(close()) : matches, closeFrom: matches.length };
}

/** Stands above the first close match. */
export function CloseHeading({ isAlone }: { isAlone: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <Text look="title" tone="deepTeal" level={2} style={styles.heading}>
      {t(isAlone ? 'directory.didYouMean' : 'directory.closeMatches')}
    </Text>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: space.md, paddingVertical: space.sm },
});
