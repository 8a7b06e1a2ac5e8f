import {
  differences,
  hasYear,
  personDetailFields,
  personDetails,
  valuesAfter,
  withoutYear,
  type Person,
  type PersonChanges,
  type PersonField,
} from '@church-directory/core';
import { z } from 'zod';
import type { ChangeRequestWrite } from '@/api/queuedWrites';

export const photoKinds = ['photo', 'familyPhoto'] as const;
export type PhotoKind = (typeof photoKinds)[number];

/** What the form holds. A photo is empty until one is picked. */
export const draftSchema = personDetails.extend({ photo: z.string(), familyPhoto: z.string() });
export type Draft = z.infer<typeof draftSchema>;
export type DraftValues = z.input<typeof draftSchema>;

/** A hidden field that the record came without is unknown, which is not the same as empty. */
export function knownFields(person: Person): PersonField[] {
  return personDetailFields.filter((field) => person[field] !== undefined);
}

/** The request for what `draft` changes in `person`, or `null` if that is nothing. */
export function requestFor(person: Person, draft: Draft): ChangeRequestWrite | null {
  const typed: PersonChanges = Object.fromEntries(
    knownFields(person).map((field) => [field, draft[field]]),
  );
  const changes = differences<PersonChanges>(person, typed)?.after ?? {};
  if (changes.birthday && !hasYear(changes.birthday)) {
    // The form showed this year, so it was cleared on purpose.
    if (person.birthday && hasYear(person.birthday)) changes.birthYear = null;
  } else if (changes.birthday) {
    // An unchanged year is left to the server, so that the request may wait on the device.
    const birthday = withoutYear(changes.birthday);
    if (valuesAfter({ birthday }, person).birthday === changes.birthday)
      changes.birthday = birthday;
  }
  const { photo, familyPhoto } = draft;
  if (Object.keys(changes).length === 0 && !photo && !familyPhoto) return null;
  return {
    kind: 'changeRequest',
    changes,
    baseVersion: person.version,
    ...(photo && { photo }),
    ...(familyPhoto && { familyPhoto }),
  };
}
