import { act, renderHook } from '@testing-library/react-native';
import { useSearchIndex } from '@/hooks/useSearchIndex';
import { useSync } from '@/stores/copy/sync';
import { copyOf } from '../support/copies';

const sync = (changes) =>
  act(() => useSync.setState(({ copy }) => ({ copy: { ...copy, ...changes } })));

test('a sync that touches no searched list keeps the index, and one that does is seen at once', () => {
  const copy = copyOf(3);
  useSync.setState({ copy });
  const { result } = renderHook(() => [useSearchIndex(), useSearchIndex('archived')]);
  const [first] = result.current;
  sync({ stamp: 'later', milestones: [] });
  expect(result.current[0]).toBe(first);

  const [ana, ...others] = copy.people;
  sync({ people: [{ ...ana, status: 'archived' }, ...others] });
  expect(result.current.map((index) => index.search('ru').byName.length)).toEqual([0, 1]);
});
