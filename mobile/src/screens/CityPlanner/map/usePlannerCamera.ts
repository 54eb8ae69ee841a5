import type { Point } from '@trip-planner/rules';
import { useCallback, useState } from 'react';
import {
  fitPoints,
  freeSize,
  reveal,
  samePoint,
  type Camera,
  type Frame,
} from '../../../components/map/camera';

const SMALLEST_USEFUL_HEIGHT = 110;

export interface Subject {
  /** Names the day, or the whole trip. */
  id: string;
  points: readonly Point[];
  closestZoom: number;
  selected: Point | undefined;
}

interface CameraState {
  subjectId: string;
  selected: Point | undefined;
  cue: string;
  /** Where the map was last sent. */
  target: Camera;
  /** Where it is, or will be once it arrives. */
  view: Camera;
  /** The traveller chose this view, so edits leave it alone. */
  chosen: boolean;
}

export interface PlannerCamera extends Pick<CameraState, 'target' | 'view' | 'chosen'> {
  moveTo(camera: Camera): void;
  noteMoved(camera: Camera): void;
  fitAgain(): void;
}

export function isCovered(frame: Frame): boolean {
  return freeSize(frame).height < SMALLEST_USEFUL_HEIGHT;
}

/** All that should move the camera, as text. A change of order alone leaves it the same. */
function cueOf({ id, points, selected }: Subject, frame: Frame): string {
  const place = (point: Point): string => `${point.lat},${point.lon}`;
  return JSON.stringify([id, points.map(place).sort(), selected && place(selected), frame]);
}

function fitted(subject: Subject, frame: Frame, cue: string): CameraState {
  const camera = fitPoints(subject.points, frame, subject.closestZoom);
  const { id: subjectId, selected } = subject;
  return { subjectId, selected, cue, target: camera, view: camera, chosen: false };
}

function follow(state: CameraState, subject: Subject, frame: Frame, cue: string): CameraState {
  const { selected } = subject;
  if (state.subjectId !== subject.id) {
    return fitted(subject, frame, cue);
  }
  // Zooming under a finger that has just tapped a pin would lose the traveller's place.
  const justSelected = selected && !(state.selected && samePoint(selected, state.selected));
  const next =
    state.chosen || justSelected ? { ...state, cue, selected } : fitted(subject, frame, cue);
  const view = selected ? reveal(selected, next.view, frame) : next.view;
  return view === next.view ? next : { ...next, view, target: view };
}

/** Keeps the subject in the part of the map that the sheet leaves free. */
export function usePlannerCamera(subject: Subject, frame: Frame): PlannerCamera {
  const cue = cueOf(subject, frame);
  const [stored, setState] = useState(() =>
    fitted(subject, isCovered(frame) ? { ...frame, bottom: 0 } : frame, cue),
  );
  const state =
    stored.cue === cue || isCovered(frame) ? stored : follow(stored, subject, frame, cue);
  if (state !== stored) {
    setState(state);
  }
  return {
    ...state,
    moveTo: useCallback(
      view => setState(now => ({ ...now, target: view, view, chosen: true })),
      [],
    ),
    noteMoved: useCallback(view => setState(now => ({ ...now, view, chosen: true })), []),
    fitAgain: () => setState(fitted(subject, frame, cue)),
  };
}
