import { fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { setLanguage } from '@/i18n';
import '@/i18n/adminTexts';
import { GrowthChart } from '@/screens/admin/dashboard/GrowthChart';
import { bylineOf, fieldsOf, headlineOf } from '@/screens/admin/log/entryText';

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

const entry = (values) => ({
  action: 'update',
  label: null,
  before: null,
  after: null,
  erasedFields: [],
  churchTime: '2027-01-06T09:00',
  ...values,
});

test('a blanked entry by an erased admin still says what was done', () => {
  const blanked = entry({ entity: 'person', actorUserId: 'gone', actorName: null });
  expect(bylineOf(blanked)).toMatch(/^An erased user · Jan 6, 2027, 9:00/);
  expect(headlineOf(blanked)).toBe('Edited (erased)');
  expect(fieldsOf(blanked)).toEqual([]);
});

test('a value that named someone erased is said to be erased, not to be empty', () => {
  const moved = entry({ before: {}, after: { family: 'Soto' }, erasedFields: ['family'] });
  expect(fieldsOf(moved)).toEqual([{ field: 'Family', before: '(erased)', value: 'Soto' }]);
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
