import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useId, useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View, type TextInput } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { SearchBox } from '@/components/ui/SearchBox';
import { space } from '@/constants/theme';
import { useCopy } from '@/hooks/useCopy';
import { useRoom } from '@/hooks/useRoom';
import { LeanView } from '@/platform/lean';
import { watchSearchKeys } from '@/platform/searchKeys';
import { useIsOnline } from '@/stores/connection';
import { changeSearch, useSearch } from '@/stores/copy/search';
import { familyWording } from '../families/familyLabel';
import { LastSync } from './Freshness';
import { LetterJump } from './LetterJump';
import { useRowMetrics } from './list/useRowMetrics';
import { WindowedList, type WindowedListHandle } from './list/WindowedList';
import { ResultHeading, ResultRow } from './ResultRow';
import { ResultsHeader } from './ResultsHeader';
import { isPerson, layOut } from './rows';
import { countOf } from './sections';
import { useCursor } from './useCursor';
import { useResults } from './useResults';

interface SearchPaneProps {
  /** The person shown beside the list. */
  openId?: string;
  onOpen: (personId: string) => void;
  isBesidePerson: boolean;
  /** The page's head is hidden, and only the box, the chips and the results may take up height. */
  needsRoom: boolean;
}

/** The arrows reach the rest. Tab would otherwise pass the whole church on its way out of the list. */
const TAB_STOPS = 10;

const setText = (text: string) => changeSearch({ text });

/** The box and its results: all that a keystroke renders. */
export function SearchPane({
  openId,
  onOpen,
  isBesidePerson,
  needsRoom,
}: SearchPaneProps): ReactElement {
  const { t } = useTranslation();
  const id = useId();
  const box = useRef<TextInput>(null);
  const list = useRef<WindowedListHandle>(null);
  const { isScant } = useRoom();
  const isOnline = useIsOnline();
  const typed = useSearch(({ text }) => text);
  const families = useCopy((copy) => copy.families);

  const { metrics, ruler } = useRowMetrics();
  // Looking up a text costs more than a search does.
  const wording = useMemo(
    () => ({
      label: t('directory.search'),
      hint: t('directory.searchHint'),
      familyWording: familyWording(t),
      groupWording: { before: t('directory.beforeGroups'), after: '' },
      otherNamesWording: { before: t('directory.beforeOtherNames'), after: '' },
    }),
    [t],
  );
  const results = useResults(wording.familyWording);
  const { index, query, found, close, sections } = results;
  const { text } = query;
  const layout = useMemo(
    () => layOut(sections, { index, families, text, metrics, ...wording }),
    [sections, index, families, text, metrics, wording],
  );
  const cursor = useCursor(layout, query, list, openId);

  const isFocused = useIsFocused();
  const moveCursor = useEffectEvent(cursor.move);
  useEffect(() => {
    if (!isFocused) return;
    const focus = () => box.current?.focus();
    return watchSearchKeys(id, {
      focus,
      move: (step) => (focus(), moveCursor(step)),
      clear: () => (focus(), setText('')),
    });
  }, [id, isFocused]);

  /** With several people found and none pointed at, a phone's Search key only puts the keyboard away. */
  function submit() {
    const opensFirst = (countOf(found) || close.length) === 1 || (isBesidePerson && text !== '');
    const position = cursor.position ?? (opensFirst ? layout.find(isPerson) : undefined);
    const person = position === undefined ? undefined : layout.at(position)?.person;
    if (person) onOpen(person.id);
    else Keyboard.dismiss();
  }

  function jumpTo(letter: string) {
    const position = layout.find(({ key }) => key === letter);
    if (position !== undefined) list.current?.jumpTo(position);
  }

  return (
    <View id={id} style={styles.pane}>
      {ruler}
      <LeanView style={styles.top}>
        <LeanView style={styles.box}>
          <SearchBox
            ref={box}
            label={wording.label}
            placeholder={wording.hint}
            value={typed}
            onChangeText={setText}
            onSubmitEditing={submit}
            blurOnSubmit={false}
            aria-activedescendant={cursor.position === undefined ? undefined : id + cursor.position}
          />
        </LeanView>
        {!text && sections.length > 1 && <LetterJump sections={sections} onJump={jumpTo} />}
        {needsRoom && !isOnline && (
          <LeanView style={styles.badge}>
            <Badge mood="warning" icon="wifi-off" label={t('common.offline')} />
          </LeanView>
        )}
      </LeanView>
      <WindowedList
        ref={list}
        layout={layout}
        subject={query}
        header={
          <ResultsHeader results={results} needsRoom={needsRoom} isScant={needsRoom && isScant} />
        }
        renderRow={(row, position) =>
          row.person ? (
            <ResultRow
              key={position}
              id={id + position}
              row={row}
              text={text}
              isOpen={row.person.id === openId}
              isPointedAt={position === cursor.position}
              isTabStop={position < TAB_STOPS}
              onOpen={onOpen}
            />
          ) : (
            <ResultHeading key={position} row={row} />
          )
        }
      />
      {!needsRoom && <LastSync />}
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1 },
  top: { flexDirection: 'row', gap: space.sm, paddingBottom: space.sm },
  box: { flex: 1 },
  badge: { justifyContent: 'center', maxWidth: '45%' },
});
