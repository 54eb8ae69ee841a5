import type { Attraction, Category } from '../../contract';
import type { Visit } from '../../schedule';

const MOST_OF_A_CATEGORY: Record<Category, number> = {
  beaches: 2,
  museums: 2,
  architecture: 4,
  food: 2,
  nightlife: 1,
  history: 4,
  nature: 2,
  viewpoints: 2,
  neighbourhoods: 2,
  shopping: 2,
  family: 2,
};
const MOST_OF_A_KIND = 3;
const MOST_IN_AN_EVENING = 2;
const APPEAL_LOST = { sameCategory: 0.3, sameKind: 0.5 };

/** The appeal that an attraction loses to a day's like stops: Infinity if it is one too many. */
export function sameness(attraction: Attraction, visits: readonly Visit[]): number {
  let sameCategory = 0;
  let sameKind = 0;
  let evenings = 0;
  for (const { attraction: other, evening } of visits) {
    const alike = other?.category === attraction.category;
    if (alike && evening && attraction.evening) {
      return Infinity;
    }
    sameCategory += alike ? 1 : 0;
    sameKind += other?.kind === attraction.kind ? 1 : 0;
    evenings += evening ? 1 : 0;
  }
  const tooMany =
    sameCategory >= MOST_OF_A_CATEGORY[attraction.category] ||
    sameKind >= MOST_OF_A_KIND ||
    (attraction.evening && evenings >= MOST_IN_AN_EVENING);
  return tooMany
    ? Infinity
    : sameCategory * APPEAL_LOST.sameCategory + sameKind * APPEAL_LOST.sameKind;
}
