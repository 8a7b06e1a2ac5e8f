/** Unlike any other, but no secret. `crypto.randomUUID` is missing on a page served without HTTPS. */
export function uniqueKey(): string {
  const part = () => Math.random().toString(36).slice(2);
  return [Date.now().toString(36), part(), part()].join('-');
}
