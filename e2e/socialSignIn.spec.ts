import { startOpenId } from '../backend/tests/support/openId';
import { startSite } from './support/site';
import { expect, test } from './support/test';

test('a member signs in through the OpenID provider, and a link from elsewhere signs no one in', async ({
  device,
}) => {
  const provider = await startOpenId();
  const server = await startSite(provider.settings);
  try {
    const member = await (await server.church()).addMember();
    provider.claims = { email: member.email, email_verified: true };
    const page = await device(null, { server, path: '/auth/social/return?code=1&state=web.other' });
    await expect(page.getByRole('alert')).toContainText('That sign-in was not finished');

    await page.getByRole('button', { name: 'Sign in with Example ID' }).click();
    await expect(page.getByRole('heading', { name: 'Directory', exact: true })).toBeVisible();
    await expect(page).toHaveURL('/');
  } finally {
    await server.remove();
    await provider.stop();
  }
});

test('without a provider there is no button', async ({ device }) => {
  const page = await device(null);
  await expect(page.getByText('E-mail is not set up')).toBeVisible();
  await expect(page.getByRole('button')).toHaveText(['Send code']);
});
