import { newEmail } from './support/site';
import { expect, expectAccessible, test } from './support/test';

test('a member whose entry lists a new address is told, and moves their account, through a reload', async ({
  site,
  device,
}) => {
  const email = newEmail();
  const member = await (await site.church()).addMember({ email });
  const page = await device(member, { path: '/profile' });
  await expect(page.getByText(`but you sign in with ${member.email}`)).toBeVisible();
  await page.getByRole('button', { name: 'Change it in Settings' }).click();
  await page.getByRole('button', { name: 'Change sign-in address' }).click();
  await expect(page.getByRole('textbox', { name: 'E-mail' })).toHaveValue(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  const box = page.getByRole('textbox', { name: 'Code' });
  await box.waitFor();
  await page.reload();
  await box.fill(site.codeFor(email));
  await expectAccessible(page);
  await box.press('Enter');
  await expect(page.getByText(`Signed in as ${email}`)).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('an admin starts the move for a member who lost their mailbox', async ({ site, device }) => {
  const church = await site.church();
  await church.addMember();
  const email = newEmail();
  const page = await device(church.admin, { path: '/manage/users' });
  await page.getByRole('button', { name: /Mel Member/ }).click();
  await page.getByRole('button', { name: 'Change sign-in address' }).click();
  await page.getByRole('dialog').getByRole('textbox').fill(email);
  await page.keyboard.press('Enter');
  await expect(page.getByRole('button', { name: 'Cancel address change' })).toBeVisible();

  const moved = await device({ email });
  await expect(moved.getByRole('heading', { name: 'Directory', exact: true })).toBeVisible();
});
