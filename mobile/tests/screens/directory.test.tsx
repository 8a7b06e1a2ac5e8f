import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import axios from 'axios';
import { canOpenURL, openURL } from 'expo-linking';
import { AccessibilityInfo } from 'react-native';
import { App } from '@/App';
import { saveTokens } from '@/platform/credentials';
import { changeSearch } from '@/stores/copy/search';
import { restoreSession } from '@/stores/session/session';
import { saveCopy } from '@/stores/copy/storedCopy';
import { useSync } from '@/stores/copy/sync';
import { openUserStorage } from '@/stores/session/userStorage';
import { copyOf } from '../support/copies';

const neverAnswers = jest.fn(() => new Promise(() => {}));
const pass = (milliseconds) => act(() => jest.advanceTimersByTimeAsync(milliseconds));

beforeAll(async () => {
  jest.useFakeTimers();
  axios.defaults.adapter = neverAnswers;
  const copy = copyOf(2000);
  Object.assign(copy.people[0], { phone: '+1 (555) 010-0199', email: 'a?bcc=b&c@example.org' });
  const account = { userId: 'user-1', email: 'mel@example.org', isMember: true };
  await AsyncStorage.setItem('account', JSON.stringify(account));
  await AsyncStorage.setItem('device', JSON.stringify({ serverAddress: 'http://church.test' }));
  await saveTokens({ accessToken: 'expired', refreshToken: 'kept' });
  openUserStorage(account.userId);
  await saveCopy({ copy, syncedAt: Date.now() });
  await restoreSession();
});

async function startAndType(text) {
  changeSearch({ text: '' });
  render(<App />);
  await pass(200);
  fireEvent.changeText(screen.getByRole('searchbox'), text);
}

async function openAna() {
  await startAndType('ru');
  fireEvent.press(screen.getByText('Ana Ruiz'));
  await pass(200);
}

test('a cold start finds "ru" in the stored copy while the network answers nothing', async () => {
  await startAndType('ru');
  expect(screen.getByText('Ana Ruiz')).toBeTruthy();
  expect(screen.queryByText(/^First/)).toBeNull();
  expect(neverAnswers).toHaveBeenCalled();
  expect(useSync.getState().isSyncing).toBe(true);
});

test('the count is read out once the typing pauses, and only a screenful is drawn', async () => {
  await startAndType('first');
  await pass(1000);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('1999 people');
  expect(screen.getAllByText(/^First\d/).length).toBeLessThan(30);
});

test('call, text and e-mail open the device’s apps, with nothing but the number or address', async () => {
  canOpenURL.mockResolvedValue(true);
  await openAna();
  for (const name of ['Call', 'Text', 'Send e-mail']) fireEvent.press(screen.getByText(name));
  expect(openURL.mock.calls.flat()).toEqual([
    'tel:+15550100199',
    'sms:+15550100199',
    'mailto:a%3Fbcc%3Db%26c@example.org',
  ]);
});

test('a tablet that cannot call shows the number without the buttons', async () => {
  canOpenURL.mockImplementation(async (link) => link.startsWith('mailto:'));
  await openAna();
  expect(screen.getByText('+1 (555) 010-0199')).toBeTruthy();
  expect(screen.getByText('Send e-mail')).toBeTruthy();
  expect(screen.queryByText(/^(Call|Text)$/)).toBeNull();
});
