import { render, screen } from '@testing-library/react-native';
import { setLanguage } from '@/i18n';
import '@/i18n/adminTexts';
import { BackupCard } from '@/screens/admin/dashboard/BackupCard';

beforeEach(() => setLanguage('en'));

const hoursAgo = (hours) => new Date(Date.now() - hours * 3_600_000).toISOString();

test.each([
  ['yesterday', hoursAgo(30), [expect.stringMatching(/^Last good backup: .*\d/)]],
  ['three days ago', hoursAgo(72), [expect.any(String), expect.stringContaining('two days ago')]],
  ['never', null, [expect.stringContaining('No backup is on record')]],
])('the dashboard tells of a backup made %s', (_, madeAt, texts) => {
  render(<BackupCard madeAt={madeAt} />);
  expect(screen.getAllByText(/backup/).map(({ props }) => props.children)).toEqual(texts);
});
