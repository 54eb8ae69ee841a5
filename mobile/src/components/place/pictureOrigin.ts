import type { View } from 'react-native';

export interface PictureFrame {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** A tap that led nowhere must not animate some later screen. */
const FRESH_MS = 1000;

let origin: { frame: PictureFrame; at: number } | undefined;

/** Call with the tapped thumbnail just before navigating, and the details' picture grows out of it. */
export function rememberPictureOrigin(view: View | null): void {
  origin = undefined;
  view?.measureInWindow((x, y, width, height) => {
    origin = width > 0 ? { frame: { x, y, width, height }, at: Date.now() } : undefined;
  });
}

export function takePictureOrigin(): PictureFrame | undefined {
  const frame = origin && Date.now() - origin.at < FRESH_MS ? origin.frame : undefined;
  origin = undefined;
  return frame;
}
