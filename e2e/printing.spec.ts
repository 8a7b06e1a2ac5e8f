import { execFileSync } from 'node:child_process';
import { groupBy } from '@church-directory/core';
import { button, largeParish, smallParish } from './support/parish';
import { expect, expectAccessible, test } from './support/test';

/** Presses a print button, and answers with the text of each page that the browser would print. */
async function printedPages(page, label) {
  await page.evaluate(() => (window.print = () => (document.body.dataset.printed = 'yes')));
  await button(page, label).click();
  await expect(page.locator('body')).toHaveAttribute('data-printed');
  const pdf = await page.pdf({ preferCSSPageSize: true });
  const read = (program, ...args) => execFileSync(program, args, { input: pdf, encoding: 'utf8' });
  return {
    pages: read('pdftotext', '-raw', '-', '-').split('\f').slice(0, -1),
    info: read('pdfinfo', '-'),
  };
}

test('the paper directory keeps each household on one page', async ({ site, device }) => {
  const { admin, church } = await largeParish(site);
  const page = await device(admin, { size: 'desktop', path: '/manage/paper' });
  await page.getByRole('radio', { name: 'A4' }).click();
  await expectAccessible(page);
  const { pages, info } = await printedPages(page, 'Print or save as PDF');
  expect(info).toContain('(A4)');
  expect(pages.length).toBeGreaterThan(10);
  expect(pages.join()).not.toContain('Print or save');

  const people = await site.context.db.person.findMany({
    where: { churchId: church.id, email: { not: null } },
  });
  const texts = pages.map((text) => text.replace(/\s/g, ''));
  for (const household of groupBy(people, ({ id, familyId }) => familyId ?? id).values()) {
    const emails = household.map(({ email }) => email);
    expect(
      texts.some((text) => emails.every((email) => text.includes(email))),
      emails.join(),
    ).toBe(true);
  }
});

test('the join link prints as a notice of one page, which is let go on leaving', async ({
  site,
  device,
}) => {
  const { admin, joinCode } = await smallParish(site);
  const page = await device(admin, { path: '/manage/church' });
  await expect(page.getByText(`${site.url}/join?code=${joinCode}`)).toBeVisible();
  const { pages, info } = await printedPages(page, 'Print a notice');
  expect(info).toContain('(letter)');
  expect(pages).toHaveLength(1);
  expect(pages[0].replace(/ /g, '')).toContain(joinCode);
  await button(page, 'Back').click();
  await expect(page.locator('#to-print')).toHaveCount(0);
});
