import { append } from '../../multimap';
import { NICKNAMES } from './nicknames';
import { soundsOf } from './sounds';

/** The other names that someone with a given name may be listed under. */
export interface RelatedNames {
  /** William for Bill, and Bill for William. */
  direct: string[];
  /** Will for Bill: another nickname of the same name. Also all of those for Billi, which sounds like Billy. */
  indirect: string[];
}

interface Mention {
  name: string;
  entry: string;
}

let mentionsOfSound: Map<string, Mention[]> | undefined;

function indexTable(): Map<string, Mention[]> {
  const mentions: Mention[] = [];
  for (const entry of NICKNAMES.trim().split(/\s+/))
    for (const name of entry.split(/[/:,]/)) mentions.push({ name, entry });
  const index = new Map<string, Mention[]>();
  soundsOf(mentions.map(({ name }) => name)).forEach((sound, at) =>
    append(index, sound, mentions[at]!),
  );
  return index;
}

/** Takes and answers folded names. */
export function relatedNames(typed: string, sound: string): RelatedNames {
  const related: RelatedNames = { direct: [], indirect: [] };
  const alike = (mentionsOfSound ??= indexTable()).get(sound) ?? [];
  const exact = alike.filter(({ name }) => name === typed);
  for (const { name, entry } of exact.length > 0 ? exact : alike) {
    const [forms = [], nicknames = []] = entry.split(':').map((side) => side.split(/[/,]/));
    const nearest = name === typed ? related.direct : related.indirect;
    nearest.push(...forms);
    (forms.includes(name) ? nearest : related.indirect).push(...nicknames);
  }
  return related;
}
