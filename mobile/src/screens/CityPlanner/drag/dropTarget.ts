/** A day's index, or the "Set aside" list. */
export type Zone = number | 'aside';

/** A heading, a stop or a footer, measured in the list's content when the drag began. */
export interface Frame {
  zone: Zone;
  stopId: string | undefined;
  top: number;
  height: number;
}

export interface Drop {
  zone: Zone;
  position: number;
  /** The line, in the list as measured, at which the gap opens. */
  gapAt: number;
}

/** In its own day a neighbour gives way early, since the dragged row's old place is still open. */
function yieldLine(row: Frame, source: Frame): number {
  const ownDayShare = row.top < source.top ? 0.75 : 0.25;
  return row.top + row.height * (row.zone === source.zone ? ownDayShare : 0.5);
}

/** Where a stop lands once it has travelled this far. `frames` run from top to bottom. */
export function findDrop(frames: readonly Frame[], source: Frame, travel: number): Drop {
  const centre = source.top + source.height / 2 + travel;
  const zone = (frames.filter(frame => frame.top <= centre).pop() ?? frames[0] ?? source).zone;
  const [heading = source, ...rest] = frames.filter(frame => frame.zone === zone);
  const passed = rest.filter(
    row => row.stopId && row !== source && yieldLine(row, source) < centre,
  );
  const above = passed[passed.length - 1] ?? heading;
  return { zone, position: passed.length, gapAt: above.top + above.height };
}

/** How far a block moves to close the stop's old place and open its new one. */
export function shiftOf(frame: Frame, source: Frame, { gapAt }: Drop): number {
  const centre = frame.top + frame.height / 2;
  if (frame === source || frame.top > source.top === centre > gapAt) {
    return 0;
  }
  return frame.top > source.top ? -source.height : source.height;
}

const EDGE = 64;
const FASTEST_POINTS_PER_MS = 0.9;
const DELIBERATE_TRAVEL = 12;

/** Scroll speed for a row held near an edge. A row that was picked up there must move outward first. */
export function autoScrollSpeed(centre: number, visibleHeight: number, travel: number): number {
  const beyondTop = travel < -DELIBERATE_TRAVEL ? Math.max(0, EDGE - centre) : 0;
  const beyondBottom = travel > DELIBERATE_TRAVEL ? Math.max(0, centre - visibleHeight + EDGE) : 0;
  return Math.max(-1, Math.min(1, (beyondBottom - beyondTop) / EDGE)) * FASTEST_POINTS_PER_MS;
}
