/// <reference lib="dom" />

/**
 * Chromium ends a quick swipe or drag with a fling even where `touch-action` lets nothing scroll,
 * and swallows the next tap to stop it. A move that the page cancels starts no fling.
 */
export function preventIdleFlings(): void {
  let start: Touch | undefined;
  let allowed: string | undefined;

  document.addEventListener('touchstart', ({ target, touches }) => {
    start = touches[0];
    allowed = (target as Element).closest<HTMLElement>('[style*=touch-action]')?.style.touchAction;
  });

  document.addEventListener(
    'touchmove',
    event => {
      const now = event.touches[0];
      if (!start || !now || !event.cancelable) {
        return;
      }
      const sideways =
        Math.abs(now.clientX - start.clientX) > Math.abs(now.clientY - start.clientY);
      if (allowed === 'none' || (allowed === 'pan-y' && sideways)) {
        event.preventDefault();
      }
    },
    { passive: false },
  );
}
