import { untilHistoryRests } from './support/historySteps';
import { box, heading, smallParish } from './support/parish';
import { button, churchWithAna, newApplicant } from './support/requests';
import { expect, signIn, test } from './support/test';

const row = (page, name) => page.getByRole('button', { name }).first();
const tab = (page, name) => page.getByRole('tab', { name, exact: true });
/** Not `goBack`, which waits for an address to change. */
const back = (page) => untilHistoryRests(page).then(() => page.evaluate(() => history.back()));

for (const size of ['tablet', 'desktop'])
  test(`Back and Forward go through the people opened beside the list, on a ${size}`, async ({
    site,
    device,
  }) => {
    const { member, ana, mia } = await smallParish(site);
    const page = await device(member, { size });
    await box(page).fill('ruiz');
    await row(page, /^Ana Ruiz/).click();
    await row(page, /^Ana Ruiz/).click();
    await row(page, /^Mia Ruiz/).click();
    await expect(page).toHaveURL(`/people/${mia.id}`);
    await tab(page, 'Groups').click();
    await expect(page).toHaveURL('/groups');

    await page.goBack();
    await expect(heading(page, 'Mia Ruiz')).toBeVisible();
    await page.goBack();
    await expect(heading(page, 'Ana Ruiz')).toBeVisible();
    await expect(page).toHaveURL(`/people/${ana.id}`);
    await page.goBack();
    await expect(page.getByText('Choose someone')).toBeVisible();
    await expect(box(page)).toHaveValue('ruiz');
    await page.goForward();
    await expect(heading(page, 'Ana Ruiz')).toBeVisible();
    await page.goForward();
    await expect(heading(page, 'Mia Ruiz')).toBeVisible();
    await page.goForward();
    await expect(heading(page, 'Groups')).toBeVisible();
  });

test('Back closes a picker, and one that was closed by hand leaves no step behind', async ({
  site,
  device,
}) => {
  const { member } = await smallParish(site);
  const page = await device(member);
  const dialog = page.getByRole('dialog');
  await tab(page, 'Groups').click();
  await tab(page, 'Directory').click();
  await expect(page).toHaveURL('/');
  const step = () => page.evaluate(() => history.state.id);
  const directory = await step();

  for (const close of [() => back(page), () => row(dialog, /^Choir/).click()]) {
    await button(page, 'Group').click();
    await expect.poll(step).not.toBe(directory);
    await close();
    await expect(dialog).toHaveCount(0);
    await expect.poll(step).toBe(directory);
    await expect(heading(page, 'Directory')).toBeVisible();
  }
  await page.goBack();
  await expect(heading(page, 'Groups')).toBeVisible();
});

test('Back closes a confirmation without acting, on a page opened by its address', async ({
  site,
  device,
}) => {
  const { church, ana } = await churchWithAna(site);
  const path = `/manage/people/${ana.person.id}`;
  const page = await device(church.admin, { path });
  for (let time = 0; time < 2; time++) {
    await page.getByRole('button', { name: /^Erase/ }).click();
    await button(page, 'Erase for good').waitFor();
    await back(page);
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await expect(page).toHaveURL(path);
  }
  expect(await site.context.db.person.count({ where: { id: ana.person.id } })).toBe(1);
});

test('Back from a typed form asks, and Back again keeps the form', async ({ site, device }) => {
  const { ana } = await churchWithAna(site);
  const page = await device(ana, { path: '/profile' });
  await button(page, 'Request change').click();
  const phone = page.getByRole('textbox', { name: 'Phone' });
  await phone.fill('555 0199');
  for (const dialogs of [1, 0, 1]) {
    await back(page);
    await expect(page.getByRole('dialog')).toHaveCount(dialogs);
    await expect(page).toHaveURL('/profile/change');
  }
  await expect(phone).toHaveValue('555 0199');
  await page.getByRole('dialog').getByRole('button', { name: 'Leave' }).click();
  await expect(page).toHaveURL('/profile');
});

test('the tabs and the church’s name stay on a person, a family and a group', async ({
  site,
  device,
}) => {
  const { member } = await smallParish(site);
  const page = await device(member);
  for (const opener of [/^Ana Ruiz/, 'Ruiz family', /^Ana Ruiz/, /^Choir/]) {
    await row(page, opener).click();
    await expect(button(page, 'Back')).toBeVisible();
    await expect(page.getByRole('tab')).toHaveCount(4);
    await expect(page.getByText('Grace Church').filter({ visible: true })).toBeInViewport();
  }
  await tab(page, 'Celebrations').click();
  await expect(heading(page, 'Celebrations')).toBeVisible();
  await expect(page).toHaveURL('/celebrations');
  await page.goBack();
  await expect(heading(page, 'Directory')).toBeVisible();
});

test('the side bar lists the admin’s pages for admins alone, and marks the open one', async ({
  site,
  device,
}) => {
  const { admin, member, ana } = await smallParish(site);
  const page = await device(admin, { size: 'desktop', path: `/manage/people/${ana.id}` });
  await expect(page.getByRole('tab', { selected: true })).toHaveText(/People$/);
  await tab(page, 'Action log').click();
  await expect(heading(page, 'Action log')).toBeVisible();
  await expect(page.getByRole('tab', { selected: true })).toHaveText(/Action log$/);
  await expect((await device(member, { size: 'desktop' })).getByRole('tab')).toHaveCount(7);
});

for (const size of ['phone', 'desktop'])
  test(`a link opened while signed out is where sign-in ends, once, on a ${size}`, async ({
    site,
    device,
  }) => {
    const { member, ana } = await smallParish(site);
    const page = await device(null, { size, path: `/people/${ana.id}` });
    await expect(page).toHaveURL('/sign-in');
    await page.reload();
    await signIn(page, site, member.email);
    await expect(heading(page, 'Ana Ruiz')).toBeVisible();
    await expect(page).toHaveURL(`/people/${ana.id}`);
    await page.goto('/groups');
    await expect(heading(page, 'Groups')).toBeVisible();
  });

test('a join link keeps its code through sign-in, and an admin’s link takes a member to the Directory', async ({
  site,
  device,
}) => {
  const applicant = await device(null, { path: '/join?code=ABC234' });
  await signIn(applicant, site, (await newApplicant(site)).email);
  await expect(applicant).toHaveURL('/join?code=ABC234');

  const member = await device(null, { path: '/manage/inbox' });
  await signIn(member, site, (await smallParish(site)).member.email);
  await expect(heading(member, 'Directory')).toBeVisible();
  await expect(member).toHaveURL('/');
});
