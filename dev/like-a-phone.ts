import { HOLD_MS } from '../src/ui/theme';

const TAP_SLOP = 12;

/** Makes a browser tell taps, drags and scrolls apart as a phone does. */
export function mimicPhoneGestures(): void {
  let down = { timeStamp: 0, clientX: 0, clientY: 0 };
  document.addEventListener('pointerdown', (event) => (down = event), { capture: true });

  // A finger that rests and then moves is dragging, not scrolling.
  document.addEventListener(
    'touchmove',
    (event) => {
      if (event.cancelable && event.timeStamp - down.timeStamp > HOLD_MS) event.preventDefault();
    },
    { capture: true, passive: false },
  );

  // A mouse that has swiped does not also press the row it began on. A keyboard's click has no detail.
  document.addEventListener(
    'click',
    (event) => {
      const moved = Math.hypot(event.clientX - down.clientX, event.clientY - down.clientY);
      if (event.detail > 0 && moved > TAP_SLOP) event.stopPropagation();
    },
    { capture: true },
  );
}

/** The router hides a covered screen in a browser. Its lists would measure their rows as flat, and draw them all. */
export function keepCoveredScreensLaidOut(): void {
  const rule = '[aria-hidden="true"][style*="display: none"] { display: flex !important }';
  document.head.append(Object.assign(document.createElement('style'), { textContent: rule }));
}

/** op-sqlite's browser build mistakes the semicolon inside a trigger for a second statement. */
export function hushTriggerWarnings(): void {
  const { warn } = globalThis.console;
  globalThis.console.warn = (...parts: unknown[]) => {
    if (!String(parts[0]).startsWith('[op-sqlite] Web execute()')) warn(...parts);
  };
}
