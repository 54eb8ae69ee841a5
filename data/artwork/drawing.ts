import { filledPath, strokedPath, type Shape } from './outline';

/** `main` is the subject, `shade` its roofs and far parts, and `detail` contrasts with `main`. */
export type Ink = 'main' | 'shade' | 'detail';

export interface Layer {
  ink: Ink;
  path: string;
  strokeWidth?: number;
}

/** What surrounds the subject. */
export type Setting = 'town' | 'park' | 'hills' | 'river' | 'sea' | 'indoors';

/** Stands on y = 0. A square thumbnail shows x from -55 to 55 and y up to about 88. */
export interface Drawing {
  setting: Setting;
  layers: Layer[];
}

/** A function, so that only the pictures that are shown get worked out. */
export type Sketch = () => Drawing;

export function drawing(setting: Setting, ...layers: Layer[]): Drawing {
  return { setting, layers };
}

function filled(ink: Ink): (...shapes: Shape[]) => Layer {
  return (...shapes) => ({ ink, path: filledPath(shapes.flat()) });
}

export const main = filled('main');
export const shade = filled('shade');
export const detail = filled('detail');

export function lines(ink: Ink, strokeWidth: number, ...shapes: Shape[]): Layer {
  return { ink, strokeWidth, path: strokedPath(shapes.flat()) };
}
