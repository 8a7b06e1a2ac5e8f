import { groupBy } from '@church-directory/core';
import type { Directory } from '../directory';
import { householdMark, type LayoutMemory } from '../layouts';
import { nameMark } from '../nameKey';
import type { Step } from './plan';

function householdsAfter(
  plan: Step[],
  earlier: LayoutMemory['households'],
  exists: (familyId: string) => boolean,
) {
  const households = Object.entries(earlier);
  for (const [id, steps] of groupBy(plan, ({ match }) => match.entry.familyId)) {
    const family = steps.find(({ written }) => written.family)?.written.family;
    if (family && family.id !== id) households.push([householdMark(id), family.id]);
  }
  return Object.fromEntries(households.filter(([, familyId]) => exists(familyId)));
}

/** A name is forgotten once the mended row has added its person. */
function skippedNamesAfter(plan: Step[], earlier: string[]): string[] {
  const marks = new Set(earlier);
  for (const namesakes of groupBy(plan, ({ match }) => match.identity.name).values()) {
    const { entry, hadNamesake } = namesakes[0]!.match;
    const faulty = namesakes.filter(
      ({ match, action }) => match.entry.problems && action === 'error',
    );
    if (faulty.length > 0 && faulty.length < namesakes.length) marks.add(nameMark(entry.details));
    else if (hadNamesake && namesakes.some(({ action }) => action === 'create'))
      marks.delete(nameMark(entry.details));
  }
  return [...marks];
}

/** What to remember once the plan is carried out, and has added these families. */
export function memoryAfter(
  plan: Step[],
  memory: LayoutMemory,
  { families }: Directory,
  addedFamilies: string[],
): LayoutMemory {
  const added = new Set(addedFamilies);
  return {
    ...memory,
    households: householdsAfter(plan, memory.households, (id) => added.has(id) || families.has(id)),
    skippedNames: skippedNamesAfter(plan, memory.skippedNames),
  };
}
