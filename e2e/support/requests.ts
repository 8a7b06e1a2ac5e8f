import { newEmail } from './site';
import { expect } from './test';

export const button = (within, name) => within.getByRole('button', { name, exact: true });
export const card = (within, name) => within.getByRole('group', { name, exact: true });
export const heading = (within, name) => within.getByRole('heading', { name, exact: true });
export const box = (within, name) => within.getByRole('textbox', { name, exact: true });

export const newApplicant = (site) => site.context.db.user.create({ data: { email: newEmail() } });

export const requestsOf = (site, church) =>
  site.context.db.changeRequest.findMany({ where: { churchId: church.id } });

/** A church with the member Ana Ruiz, of the family Ruiz. */
export async function churchWithAna(site) {
  const church = await site.church();
  const family = await church.write(({ tx, churchId }) =>
    tx.family.create({ data: { churchId, name: 'Ruiz' } }),
  );
  const ana = await church.addMember({
    firstName: 'Ana',
    lastName: 'Ruiz',
    phone: '5550100',
    address: '12 Quince Lane',
    birthday: '1950-04-23',
    familyId: family.id,
  });
  const requestPhone = (phone) =>
    site.call(ana, 'POST', '/change-requests', { changes: { phone }, baseVersion: 1 });
  return { church, ana, requestPhone };
}

export async function choosePhoto(page, label, buffer, mimeType = 'image/jpeg') {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, label).click(),
  ]);
  await chooser.setFiles({ name: 'picked', mimeType, buffer });
  await expect(button(page, label)).not.toHaveAttribute('aria-busy', 'true');
}

export async function fillApplication(page, joinCode) {
  await box(page, 'Join code').fill(joinCode);
  await box(page, 'Full name').fill('Ana Ruiz');
  await box(page, 'Phone').fill('555 0100');
  await button(page, 'Ask to join').click();
}
