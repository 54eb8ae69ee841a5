import type { Booking, Catalog, Point, Stop } from '@trip-planner/rules';
import { createContext, useContext } from 'react';
import type { Money } from '../../context';
import type { PlanActions } from '../../editing/planActions';
import type { TimedPlan } from '../../editing/usePlanEditor';
import type { ListGeometry } from './drag/ListGeometry';
import type { StopDrag } from './drag/StopDrag';

/** The one menu or form that is open over the planner. */
export type OpenSheet =
  | { type: 'stopMenu' | 'move' | 'stopDetails' | 'replace'; stopId: string }
  | { type: 'day'; dayIndex: number }
  | { type: 'ownStop'; cityId: string; dayIndex?: number; name?: string; point?: Point }
  | { type: 'tripMenu' | 'settings' | 'cities' | 'addCity' | 'changes' | 'fixAll' | 'discard' };

/** What rows need. It stays the same from edit to edit, so that an edit redraws only its days. */
export interface PlannerTools {
  draftId: string;
  actions: PlanActions;
  catalog: Catalog;
  money: Money;
  bookings: readonly Booking[];
  list: ListGeometry;
  drag: StopDrag;
  /** Each is called with the day in view, once an edit or a scroll is on screen. */
  settleListeners: Set<(dayInView: number) => void>;
  /** The plan as it is at the moment of a tap. */
  latest(): TimedPlan;
  openSheet(sheet: OpenSheet | null): void;
  openAdd(dayIndex?: number): void;
  openStop(stop: Stop): void;
  openAttraction(attractionId: string): void;
  showDay(dayIndex: number): void;
  showStay(stayId: string): void;
}

export const PlannerToolsContext = createContext<PlannerTools | null>(null);

export function usePlannerTools(): PlannerTools {
  const tools = useContext(PlannerToolsContext);
  if (!tools) {
    throw new Error('This belongs inside the planner.');
  }
  return tools;
}
