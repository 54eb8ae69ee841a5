/// <reference lib="dom" />
import type { TouchEvent } from 'react';

export const HELD_ATTRIBUTE = 'data-held';
const TAP_SLOP = 10;

/** Where the finger came down, for as long as its touch may still be a tap. */
let landing: { element: Element; x: number; y: number } | null = null;

/** Says whether the touch was still a tap. */
export function endTap(): boolean {
  const wasTap = landing !== null;
  landing?.element.removeAttribute(HELD_ATTRIBUTE);
  landing = null;
  return wasTap;
}

export function beginTap({ touches, cancelable, currentTarget }: TouchEvent): void {
  endTap();
  // A touch that only stops a scroll cannot be cancelled, and must press nothing.
  const finger = cancelable && touches.length === 1 ? touches[0] : undefined;
  if (finger) {
    landing = { element: currentTarget, x: finger.clientX, y: finger.clientY };
    currentTarget.setAttribute(HELD_ATTRIBUTE, '');
  }
}

export function followTap({ touches }: TouchEvent): void {
  const finger = touches[0];
  if (
    landing &&
    finger &&
    Math.hypot(finger.clientX - landing.x, finger.clientY - landing.y) > TAP_SLOP
  ) {
    endTap();
  }
}
