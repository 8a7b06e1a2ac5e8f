import { DOUBLE_TAP } from '@/constants/gestures';

/** An unseen patch takes the second tap, which then cannot focus a field or select text either. */
function coverBriefly({ clientX, clientY }: MouseEvent): void {
  const { ms, radius } = DOUBLE_TAP;
  const patch = document.createElement('div');
  patch.style.cssText = `position: fixed; z-index: 10000; border-radius: 50%; cursor: pointer;
    left: ${clientX - radius}px; top: ${clientY - radius}px;
    width: ${2 * radius}px; height: ${2 * radius}px`;
  // The focus stays where it is, and a finger that outlasts the patch clicks nothing.
  for (const type of ['mousedown', 'touchstart'])
    patch.addEventListener(type, (event) => event.preventDefault());
  document.body.append(patch);
  // Unlike a timer, this starts with the next frame, however long an old phone takes to draw it.
  patch.animate(null, ms).onfinish = () => patch.remove();
}

export function oncePerTap(onPress: () => void): (event?: unknown) => void {
  return (event) => {
    const click = (event as { nativeEvent?: Event } | undefined)?.nativeEvent;
    // A click made by a key has no count.
    if (click instanceof MouseEvent && click.detail > 0) coverBriefly(click);
    onPress();
  };
}
