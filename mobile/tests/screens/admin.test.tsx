import { fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { setLanguage } from '@/i18n';
import { GrowthChart } from '@/screens/admin/dashboard/GrowthChart';
import { actorOf, fieldsOf, headlineOf } from '@/screens/admin/log/entryInWords';

beforeEach(() => setLanguage('en'));

test('the growth chart draws, and reads out every month', () => {
  const newMembers = [
    { month: '2026-12', count: 0 },
    { month: '2027-01', count: 3 },
  ];
  render(<GrowthChart newMembers={newMembers} />);
  fireEvent(screen.UNSAFE_getByType(View), 'layout', { nativeEvent: { layout: { width: 320 } } });
  expect(screen.getByLabelText('December 2026: 0; January 2027: 3')).toBeTruthy();
});

const entry = (values) => ({ action: 'update', label: null, before: null, after: null, ...values });

test('a blanked entry by an erased admin still says what was done', () => {
  const blanked = entry({ entity: 'person', actorUserId: 'gone', actorName: null });
  expect([actorOf(blanked), headlineOf(blanked)]).toEqual(['An erased user', 'Edited (erased)']);
  expect(fieldsOf(blanked)).toEqual([]);
});

test('stored values are put in words, and one that stayed the same is shown once', () => {
  const before = { isLeader: false, group: 'Choir', type: 'team', birthday: '--02-29' };
  const after = { isLeader: true, group: 'Choir', type: 'small_group', birthday: null };
  expect(fieldsOf(entry({ before, after }))).toEqual([
    { field: 'Birthday', before: 'February 29', value: '(none)' },
    { field: 'Type', before: 'Team', value: 'Small group' },
    { field: 'Group', value: 'Choir' },
    { field: 'Role in the group', before: 'Member', value: 'Leader' },
  ]);
});

test('a name that the headline gives is repeated only when it changed', () => {
  const after = { name: 'Fox' };
  expect(fieldsOf(entry({ after }))).toEqual([]);
  expect(fieldsOf(entry({ before: { name: 'Lee' }, after }))).toEqual([
    { field: 'Name', before: 'Lee', value: 'Fox' },
  ]);
});

test('a hidden field is named in the reader’s language', () => {
  setLanguage('es');
  const hiding = entry({ entity: 'visibility', entityId: 'phone', after: { visible: false } });
  expect(headlineOf(hiding)).toBe('Cambió lo que ven los miembros: Teléfono');
  expect(fieldsOf(hiding)).toEqual([{ field: 'Para los miembros', value: 'Oculto' }]);
});

test('a name that looks like a template stays text', () => {
  const label = '$t(common.save) {{name}} <b>';
  expect(headlineOf(entry({ entity: 'group', label }))).toBe(`Edited the group ${label}`);
});
