import { box, button, card, fillApplication, heading, newApplicant } from './support/requests';
import { bringToFront, expect, expectAccessible, signIn, test } from './support/test';

for (const size of ['phone', 'desktop']) {
  test(`acceptance check 4: an applicant waits, is approved in the Inbox and reaches the Directory (${size})`, async ({
    site,
    device,
  }) => {
    const church = await site.church();
    const admin = await device(church.admin, { size, path: '/manage/inbox' });
    await expect(admin.getByText('Nothing is waiting')).toBeVisible();

    const page = await device(await newApplicant(site), { size });
    await fillApplication(page, 'ZZZZZZ');
    await expect(page.getByRole('alert')).toContainText('No church has that join code');
    await expect(page.getByRole('alert')).toBeInViewport();
    await expect(box(page, 'Join code')).toHaveAttribute('aria-invalid', 'true');
    await expect(box(page, 'Full name')).toHaveValue('Ana Ruiz');
    await expectAccessible(page);
    await box(page, 'Join code').fill(church.joinCode.toLowerCase());
    await page.keyboard.press('Enter');
    await expect(heading(page, 'Waiting for approval')).toBeVisible();
    await expect(page.getByText('Grace Church has your application')).toBeVisible();
    await expectAccessible(page);

    await bringToFront(admin);
    await expect(card(admin, 'Ana Ruiz')).toContainText('555 0100');
    await expectAccessible(admin);
    await button(admin, 'Approve').click();
    await expect(box(admin, 'Last name')).toHaveValue('Ruiz');
    await expectAccessible(admin);
    await box(admin, 'First name').fill('Ana María');
    await button(admin, 'Add and approve').click();
    await expect(admin.getByText('Nothing is waiting')).toBeVisible();

    await button(page, 'Check again').click();
    await expect(heading(page, 'Directory')).toBeVisible();
    await expect(page.getByText('Ana María').first()).toBeVisible();
  });
}

test('a rejected applicant sees the reason on opening the app, and applies again', async ({
  site,
  device,
}) => {
  const church = await site.church();
  const page = await device(await newApplicant(site));
  await fillApplication(page, church.joinCode);
  await expect(heading(page, 'Waiting for approval')).toBeVisible();

  const admin = await device(church.admin, { path: '/manage/inbox' });
  await button(admin, 'Reject').click();
  const dialog = admin.getByRole('dialog');
  await button(dialog, 'Reject').click();
  await expect(dialog).toContainText('Please fill this in.');
  await box(dialog, 'Reason').fill('Say hello on Sunday first.');
  await button(dialog, 'Reject').click();
  await expect(admin.getByText('Nothing is waiting')).toBeVisible();

  await page.reload();
  await expect(page.getByText('Say hello on Sunday first.')).toBeVisible();
  await button(page, 'Apply again').click();
  await expect(box(page, 'Full name')).toHaveValue('Ana Ruiz');
  await fillApplication(page, church.joinCode);
  await expect(heading(page, 'Waiting for approval')).toBeVisible();
  await button(page, 'Settings').click();
  await expect(heading(page, 'Settings')).toBeVisible();
});

test('an application made offline is sent on reconnect, and a wrong code comes back to the form', async ({
  site,
  device,
}) => {
  const church = await site.church();
  const page = await device(await newApplicant(site));
  async function applyOffline(joinCode) {
    await box(page, 'Join code').waitFor();
    await page.context().setOffline(true);
    await fillApplication(page, joinCode);
    await expect(heading(page, 'Waiting to be sent')).toBeVisible();
    await page.context().setOffline(false);
  }
  await applyOffline('ZZZZZZ');
  await expect(page.getByRole('main')).toContainText('Not sent. No church has that join code');
  await expect(box(page, 'Phone')).toHaveValue('555 0100');
  await applyOffline(church.joinCode);
  await expect(heading(page, 'Waiting for approval')).toBeVisible();
});

test('a rejected applicant who applies offline with a wrong code is told of the code', async ({
  site,
  device,
}) => {
  const church = await site.church();
  const user = await newApplicant(site);
  const application = { joinCode: church.joinCode, name: 'Ana Ruiz', phone: '5550100' };
  const { id } = await site.call(user, 'POST', '/applications', application);
  await site.call(church.admin, 'POST', `/admin/requests/${id}/reject`, { reason: 'Not yet.' });
  const page = await device(user);
  await button(page, 'Apply again').click();
  await page.evaluate(() => navigator.serviceWorker.ready.then(() => {}));
  await page.context().setOffline(true);
  await fillApplication(page, 'ZZZZZZ');
  await expect(heading(page, 'Waiting to be sent')).toBeVisible();
  await page.reload();
  await expect(heading(page, 'Waiting to be sent')).toBeVisible();

  await page.context().setOffline(false);
  await expect(page.getByRole('main')).toContainText('No church has that join code');
  await expect(box(page, 'Join code')).toHaveAttribute('aria-invalid', 'true');
  await expect(page.getByText('Not yet.')).toBeHidden();
});

test('the join link fills in the code, after the sign-in in between', async ({ site, device }) => {
  const { joinCode } = await site.church();
  const page = await device(null, { path: `/join?code=${joinCode}` });
  await signIn(page, site, (await newApplicant(site)).email);
  await expect(box(page, 'Join code')).toHaveValue(joinCode);
});
