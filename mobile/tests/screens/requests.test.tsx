import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import '@/i18n/adminTexts';
import { InboxScreen } from '@/screens/admin/inbox/InboxScreen';
import { JoinScreen } from '@/screens/joining/JoinScreen';
import { ProfileScreen } from '@/screens/profile/ProfileScreen';
import { RequestChangeScreen } from '@/screens/profile/RequestChangeScreen';
import { queryClient } from '@/stores/queryClient';
import { sendQueue } from '@/stores/queue/queue';
import { reset, server, setReachable, signInAs } from '../support/scriptedServer';

const Stack = createNativeStackNavigator();
const patiently = { timeout: 30_000 };
const createdAt = '2027-01-06T15:00:00.000Z';

async function show(home) {
  await sendQueue();
  render(
    <QueryClientProvider client={queryClient}>
      <NavigationContainer>
        <Stack.Navigator>
          <Stack.Screen name="Tabs" component={home} />
          <Stack.Screen name="RequestChange" component={RequestChangeScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </QueryClientProvider>,
  );
}

const see = (text) => screen.findByText(text, {}, patiently);
async function press(name) {
  const button = await screen.findByRole('button', { name }, patiently);
  await act(async () => fireEvent.press(button));
}
const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label, {}, patiently), text);

beforeEach(reset);

test('an applicant applies and then waits', async () => {
  await signInAs('applicant');
  server.answer = ({ body }) => {
    server.me = { ...server.me, application: { ...body, status: 'pending', createdAt } };
  };
  await show(JoinScreen);
  await type('Join code', 'acd efg');
  await type('Full name', 'Ana Ruiz');
  await type('Phone', '5550100');
  await press('Ask to join');
  await see('Waiting for approval');
  expect(server.writes).toMatchObject([
    { call: 'POST /applications', body: { joinCode: 'ACDEFG' } },
  ]);
});

test('a camera’s photo is shrunk, waits offline with a new birthday, and goes as a phone’s file', async () => {
  await signInAs('member');
  launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri: 'file:///camera.jpg', width: 3000, height: 4000, fileSize: 7e6 }],
  });
  await show(ProfileScreen);
  await see('April 23, 1950');
  await press('Request change');
  await press('Choose profile photo');
  await see('Undo profile photo');
  expect(ImageManipulator.manipulate().resize).toHaveBeenCalledWith({ height: 1024 });
  await type('Birthday: Day', '24');
  act(() => setReachable(false));
  await press('Send request');
  await see('Waiting to be sent');

  act(() => setReachable(true));
  await act(sendQueue);
  expect(server.writes[0].body.getParts()).toMatchObject([
    { fieldName: 'changes', string: '{"birthday":"--04-24"}' },
    { fieldName: 'baseVersion', string: '1' },
    { fieldName: 'photo', uri: 'data:image/jpeg;base64,/9j/2Q==', type: 'image/jpeg' },
  ]);
});

test('an admin links an applicant to the suggested person', async () => {
  await signInAs('admin');
  const application = { id: 'a1', name: 'Ána Ruiz', email: 'new@example.org', phone: '5550123' };
  const inbox = (applications) => ({ applications, changeRequests: [], deletionRequests: [] });
  server.reads['/admin/inbox'] = inbox([{ ...application, createdAt }]);
  server.answer = () => void (server.reads['/admin/inbox'] = inbox([]));
  server.reads['/admin/users'] = { users: [] };
  await show(InboxScreen);
  await press('Approve');
  await press('Link and approve');
  await see('Nothing is waiting');
  expect(server.writes).toMatchObject([
    { call: 'POST /admin/requests/a1/approve', body: { personId: 'person-0' } },
  ]);
});
