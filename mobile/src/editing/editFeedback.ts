import {
  capitalise,
  countOf,
  dayNumber,
  daysOf,
  findStop,
  type Applied,
  type Edit,
  type Plan,
  type Refusal,
} from '@trip-planner/rules';

export interface Offer {
  label: string;
  edit: Edit;
}

/** What to do instead when a day limit refuses a stop: another day, or else "Set aside". */
export function offerInstead(plan: Plan, edit: Edit, { dayWithRoom }: Refusal): Offer | null {
  if (dayWithRoom === undefined || (edit.type !== 'addStop' && edit.type !== 'moveStop')) {
    return null;
  }
  if (dayWithRoom !== null) {
    return {
      label: `Use ${dayNumber(dayWithRoom).toLowerCase()}`,
      edit: { ...edit, dayIndex: dayWithRoom, position: undefined },
    };
  }
  if (edit.type === 'moveStop' && findStop(plan, edit.stopId)?.dayIndex === null) {
    return null;
  }
  const cityId = daysOf(plan)[edit.dayIndex]?.stay.cityId ?? '';
  return {
    label: 'Set aside',
    edit:
      edit.type === 'addStop'
        ? { type: 'addAside', stop: edit.stop, cityId }
        : { type: 'setAside', stopId: edit.stopId },
  };
}

const PAST_TENSE: Partial<Record<Edit['type'], (subject: string) => string>> = {
  removeStop: name => name.replace('remove', 'Removed'),
  removeCity: name => name.replace('remove', 'Removed'),
  replaceStop: name => name.replace('replace', 'Replaced'),
  setAside: capitalise,
  addAside: name => `${name.replace('add', 'Put')} in Set aside`,
};

/** Words for an edit whose effect is easy to miss, or null for one that speaks for itself. */
export function describeApplied(
  edit: Edit,
  { name, displaced }: Applied,
  said?: string,
): string | null {
  const sentences = [
    said ?? PAST_TENSE[edit.type]?.(name),
    displaced > 0 && `${countOf(displaced, 'stop')} moved to Set aside`,
  ].filter(Boolean);
  return sentences.length > 0 ? sentences.join('. ') : null;
}
