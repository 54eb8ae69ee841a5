import { createCatalog } from '../../catalog';
import { adviseOnOptions, describeBudgetGap, describeMatches, describeSeason } from '../wording';
import { createDestinations } from './destinations';
import { budgetFitOf, estimateCost, matchScore, suggestDays } from './formulas';
import { recommend } from './recommend';
import { sortOptions } from './sortOptions';
import { median } from './statistics';

// Every city has one hotel of each style, at exactly its room price.
jest.mock('../../hotel', () => ({
  sampleHotels: city =>
    Object.entries(city.roomPrices).map(([style, nightlyPrice]) => ({ style, nightlyPrice })),
}));

const rates = { base: 'EUR', date: '2027-01-01', rates: { JPY: 160, NOK: 11.5 } };
const preference = {
  startDate: '2027-05-03',
  days: 10,
  budgetPerPerson: 1500,
  currency: 'EUR',
  travellers: 2,
  style: 'comfort',
  interests: ['beaches', 'food'],
};

/** Half of each country's attractions are free and half cost 16, so the mean is 8. */
function world(...lands) {
  const countries = lands.map(({ code, season = Array(12).fill(0.8), currency = 'EUR' }) => ({
    code,
    name: code,
    currency,
    seasonality: season,
    allowance: { backpacker: 20, comfort: 45, luxury: 100 },
  }));
  const cities = lands.map(({ code, lon = 0, room = 120 }) => ({
    id: code,
    countryCode: code,
    lat: 45,
    lon,
    roomPrices: { backpacker: room / 2, comfort: room, luxury: room * 3 },
  }));
  const attractions = lands.flatMap(({ code, has = ['beaches', 'food'] }) =>
    has.flatMap((category, at) =>
      [null, 16].map(price => ({
        id: `${code}-${at}-${price}`,
        cityId: code,
        category,
        popularity: 3,
        paid: price !== null,
        price,
      })),
    ),
  );
  return createDestinations(countries, cities, createCatalog(cities, attractions));
}

const optionsFor = (changes, ...lands) =>
  recommend({ ...preference, ...changes }, world(...lands), rates);
const codesOf = options => options.map(option => option.countryCodes.join('+'));

describe('the estimated cost', () => {
  const land = world({ code: 'AA' }).byCode.get('AA');

  it.each([
    ['10 × (60 + 24 + 45)', {}, 129_000],
    ['alone, with a whole room', { travellers: 1 }, 189_000],
    ['three in two rooms', { travellers: 3 }, 149_000],
    ['luxury: 10 × (180 + 24 + 100)', { style: 'luxury' }, 304_000],
    ['in yen, which have no decimals', { currency: 'JPY' }, 206_400],
    ['in kroner', { currency: 'NOK' }, 1_483_500],
  ])('%s', (_, changes, minor) => {
    expect(estimateCost(land, { ...preference, ...changes }, rates)).toBe(minor);
  });

  it('uses the median room, not the mean', () => {
    expect([median([900, 100, 120]), median([100, 900, 120, 140])]).toEqual([120, 130]);
  });

  it('leaves out a country whose currency has no rate', () => {
    expect(codesOf(optionsFor({}, { code: 'AA' }, { code: 'BB', currency: 'XXX' }))).toEqual([
      'AA',
    ]);
  });
});

describe('the score', () => {
  it('is 50 × 1 + 30 × (1 − 210 / 1500) + 20 × 0.8', () => {
    expect(optionsFor({}, { code: 'AA' })).toMatchObject([
      { score: 91.8, estCost: 1290, interestOverlap: 1, budgetFit: 0.86, suggestedDays: 2 },
    ]);
  });

  it('counts the share of interests that are present', () => {
    expect(optionsFor({}, { code: 'AA', has: ['food', 'museums'] })[0].score).toBe(66.8);
  });

  it('loses as much under the budget as over it, down to nothing', () => {
    expect([750, 1250, 5000].map(cost => budgetFitOf(cost, 1000))).toEqual([0.75, 0.75, 0]);
    expect(matchScore({ interestOverlap: 1, budgetFit: 1, seasonality: 1 })).toBe(100);
  });

  it('averages the season over the days, across a new year', () => {
    const season = [0.5, ...Array(10).fill(0), 1];
    const [option] = optionsFor({ startDate: '2027-12-28' }, { code: 'AA', season });
    expect(option.seasonality).toBeCloseTo(0.7);
  });

  it('hides an option below 20 and keeps one at 20', () => {
    const land = (code, season) => ({ code, has: ['museums'], season: Array(12).fill(season) });
    const changes = { budgetPerPerson: 10, days: 3 };
    expect(codesOf(optionsFor(changes, land('AA', 0.99), land('BB', 1)))).toEqual(['BB']);
  });

  it('gives a tie to more attractions in the chosen interests', () => {
    const richer = { code: 'BB', has: ['beaches', 'beaches', 'food'] };
    expect(codesOf(optionsFor({ days: 3 }, { code: 'AA' }, richer))).toEqual(['BB', 'AA']);
  });

  it('suggests a day for 5 attractions, at least 2 a country, and no more than asked', () => {
    expect([suggestDays(21, 1, 10), suggestDays(6, 3, 10), suggestDays(90, 1, 10)]).toEqual([
      5, 6, 10,
    ]);
  });
});

describe('groups', () => {
  const west = { code: 'AA', has: ['beaches'] };
  const east = { code: 'BB', has: ['food'], lon: 2, room: 200, season: Array(12).fill(0.4) };

  it('take the union of the categories and the mean of the rest', () => {
    const [group] = optionsFor({}, west, east);
    expect(group).toMatchObject({
      name: 'AA and BB',
      interestOverlap: 1,
      estCost: 1490,
      score: 91.8,
    });
  });

  it('need two days a country', () => {
    expect(codesOf(optionsFor({ days: 3 }, west, east))).not.toContain('AA+BB');
    expect(codesOf(optionsFor({ days: 4 }, west, east))).toContain('AA+BB');
  });

  it('need more days when the journey is long, and never span an ocean', () => {
    expect(codesOf(optionsFor({ days: 4 }, west, { ...east, lon: 10 }))).not.toContain('AA+BB');
    expect(codesOf(optionsFor({ days: 7 }, west, { ...east, lon: 10 }))).toContain('AA+BB');
    expect(codesOf(optionsFor({ days: 30 }, west, { ...east, lon: 70 }))).not.toContain('AA+BB');
  });

  it('leave out a country that only lacks what its neighbour has', () => {
    expect(codesOf(optionsFor({}, { code: 'AA' }, east))).toEqual(['AA', 'BB']);
  });

  it('do not crowd out single countries or repeat each other', () => {
    const lands = [...'ABCDEFGH'].map((letter, at) => ({
      code: letter + letter,
      lon: at,
      room: at % 2 ? 260 : 64,
    }));
    const options = optionsFor({}, ...lands).map(option => option.countryCodes);
    const groups = options.filter(codes => codes.length > 1);
    expect(options.slice(0, 4).map(codes => codes.length > 1)).toEqual([true, false, false, false]);
    expect(options.length - groups.length).toBe(8);
    for (const [at, group] of groups.entries()) {
      for (const other of groups.slice(0, at)) {
        expect(group.filter(code => other.includes(code)).length).toBeLessThan(2);
      }
    }
  });
});

describe('what an option says', () => {
  it('names what matches, what does not, and the gap to the budget', () => {
    const [some, none] = optionsFor(
      { days: 3, budgetPerPerson: 400 },
      { code: 'AA', has: ['food'] },
      { code: 'BB', has: ['museums'], room: 140 },
    );
    expect(describeMatches(some)).toBe('Places for food (2), but nothing for beaches');
    expect(describeMatches(none)).toBe('Matches none of your interests');
    expect(describeBudgetGap(some, 400)).toBe('€13 under your budget');
    expect(describeBudgetGap(none, 400)).toBe('€17 over your budget');
  });

  it('warns a beach lover off the winter', () => {
    const seasonOn = startDate =>
      describeSeason(optionsFor({ startDate }, { code: 'AA' })[0]).words;
    expect(seasonOn('2027-01-10')).toContain('Too cool for the beach');
    expect(seasonOn('2027-07-10')).toBe('A good time of year to go');
  });

  it('says what to change when nothing is within the budget', () => {
    const poor = { ...preference, budgetPerPerson: 300 };
    expect(adviseOnOptions(optionsFor(poor, { code: 'AA' }), poor)).toBe(
      'Everything is over your budget, starting at €1,290. Raise the budget, go for fewer days or choose a simpler style.',
    );
    expect(adviseOnOptions(optionsFor({}, { code: 'AA' }), preference)).toBeUndefined();
  });

  it('can put many beaches above a better score with few', () => {
    const seaside = { code: 'BB', room: 60, has: ['beaches', 'beaches', 'beaches', 'food'] };
    const options = optionsFor({ days: 3, budgetPerPerson: 400 }, { code: 'AA' }, seaside);
    expect(codesOf(sortOptions(options, 'score'))).toEqual(['AA', 'BB']);
    expect(codesOf(sortOptions(options, 'interests'))).toEqual(['BB', 'AA']);
  });
});
