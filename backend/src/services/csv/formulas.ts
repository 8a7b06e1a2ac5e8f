/** Leading apostrophes count too, so that a cell which already has one comes back whole. */
const RUNNABLE = /^'*[=+\-@＝＋－＠\t\r]/;

/** Makes a spreadsheet show the cell instead of running it. */
export function escapeFormula(text: string): string {
  return RUNNABLE.test(text) ? `'${text}` : text;
}

export function unescapeFormula(text: string): string {
  return text.startsWith("'") && RUNNABLE.test(text) ? text.slice(1) : text;
}
