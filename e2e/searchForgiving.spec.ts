import { box, button, heading, rows, smallParish, tally } from './support/parish';
import { expect, expectAccessible, test } from './support/test';

test('Enter opens a lone close match, whose row says why it is there', async ({ site, device }) => {
  const parish = await smallParish(site);
  await parish.addPerson({ firstName: 'Hannah', lastName: 'Vale', otherNames: 'Ellison' });
  const page = await device(parish.member);
  await box(page).fill('hannah ell');
  await expect(rows(page)).toHaveText([/Hannah ValeAlso Ellison$/]);
  await box(page).fill('hannah v');
  await expect(rows(page)).toHaveText([/Hannah Vale$/]);

  await box(page).fill('mrs ana from the chior');
  await expect(rows(page)).toHaveText([/Ana RuizRuiz familyIn Choir$/]);
  await expectAccessible(page);
  await page.keyboard.press('Enter');
  await expect(heading(page, 'Ana Ruiz')).toBeVisible();
});

test('a reload on a person keeps the search, and signing out wipes it', async ({
  site,
  device,
}) => {
  const page = await device((await smallParish(site)).member, { size: 'desktop' });
  await box(page).fill('ruiz');
  await button(page, /^Ana Ruiz/).click();
  await page.waitForFunction(() => JSON.stringify(sessionStorage).includes('ruiz'));
  await page.reload();
  await expect(heading(page, 'Ana Ruiz')).toBeVisible();
  await expect(box(page)).toHaveValue('ruiz');
  expect(page.url()).not.toContain('ruiz');

  const otherTab = await page.context().newPage();
  await otherTab.goto('/settings');
  await button(otherTab, 'Sign out').click();
  await button(otherTab.getByRole('dialog'), 'Sign out').click();
  await expect(page).toHaveURL(/sign-in/);
  expect(await page.evaluate(() => JSON.stringify(sessionStorage))).not.toContain('ruiz');
});

test('Families, Groups and the pickers forgive as the Directory does', async ({ site, device }) => {
  const page = await device((await smallParish(site)).member);
  await page.getByRole('button', { name: 'Group', exact: true }).click();
  await page.getByRole('dialog').getByRole('searchbox').fill('runing');
  await expect(heading(page, 'Did you mean…')).toBeVisible();
  await page.keyboard.press('Enter');
  await expect(rows(page)).toHaveText([/William Young/]);

  await button(page, 'Families').click();
  await page.getByRole('searchbox', { name: 'Search families' }).fill('elena');
  await expect(button(page, /^García/)).toHaveText([/Elena/]);
  await box(page).fill('the garsias');
  await expect(button(page, /^García/)).toHaveCount(2);
  await expectAccessible(page);

  await page.getByRole('tab', { name: 'Groups' }).click();
  await page.getByRole('searchbox', { name: 'Search groups' }).fill('chior');
  await expect(button(page, /^Choir/)).toBeVisible();
  await expect(button(page, /^Running Club/)).toHaveCount(0);
});

test('the admin’s People table finds by phone and e-mail, and marks the unlisted', async ({
  site,
  device,
}) => {
  const parish = await smallParish(site);
  await parish.addPerson({ firstName: 'Una', lastName: 'Quiet', unlisted: true });
  const page = await device(parish.admin, { size: 'desktop', path: '/manage/people' });
  const search = page.getByRole('searchbox', { name: 'Search people' });
  for (const [text, found] of [
    ['555-0100', /^Ana Ruiz/],
    ['ANA@example', /^Ana Ruiz/],
    ['bill yung', /^William Young/],
    ['una', /^Una Quiet Unlisted/],
  ]) {
    await search.fill(text);
    await expect(button(page, found)).toBeVisible();
    await expect(button(page, /^Tom Baker/)).toHaveCount(0);
  }
  await expectAccessible(page);
});

async function withSmiths(site, device) {
  const parish = await smallParish(site);
  for (const firstName of ['Ann', 'Bob', 'Cy'])
    await parish.addPerson({ firstName, lastName: 'Smith', familyId: parish.ruiz.id });
  return device(parish.member);
}

for (const [height, textSize] of [
  [300, 16],
  [568, 26],
]) {
  test(`two people are in sight at 320×${height} with ${textSize} px text`, async ({
    site,
    device,
  }) => {
    const page = await withSmiths(site, device);
    await page.setViewportSize({ width: 320, height });
    await page.addStyleTag({ content: `html { font-size: ${textSize}px !important }` });
    for (const text of ['smtih', 'smith', 'ru']) {
      await box(page).fill(text);
      await expect(rows(page).nth(1)).toBeInViewport({ ratio: 1 });
    }
    await expect(box(page)).toBeInViewport({ ratio: 1 });
  });
}

test('a low window keeps the chips and the Offline badge, and close matches work offline', async ({
  site,
  device,
}) => {
  const page = await withSmiths(site, device);
  await page.setViewportSize({ width: 667, height: 375 });
  await box(page).fill('smtih');
  await expect(rows(page)).toHaveCount(3);
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
  await page.evaluate(() => navigator.locks.request('user storage', () => {}));
  await page.waitForFunction(() => JSON.stringify(sessionStorage).includes('smtih'));
  await page.context().setOffline(true);
  await page.reload();
  await expect(tally(page)).toHaveText('3 close matches');
  await expect(
    page.getByText('Offline', { exact: true }).filter({ visible: true }),
  ).toBeInViewport();
  for (const name of ['Group', 'Family'])
    await expect(page.getByRole('button', { name, exact: true })).toBeInViewport();
});

test('a long kana name is shown whole, and a Korean avatar has the given name', async ({
  site,
  device,
}) => {
  const parish = await smallParish(site);
  await parish.addPerson({ firstName: 'アレクサンドラ', lastName: 'ヴィトゲンシュタイン' });
  await parish.addPerson({ firstName: '민수', lastName: '김' });
  const page = await device(parish.member);
  await box(page).fill('アレ');
  const name = rows(page).getByText(/^ヴィト/);
  await expect
    .poll(() =>
      name.evaluate(
        (line) =>
          line.scrollWidth <= line.clientWidth && line.scrollHeight <= line.clientHeight + 2,
      ),
    )
    .toBe(true);
  await box(page).fill('ㄱㅁㅅ');
  await expect(rows(page)).toHaveText(['민수김민수']);
});
