import type * as Phone from './haptics';

function vibrate(pattern: VibratePattern): void {
  // Browsers refuse to vibrate, with a console error, until the page has been tapped.
  if (navigator.userActivation?.hasBeenActive) {
    navigator.vibrate?.(pattern);
  }
}

export const haptics: typeof Phone.haptics = {
  lift: () => vibrate(15),
  drop: () => vibrate(8),
  refuse: () => vibrate([20, 60, 20]),
};
