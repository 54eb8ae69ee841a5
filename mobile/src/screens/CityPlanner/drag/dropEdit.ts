import type { Edit } from '@trip-planner/rules';
import type { Drop } from './dropTarget';

export function dropEdit(stopId: string, { zone, position }: Drop): Edit {
  return zone === 'aside'
    ? { type: 'setAside', stopId }
    : { type: 'moveStop', stopId, dayIndex: zone, position };
}
