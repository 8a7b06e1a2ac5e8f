import { NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { FollowToggle } from '@/components/directory/FollowToggle';
import { CelebrationsScreen } from '@/screens/celebrations/CelebrationsScreen';
import { NoticesScreen } from '@/screens/notices/NoticesScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { checkAlertPermission } from '@/stores/alerts/alertPermission';
import { queryClient } from '@/stores/queryClient';
import { useSession } from '@/stores/session/session';
import { useSync } from '@/stores/copy/sync';
import { openUserStorage } from '@/stores/session/userStorage';
import { copyOf } from '../support/copies';

const settle = () => act(() => jest.advanceTimersByTimeAsync(100));
let copy;

async function show(element) {
  useSync.setState({ copy });
  render(
    <QueryClientProvider client={queryClient}>
      <NavigationContainer>{element}</NavigationContainer>
    </QueryClientProvider>,
  );
  await settle();
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-02-10T18:00:00Z') });
  copy = copyOf(2);
  copy.people[0].birthday = '--02-29';
  openUserStorage('user-1');
  useSession.setState({ account: { userId: 'user-1', email: 'mel@example.org', isMember: true } });
  await checkAlertPermission();
});

test('acceptance check 9: a phone lists 29 February on the 28th in 2027', async () => {
  await show(<CelebrationsScreen />);
  expect(screen.getByRole('button', { name: /Ana Ruiz/ })).toHaveTextContent(/Sunday, February 28/);
});

test('following asks for permission once, and stays on when it is refused', async () => {
  await show(<FollowToggle person={copy.people[0]} />);
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  for (let press = 0; press < 3; press++) {
    fireEvent.press(screen.getByRole('switch'));
    await settle();
  }
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  expect(screen.getByRole('switch')).toBeChecked();
  expect(screen.getByText(/Alerts are off on this device/)).toBeTruthy();
});

test('there is no toggle for a birthday that the viewer cannot see', async () => {
  await show(<FollowToggle person={copy.people[1]} />);
  expect(screen.queryByRole('switch')).toBeNull();
});

test('a birthday’s notice shows the church’s date, whatever the device’s was', async () => {
  const createdAt = '2027-02-27T19:00:00.000Z';
  copy.notices = [
    {
      id: 'birthday:person-0:2027-02-28',
      kind: 'birthday',
      title: 'Birthday: Ana Ruiz',
      personId: 'person-0',
      createdAt,
    },
  ];
  await show(<NoticesScreen />);
  expect(screen.getByText('February 28, 2027')).toBeTruthy();
});

test('Settings offers the preferences and a way to turn alerts on', async () => {
  await show(<SettingsScreen />);
  expect(screen.getAllByRole('switch', { checked: true })).toHaveLength(3);
  expect(screen.getByRole('button', { name: 'Turn on alerts' })).toBeTruthy();
});
