import {
  arch,
  both,
  box,
  detail,
  disc,
  dome,
  drawing,
  hole,
  lines,
  main,
  needle,
  onion,
  peak,
  row,
  shade,
  times,
  trace,
  type Sketch,
} from '../shapes';

const vaults: Sketch = () =>
  drawing(
    'indoors',
    shade(box(0, 0, 440, 94), hole(row(21, 20, arch(0, 0, 15, 40)))),
    main(box(0, 0, 440, 80), hole(row(11, 40, arch(0, 0, 33, 72)))),
    detail(row(12, 40, box(0, 52, 7, 1.6), box(0, 48, 7, 1), box(0, 5, 7, 1.6))),
  );

const paintedWall: Sketch = () =>
  drawing(
    'town',
    main(row(19, 24, box(0, 0, 23, 46)), box(0, 47, 440, 5)),
    shade(disc(-30, 26, 12), trace('8,8 22,38 36,8; 56,10 56,34 80,34 80,10'), disc(-76, 20, 9)),
    lines('detail', 2, trace('-52,12 ~-20,-4 ~-14,52 4,28 ~18,8 ~34,44 52,30')),
  );

const candles: Sketch = () =>
  drawing(
    'indoors',
    shade(both(box(26, 0, 13, 24), onion(26, 27, 8, 15))),
    main(box(0, 0, 18, 42), box(0, 41, 1.2, 5), onion(0, 46, 12, 24)),
  );

const domedHall: Sketch = () =>
  drawing(
    'town',
    shade(
      box(0, 0, 84, 28),
      row(9, 4.6, box(0, 40, 2.6, 13)),
      box(0, 52, 42, 2.4),
      dome(0, 55, 34, 18),
      box(0, 71, 5, 7),
      needle(0, 77, 6, 9),
    ),
    main(
      box(0, 0, 60, 3),
      row(6, 9.6, box(0, 0, 4.6, 28)),
      box(0, 27, 56, 5),
      peak(0, 32.8, 60, 12),
    ),
    detail(both(arch(35, 7, 5, 13))),
  );

const roundTheatre: Sketch = () =>
  drawing(
    'hills',
    shade(dome(0, 0, 130, 44)),
    lines(
      'detail',
      1.2,
      times(4, i =>
        trace(
          `${-26 - i * 9},0 ~${-26 - i * 9},${22 + i * 9} ~${26 + i * 9},${22 + i * 9} ${26 + i * 9},0`,
        ),
      ),
    ),
    main(
      box(0, 0, 70, 4),
      both(box(28, 0, 5, 30), box(28, 29, 9, 2.6)),
      box(-14, 0, 5, 18),
      box(14, 0, 5, 11),
    ),
  );

/** Places that share a drawing, because the one for their kind would mislead. */
export const ALIKE: Record<string, Sketch> = {
  'istanbul-basilica-cistern': vaults,
  'split-palace-cellars': vaults,
  'paris-catacombs': vaults,
  'rome-catacombs-of-st-callixtus': vaults,
  'naples-catacombs-of-san-gennaro': vaults,
  'krakow-rynek-underground': vaults,
  'berlin-east-side-gallery': paintedWall,
  'prague-lennon-wall': paintedWall,
  'berlin-berlin-wall-memorial': candles,
  'budapest-shoes-on-the-danube': candles,
  'krakow-ghetto-heroes-square': candles,
  'munich-dachau-memorial': candles,
  'new-york-911-memorial-and-museum': candles,
  'paris-pantheon': domedHall,
  'lisbon-national-pantheon': domedHall,
  'lyon-roman-theatres': roundTheatre,
  'malaga-roman-theatre': roundTheatre,
};
