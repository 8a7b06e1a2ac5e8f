import { NICKNAMES } from './nicknames';

/** The other names that someone with a given name may be listed under. */
export interface RelatedNames {
  /** William for Bill, and Bill for William. */
  direct: string[];
  /** Will for Bill: another nickname of the same name. */
  indirect: string[];
}

const ENTRIES = NICKNAMES.trim().split(/\s+/);

/** Takes and answers folded names. Reading through the table is quicker than indexing it first. */
export function relatedNames(name: string): RelatedNames {
  const related: RelatedNames = { direct: [], indirect: [] };
  for (const entry of ENTRIES.filter((text) => text.includes(name))) {
    const [forms = [], nicknames = []] = entry.split(':').map((side) => side.split(/[/,]/));
    if (forms.includes(name)) {
      related.direct.push(...forms, ...nicknames);
    } else if (nicknames.includes(name)) {
      related.direct.push(...forms);
      related.indirect.push(...nicknames);
    }
  }
  return related;
}
