import type { HideableField, Person } from '@church-directory/core';
import type { TFunction } from 'i18next';

/** Why there is no phone or e-mail to show. */
export function missingContact(
  { phone, email }: Person,
  hiddenFields: readonly HideableField[],
  t: TFunction,
): string | null {
  const hidesPhone = !phone && hiddenFields.includes('phone');
  const hidesEmail = !email && hiddenFields.includes('email');
  if (hidesPhone && hidesEmail) return t('person.churchHides.both');
  if (hidesPhone) return t('person.churchHides.phone') + (email ? '' : ` ${t('person.noEmail')}`);
  if (hidesEmail) return (phone ? '' : `${t('person.noPhone')} `) + t('person.churchHides.email');
  return phone || email ? null : t('person.noContact');
}
