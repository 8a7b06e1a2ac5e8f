import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import * as client from '@/api/client';
import { Confirmations } from '@/components/ui/Confirmations';
import { setLanguage } from '@/i18n';
import '@/i18n/adminTexts';
import { EditGroupScreen } from '@/screens/admin/groups/EditGroupScreen';
import { EditPersonScreen } from '@/screens/admin/people/EditPersonScreen';
import { ManagePeopleScreen } from '@/screens/admin/people/ManagePeopleScreen';
import { useSync } from '@/stores/copy/sync';
import { copyOf } from '../support/copies';

const Stack = createNativeStackNavigator();
const settle = () => act(() => jest.advanceTimersByTimeAsync(200));

async function open(name) {
  render(
    <QueryClientProvider client={new QueryClient()}>
      <NavigationContainer>
        <Stack.Navigator initialRouteName={name}>
          <Stack.Screen name="ManagePeople" component={ManagePeopleScreen} />
          <Stack.Screen
            name="EditPerson"
            component={EditPersonScreen}
            initialParams={{ id: 'person-0' }}
          />
          <Stack.Screen
            name="EditGroup"
            component={EditGroupScreen}
            initialParams={{ id: 'choir' }}
          />
        </Stack.Navigator>
        <Confirmations />
      </NavigationContainer>
    </QueryClientProvider>,
  );
  await settle();
}

async function press(text) {
  fireEvent.press(screen.getByText(text));
  await settle();
}

function syncAna(values) {
  const { copy } = useSync.getState();
  const [ana, ...others] = copy.people;
  act(() => useSync.setState({ copy: { ...copy, people: [{ ...ana, ...values }, ...others] } }));
}

beforeEach(() => {
  jest.useFakeTimers();
  setLanguage('en');
  const copy = copyOf(200);
  copy.groups = [{ id: 'choir', name: 'Choir', type: 'team', description: '' }];
  copy.groupMembers = copy.people.map(({ id }) => ({
    groupId: 'choir',
    personId: id,
    isLeader: id === 'person-0',
  }));
  useSync.setState({ copy });
  // Reads are left unanswered.
  jest
    .spyOn(client, 'call')
    .mockImplementation((name, parts) =>
      name.startsWith('GET')
        ? new Promise(() => {})
        : Promise.resolve({ ...copy.people[0], ...parts.body }),
    );
});

test('the list draws only a screenful, and a search leads to the editor', async () => {
  await open('ManagePeople');
  expect(screen.getAllByText(/^First\d/).length).toBeLessThan(30);
  fireEvent.changeText(screen.getByRole('searchbox'), 'rú');
  await press('Ana Ruiz');
  expect(screen.getByLabelText('Phone').props.value).toBe('5550100');
});

test.each([
  ['keeps the version it began with when a sync changes a detail', { lastName: 'Paz' }, 1],
  ['takes the new version when a sync changes only the family', { familyId: 'paz' }, 2],
])('a form being typed in %s', async (_title, synced, version) => {
  await open('EditPerson');
  fireEvent.changeText(screen.getByLabelText('Phone'), '5550111');
  await settle();
  syncAna({ ...synced, version: 2 });
  await press('Save');
  expect(client.call).toHaveBeenCalledWith('PATCH /admin/people/:id', {
    ids: { id: 'person-0' },
    body: { phone: '5550111', version },
  });
});

test('a long roster starts with its leaders, grows on request, and asks before it loses anyone', async () => {
  await open('EditGroup');
  const ticks = () => screen.getAllByLabelText(/^Leader: /);
  expect(ticks()[0]).toBeChecked();
  await press('Show more (50 of 200)');
  expect(ticks()).toHaveLength(100);

  fireEvent.press(screen.getByLabelText('Remove Ana Ruiz'));
  await settle();
  const removal = [
    'DELETE /admin/groups/:id/members/:personId',
    { ids: { id: 'choir', personId: 'person-0' } },
  ];
  expect(client.call).not.toHaveBeenCalledWith(...removal);
  await press('Remove');
  expect(client.call).toHaveBeenCalledWith(...removal);
});
