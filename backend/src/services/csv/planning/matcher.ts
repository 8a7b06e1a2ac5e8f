import { groupBy, personDetailFields } from '@church-directory/core';
import type { RowProblem } from '../../../i18n/rowProblems';
import type { Directory, StoredPerson } from '../directory';
import type { Entry } from '../reading/entry';
import { birthdaysDiffer, emailAndFirstName, identityOf, type Identity } from './identity';

/** Whom a row is about. */
export interface Match {
  entry: Entry;
  identity: Identity;
  problems: RowProblem[];
  person?: StoredPerson;
  /** Perhaps the same person: `renamed` has the row's e-mail, `namesake` its name. */
  doubt?: { kind: 'renamed' | 'namesake'; person: StoredPerson };
}

interface Candidate {
  person: StoredPerson;
  identity: Identity;
  /** Set once a row is about them. */
  line?: number;
}

/** Among several people who fit a row, these pick one, the most telling first. */
const TIE_BREAKERS = ['name', 'birthday', 'family', 'home', 'phone'] as const;
type Trait = (typeof TIE_BREAKERS)[number];

/** Surer rows choose first, so the file's order does not decide which namesake gets a record. */
const ROUNDS: Trait[][] = [
  ['name', 'birthday'],
  ['name', 'home'],
  ['name', 'family'],
  ['name'],
  [],
];

/** An address that more people have is the church office's, and says nothing of who a row is. */
const HOUSEHOLD_LIMIT = 20;

export const isOpen = (match: Match): boolean => !match.person && match.problems.length === 0;
export const repeatOf = (line: number): RowProblem => ({ code: 'repeated', values: { line } });
const free = (candidates: Candidate[] = []) => candidates.filter(({ line }) => !line);

/** Whether the row says just what is stored. */
function isCopy({ entry, identity }: Match, candidate: Candidate): boolean {
  const isHouseholdUnnamed = entry.familyId !== undefined && !identity.family;
  return (
    (isHouseholdUnnamed || identity.family === candidate.identity.family) &&
    personDetailFields.every((field) => (entry.details[field] ?? null) === candidate.person[field])
  );
}

/** Hands out the directory's people to rows, each at most once. */
export class Matcher {
  private readonly byId: Map<string, Candidate>;
  private readonly byEmail: Map<string, Candidate[]>;
  private readonly byName: Map<string, Candidate[]>;
  private readonly byEmailAndFirstName: Map<string, Candidate[]>;
  /** The family of those matched so far, by the file's household id. */
  private readonly homes = new Map<string, string>();
  private readonly knownHomes = new Set<string>();

  constructor({ people, families }: Directory) {
    const candidates = people.map((person) => ({
      person,
      identity: identityOf(person, families.get(person.familyId ?? '')?.name),
    }));
    this.byId = new Map(candidates.map((candidate) => [candidate.person.id, candidate]));
    this.byEmail = groupBy(candidates, ({ identity }) => identity.email);
    this.byName = groupBy(candidates, ({ identity }) => identity.name);
    this.byEmailAndFirstName = groupBy(candidates, ({ identity }) => emailAndFirstName(identity));
  }

  matchById(match: Match): void {
    const candidate = this.byId.get(match.entry.id ?? '');
    if (candidate?.line) match.problems.push(repeatOf(candidate.line));
    else if (candidate) this.claim(match, candidate);
  }

  matchByDetails(matches: Match[]): void {
    const copiesOf = (match: Match) =>
      (match.identity.email ? this.sameEmail(match) : this.sameName(match)).filter((candidate) =>
        isCopy(match, candidate),
      );
    // Those who have a double wait for the others, who show which household is which.
    for (const isLastCall of [false, true]) {
      for (const match of matches.filter(isOpen)) {
        const copies = copiesOf(match);
        const named = copies.filter((copy) => this.shares(match, copy, 'family'));
        const [copy] = this.narrowed(match, copies);
        if (copy && (isLastCall || copies.length === 1 || named.length === 1))
          this.claim(match, copy);
      }
    }
    this.matchAmong(matches, (match) => this.sameEmail(match));
    this.matchAmong(matches, (match) => this.sameName(match));
  }

  /** Someone whose own row is faulty is still in the file, so no other row is taken for them. */
  reserve(faulty: Match): void {
    const owner = this.sameEmail(faulty)[0] ?? this.sameName(faulty)[0];
    if (owner) owner.line = faulty.entry.line;
  }

  doubtOf(match: Match): Match['doubt'] {
    const holders = this.byEmail.get(match.identity.email) ?? [];
    const owners = holders.length > HOUSEHOLD_LIMIT ? [] : this.narrowed(match, free(holders));
    const initial = match.identity.firstName[0];
    const owner = owners.find(({ identity }) => identity.firstName[0] === initial) ?? owners[0];
    if (owner) return { kind: 'renamed', person: owner.person };
    const [namesake, another] = this.namesakes(match);
    return namesake && !another ? { kind: 'namesake', person: namesake.person } : undefined;
  }

  private matchAmong(matches: Match[], candidatesOf: (match: Match) => Candidate[]): void {
    let open = matches.filter((match) => isOpen(match) && candidatesOf(match).length > 0);
    for (const traits of ROUNDS) {
      for (const match of open) {
        const [only, another] = this.narrowed(match, candidatesOf(match));
        if (only && !another && traits.every((trait) => this.shares(match, only, trait)))
          this.claim(match, only);
      }
      open = open.filter(isOpen);
    }
    for (const match of open)
      if (candidatesOf(match).length > 1) match.problems.push({ code: 'namesakes' });
  }

  /** A full name counts too, since a single name column may have been split in another place. */
  private sameEmail({ identity }: Match): Candidate[] {
    const byFirstName = free(this.byEmailAndFirstName.get(emailAndFirstName(identity)));
    if (byFirstName.length > 0 || !identity.email) return byFirstName;
    return free(this.byName.get(identity.name)).filter((c) => c.identity.email === identity.email);
  }

  private sameName(match: Match): Candidate[] {
    return this.namesakes(match).filter(({ identity }) => !identity.email || !match.identity.email);
  }

  private namesakes({ identity }: Match): Candidate[] {
    return free(this.byName.get(identity.name)).filter(
      (candidate) => !birthdaysDiffer(candidate.identity.birthday, identity.birthday),
    );
  }

  private narrowed(match: Match, candidates: Candidate[]): Candidate[] {
    return TIE_BREAKERS.reduce((left, trait) => {
      if (left.length < 2) return left;
      const closer = left.filter((candidate) => this.shares(match, candidate, trait));
      return closer.length > 0 ? closer : left;
    }, candidates);
  }

  private shares({ entry, identity }: Match, candidate: Candidate, trait: Trait): boolean {
    if (trait !== 'home')
      return identity[trait] !== '' && identity[trait] === candidate.identity[trait];
    const { familyId } = candidate.person;
    if (!entry.familyId || !familyId) return false;
    const home = this.homes.get(entry.familyId);
    return home ? home === familyId : !this.knownHomes.has(familyId);
  }

  private claim(match: Match, candidate: Candidate): void {
    match.person = candidate.person;
    candidate.line = match.entry.line;
    const [household, home] = [match.entry.familyId, candidate.person.familyId];
    if (!household || !home || this.homes.has(household)) return;
    this.homes.set(household, home);
    this.knownHomes.add(home);
  }
}
