/** Under this many points across, a touch screen is a phone's. */
const SMALLEST_TABLET = 600;

/** The screen also tells a phone that asks for desktop sites, which hides its name. */
function isPhone(): boolean {
  const isSmall = Math.min(screen.width, screen.height) < SMALLEST_TABLET;
  return (
    /iPhone|Android.*Mobile/.test(navigator.userAgent) ||
    (isSmall && matchMedia('(pointer: coarse)').matches)
  );
}

/** A browser says yes to every link, though only a phone can be relied on to call or text. */
export function hasAppFor(link: string): Promise<boolean> {
  return Promise.resolve(link.startsWith('mailto:') || isPhone());
}
