import { bringToFront, expect, test } from './support/test';

const firstName = 'María de los Ángeles Guadalupe Concepción Trinidad';
const lastName = 'Wolfeschlegelsteinhausenbergerdorffwelchevoraltern';

/** The words on show that leave the window, and the short ones that are broken across lines. */
function misfits() {
  const found = [];
  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    const text = texts.currentNode;
    if (!text.parentElement.checkVisibility({ visibilityProperty: true })) continue;
    for (const { 0: word, index } of text.data.matchAll(/\S+/g)) {
      const range = new Range();
      range.setStart(text, index);
      range.setEnd(text, index + word.length);
      const lines = [...range.getClientRects()];
      if (lines.some(({ left, right }) => left < 0 || right > innerWidth)) found.push(word);
      else if (/^\p{L}{1,11}$/u.test(word) && lines.length > 1) found.push(word);
    }
  }
  return found;
}

for (const [setting, width, fontSize] of [
  ['on the smallest phone', 320, 16],
  ['at twice the text size', 390, 32],
]) {
  test(`the longest names stay on the screen and short words stay whole ${setting}`, async ({
    site,
    device,
  }) => {
    const church = await site.church();
    const admin = await church.addMember({ role: 'admin', firstName, lastName });
    const personId = admin.person.id;
    const post = (path, body) => site.call(admin, 'POST', `/admin/${path}`, body);
    const family = await post('families', { name: lastName, personId });
    const group = await post('groups', { name: 'Gardening and maintenance', type: 'team' });
    await site.call(admin, 'PUT', `/admin/groups/${group.id}/members/${personId}`, {});
    await post('announcements', { title: 'Lunch', body: 'Bring a dish.' });

    const page = await device(admin, { viewport: { width, height: 844 } });
    const browser = await page.context().newCDPSession(page);
    await browser.send('Page.setFontSizes', { fontSizes: { standard: fontSize } });
    for (const [path, lastToLoad] of [
      ['/profile', 'Not given'],
      [`/people/${personId}`, 'Gardening'],
      [`/families/${family.id}`, firstName],
      [`/manage/people/${personId}`, 'Archive or erase'],
      [`/manage/groups/${group.id}`, 'Leader'],
      ['/manage/users', firstName],
      ['/manage/visibility', 'Always'],
      ['/manage/dashboard', 'Pending items'],
      ['/manage/log', 'Bring a dish'],
    ]) {
      await page.goto(path);
      await page.getByText(lastToLoad).filter({ visible: true }).first().waitFor();
      await page.evaluate(() => document.fonts.ready.then(() => {}));
      expect.soft(await page.evaluate(misfits), path).toEqual([]);
    }
  });
}

test('going offline moves nothing in the Spanish header of the smallest phone', async ({
  site,
  device,
}) => {
  const member = await (await site.church()).addMember();
  const page = await device(member, { viewport: { width: 320, height: 568 }, locale: 'es-MX' });
  const top = async () => (await page.getByRole('searchbox').boundingBox()).y;
  await page.getByRole('heading', { name: 'Directorio' }).waitFor();
  await page.evaluate(() => document.fonts.ready.then(() => {}));
  const online = await top();
  await page.context().setOffline(true);
  await bringToFront(page);
  await expect(page.getByText('Sin conexión', { exact: true })).toBeVisible();
  expect(await top()).toBe(online);
});
