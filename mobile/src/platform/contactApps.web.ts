/** A browser says yes to every link, though a computer cannot place a call. */
export function hasAppFor(link: string): Promise<boolean> {
  return Promise.resolve(link.startsWith('mailto:'));
}
