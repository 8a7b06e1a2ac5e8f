import { smallParish } from './support/parish';
import { button, newApplicant } from './support/requests';
import { expect, test } from './support/test';

const CONTROLS =
  'button, input, textarea, a[href], [role=button], [role=link], [role=tab], [role=switch], [role=checkbox], [role=radio]';

/** Presses Tab until the focus has been round. Answers the controls that it missed, or reached unmarked. */
async function tabRound(page) {
  await page.evaluate((selector) => {
    const isUsable = (control) =>
      control.checkVisibility({ visibilityProperty: true }) &&
      // Past the Directory's first few rows, the arrows take over.
      !control.matches('button[id][tabindex="-1"]') &&
      !control.closest('[aria-hidden=true], [inert], [aria-disabled=true], :disabled');
    const isMarked = (box) => {
      const { outlineStyle, outlineWidth } = getComputedStyle(box);
      return outlineStyle !== 'none' && parseFloat(outlineWidth) > 0;
    };
    const left = new Set([...document.querySelectorAll(selector)].filter(isUsable));
    window.round = { left, presses: left.size + 10 };
    addEventListener('keyup', ({ target }) => {
      if ([target, target.parentElement].some(isMarked)) left.delete(target);
    });
  }, CONTROLS);
  const presses = await page.evaluate(() => round.presses);
  for (let press = 0; press < presses; press++) await page.keyboard.press('Tab');
  return page.evaluate(() =>
    [...round.left].map((control) => control.ariaLabel ?? control.textContent),
  );
}

for (const size of ['phone', 'desktop'])
  test(`Tab reaches every control of every screen, and shows where it is, on a ${size}`, async ({
    site,
    device,
  }) => {
    const { addMember, ana, ruiz, choir } = await smallParish(site);
    const page = await device(await addMember({ role: 'admin', firstName: 'Ada' }), { size });
    const records = [`people/${ana.id}`, `families/${ruiz.id}`, `groups/${choir.id}`];
    const forMembers = 'families celebrations groups notices profile profile/change settings';
    const forAdmins =
      'inbox dashboard people families groups invitations announce csv paper users visibility church log';
    const paths = [
      ...['', 'manage', ...forMembers.split(' '), ...records],
      ...[...forAdmins.split(' '), ...records].map((path) => `manage/${path}`),
    ];
    for (const path of paths) {
      await page.goto(`/${path}`);
      await page.getByRole('heading', { level: 1 }).first().waitFor();
      await expect(page.getByText('Loading')).toHaveCount(0);
      expect.soft(await tabRound(page), path).toEqual([]);
    }
  });

async function tabTo(control) {
  await control.waitFor();
  const hasFocus = () => control.evaluate((element) => element === document.activeElement);
  for (let press = 0; press < 80 && !(await hasFocus()); press++)
    await control.page().keyboard.press('Tab');
  await expect(control).toBeFocused();
  return control.page().keyboard;
}

const enter = async (control) => (await tabTo(control)).press('Enter');
const type = async (page, name, text) =>
  (await tabTo(page.getByRole('textbox', { name }))).type(text);

test('with no pointer, someone applies, is let in, asks for a change and keeps a detail private', async ({
  site,
  device,
}) => {
  const church = await site.church();
  const page = await device(await newApplicant(site), { size: 'desktop' });
  await type(page, /code/i, church.joinCode);
  await type(page, /name/i, 'Nora Quill');
  await type(page, /phone/i, '5550142');
  await page.keyboard.press('Enter');
  await page.getByText('Waiting for approval').first().waitFor();

  const office = await device(church.admin, { size: 'desktop' });
  await enter(office.getByRole('tab', { name: /Inbox/ }));
  await enter(button(office, 'Approve'));
  await enter(office.getByRole('dialog').getByRole('button', { name: 'Add and approve' }));
  await expect(office.getByRole('dialog')).toBeHidden();

  await page.reload();
  await enter(page.getByRole('tab', { name: 'My profile' }));
  const phone = page.getByRole('switch', { name: /Keep phone private/ });
  await (await tabTo(phone)).press('Space');
  await expect(phone).toContainText('Members do not see it');
  await enter(button(page, 'Request change'));
  await type(page, 'Other names', 'Nonie');
  await enter(button(page, 'Send request'));
  await page.getByText('Waiting for approval').waitFor();

  await office.reload();
  await enter(button(office, 'Approve'));
  await expect
    .poll(async () => (await site.call(church.admin, 'GET', '/sync')).people)
    .toMatchObject([{ firstName: 'Nora', otherNames: 'Nonie', privateFields: ['phone'] }]);
});
