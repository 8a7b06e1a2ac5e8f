import AsyncStorage from '@react-native-async-storage/async-storage';
import { nativeNetworking, network } from './network';

const patiently = { timeout: 30_000 };
let running;

/** Text outside a `Text`, which a browser shows and a phone refuses. */
function strayText(node, isInText = false) {
  if (typeof node === 'string') return isInText ? [] : [node];
  return (node?.children ?? []).flatMap((child) => strayText(child, node.type === 'Text'));
}

function quit() {
  running?.testing.cleanup();
  running?.queryClient.clear();
  running = undefined;
}

/** Starts the whole app afresh. Only the phone's storage and keychain are left from the last run. */
export function launch(window = { width: 390, height: 844 }) {
  quit();
  jest.resetModules();
  jest.doMock('react-native/Libraries/Network/RCTNetworking', () => ({
    __esModule: true,
    default: nativeNetworking,
  }));
  // Jest cannot run `import()`.
  jest.doMock('@/navigation/adminScreen', () => ({
    adminScreen: (name) => () => require('@/screens/admin')[name],
  }));
  global.XMLHttpRequest = require('react-native/Libraries/Network/XMLHttpRequest').default;
  const testing = require('@testing-library/react-native/pure');
  const { Dimensions, Linking } = require('react-native');
  Dimensions.set({ window: { ...window, scale: 2, fontScale: 1 } });
  const { App } = require('@/App');
  const { queryClient } = require('@/stores/queryClient');
  // A cache that expires would leave its timers running after the tests.
  queryClient.setQueryDefaults([], { gcTime: Infinity });
  queryClient.setMutationDefaults([], { gcTime: Infinity });
  running = { testing, queryClient };

  void require('@/stores/session/session').restoreSession();
  const screen = testing.render(require('react').createElement(App));
  const until = (check) => testing.waitFor(check, patiently);
  const phone = {
    screen,
    until,
    see: (text) => until(() => screen.getAllByText(text)),
    press: async (name) =>
      testing.fireEvent.press((await until(() => screen.getAllByRole('button', { name }))).at(-1)),
    type: async (label, text) =>
      testing.fireEvent.changeText(await until(() => screen.getByLabelText(label)), text),
    /** Waits until nothing is loading. */
    settle: () =>
      until(() => {
        expect(network.open.size + queryClient.isFetching()).toBe(0);
        expect(screen.queryAllByText('Loading…')).toHaveLength(0);
        expect(strayText({ children: [screen.toJSON()].flat() })).toEqual([]);
      }),
    async follow(path) {
      const [, onLink] = Linking.addEventListener.mock.calls.findLast(([type]) => type === 'url');
      await testing.act(async () => onLink({ url: `churchdirectory://${path}` }));
      await phone.settle();
    },
    async enterCode(server, email) {
      await phone.type('Directory address', server.address);
      await phone.press('Continue');
      await phone.type('E-mail', email);
      await phone.press('Send code');
      await phone.see(/We sent a code/);
      await phone.type('Code', server.codeFor(email));
      await phone.press('Sign in');
    },
  };
  return phone;
}

/** Each test starts with a new phone, and fails on anything that the app logs. */
export function onNewPhones() {
  let logged;
  beforeEach(async () => {
    network.isCut = () => false;
    global.keychain?.clear();
    await AsyncStorage.clear();
    logged = [];
    for (const level of ['warn', 'error'])
      jest.spyOn(console, level).mockImplementation((...words) => logged.push(words.join(' ')));
  });
  afterEach(() => {
    quit();
    // The real server answers when it likes, outside of any `act`.
    expect(logged.filter((line) => !line.includes('not wrapped in act'))).toEqual([]);
  });
}
