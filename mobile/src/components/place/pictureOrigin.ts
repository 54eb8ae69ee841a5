import type { View } from 'react-native';

export interface PictureFrame {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** A tap that led nowhere must not animate some later screen. */
const FRESH_MS = 1000;

let origin: { frame: PictureFrame | undefined; at: number } | undefined;

/** Measures at once: in a browser `measureInWindow` answers after the view has been hidden. */
export function frameOf(view: View | null): PictureFrame | undefined {
  const rect = view?.getBoundingClientRect();
  return rect?.width ? { x: rect.x, y: rect.y, width: rect.width, height: rect.height } : undefined;
}

/** Call with the tapped thumbnail just before navigating, and the details' picture grows out of it. */
export function rememberPictureOrigin(view: View | null): void {
  origin = { frame: frameOf(view), at: Date.now() };
}

export function recentPictureOrigin(): PictureFrame | undefined {
  return origin && Date.now() - origin.at < FRESH_MS ? origin.frame : undefined;
}
