import type { Place } from '../place';
import type { ImportPlan, PlaceChange } from './plan-import';

const EXAMPLES = 3;

function describeChange({ id, before, patch }: PlaceChange): string {
  if (!before) {
    return `+ ${id}: ${patch.name}`;
  }
  const shown = (value: unknown): string => (value == null ? 'unknown' : JSON.stringify(value));
  const fields = (Object.keys(patch) as (keyof Place)[])
    .filter(field => field !== 'sources')
    .map(field => `${field} ${shown(before[field])} -> ${shown(patch[field])}`);
  return `~ ${id}: ${fields.join(', ') || 'confirmed'}`;
}

/** A line for each change and note, one for each cause of skipping, and the totals. */
export function describeImport({ changes, unchanged, skipped, notes }: ImportPlan): string[] {
  const skips = [...new Set(skipped.map(({ cause }) => cause))].map(cause => {
    const rows = skipped.filter(skip => skip.cause === cause).map(({ where }) => where);
    const more = rows.length > EXAMPLES ? ` and ${rows.length - EXAMPLES} more` : '';
    return `Skipped, as ${cause}: ${rows.slice(0, EXAMPLES).join(', ')}${more}.`;
  });
  const added = changes.filter(({ before }) => !before).length;
  return [
    ...changes.map(describeChange),
    ...notes,
    ...skips,
    `${added} added, ${changes.length - added} changed, ${unchanged} unchanged, ${skipped.length} skipped.`,
  ];
}
