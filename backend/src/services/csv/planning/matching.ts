import { personDetailFields } from '@church-directory/core';
import type { RowProblem } from '../../../i18n/rowProblems';
import type { Directory, StoredPerson } from '../directory';
import { groupBy } from '../groupBy';
import type { Entry, EntryList } from '../reading/entries';
import { birthdaysDiffer, bothKnownAndDiffer, identityOf, type Identity } from './identity';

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
const TIE_BREAKERS = ['name', 'birthday', 'family', 'phone'] as const;

const emailAndFirstName = ({ email, firstName }: Identity) =>
  email && firstName && `${email} ${firstName}`;

class Matcher {
  private readonly byId: Map<string, Candidate>;
  private readonly byEmail: Map<string, Candidate[]>;
  private readonly byName: Map<string, Candidate[]>;
  private readonly byEmailAndFirstName: Map<string, Candidate[]>;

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
    else if (candidate) claim(match, candidate);
  }

  /** A full name counts too, since a single name column may have been split in another place. */
  sameEmail = ({ identity }: Match): Candidate[] => {
    const byFirstName = free(this.byEmailAndFirstName.get(emailAndFirstName(identity)));
    if (byFirstName.length > 0 || !identity.email) return byFirstName;
    return free(this.byName.get(identity.name)).filter((c) => c.identity.email === identity.email);
  };

  sameName = (match: Match): Candidate[] =>
    this.namesakes(match).filter(({ identity }) => !identity.email || !match.identity.email);

  namesakes({ identity }: Match): Candidate[] {
    return free(this.byName.get(identity.name)).filter(
      (candidate) => !birthdaysDiffer(candidate.identity.birthday, identity.birthday),
    );
  }

  doubtOf(match: Match): Match['doubt'] {
    const owners = free(this.byEmail.get(match.identity.email));
    const initial = match.identity.firstName[0];
    const owner =
      narrowed(match, owners).find(({ identity }) => identity.firstName[0] === initial) ??
      narrowed(match, owners)[0];
    if (owner) return { kind: 'renamed', person: owner.person };
    const [namesake, another] = this.namesakes(match);
    return namesake && !another ? { kind: 'namesake', person: namesake.person } : undefined;
  }
}

const free = (candidates: Candidate[] = []) => candidates.filter(({ line }) => !line);
const repeatOf = (line: number): RowProblem => ({ code: 'repeated', values: { line } });
const isOpen = (match: Match) => !match.person && match.problems.length === 0;

function claim(match: Match, candidate: Candidate): void {
  match.person = candidate.person;
  candidate.line = match.entry.line;
}

function narrowed({ identity }: Match, candidates: Candidate[]): Candidate[] {
  return TIE_BREAKERS.reduce((left, field) => {
    if (left.length < 2 || !identity[field]) return left;
    const closer = left.filter((candidate) => candidate.identity[field] === identity[field]);
    return closer.length > 0 ? closer : left;
  }, candidates);
}

/**
 * Surer rows choose first, so the order of the file does not decide which of two namesakes gets a
 * record: first a row that says just what is stored, then one with the same name and birthday.
 */
function matchAmong(matches: Match[], candidatesOf: (match: Match) => Candidate[]): void {
  const isCopy = ({ entry, identity }: Match, candidate: Candidate) =>
    identity.family === candidate.identity.family &&
    personDetailFields.every((field) => (entry.details[field] ?? null) === candidate.person[field]);
  const shares = (match: Match, candidate: Candidate, field: keyof Identity) =>
    match.identity[field] !== '' && match.identity[field] === candidate.identity[field];

  let open = matches.filter((match) => isOpen(match) && candidatesOf(match).length > 0);
  for (const match of open) {
    const copy = candidatesOf(match).find((candidate) => isCopy(match, candidate));
    if (copy) claim(match, copy);
  }
  const rounds = [['name', 'birthday'], ['name', 'family'], ['name'], []] as const;
  for (const fields of rounds) {
    open = open.filter(isOpen);
    for (const match of open) {
      const [only, another] = narrowed(match, candidatesOf(match));
      if (only && !another && fields.every((field) => shares(match, only, field)))
        claim(match, only);
    }
  }
  for (const match of open.filter(isOpen))
    if (candidatesOf(match).length > 1) match.problems.push({ code: 'namesakes' });
}

/** A row is a repeat when nothing tells it from an earlier one of the same name. */
function reportRepeats(matches: Match[], isOwnExport: boolean): void {
  const areDistinct = (a: Match, b: Match) =>
    bothKnownAndDiffer(a.identity.email, b.identity.email) ||
    birthdaysDiffer(a.identity.birthday, b.identity.birthday) ||
    bothKnownAndDiffer(a.entry.familyId, b.entry.familyId) ||
    (isOwnExport && bothKnownAndDiffer(a.entry.id, b.entry.id)) ||
    (bothKnownAndDiffer(a.identity.family, b.identity.family) &&
      !(a.identity.email && b.identity.email));

  const sound = matches.filter(({ problems }) => problems.length === 0);
  for (const namesakes of groupBy(sound, ({ identity }) => identity.name).values()) {
    const kept = namesakes.filter(({ person }) => person);
    for (const match of namesakes.filter(isOpen)) {
      const earlier = kept.find((other) => !areDistinct(match, other));
      if (earlier) match.problems.push(repeatOf(earlier.entry.line));
      else kept.push(match);
    }
  }
}

/** By id; else by e-mail and first name; else by full name. No two rows get the same person. */
export function matchPeople({ entries, isOwnExport }: EntryList, directory: Directory): Match[] {
  const matcher = new Matcher(directory);
  const matches = entries.map((entry): Match => ({
    entry,
    identity: identityOf(entry.details, entry.family),
    problems: [...(entry.problems ?? [])],
  }));
  const faulty = matches.filter((match) => !isOpen(match));

  for (const match of matches.filter(isOpen)) matcher.matchById(match);
  for (const match of matches.filter(isOpen))
    if (!match.identity.name) match.problems.push({ code: 'noName' });
  reportRepeats(matches, isOwnExport);
  matchAmong(matches, matcher.sameEmail);
  matchAmong(matches, matcher.sameName);

  // Someone whose own row is faulty is still in the file, so no other row is taken for them.
  for (const match of faulty) {
    const [owner] = [...matcher.sameEmail(match), ...matcher.sameName(match)];
    if (owner) owner.line = match.entry.line;
  }
  for (const match of matches.filter(isOpen)) match.doubt = matcher.doubtOf(match);
  return matches;
}
