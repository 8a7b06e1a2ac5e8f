import { useMemo, useState, type ReactElement } from 'react';
import { Dimensions, StyleSheet } from 'react-native';
import { Text } from '@/components/ui/Text';
import { space, TOUCH_TARGET } from '@/constants/theme';
import { useTextScale } from '@/hooks/useRoom';
import { lineCount } from './lineCount';

export const ROW_PADDING = space.md;

/** `typography.title`'s line at the usual text size. */
const NAME_LINE = 23;
const DETAIL_LINE = 18;
/** A little over the average width, so that a guess errs towards a line too many. */
const NAME_CHARACTER = 9.4;
const DETAIL_CHARACTER = 6.9;
/** Capitals and most other scripts are this much wider than small Latin letters. */
const WITHOUT_SMALL_LETTERS = 1.3;
/** Han, kana and Hangul are as wide as two of them. */
const FULL_WIDTH = /[\u2e80-\ud7af\uf900-\ufaff\uff01-\uff60]/g;
const BESIDE_TEXT = TOUCH_TARGET + 3 * ROW_PADDING;

export interface RowMetrics {
  headingHeight: (title: string) => number;
  nameLines: (name: string) => number;
  detailLines: (detail: string) => number;
  personHeight: (nameLines: number, detailLines: number) => number;
}

function metricsFor(width: number, scale: number): RowMetrics {
  const linesIn = (room: number, character: number) => {
    return (spelled: string) => {
      const text = spelled.replace(FULL_WIDTH, 'xx');
      const each = character * scale * (/[a-z]/.test(text) ? 1 : WITHOUT_SMALL_LETTERS);
      return lineCount(text, Math.max(1, Math.floor(room / each)));
    };
  };
  const headingLines = linesIn(width - 2 * ROW_PADDING, NAME_CHARACTER);
  return {
    headingHeight: (title) => Math.ceil(headingLines(title) * NAME_LINE * scale) + space.lg,
    nameLines: linesIn(width - BESIDE_TEXT, NAME_CHARACTER),
    detailLines: linesIn(width - BESIDE_TEXT, DETAIL_CHARACTER),
    personHeight: (nameLines, detailLines) =>
      Math.max(
        TOUCH_TARGET,
        Math.ceil((nameLines * NAME_LINE + detailLines * DETAIL_LINE) * scale),
      ) +
      2 * ROW_PADDING -
      space.xs,
  };
}

/**
 * Row heights that follow the list's width and the reader's text size. Both are read off `ruler`, an
 * unseen line of text to put beside the list, since a browser reports its text size no other way.
 */
export function useRowMetrics(): { metrics: RowMetrics; ruler: ReactElement } {
  const [width, setWidth] = useState(Dimensions.get('window').width - 2 * space.lg);
  const scale = useTextScale();
  const metrics = useMemo(() => metricsFor(width, scale), [width, scale]);
  const ruler = useMemo(
    () => (
      <Text
        look="title"
        aria-hidden
        style={styles.ruler}
        onLayout={({ nativeEvent: { layout } }) => {
          // A screen that another covers measures nothing.
          if (layout.height === 0) return;
          setWidth(layout.width);
          useTextScale.setState(layout.height / NAME_LINE);
        }}
      >
        {'\u00a0'}
      </Text>
    ),
    [],
  );
  return { metrics, ruler };
}

const styles = StyleSheet.create({
  ruler: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
});
