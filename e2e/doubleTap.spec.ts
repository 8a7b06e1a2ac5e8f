import { smallParish } from './support/parish';
import { button, churchWithAna, heading, requestsOf } from './support/requests';
import { expect, test } from './support/test';

/** Two taps on `target`. The second comes once `untilChanged` resolves, and hits whatever is there by then. */
async function doubleTap(target, untilChanged) {
  const page = target.page();
  await target.click({ trial: true });
  const { x, y, width, height } = await target.boundingBox();
  const hasTouch = await page.evaluate(() => navigator.maxTouchPoints > 0);
  const tap = (dx) =>
    hasTouch
      ? page.touchscreen.tap(x + width / 2 + dx, y + height / 2)
      : page.mouse.click(x + width / 2 + dx, y + height / 2);
  // The app times the gap with an animation. Holding those still keeps a slow machine from widening it.
  const browser = await page.context().newCDPSession(page);
  await browser.send('Animation.setPlaybackRate', { playbackRate: 0 });
  await tap(0);
  await untilChanged();
  await tap(8);
  await browser.send('Animation.setPlaybackRate', { playbackRate: 1 });
}

for (const hasTouch of [true, false])
  test(`a double ${hasTouch ? 'tap' : 'click'} on Approve approves one request, and the next can be approved at once`, async ({
    site,
    device,
  }) => {
    const { church, requestPhone } = await churchWithAna(site);
    const beth = await church.addMember({ firstName: 'Beth', phone: '5550101' });
    await requestPhone('5550199');
    await site.call(beth, 'POST', '/change-requests', {
      changes: { phone: '5550188' },
      baseVersion: 1,
    });
    const page = await device(church.admin, { path: '/manage/inbox', hasTouch });
    const approve = button(page, 'Approve');
    await expect(approve).toHaveCount(2);
    const sent = [];
    page.on('request', (request) => request.url().endsWith('/approve') && sent.push(request));

    await doubleTap(approve.first(), () => expect(approve).toHaveCount(1));
    await approve.click({ trial: true });
    expect(sent).toHaveLength(1);

    await approve.click();
    await expect(approve).toHaveCount(0);
    expect((await requestsOf(site, church)).map(({ status }) => status)).toEqual([
      'approved',
      'approved',
    ]);
  });

test('a double tap on a search result stops at the person, and one on a switch turns it once', async ({
  site,
  device,
}) => {
  const { member } = await smallParish(site);
  const page = await device(member, { hasTouch: true });
  await page.getByRole('searchbox').fill('ana');
  await page.evaluate(() => {
    window.clicks = 0;
    addEventListener('click', () => window.clicks++, true);
  });
  await doubleTap(page.getByRole('button', { name: /^Ana Ruiz/ }), () =>
    heading(page, 'Ana Ruiz').waitFor(),
  );
  const follow = page.getByRole('switch');
  await follow.click({ trial: true });
  expect(await page.evaluate(() => window.clicks)).toBe(1);

  await doubleTap(follow, () => expect(follow).toBeChecked());
  await follow.click({ trial: true });
  await expect(follow).toBeChecked();
});

test('keys, and a quick tap on a neighbour, are never taken for a second tap', async ({
  site,
  device,
}) => {
  const { ana } = await churchWithAna(site);
  const page = await device(ana, { path: '/celebrations' });
  const browser = await page.context().newCDPSession(page);
  await browser.send('Animation.setPlaybackRate', { playbackRate: 0 });
  const [everyone, following] = ['Everyone', 'Following'].map((name) =>
    page.getByRole('radio', { name }),
  );
  await following.click();
  await everyone.click();
  await expect(everyone).toBeChecked();
  await following.press('Enter');
  await expect(following).toBeChecked();
  await everyone.press('Space');
  await expect(everyone).toBeChecked();
});
