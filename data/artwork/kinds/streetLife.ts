import {
  arch,
  at,
  both,
  box,
  cypress,
  detail,
  disc,
  dome,
  drawing,
  fit,
  flag,
  floors,
  hole,
  lamp,
  lines,
  main,
  mirrored,
  peak,
  person,
  row,
  shade,
  taper,
  times,
  trace,
  turn,
  type Shape,
  type Sketch,
} from '../shapes';

function awning(y: number, stripes: number): Shape {
  return row(stripes, 20, box(0, y, 10, 12), dome(0, y + 0.2, 10, -5));
}

function wineGlass(x: number, y: number): Shape {
  return at(x, y, mirrored('7,34 ~12,18 1,14 1,2 7,0'));
}

function bottle(x: number, y: number, height: number): Shape {
  return fit(x, y, height / 60, height / 60, mirrored('2.6,60 2.6,46 ~8,42 8,35 8,0'));
}

const STRING_OF_LIGHTS = row(3, 110, trace('-55,84 ~0,62 55,84'));
const BULBS = row(
  3,
  110,
  times(7, i => disc((i - 3) * 15, 70 + (i - 3) ** 2 * 0.82, 2.4)),
);

export const STREET_LIFE = {
  market: [
    () =>
      drawing(
        'town',
        shade(
          awning(48, 3),
          taper(0, 60, 80, 8, 60),
          both(box(35, 0, 2.4, 50)),
          row(3, 22, row(3, 6, disc(0, 23, 3.2)), row(2, 6, disc(0, 28, 3.2)), disc(0, 33, 3.2)),
        ),
        main(awning(48, 4), box(0, 0, 76, 20)),
        detail(row(3, 22, floors(3, 4.6, box(0, 4, 17, 2.4)))),
      ),
    () =>
      drawing(
        'town',
        shade(both(box(38, 0, 26, 24), trace('25,24 53,24 25,38'))),
        main(box(0, 0, 56, 38), dome(0, 37.6, 56, 27), flag(0, 64, 12), box(0, 34, 62, 2.4)),
        detail(
          dome(0, 39, 44, 20),
          row(3, 16, arch(0, 0, 11, 26)),
          both(row(2, 10, arch(40, 0, 6, 17))),
        ),
        lines(
          'main',
          1.4,
          at(
            0,
            38,
            times(5, i => turn(30 + i * 30, trace('0,0 23,0'))),
          ),
        ),
      ),
    () =>
      drawing(
        'town',
        shade(
          box(0, 20, 2, 48),
          row(2, 34, row(3, 7, disc(0, 33, 3.8)), row(2, 7, disc(0, 39, 3.8))),
          person(46, 0, 38),
        ),
        main(
          dome(0, 58, 78, 20),
          row(6, 13, dome(0, 58.2, 13, -4)),
          taper(0, 13, 58, 17, 68),
          trace('-32,26 -48,32 -48,29 -32,23'),
          both(disc(18, 10, 10)),
        ),
        detail(
          both(
            disc(18, 10, 7),
            hole(disc(18, 10, 2)),
            trace('2,77 ~12,72 13,58 15,58 ~14,72 2,77'),
          ),
        ),
      ),
  ],
  restaurants: [
    () =>
      drawing(
        'indoors',
        shade(disc(0, 42, 30)),
        lines('detail', 1.4, disc(0, 42, 21)),
        main(
          at(-41, 0, mirrored('6,62 ~6,53 1.6,51 2.4,10'), row(3, 4.8, box(0, 61, 2.4, 14))),
          trace('39,10 44,10 44,76 ~34,66 36,42 40,40'),
          disc(0, 42, 15),
        ),
      ),
    () =>
      drawing(
        'town',
        lines('shade', 0.9, STRING_OF_LIGHTS),
        shade(
          both(box(42, 0, 2.6, 40), box(34, 17, 16, 2.6), box(27, 0, 2.4, 18)),
          bottle(0, 30, 24),
        ),
        main(
          BULBS,
          taper(0, 19, 50, 11, 46),
          box(0, 0, 3, 20),
          peak(0, 0, 22, 4),
          fit(0, 30, 0.45, 0.45, both(wineGlass(30, 0))),
        ),
      ),
  ],
  cafe: [
    () =>
      drawing(
        'indoors',
        lines('shade', 2.6, row(3, 14, trace('-2,54 ~-11,63 ~7,69 -2,79'))),
        lines('main', 4, trace('22,41 ~46,46 ~42,20 17,20')),
        main(at(-2, 0, mirrored('28,48 ~28,14 12,8')), dome(0, 6.6, 80, -6.6)),
        detail(box(-2, 40, 50, 1.6)),
      ),
  ],
  wine: [
    () =>
      drawing(
        'hills',
        shade(
          times(4, i => row(4 - i, 7.4, disc(-33, 27 - i * 7, 4))),
          trace('-33,31 ~-46,34 -44,44 ~-33,43 -33,31'),
        ),
        main(bottle(-3, 0, 76), fit(28, 0, 1.4, 1.4, wineGlass(0, 0))),
        detail(box(-3, 14, 15, 22), dome(28, 35, 19, -12), box(-3, 67, 6.6, 1.2)),
      ),
  ],
  bars: [
    () =>
      drawing(
        'town',
        lines('shade', 0.9, STRING_OF_LIGHTS),
        shade(BULBS, disc(3, 53, 8), trace('27,38 29,38 37,62 35,63')),
        main(at(-20, 0, mirrored('24,54 1.4,26 1.4,3 13,0')), taper(26, 0, 19, 42, 24)),
        detail(
          taper(-20, 33, 3, 15, 29),
          at(23, 24, turn(15, box(0, 0, 7, 7))),
          at(29, 13, turn(-15, box(0, 0, 7, 7))),
        ),
      ),
    () =>
      drawing(
        'indoors',
        shade(
          box(0, 46, 96, 2),
          bottle(-36, 48, 26),
          bottle(-25, 48, 30),
          bottle(-14, 48, 23),
          bottle(26, 48, 29),
          bottle(37, 48, 24),
          fit(6, 48, 0.5, 0.5, row(2, 22, wineGlass(0, 0))),
        ),
        main(
          box(0, 0, 96, 26),
          box(0, 27, 104, 4),
          at(-10, 31, mirrored('6,13 .6,6 .6,1 4,0')),
          taper(12, 31, 6, 11, 8),
        ),
        detail(
          row(3, 30, box(0, 16, 16, 3.4), both(trace('3,16 4.6,16 8,0 6.4,0')), box(0, 6, 11, 1.2)),
        ),
      ),
    () =>
      drawing(
        'town',
        lines('shade', 0.9, STRING_OF_LIGHTS),
        shade(BULBS, both(at(27, 0, turn(12, row(3, 8, disc(0, 50, 6)))))),
        main(both(at(27, 0, turn(12, mirrored('12,48 ~13,30 9,20 9,3'))))),
        detail(
          both(
            at(
              27,
              0,
              turn(12, box(5, 24, 2, 18), disc(-3, 34, 1.4), disc(-1, 24, 1.2), disc(-4, 16, 1)),
            ),
          ),
        ),
      ),
  ],
  shops: [
    () =>
      drawing(
        'town',
        lines('main', 2.2, trace('-27,42 ~-27,68 ~-3,68 -3,42')),
        lines('shade', 2.2, trace('9,54 ~9,80 ~33,80 33,54')),
        shade(taper(21, 0, 46, 58, 40)),
        main(taper(-15, 0, 52, 46, 44)),
        detail(row(2, 24, disc(-15, 40, 1.8)), floors(2, 5, box(-15, 10, 44, 1.8))),
      ),
    () =>
      drawing(
        'town',
        shade(box(0, 0, 76, 62), box(0, 62.6, 82, 3), awning(34, 3)),
        detail(row(3, 22, box(0, 50, 9, 8)), box(-12, 5, 42, 24), box(24, 0, 14, 29)),
        main(
          awning(34, 4),
          row(2, 18, at(-12, 7, mirrored('2,19 4,17 2.4,12 7,0'))),
          disc(20, 14, 1.2),
        ),
      ),
  ],
  street: [
    () =>
      drawing(
        'town',
        shade(
          box(0, 0, 28, 58),
          peak(0, 58, 32, 15),
          box(-29, 44, 4, 14),
          taper(29, 40, 32, 10, 22),
        ),
        main(box(-29, 0, 28, 42), peak(-29, 42, 32, 14), box(29, 0, 28, 40), lamp(50, 0, 30)),
        detail(
          floors(3, 14, row(2, 11, box(0, 19, 5, 8))),
          arch(0, 0, 9, 14),
          both(floors(2, 12, row(3, 8, box(29, 17, 4, 7)))),
          box(-29, 3, 18, 9),
          arch(23, 0, 6, 12),
          box(34, 4, 8, 8),
        ),
      ),
    () =>
      drawing(
        'town',
        shade(both(trace('9,0 9,32 26,46 26,0')), box(0, 26, 20, 9), hole(dome(0, 26, 17, 5))),
        main(both(trace('26,0 26,56 58,78 58,-12'))),
        detail(
          both(
            trace(
              '31,36 31,49 37,52 37,38; 43,40 43,56 51,60 51,42; 31,14 31,27 37,28 37,13; 43,-6 43,28 51,29 51,-9; 14,20 14,29 19,32 19,21',
            ),
          ),
        ),
        lines('main', 0.8, trace('-26,54 ~0,44 26,54')),
        main(row(3, 11, box(0, 42, 6, 7.6)), person(0, -2, 18)),
      ),
    () =>
      drawing(
        'hills',
        shade(
          box(24, 0, 44, 44),
          taper(24, 44, 48, 7, 38),
          box(-6, 0, 16, 62),
          peak(-6, 62, 20, 12),
        ),
        main(
          box(-30, 0, 36, 32),
          taper(-30, 33, 41, 8, 28),
          box(14, 0, 34, 22),
          taper(14, 23, 39, 7, 26),
          cypress(46, 0, 36),
        ),
        detail(
          arch(-6, 48, 6, 10),
          row(3, 11, box(26, 33, 4, 7)),
          row(3, 10, box(-30, 19, 4.4, 8)),
          arch(-30, 0, 8, 13),
          row(3, 10, arch(14, 6, 4.4, 10)),
        ),
      ),
  ],
} satisfies Record<string, Sketch[]>;
