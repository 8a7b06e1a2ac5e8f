export const languages = ['en', 'es'] as const;
export type Language = (typeof languages)[number];

/** One text in every language. `{{name}}` marks a gap for `fillIn`. */
export type Phrase = Record<Language, string>;
export type PhraseValues = Record<string, string | number>;

export function fillIn(phrase: Phrase, language: Language, values: PhraseValues = {}): string {
  return phrase[language].replace(/\{\{(\w+)\}\}/g, (gap, name: string) =>
    String(values[name] ?? gap),
  );
}

/** The first of the reader's language tags (`es-MX`, `en;q=0.8`) that the product speaks. */
export function chooseLanguage(tags: readonly string[]): Language {
  const codes = tags.map((tag) => tag.trim().toLowerCase().split(/[-_;]/)[0]);
  return codes.find((code): code is Language => languages.some((known) => known === code)) ?? 'en';
}
