import type { Family } from '@church-directory/core';
import type { TFunction } from 'i18next';

export interface LabelWording {
  before: string;
  after: string;
}

/** A name with the words around it, kept apart so that only the name is searched and highlighted. */
export interface Label extends LabelWording {
  name: string;
}

const SAYS_FAMILY = /famil|household|hogar/i;

export function familyWording(t: TFunction): LabelWording {
  return { before: t('directory.beforeFamily'), after: t('directory.afterFamily') };
}

/** "Ruiz family", but never "The Ruiz Family family". */
export function familyLabel({ name }: Family, wording: LabelWording): Label {
  return SAYS_FAMILY.test(name) ? { before: '', name, after: '' } : { ...wording, name };
}

export function labelText({ before, name, after }: Label): string {
  return before + name + after;
}

export function familyTitle(family: Family, t: TFunction): string {
  return labelText(familyLabel(family, familyWording(t)));
}
