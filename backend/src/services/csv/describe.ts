import {
  fullName,
  type ImportPreview,
  type ImportRow,
  type Language,
} from '@church-directory/core';
import { explainRowProblem, type RowProblem } from '../../i18n/rowProblems';
import { listGroups, listRelatives } from './planning/effect';
import type { Step, Update } from './planning/plan';
import { shortened } from './reading/cells';
import type { Table } from './reading/table';

const SAMPLES = 3;
const LONGEST_SAMPLE = 60;

export function describeColumns({ headers, rows }: Table): ImportPreview['columns'] {
  return headers.map((header, column) => {
    const samples = new Set<string>();
    for (const { cells } of rows) {
      const cell = cells[column];
      if (cell && samples.add(shortened(cell, LONGEST_SAMPLE)).size === SAMPLES) break;
    }
    return { header, samples: [...samples] };
  });
}

/** The family that the row's person would be in. */
function familyOf({ action, written, update }: Step) {
  if (action === 'error' || action === 'choice') return undefined;
  const isMoveHeldBack = update && !update.family && written.family?.id !== update.person.familyId;
  return isMoveHeldBack ? undefined : written.family;
}

function describeExisting(
  { person, changes, heldBack }: Update,
  isDoubted: boolean,
): ImportRow['existing'] {
  const { id, address, birthday, email, phone } = person;
  const known = Object.entries({ address, birthday, email, phone }).filter(([, value]) => value);
  return {
    id,
    name: fullName(person),
    changes,
    ...(heldBack.length > 0 && { heldBack }),
    ...(isDoubted && { details: Object.fromEntries(known) }),
  };
}

function describeStep(step: Step, language: Language): ImportRow {
  const { action, written, update, match } = step;
  const { line, key, details, family, groups, status, unlisted } = match.entry;
  const explain = (problem: RowProblem) => {
    const { code, column, value } = problem;
    return { code, column, value, message: explainRowProblem(problem, language) };
  };
  return {
    line,
    key,
    action,
    doubt: action === 'choice' ? match.doubt?.kind : undefined,
    person: {
      ...details,
      anniversary: written.details.anniversary ?? undefined,
      family,
      relatives: listRelatives(written.relations) || undefined,
      groups: groups && listGroups(groups),
      status,
      privateFields: written.privateFields?.join(', '),
      unlisted: unlisted && 'yes',
    },
    household: familyOf(step)?.id,
    errors: match.problems.map(explain),
    notes: match.notes.length > 0 ? match.notes.map(explain) : undefined,
    existing: update && describeExisting(update, action === 'choice'),
  };
}

export function describePlan(
  plan: Step[],
  language: Language,
): Pick<ImportPreview, 'rows' | 'households' | 'newGroups'> {
  const families = new Set(plan.flatMap((step) => familyOf(step) ?? []));
  const memberships = plan.flatMap(({ action, written, update }) =>
    action === 'error' ? [] : (update ?? written).memberships,
  );
  return {
    households: [...families].map(({ id, name, isNew = false }) => ({ id, name, isNew })),
    newGroups: [...new Set(memberships.flatMap(({ group }) => (group.isNew ? group.name : [])))],
    rows: plan.map((step) => describeStep(step, language)),
  };
}
