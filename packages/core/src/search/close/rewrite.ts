export type Rewrites = readonly (readonly [RegExp, string])[];

export function rewrite(word: string, rewrites: Rewrites): string {
  return rewrites.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    word,
  );
}

/** The nth spelling takes every piece's nth choice, or its first when it has fewer. */
export function joinChoices(pieces: string[][]): string[] {
  const spellings: string[] = [];
  for (let nth = 0; pieces.some((choices) => nth < choices.length); nth++) {
    spellings.push(pieces.reduce((start, choices) => start + (choices[nth] ?? choices[0]), ''));
  }
  return spellings;
}
