import { HOLD_MS } from '../src/ui/theme';

/** On a phone a finger that rests and then moves is dragging. A browser would scroll instead. */
export function keepHeldTouches(): void {
  let downAt = 0;
  document.addEventListener('touchstart', (event) => (downAt = event.timeStamp), { capture: true });
  document.addEventListener(
    'touchmove',
    (event) => {
      if (event.cancelable && event.timeStamp - downAt > HOLD_MS) event.preventDefault();
    },
    { capture: true, passive: false },
  );
}
