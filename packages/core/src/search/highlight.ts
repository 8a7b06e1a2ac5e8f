import { isWrittenLastFirst, type Named } from '../names';
import { foldPieces, queryTerms } from './fold';
import { hangulInitials } from './hangul';

export interface NameSegment {
  text: string;
  matched: boolean;
}

/**
 * What a change of weight must not split: a character with its marks, the parts of a Hangul
 * syllable, and Indic or Khmer consonants joined by a virama. Hermes has no `Intl.Segmenter`.
 */
const CLUSTER =
  /[^](?:[\u094d\u09cd\u0acd\u0b4d\u0c4d\u0ccd\u0d4d\u1039\u17d2]\u200d?[\u0900-\u17ff]|\p{M}|[\u0e33\u0eb3\u1160-\u11ff\uff9e\uff9f]|\u200d)*/gu;

/** Marks the letters of one field that the terms match. Each of `parts` starts a word. */
function markKeys(
  parts: string[],
  terms: string[],
  keyOf = (piece: string) => piece,
): NameSegment[] {
  let key = '';
  const wordStarts: number[] = [];
  const clusters = parts.flatMap((part) => {
    wordStarts.push(key.length);
    return (part.match(CLUSTER) ?? []).map((text) => {
      const start = key.length;
      foldPieces(text).forEach((piece, at) => {
        if (at > 0) wordStarts.push(key.length);
        key += keyOf(piece);
      });
      return { text, start, end: key.length };
    });
  });
  const hits = wordStarts.flatMap((from) =>
    terms
      .filter((term) => key.startsWith(term, from))
      .map(({ length }) => ({ from, to: from + length })),
  );
  return clusters.map(({ text, start, end }) => ({
    text,
    matched: hits.some(({ from, to }) => start < to && end > from),
  }));
}

const TWO_CONSONANTS = /[ㄱ-ㅎ]{2}/;

function markField(parts: string[], terms: string[]): NameSegment[] {
  const clusters = markKeys(parts, terms);
  if (terms.some((term) => TWO_CONSONANTS.test(term))) {
    markKeys(parts, terms, hangulInitials).forEach(
      ({ matched }, at) => (clusters[at]!.matched ||= matched),
    );
  }
  return clusters;
}

function markName(name: string | Named, terms: string[]): NameSegment[] {
  if (typeof name === 'string') return markField([name], terms);
  const { firstName, lastName } = name;
  if (isWrittenLastFirst(name)) return markField([lastName, firstName], terms);
  const space = { text: ' ', matched: false };
  return [...markField([firstName], terms), space, ...markField([lastName], terms)];
}

/** A family's or group's name, or a person's `fullName`, cut where the typed text matches it. */
export function highlight(name: string | Named, text: string): NameSegment[] {
  const segments: NameSegment[] = [];
  for (const cluster of markName(name, queryTerms(text))) {
    const last = segments[segments.length - 1];
    if (last?.matched === cluster.matched) last.text += cluster.text;
    else segments.push(cluster);
  }
  return segments;
}
