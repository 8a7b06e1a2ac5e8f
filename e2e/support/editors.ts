import { expect } from './test';

export const press = (scope, name) => scope.getByRole('button', { name, exact: true }).click();
export const field = (page, name) => page.getByRole('textbox', { name, exact: true });
export const dialog = (page) => page.getByRole('dialog');
export const title = (page) => page.getByRole('heading', { level: 1 });
/** The innermost box around a card's heading. */
export const card = (page, name) =>
  page.getByRole('heading', { name, exact: true, level: 2 }).locator('..');

/** Opens a picker, narrows it to one row, and takes that by keyboard. */
export async function pick(page, button, text) {
  await press(page, button);
  await dialog(page).getByRole('searchbox').fill(text);
  await page.keyboard.press('Enter');
}

/** Presses a button that must ask first, and agrees. */
export async function confirm(page, button, agree = 'Remove') {
  await press(page, button);
  await press(dialog(page), agree);
  await expect(dialog(page)).toBeHidden();
}

export async function typeDate(page, label, date) {
  const [year, month, day] = date.split('-');
  for (const [box, text] of Object.entries({ Month: month, Day: day, Year: year }))
    await field(page, `${label}: ${box}`).fill(text);
}
