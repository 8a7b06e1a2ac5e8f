import { groupBy } from '@church-directory/core';
import { emailAndFirstName } from './identity';
import { isCertain, isSomeoneElse, likenessOf, scoreOf, type Likeness } from './likeness';
import { isSound, type Match } from './match';
import { areDistinct } from './repeats';
import type { Candidate, Roster } from './roster';

interface Pair {
  match: Match;
  candidate: Candidate;
  score: number;
}

const isOpen = ({ person, doubt }: Match) => !person && !doubt;

/** Hands out the directory's people to rows, each at most once. */
export class Matcher {
  /** The family that each of the file's households has turned out to be. */
  private readonly homes: Map<string, string>;
  private readonly takenFamilies: Set<string>;

  constructor(
    private readonly roster: Roster,
    knownHomes: Map<string, string>,
    private readonly isOwnExport: boolean,
  ) {
    this.homes = new Map(knownHomes);
    this.takenFamilies = new Set(knownHomes.values());
  }

  familyOf({ entry }: Match): string | undefined {
    return this.homes.get(entry.home);
  }

  likeness(match: Match, candidate: Candidate): Likeness {
    return likenessOf(match, candidate, this.roster, this.familyOf(match));
  }

  /** Of rows with one id, as when a row was copied to add a relative, the most alike is the person. */
  matchById(matches: Match[]): void {
    for (const [id, rows] of groupBy(matches, ({ entry }) => entry.id)) {
      const candidate = this.roster.byId.get(id);
      if (!candidate) continue;
      const scores = rows.map((row) =>
        rows.length > 1 ? scoreOf(this.likeness(row, candidate)) : 0,
      );
      const original = rows[scores.indexOf(Math.max(...scores))]!;
      this.claim(original, candidate);
      for (const row of rows.filter((row) => row !== original))
        row.problems.push({ code: 'repeatedId', values: { id, line: original.entry.line } });
    }
  }

  /** By e-mail and first name, or by full name. The surest go first, whatever the file's order. */
  matchByName(matches: Match[]): void {
    const options = new Map(matches.map((match) => [match, this.namesakesOf(match)]));
    const suitors = new Map<Candidate, number>();
    for (const candidates of options.values())
      for (const candidate of candidates) suitors.set(candidate, (suitors.get(candidate) ?? 0) + 1);

    // Those without a namesake show which household is which.
    for (const [match, [only, other]] of options) {
      if (!only || other || suitors.get(only) !== 1) continue;
      if (isCertain(this.likeness(match, only))) this.claim(match, only);
    }

    const pairs = matches.filter(isOpen).flatMap((match) =>
      (options.get(match) ?? []).flatMap((candidate) => {
        const likeness = this.likeness(match, candidate);
        return isSomeoneElse(likeness) ? [] : { match, candidate, score: scoreOf(likeness) };
      }),
    );
    const byRow = groupBy(pairs, ({ match }) => match.entry.key);
    const byPerson = groupBy(pairs, ({ candidate }) => candidate.person.id);
    const doubted = new Set<Candidate>();
    for (const pair of pairs.sort((a, b) => b.score - a.score)) {
      if (!isOpen(pair.match) || pair.candidate.match) continue;
      const ties = (others: Pair[] = []) => others.filter(({ score }) => score === pair.score);
      this.settle(
        pair.match,
        ties(byRow.get(pair.match.entry.key)),
        (id) => ties(byPerson.get(id)),
        doubted,
      );
    }
  }

  private settle(
    match: Match,
    best: Pair[],
    rivalsFor: (personId: string) => Pair[],
    doubted: Set<Candidate>,
  ): void {
    const fitting = this.nearestHome(
      match,
      best.map(({ candidate }) => candidate).filter((each) => !each.match),
    );
    const candidate = fitting[0]!;
    const likeness = this.likeness(match, candidate);
    if (likeness.isCopy && isCertain(likeness)) return this.claim(match, candidate);

    const hasRival = rivalsFor(candidate.person.id).some(
      (rival) =>
        rival.match !== match &&
        isOpen(rival.match) &&
        areDistinct(match, rival.match, this.isOwnExport),
    );
    if (isCertain(likeness) && fitting.length > 1) {
      for (const each of fitting) doubted.add(each);
      if (isSound(match)) match.problems.push({ code: 'namesakes' });
      match.doubt = { kind: 'sameName' };
    } else if (isCertain(likeness) && !hasRival && !doubted.has(candidate))
      this.claim(match, candidate);
    else {
      doubted.add(candidate);
      match.doubt = {
        kind: likeness.name > 0 ? 'sameName' : 'sameEmail',
        person: candidate.person,
      };
    }
  }

  /** Those in the row's own household, else those whose family is no other household's. */
  private nearestHome(match: Match, candidates: Candidate[]): Candidate[] {
    const home = this.familyOf(match);
    const atHome = candidates.filter(({ person }) => person.familyId === home);
    const unclaimed = candidates.filter(
      ({ person }) => !this.takenFamilies.has(person.familyId ?? ''),
    );
    const isHoused = Boolean(match.entry.familyId ?? match.entry.family);
    const alike = unclaimed.filter(({ person }) => (person.familyId !== null) === isHoused);
    const isCopy = candidates.every((candidate) => this.roster.isCopy(match, candidate));
    return (
      [atHome, isCopy ? alike : [], isHoused ? unclaimed : []].find((some) => some.length > 0) ??
      candidates
    );
  }

  private namesakesOf({ identity }: Match): Candidate[] {
    const byName = this.roster.byName.get(identity.name) ?? [];
    const byEmail = this.roster.byEmailAndFirstName.get(emailAndFirstName(identity)) ?? [];
    return [...new Set([...byEmail, ...byName])].filter((candidate) => !candidate.match);
  }

  private claim(match: Match, candidate: Candidate): void {
    match.person = candidate.person;
    candidate.match = match;
    const { familyId } = candidate.person;
    if (!familyId || this.homes.has(match.entry.home)) return;
    this.homes.set(match.entry.home, familyId);
    this.takenFamilies.add(familyId);
  }
}
