import type { Recommendation } from '../../contract';
import { mean } from './statistics';

export const OPTION_ORDERS = ['score', 'interests', 'cost'] as const;
export type OptionOrder = (typeof OPTION_ORDERS)[number];

/**
 * The score counts one beach the same as twenty. This counts them all, for each country of the
 * option, and is low when any one interest is poorly served. Beaches out of season do not count.
 */
function richness({ matches, countryCodes, coldBeaches }: Recommendation): number {
  const usable = matches.map(({ interest, count }) =>
    interest === 'beaches' && coldBeaches ? 0 : count,
  );
  return mean(usable.map(count => Math.log(count / countryCodes.length + 0.1)));
}

const RANK: Record<OptionOrder, (option: Recommendation) => number> = {
  score: option => -option.score,
  interests: option => -richness(option),
  cost: option => option.estCost,
};

export function sortOptions(
  options: readonly Recommendation[],
  order: OptionOrder,
): Recommendation[] {
  return [...options].sort((a, b) => RANK[order](a) - RANK[order](b) || b.score - a.score);
}
