import { fullName, type DirectoryIndex, type Family, type Person } from '@church-directory/core';
import { findById } from '@/stores/copy/lookups';
import { familyLabel, labelText, type Label, type LabelWording } from '../families/familyLabel';
import { RowLayout, type SizedRow } from './list/RowLayout';
import type { RowMetrics } from './list/useRowMetrics';
import type { Section } from './sections';

export interface HeadingRow extends SizedRow {
  title: string;
  person?: undefined;
}

/** A line under a person's name. */
export interface Detail extends Label {
  lines: number;
  /** The person was found by it. */
  isReason: boolean;
}

export interface PersonRow extends SizedRow {
  person: Person;
  nameLines: number;
  details: Detail[];
  opensSection: boolean;
  closesSection: boolean;
}

export type Row = HeadingRow | PersonRow;

export function isPerson(row: Row): boolean {
  return row.person !== undefined;
}

interface Setting {
  index: DirectoryIndex;
  families: readonly Family[];
  text: string;
  metrics: RowMetrics;
  familyWording: LabelWording;
  groupWording: LabelWording;
  otherNamesWording: LabelWording;
}

function reasonsFor(person: Person, { kind }: Section, { index, text }: Setting) {
  if (kind === 'close') return index.closeReasons(person, text);
  const isPlain = !text || (kind !== 'byGroup' && !person.otherNames);
  return isPlain ? undefined : index.reasons(person, text);
}

function detailsOf(person: Person, section: Section, setting: Setting): Detail[] {
  const details: Detail[] = [];
  const add = (label: Label, isReason: boolean) =>
    details.push({ ...label, isReason, lines: setting.metrics.detailLines(labelText(label)) });

  const reasons = reasonsFor(person, section, setting);
  if (reasons?.otherNames) add({ ...setting.otherNamesWording, name: reasons.otherNames }, true);
  const family = findById(setting.families, person.familyId);
  if (family)
    add(
      familyLabel(family, setting.familyWording),
      section.kind === 'byFamily' || Boolean(reasons?.family),
    );
  const groups = reasons?.groups.map(({ name }) => name).join(', ');
  if (groups) add({ ...setting.groupWording, name: groups }, true);
  return details;
}

function personRow(section: Section, at: number, setting: Setting): PersonRow {
  const { metrics } = setting;
  const person = section.people[at]!;
  const details = detailsOf(person, section, setting);
  const nameLines = metrics.nameLines(fullName(person));
  return {
    key: section.kind === 'recent' ? `recent ${person.id}` : person.id,
    height: metrics.personHeight(
      nameLines,
      details.reduce((sum, { lines }) => sum + lines, 0),
    ),
    person,
    nameLines,
    details,
    opensSection: at === section.start,
    closesSection: at === section.end - 1,
  };
}

function* rowsOf(sections: Section[], setting: Setting): Generator<Row> {
  for (const section of sections) {
    const { title, id } = section;
    if (title) yield { key: id ?? title, title, height: setting.metrics.headingHeight(title) };
    for (let at = section.start; at < section.end; at++) yield personRow(section, at, setting);
  }
}

export function layOut(sections: Section[], setting: Setting): RowLayout<Row> {
  const count = sections.reduce(
    (sum, { title, start, end }) => sum + (title ? 1 : 0) + end - start,
    0,
  );
  return new RowLayout(rowsOf(sections, setting), count);
}
