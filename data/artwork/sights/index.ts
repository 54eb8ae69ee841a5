import type { Sketch } from '../drawing';

export const SIGHTS: Record<string, Sketch | undefined> = {};
