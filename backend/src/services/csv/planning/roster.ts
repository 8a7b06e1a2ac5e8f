import { groupBy, personDetailFields, type PersonField } from '@church-directory/core';
import type { Place } from '../addresses';
import { formerValues, type Directory, type StoredPerson } from '../directory';
import { createIdentifier, emailAndFirstName, type Identity } from './identity';
import type { Match } from './match';

/** Someone in the directory, whom a row may be about. */
export interface Candidate {
  person: StoredPerson;
  identity: Identity;
  /** The present identity first, then one for each value that the app has replaced. */
  identities: Identity[];
  /** Set once a row is about them. */
  match?: Match;
}

type Index = Map<string, Candidate[]>;

const IDENTIFYING: PersonField[] = [
  'firstName',
  'lastName',
  'email',
  'phone',
  'birthday',
  'address',
];
/** The last few are enough to know a list by. */
const FORMERS_SEARCHED = 12;

/** The directory's people, by all that a row may know them by. */
export class Roster {
  /** For the file's rows too, so that their places compare with the directory's. */
  readonly identify = createIdentifier();
  readonly all: Candidate[];
  readonly byId: Map<string, Candidate>;
  readonly byFamily: Index;
  readonly byName: Index;
  readonly byEmailAndFirstName: Index;
  private readonly indexes = new Map<keyof Identity, Index>();

  constructor(readonly directory: Directory) {
    this.all = directory.people.map((person) => this.candidateOf(person));
    this.byId = new Map(this.all.map((candidate) => [candidate.person.id, candidate]));
    this.byFamily = groupBy(this.all, ({ person }) => person.familyId);
    this.byName = this.indexBy(({ name }) => name);
    this.byEmailAndFirstName = this.indexBy(emailAndFirstName);
  }

  /** Those who have or had this value. */
  with(trait: keyof Identity, value: string): Candidate[] {
    const index = this.indexes.get(trait) ?? this.indexBy((identity) => identity[trait]);
    this.indexes.set(trait, index);
    return index.get(value) ?? [];
  }

  membersOf(familyId: string | null | undefined): Candidate[] {
    return this.byFamily.get(familyId ?? '') ?? [];
  }

  /** Where they live or lived; for someone with no address, where their family does. */
  placesOf(candidate: Candidate): Place[] {
    const placesOf = ({ identities }: Candidate) => identities.flatMap(({ place }) => place || []);
    const own = placesOf(candidate);
    return own.length > 0
      ? own
      : this.membersOf(candidate.person.familyId).slice(0, 20).flatMap(placesOf);
  }

  /** Whether the row says just what is stored, or was until the app changed it. */
  isCopy({ entry }: Match, { person }: Candidate): boolean {
    return personDetailFields.every((field) => {
      const written = entry.details[field] ?? '';
      return (
        written === (person[field] ?? '') ||
        formerValues(this.directory, person.id, field).includes(written)
      );
    });
  }

  private candidateOf(person: StoredPerson): Candidate {
    const family = this.directory.families.get(person.familyId ?? '')?.name;
    const identify = (values: StoredPerson) => this.identify(values, values.address, family);
    const identity = identify(person);
    const formers = (this.directory.formers.get(person.id) ?? [])
      .filter(({ field, value }) => value && IDENTIFYING.some((known) => known === field))
      .sort((a, b) => b.version - a.version || (a.field + a.value < b.field + b.value ? -1 : 1))
      .slice(0, FORMERS_SEARCHED);
    // Each is taken back in turn, which also gives the record as it was before several changes.
    let earlier = person;
    const past = formers.map(({ field, value }) =>
      identify((earlier = { ...earlier, [field]: value })),
    );
    const singly = formers
      .slice(1)
      .map(({ field, value }) => identify({ ...person, [field]: value }));
    return { person, identity, identities: [identity, ...past, ...singly] };
  }

  private indexBy(keyOf: (identity: Identity) => string): Index {
    const index: Index = new Map();
    for (const candidate of this.all) {
      for (const identity of candidate.identities) {
        const key = keyOf(identity);
        const list = index.get(key);
        if (!list && key) index.set(key, [candidate]);
        else if (list && list.at(-1) !== candidate) list.push(candidate);
      }
    }
    return index;
  }
}
