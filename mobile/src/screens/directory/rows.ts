import { fullName, type DirectoryIndex, type Family, type Person } from '@church-directory/core';
import { findById } from '@/stores/copy/lookups';
import { familyLabel, type Label, type LabelWording } from '../families/familyLabel';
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
  family?: Detail;
  groups?: Detail;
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
}

function personRow(section: Section, at: number, setting: Setting): PersonRow {
  const { index, text, metrics } = setting;
  const person = section.people[at]!;
  const detail = (label: Label, isReason: boolean): Detail => ({
    ...label,
    isReason,
    lines: metrics.detailLines(label.before + label.name + label.after),
  });

  const reasons = section.kind === 'byGroup' ? index.reasons(person, text) : undefined;
  const groupNames = reasons?.groups.map(({ name }) => name).join(', ');
  const groups = groupNames
    ? detail({ ...setting.groupWording, name: groupNames }, true)
    : undefined;
  const ownFamily = findById(setting.families, person.familyId);
  const family =
    ownFamily &&
    detail(
      familyLabel(ownFamily, setting.familyWording),
      section.kind === 'byFamily' || Boolean(reasons?.family),
    );
  const nameLines = metrics.nameLines(fullName(person));
  return {
    key: section.kind === 'recent' ? `recent ${person.id}` : person.id,
    height: metrics.personHeight(nameLines, (family?.lines ?? 0) + (groups?.lines ?? 0)),
    person,
    nameLines,
    family,
    groups,
    opensSection: at === section.start,
    closesSection: at === section.end - 1,
  };
}

function* rowsOf(sections: Section[], setting: Setting): Generator<Row> {
  for (const section of sections) {
    const { title } = section;
    if (title) yield { key: title, title, height: setting.metrics.headingHeight(title) };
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
