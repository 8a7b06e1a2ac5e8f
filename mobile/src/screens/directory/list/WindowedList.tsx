import {
  useImperativeHandle,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import {
  Dimensions,
  ScrollView,
  StyleSheet,
  View,
  type LayoutChangeEvent,
  type ViewStyle,
} from 'react-native';
import { space } from '@/constants/theme';
import { LeanView } from '@/platform/lean';
import type { RowLayout, SizedRow } from './RowLayout';

export interface WindowedListHandle {
  /** Puts a row at the top. */
  jumpTo: (position: number) => void;
  /** Scrolls no further than it takes to show a row. */
  reveal: (position: number) => void;
  inSight: () => number[];
}

interface WindowedListProps<Row extends SizedRow> {
  ref: Ref<WindowedListHandle>;
  layout: RowLayout<Row>;
  /** A new one returns the list to its top. Under the same one, a new layout keeps the reader's place. */
  subject: object;
  /** Scrolls with the rows, and may have any height. */
  header: ReactNode;
  /** Keyed by `position`, a row's views are reused for whoever stands there after a keystroke. */
  renderRow: (row: Row, position: number) => ReactElement;
}

/**
 * Draws only the rows in sight. Their heights are known, so a keystroke is one render and one layout,
 * where a general list measures and renders again.
 */
export function WindowedList<Row extends SizedRow>({
  ref,
  layout,
  subject,
  header,
  renderRow,
}: WindowedListProps<Row>): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const headerHeight = useRef(0);
  const isScrolled = useRef(false);
  const [height, setHeight] = useState(Dimensions.get('window').height);
  // `y` counts from the first row, and is 0 for as long as the header is in sight.
  const [seen, setSeen] = useState({ layout, subject, y: 0 });
  const y = useMemo(() => {
    if (seen.subject !== subject) return 0;
    return seen.y > 0 && seen.layout !== layout ? layout.samePlace(seen.layout, seen.y) : seen.y;
  }, [seen, layout, subject]);

  const scrollTo = (offset: number) => scroller.current?.scrollTo({ y: offset, animated: false });
  // The rows are drawn first, since the list may not be long enough to scroll there until they are.
  const [jump, setJump] = useState<{ y: number }>();
  function goTo(target: number) {
    setSeen({ layout, subject, y: target });
    setJump({ y: target });
  }

  useLayoutEffect(() => {
    if (isScrolled.current) scrollTo(0);
  }, [subject]);
  useLayoutEffect(() => {
    if (jump) scrollTo(jump.y > 0 ? headerHeight.current + jump.y : 0);
  }, [jump]);
  const shiftedTo = seen.subject === subject && y !== seen.y ? y : undefined;
  useLayoutEffect(() => {
    if (shiftedTo !== undefined) scrollTo(headerHeight.current + shiftedTo);
  }, [shiftedTo]);

  useImperativeHandle(ref, () => ({
    jumpTo: (position) => goTo(layout.topOf(position)),
    reveal(position) {
      const bottom = layout.topOf(position + 1);
      const room = y > 0 ? height : height - headerHeight.current;
      if (layout.topOf(position) < y) goTo(position <= 1 ? 0 : layout.topOf(position));
      else if (bottom > y + room) goTo(Math.max(1, bottom - height));
    },
    inSight: () => layout.between(y, y + height),
  }));

  function keepPlaceUnderHeader({ nativeEvent }: LayoutChangeEvent) {
    headerHeight.current = nativeEvent.layout.height;
    if (y > 0) scrollTo(headerHeight.current + y);
  }

  // Spare rows are for scrolling, and would only slow a keystroke.
  const spare = y > 0 ? height : 0;
  const drawn = layout.between(y - spare, y + height + spare);

  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      onScroll={({ nativeEvent: { contentOffset } }) => {
        isScrolled.current = contentOffset.y > 0;
        setSeen({ layout, subject, y: Math.max(0, contentOffset.y - headerHeight.current) });
      }}
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      <View onLayout={keepPlaceUnderHeader}>{header}</View>
      <LeanView style={{ height: layout.height, paddingTop: layout.topOf(drawn[0] ?? 0) }}>
        {drawn.map((position) => renderRow(layout.at(position)!, position))}
      </LeanView>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Browsers would otherwise also move the list to keep its place, and lay out the page around it.
  scroller: { overflowAnchor: 'none', contain: 'strict' } as ViewStyle,
  content: { paddingBottom: space.lg },
});
