import { metersPerPixel, type Camera } from './camera';

const LONGEST_BAR = 80;

/** The longest round distance that fits the scale bar, and its length on screen. */
export function scaleOf(camera: Camera): { label: string; width: number } {
  const perPixel = metersPerPixel(camera);
  const longest = perPixel * LONGEST_BAR;
  const magnitude = 10 ** Math.floor(Math.log10(longest));
  const meters = magnitude * ([5, 2].find(step => step * magnitude <= longest) ?? 1);
  return { label: meters < 1000 ? `${meters} m` : `${meters / 1000} km`, width: meters / perPixel };
}
