import AsyncStorage from '@react-native-async-storage/async-storage';
import format1 from './fixtures/copyFormat1.json';
import { network } from './support/network';
import { launch, onNewPhones } from './support/phone';
import { realServer } from './support/realServer';

const PIXEL =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNkYPhfDwAChwGA60e6kgAAAABJRU5ErkJggg==';

const server = realServer();
onNewPhones();

const localCopy = () => require('@/stores/copy/sync').useSync.getState().copy;
const searchBox = (phone) => phone.until(() => phone.screen.getByRole('searchbox'));

async function signedInAs(role, window?) {
  const phone = launch(window);
  await phone.enterCode(server, `${role}@example.org`);
  await searchBox(phone);
  await phone.settle();
  return phone;
}

/** Every address that the app knows, other than those from before the directory. */
function screenAddresses() {
  const { SignIn, Setup, Join, Tabs, ...others } =
    require('@/navigation/addresses').addresses('member').config.screens;
  return Object.entries({ ...Tabs.screens, ...others });
}

async function openEach(phone, addresses) {
  const { t } = require('i18next');
  const { people, families, groups } = localCopy();
  const rows = { people, families, groups };
  for (const [name, address] of addresses) {
    const row = rows[/(\w+)\/:id/.exec(address)?.[1]]?.[0];
    await phone.follow(address.replace(':id', row?.id));
    const titles = [t(`screens.${name}`), row?.name, row?.lastName].filter(Boolean);
    await phone.until(() =>
      phone.screen.getAllByRole('heading', { name: new RegExp(titles.join('|')) }),
    );
    await phone.settle();
    expect([name, phone.screen.queryAllByRole('button', { name: 'Retry' }).length]).toEqual([
      name,
      0,
    ]);
  }
}

test('a first run signs in, a cold start needs no network, and signing out leaves nothing', async () => {
  await signedInAs('member');
  const [{ firstName, lastName }] = localCopy().people;

  network.isCut = () => true;
  let phone = launch();
  await phone.type(/^Search/, `${firstName} ${lastName}`);
  await phone.see(`${firstName} ${lastName}`);
  await phone.follow('settings');
  await phone.press('Sign out');
  await phone.see('Sign out?');
  await phone.press('Sign out');
  await phone.see('Send code');
  await phone.until(async () => expect(await AsyncStorage.getAllKeys()).toEqual(['device']));

  const { refreshToken } = JSON.parse(global.keychain.get('tokens'));
  network.isCut = () => false;
  phone = launch();
  await phone.until(() => expect(global.keychain.get('tokens')).toBe('{}'));
  await expect(
    require('@/api/signIn').callPublic('POST /auth/refresh', { body: { refreshToken } }),
  ).rejects.toMatchObject({ code: 'signed_out' });
});

test('a link opened while signed out is where sign-in ends', async () => {
  const phone = launch();
  await phone.see('Continue');
  await phone.follow('groups');
  await phone.enterCode(server, 'member@example.org');
  await phone.until(() => phone.screen.getByRole('heading', { name: 'Groups' }));
  await phone.settle();
});

test('Retry finishes a sign-in whose code was accepted just before the network failed', async () => {
  network.isCut = (url) => url.endsWith('/me');
  const phone = launch();
  await phone.enterCode(server, 'retry@example.org');
  await phone.see('Retry');
  network.isCut = () => false;
  await phone.press('Retry');
  await phone.see('Ask to join');
});

test('a phone restored without its keychain signs out, and drops the copy', async () => {
  await signedInAs('member');
  global.keychain.clear();
  const phone = launch();
  await phone.see('Send code');
  await phone.until(async () =>
    expect(await AsyncStorage.getAllKeys()).toEqual(['device', 'revocation']),
  );
});

test('an applicant applies, waits and opens Settings', async () => {
  const phone = launch();
  await phone.enterCode(server, 'applicant@example.org');
  await phone.type('Join code', server.joinCode);
  await phone.type('Full name', 'Noor Haddad');
  await phone.type('Phone', '555 0100');
  await phone.press('Ask to join');
  await phone.see('Check again');
  await phone.follow('settings');
  await phone.see('Signed in as applicant@example.org');
});

test('a member opens every screen, and sends a PNG that comes back as a photo', async () => {
  const phone = await signedInAs('member');
  await openEach(
    phone,
    screenAddresses().filter(([, address]) => !address.startsWith('manage')),
  );

  require('expo-image-picker').launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri: 'file:///picked.png', mimeType: 'image/png', width: 1, height: 1 }],
  });
  const image = await require('expo-image-manipulator').ImageManipulator.manipulate().renderAsync();
  image.saveAsync.mockResolvedValue({ base64: PIXEL });
  await phone.follow('profile/change');
  await phone.press('Choose profile photo');
  await phone.see('Undo profile photo');
  expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'png' }));
  await phone.press('Send request');
  await phone.see('Your request was sent.');

  const { pendingRequest } = await require('@/api/account').fetchMe();
  const uri = await require('@/stores/copy/photos').loadPhoto(
    pendingRequest.changes.photoUrl,
    'full',
  );
  const bytes = await new (require('expo-file-system').File)(uri).bytes();
  expect([...bytes.slice(0, 3)]).toEqual([0xff, 0xd8, 0xff]);
});

test.each([
  ['phone', { width: 390, height: 844 }],
  ['tablet', { width: 1180, height: 820 }],
])('an admin opens every screen on a %s', async (_device, window) => {
  await openEach(await signedInAs('admin', window), screenAddresses());
});

test('what the first release stored still opens with no network', async () => {
  for (const [key, value] of Object.entries(format1))
    await AsyncStorage.setItem(key, JSON.stringify(value));
  network.isCut = () => true;
  const phone = launch();
  await phone.see('Festejos');
  await phone.follow('people/person-1');
  await phone.see('José Ruiz');
  await phone.see('Choir');
  await phone.follow('notices');
  await phone.see('Picnic');
});
