import {
  at,
  bell,
  both,
  box,
  detail,
  dome,
  drawing,
  eaves,
  floors,
  lancet,
  lantern,
  lines,
  main,
  mirrored,
  onion,
  palm,
  pine,
  rampart,
  row,
  shade,
  taper,
  times,
  trace,
  turn,
  type Sketch,
} from '../shapes';

const eastAsianHall: Sketch = () =>
  drawing(
    'hills',
    shade(box(0, 4, 58, 22), box(0, 32, 40, 14), pine(-50, 0, 34)),
    main(
      box(0, 0, 76, 4),
      row(6, 11, box(0, 4, 2.6, 22)),
      eaves(0, 24, 96, 13),
      eaves(0, 44, 76, 19),
      box(0, 62, 37, 2.6),
    ),
    detail(box(0, 4, 8, 15), row(4, 8, box(0, 38.4, 4.4, 4))),
  );

const eastAsianStreet: Sketch = () =>
  drawing(
    'hills',
    shade(both(box(27, 0, 40, 42))),
    main(both(eaves(27, 20, 54, 7), eaves(27, 40, 54, 13), row(6, 6, box(27, 0, 1.6, 20)))),
    detail(both(row(3, 10, box(27, 30, 7, 7)), lantern(12, 9, 9), lantern(42, 9, 9))),
  );

const thaiHall: Sketch = () =>
  drawing(
    'park',
    shade(mirrored('0,74 ~10,48 30,34 46,22'), bell(-46, 0, 22, 46), palm(46, 0, 40)),
    main(
      box(0, 0, 72, 4),
      row(6, 11, box(0, 4, 3.4, 20)),
      mirrored('0,80 1,64 ~8,44 22,34 26,39 25,31 38,23 43,28 40,20'),
    ),
    detail(mirrored('0,54 ~5,38 16,28'), lancet(0, 4, 6, 14)),
  );

const stupa: Sketch = () =>
  drawing(
    'park',
    shade(both(bell(38, 0, 26, 44))),
    main(box(0, 0, 58, 5), bell(0, 5.8, 54, 80)),
    detail(box(0, 17, 36, 1.2), box(0, 41, 10, 1.2), floors(3, 4, box(0, 46, 6, 1))),
  );

const steppedPyramid: Sketch = () =>
  drawing(
    'hills',
    main(times(4, i => taper(0, i * 11, 102 - i * 20, 10, 90 - i * 20))),
    shade(taper(0, 0, 24, 43, 14), box(0, 44, 22, 12), box(0, 55, 26, 2.4)),
    detail(floors(8, 5, box(0, 3, 12, 1)), box(0, 44, 6, 8)),
  );

const noodles: Sketch = () =>
  drawing(
    'indoors',
    lines(
      'shade',
      2,
      row(3, 4, trace('0,34 ~-4,46 ~3,54 0,66')),
      trace('-22,42 ~-30,50 ~-14,56 -22,66'),
    ),
    lines('main', 2, trace('-10,64 46,76; -10,60 47,66')),
    main(dome(0, 35, 76, -31), box(0, 0, 28, 6)),
    detail(row(7, 9, box(0, 25, 4.4, 4.4))),
  );

const moorishCourt: Sketch = () =>
  drawing(
    'park',
    shade(taper(0, 48, 92, 8, 78), palm(-54, 0, 62)),
    main(box(0, 0, 86, 47)),
    detail(
      row(3, 26, box(0, 0, 14, 22), onion(0, 18, 20, 19)),
      row(13, 6, at(0, 42, turn(45, box(0, -1.4, 2.8, 2.8)))),
    ),
  );

const squareMinaret: Sketch = () =>
  drawing(
    'town',
    shade(box(14, 0, 66, 22), taper(14, 22, 70, 8, 58), palm(40, 0, 56)),
    main(rampart(-24, 0, 20, 58), box(-24, 58, 9, 13), dome(-24, 71, 8, 6), box(-24, 76, 1.2, 8)),
    detail(floors(2, 18, row(2, 7, lancet(-24, 24, 4, 10))), row(4, 13, lancet(16, 0, 8, 16))),
  );

const JAPAN = {
  temple: [eastAsianHall],
  palace: [eastAsianHall],
  castle: [eastAsianHall],
  gate: [eastAsianHall],
  street: [eastAsianStreet],
  restaurants: [noodles],
};
const VIETNAM = { ...JAPAN, shrine: [eastAsianHall], ruins: [eastAsianHall] };
const THAILAND = {
  temple: [thaiHall],
  palace: [thaiHall],
  shrine: [thaiHall],
  pagoda: [stupa],
  ruins: [stupa],
  restaurants: [noodles],
};
const MEXICO = { ruins: [steppedPyramid], temple: [steppedPyramid] };
const MOROCCO = {
  palace: [moorishCourt],
  ruins: [moorishCourt],
  mosque: [squareMinaret],
  square: [squareMinaret],
};

/** Where a kind of place looks quite different, so that Kyoto's temples get no Greek columns. */
export const REGIONAL_BY_CITY: Record<string, Record<string, Sketch[] | undefined> | undefined> = {
  tokyo: JAPAN,
  kyoto: JAPAN,
  osaka: JAPAN,
  hanoi: VIETNAM,
  'hoi-an': VIETNAM,
  bangkok: THAILAND,
  'chiang-mai': THAILAND,
  phuket: THAILAND,
  'mexico-city': MEXICO,
  oaxaca: MEXICO,
  'playa-del-carmen': MEXICO,
  marrakesh: MOROCCO,
};
