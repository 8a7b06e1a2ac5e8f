import { setupLink } from '../backend/src/services/church/churches';
import { newEmail, startSite } from './support/site';
import {
  bringToFront,
  expect,
  expectAccessible,
  signIn,
  storedText,
  test,
  untilReadyForOffline,
} from './support/test';

const directory = (page) => page.getByRole('heading', { name: 'Directory', exact: true });

test('the set-up link names the church and signs its admin in, by keyboard alone', async ({
  device,
}) => {
  const server = await startSite();
  try {
    const link = await setupLink(server.context);
    const page = await device(null, { server, path: link, size: 'desktop' });
    await expect(page.getByRole('button', { name: 'Time zone: America/Chicago' })).toBeVisible();
    await page.keyboard.press('Enter');
    await expect(page.getByText('Please fill this in.')).toHaveCount(3);
    await expectAccessible(page);

    await page.keyboard.type('St Brigid');
    await page.keyboard.press('Tab');
    for (const text of ['Eva', 'Paz', newEmail()]) {
      await page.keyboard.press('Tab');
      await page.keyboard.type(text);
    }
    await page.keyboard.press('Enter');
    await expect(directory(page)).toBeVisible();
    await expect(page.getByRole('navigation')).toContainText('St Brigid');
    await expect(page).toHaveURL('/');

    const late = await device(null, { server, path: link });
    await expect(late.getByText('This link has been used')).toBeVisible();
    await expect(late.getByRole('textbox')).toHaveCount(0);
    await late.getByRole('button', { name: 'Go to sign in' }).click();
    await expect(late.getByRole('heading', { name: 'St Brigid' })).toBeVisible();
  } finally {
    await server.remove();
  }
});

test('the code step outlives a reload, a wrong code gets a message, and the right one then signs in for good', async ({
  site,
  device,
}) => {
  const member = await (await site.church()).addMember();
  const page = await device(null);
  await expect(page.getByText('E-mail is not set up')).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel('E-mail').fill(member.email);
  await page.keyboard.press('Enter');
  const box = page.getByRole('textbox', { name: 'Code' });
  await box.waitFor();
  await page.reload();
  const code = site.codeFor(member.email);
  await box.fill(code === '000000' ? '111111' : '000000');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toContainText('That code is wrong');

  await box.fill(code);
  await box.press('Enter');
  await untilReadyForOffline(page);
  await page.reload();
  await expect(directory(page)).toBeVisible();
  await expectAccessible(page);
  expect(await storedText(page)).not.toMatch(/eyJ|Token/);
});

test('a request that gets no answer offers Retry after 15 seconds', async ({ device }) => {
  const page = await device(null, { serviceWorkers: 'block' });
  await page.clock.install();
  await page.route('**/auth/otp/request', () => {}, { times: 1 });
  await page.getByLabel('E-mail').fill(newEmail());
  await Promise.all([page.waitForRequest('**/auth/otp/request'), page.keyboard.press('Enter')]);
  await page.clock.fastForward(15_000);
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByRole('textbox', { name: 'Code' })).toBeVisible();
});

test('a revoked device wipes its copy at the next contact, in every tab', async ({
  site,
  device,
}) => {
  const member = await (await site.church()).addMember({ lastName: 'Quillfeather' });
  const page = await device(member);
  await untilReadyForOffline(page);
  const otherTab = await page.context().newPage();
  // Without a token of its own, this tab can learn of the revocation only from the first.
  await otherTab.route('**/auth/refresh', (route) => route.abort());
  await otherTab.goto('/');
  await expect(directory(otherTab)).toBeVisible();

  await site.context.db.session.deleteMany({ where: { userId: member.id } });
  await bringToFront(page);
  for (const tab of [page, otherTab])
    await expect(tab.getByRole('button', { name: 'Send code' })).toBeVisible();
  await expect.poll(() => storedText(page)).not.toContain('Quillfeather');

  await signIn(page, site, member.email);
  await expect(directory(page)).toBeVisible();
});

test('the app speaks the language of the browser', async ({ device }) => {
  const page = await device(null, { locale: 'es-MX' });
  await page.getByRole('button', { name: 'Enviar código' }).click();
  await expect(page.getByRole('alert')).toContainText('Escribe un correo');
  await expect(page.locator('html')).toHaveAttribute('lang', 'es');
});
