/** Built into the phone apps by app.config.ts. */
export const fontFamily = 'Nunito';

export function loadTypeface(): void {}

/** A text measure that follows the system's text size. Phones do that by themselves. */
export function textUnits(points: number): number {
  return points;
}
