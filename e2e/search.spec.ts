import { box, button, heading, largeParish, rows, smallParish, tally } from './support/parish';
import { bringToFront, expect, expectAccessible, sizes, test } from './support/test';

const topOf = async (locator) => Math.round((await locator.boundingBox()).y);

async function jumpTo(page, letter) {
  await button(page, /^A–Z/).click();
  await page.getByRole('dialog').getByRole('button', { name: letter, exact: true }).click();
  await expect(heading(page, letter)).toBeInViewport();
}

for (const size of Object.keys(sizes)) {
  test(`names come before families and groups, each with its reason, on a ${size}`, async ({
    site,
    device,
  }) => {
    const page = await device((await smallParish(site)).member, { size });
    await expect(tally(page)).toHaveText('8 people');
    await expect(heading(page, 'G')).toBeVisible();
    await expectAccessible(page);

    await box(page).pressSequentially('ru');
    await expect(rows(page)).toHaveText([
      /Ana RuizRuiz family$/,
      /Mia RuizRuiz family$/,
      /Tom BakerRuiz family$/,
      /William YoungIn Running Club$/,
    ]);
    await expect(heading(page, 'Ruiz family')).toBeVisible();
    await expect(heading(page, 'Running Club')).toBeVisible();
    await expect(tally(page)).toHaveText('4 people');
    await expect(page).toHaveURL('/');
    await expectAccessible(page);

    await button(page, /^Ana Ruiz/).click();
    await expect(page.getByText('5550100')).toBeVisible();
    await expect(page).toHaveURL(/\/people\/[\w-]+$/);
    await expect(box(page)).toHaveCount(size === 'phone' ? 0 : 1);
    await expectAccessible(page);
  });
}

test('matched letters are bold as spelled, and close matches follow under their own heading', async ({
  site,
  device,
}) => {
  const page = await device((await smallParish(site)).member);
  await box(page).fill('garci JOSE');
  await expect(rows(page).locator('span')).toHaveText(['José', 'Garcí']);
  await expect(rows(page).locator('span').first()).toHaveCSS('font-weight', '900');

  await box(page).fill('bill');
  await expect(rows(page)).toHaveText([/Billie Adams/, /William Young/]);
  expect(await topOf(heading(page, 'Close matches'))).toBeGreaterThan(
    await topOf(rows(page).first()),
  );
  await expect(tally(page)).toHaveText('1 person');

  await box(page).fill('garsia');
  await expect(heading(page, 'Did you mean…')).toBeVisible();
  await expect(page.getByText(/^No one matches/)).toHaveCount(0);
  await expect(tally(page)).toHaveText('2 close matches');
  await button(page, 'Clear the search').click();
  await expect(box(page)).toBeFocused();
  await expect(tally(page)).toHaveText('8 people');
});

test('a suggestion or a picker makes a chip, and an empty result offers to drop it', async ({
  site,
  device,
}) => {
  const { member, admin, choir } = await smallParish(site);
  const page = await device(member);
  await box(page).fill('cho');
  await button(page, /^Show only Choir/).click();
  await expect(box(page)).toHaveValue('');
  await expect(rows(page)).toHaveText([/José García/, /Ana Ruiz/]);

  await page.getByRole('button', { name: 'Family', exact: true }).click();
  await page.getByRole('dialog').getByRole('searchbox').fill('garcia');
  await expect(button(page.getByRole('dialog'), /^García/)).toHaveCount(2);
  await expectAccessible(page);
  await button(page, 'García Elena').click();
  await expect(page.getByText('No one is in Choir and García')).toBeVisible();

  await box(page).fill('ana');
  await expect(button(page, /^Look outside/)).toHaveText(['Look outside García: 1 person']);
  await expectAccessible(page);
  await button(page, /^Look outside/).click();
  await expect(rows(page)).toHaveText([/Ana Ruiz/]);

  await box(page).fill('');
  await site.call(admin, 'DELETE', `/admin/groups/${choir.id}`);
  await bringToFront(page);
  await expect(tally(page)).toHaveText('8 people');
  await expect(button(page, /Remove this filter/)).toHaveCount(0);
});

test('the keyboard alone finds and opens a person', async ({ site, device }) => {
  const { member, mia } = await smallParish(site);
  const page = await device(member, { size: 'desktop' });
  await expect(tally(page)).toBeVisible();
  await page.keyboard.press('/');
  await page.keyboard.type('ru');
  await expect(box(page)).toHaveValue('ru');
  for (const key of ['ArrowDown', 'ArrowDown', 'ArrowDown', 'ArrowUp'])
    await page.keyboard.press(key);
  await expect(box(page)).toHaveAttribute(
    'aria-activedescendant',
    await rows(page).nth(1).getAttribute('id'),
  );
  await page.keyboard.press('Enter');
  await expect(heading(page, 'Mia Ruiz')).toBeVisible();
  await expect(page).toHaveURL(`/people/${mia.id}`);
  await page.keyboard.press('Escape');
  await expect(box(page)).toHaveValue('');

  await page.reload();
  await expect(heading(page, 'Mia Ruiz')).toBeVisible();
  await expect(box(page)).toBeVisible();
  await page.setViewportSize(sizes.phone);
  await expect(page.getByRole('heading', { name: 'Mia Ruiz', level: 1 })).toBeVisible();
});

test('the arrow keys keep their row in sight', async ({ site, device }) => {
  const page = await device((await largeParish(site)).member, { size: 'desktop' });
  await box(page).focus();
  for (const key of ['ArrowDown', 'ArrowUp']) {
    for (let press = 0; press < 30; press++) await page.keyboard.press(key);
    const id = await box(page).getAttribute('aria-activedescendant');
    await expect(page.locator(`[id="${id}"]`)).toBeInViewport({ ratio: 0.95 });
  }
  await expect(tally(page)).toBeInViewport();
});

test('Back and a sync leave the list where it was, and a keystroke returns it to the top', async ({
  site,
  device,
}) => {
  const { member, admin } = await largeParish(site);
  const page = await device(member);
  const addPerson = (firstName, lastName) =>
    site.call(admin, 'POST', '/admin/people', { firstName, lastName });
  await jumpTo(page, 'M');
  const place = await topOf(heading(page, 'M'));
  const expectSamePlace = () => expect.poll(() => topOf(heading(page, 'M'))).toBe(place);

  await addPerson('Abe', 'Aaron');
  await bringToFront(page);
  await expect(tally(page)).toHaveText('601 people');
  await expectSamePlace();

  await page.mouse.click(200, place + 70);
  await expect(page).toHaveURL(/people/);
  await addPerson('Ada', 'Aaron');
  await bringToFront(page);
  await expect(page.getByText('602 people')).toBeAttached();
  await page.goBack();
  await expectSamePlace();

  await box(page).fill('m');
  await expect(tally(page)).toBeInViewport();
  const before = await tally(page).textContent();
  await addPerson('Max', 'Aaron');
  await bringToFront(page);
  await expect(tally(page)).not.toHaveText(before);
  await expect(box(page)).toHaveValue('m');
  await expect(box(page)).toBeFocused();
});

test('Back from a person restores the text and the chips', async ({ site, device }) => {
  const page = await device((await smallParish(site)).member);
  await page.getByRole('button', { name: 'Group', exact: true }).click();
  await button(page, /^Choir/).click();
  await box(page).fill('an');
  await button(page, /^Ana Ruiz/).click();
  await button(page, 'Back').click();
  await expect(box(page)).toHaveValue('an');
  await expect(button(page, /^Group: Choir/)).toBeVisible();
});

test('any text at all gets an answer, and stays text', async ({ site, device }) => {
  const parish = await smallParish(site);
  await parish.addPerson({ firstName: '<b>Bold</b>', lastName: '$t(common.back) {{count}}' });
  const page = await device(parish.member);
  for (const [text, count] of [
    ['🙏🏽', '9 people'],
    ['(.*[\\', '9 people'],
    ['\u202eשלום', '0 people'],
    ['ana '.repeat(2500), '1 person'],
    ['x'.repeat(10_000), '0 people'],
    ['__proto__', '0 people'],
    ['<b>bold', '1 person'],
  ]) {
    await box(page).fill(text);
    await expect(tally(page)).toHaveText(count);
  }
  await expect(rows(page)).toContainText('<b>Bold</b> $t(common.back) {{count}}');
  await box(page).fill(`<i>$t(common.save) {{text}} ${'x'.repeat(100)}`);
  await expect(page.getByText('No one matches “<i>$t(common.save) {{text}} x')).toBeVisible();
});

test('at 200% text size a long name is shown whole', async ({ site, device }) => {
  const parish = await smallParish(site);
  await parish.addPerson({
    firstName: 'María de los Ángeles',
    lastName: 'Fernández-Villaseñor de la Concepción',
    familyId: parish.ruiz.id,
  });
  await parish.addPerson({ firstName: 'MARGARET', lastName: 'WOMMACK-HOWARD' });
  const page = await device(parish.member);
  await page.addStyleTag({ content: 'html { font-size: 200% }' });
  const isWhole = (row) =>
    [row, ...row.querySelectorAll('[dir=auto]')].every(
      (part) => part.scrollHeight <= part.clientHeight + 2 && part.scrollWidth <= part.clientWidth,
    );
  for (const text of ['concep', 'womm']) {
    await box(page).fill(text);
    await expect(tally(page)).toHaveText('1 person');
    await expect.poll(() => rows(page).first().evaluate(isWhole)).toBe(true);
  }
  await expectAccessible(page);

  await box(page).fill('concep');
  await rows(page).first().click();
  await button(page, 'Ruiz family').last().click();
  await expect(heading(page, 'Ruiz family')).toBeVisible();
});
