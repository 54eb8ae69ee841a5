import { LIMITS, type StepOnDay, type TimedDay } from '@trip-planner/rules';
import { startTransition, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { foreseeDrop } from '../drag/dropEdit';
import { usePlannerTools } from '../plannerContext';

function idOf({ step }: StepOnDay): string {
  return step.visit.stop.id;
}

/** The stop of another day that a finger holds over this one, as it would read here. */
function useHoveringStop(dayIndex: number): StepOnDay | undefined {
  const { drag, latest } = usePlannerTools();
  const [hovering, setHovering] = useState<StepOnDay>();
  useEffect(() => {
    let heldId: string | undefined;
    return drag.subscribe(() => {
      const stopId = drag.arrivingIn(dayIndex);
      if (stopId !== heldId) {
        heldId = stopId;
        const drop = drag.drop();
        const landed = stopId && drop ? foreseeDrop(latest(), stopId, drop).landed : undefined;
        startTransition(() => setHovering(landed));
      }
    });
  }, [drag, latest, dayIndex]);
  return hovering;
}

/**
 * The rows that are likely to join this day next: one that is about to be dropped here, and those
 * that have left, which Undo brings back. Building a row is the slowest part of an edit, so these
 * stand ready out of sight.
 */
export function useWaitingRows(day: TimedDay): StepOnDay[] {
  const hovering = useHoveringStop(day.dayIndex);
  const drawn = useRef<StepOnDay[]>([]);
  const shown = day.steps.map(step => ({ day, step }));
  const shownIds = new Set(shown.map(idOf));
  const gone = drawn.current.filter(row => !shownIds.has(idOf(row))).slice(0, LIMITS.stopsPerDay);
  useLayoutEffect(() => {
    drawn.current = [...shown, ...gone];
  });
  const isBuilt = hovering && [...shown, ...gone].some(row => idOf(row) === idOf(hovering));
  return hovering && !isBuilt ? [...gone, hovering] : gone;
}
