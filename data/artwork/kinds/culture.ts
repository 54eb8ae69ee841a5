import {
  arch,
  around,
  at,
  both,
  box,
  detail,
  disc,
  dome,
  drawing,
  flag,
  floors,
  hole,
  lines,
  main,
  mirrored,
  needle,
  onion,
  peak,
  person,
  pine,
  row,
  sailboat,
  shade,
  statue,
  taper,
  times,
  trace,
  turn,
  type Sketch,
} from '../shapes';

export const CULTURE = {
  gallery: [
    () =>
      drawing(
        'indoors',
        main(box(0, 26, 66, 48), both(box(72, 34, 26, 32))),
        detail(box(0, 31, 56, 38), both(box(72, 37, 20, 26))),
        shade(box(0, 31, 56, 8), sailboat(-9, 39, 27), sailboat(16, 39, 13), both(disc(72, 50, 6))),
        main(box(-10, 6, 36, 3), row(2, 28, box(-10, 0, 2.4, 7)), person(41, -4, 42)),
      ),
    () =>
      drawing(
        'indoors',
        shade(both(trace('5,62 8,62 26,0 22,0')), box(0, 0, 3, 84), both(box(66, 30, 30, 38))),
        main(box(0, 26, 46, 52), box(0, 22, 56, 3.2)),
        detail(box(0, 30, 38, 44), both(box(66, 34, 22, 30))),
        main(disc(0, 57, 7, 8.6), mirrored('3,50 3,46 ~15,44 15,30')),
      ),
    () =>
      drawing(
        'indoors',
        main(
          box(-16, 24, 54, 54),
          box(34, 0, 18, 26),
          box(34, 26, 22, 2.4),
          box(-74, 34, 30, 28),
          box(76, 36, 26, 34),
        ),
        detail(box(-16, 27, 48, 48), box(-74, 37, 24, 22), box(76, 39, 20, 28)),
        shade(
          disc(-24, 58, 12),
          at(
            34,
            28,
            dome(0, 0, 14, 4),
            box(0, 2, 4, 8),
            mirrored('3,22 3,18 ~14,17 12,12 5,7'),
            disc(0, 27, 6, 7.4),
          ),
        ),
        main(peak(-8, 31, 26, 28), box(-28, 33, 14, 5), disc(0, 67, 3)),
      ),
  ],
  museum: [
    () =>
      drawing(
        'town',
        shade(box(0, 0, 100, 32), box(0, 0, 60, 40)),
        main(
          box(0, 0, 76, 3),
          box(0, 3.6, 68, 3),
          row(6, 11, box(0, 6, 5, 31)),
          box(0, 37, 66, 6),
          peak(0, 44, 72, 15),
          flag(0, 58, 13),
        ),
        detail(disc(0, 50, 3), both(box(42, 10, 7, 16)), arch(0, 7, 5, 15)),
      ),
    () =>
      drawing(
        'indoors',
        shade(
          box(0, 0, 34, 17),
          box(0, 17, 40, 3),
          both(box(44, 0, 14, 24), onion(44, 24, 14, 20)),
        ),
        lines('main', 2.4, both(trace('6,70 ~24,76 ~24,62 15,56'))),
        main(mirrored('11,77 11,74 6,72 6,64 ~30,56 ~15,34 4,26 4,24 10,20')),
        detail(box(0, 54, 30, 1.4), box(0, 43, 29, 1.4), row(5, 6, box(0, 47, 3, 4.4))),
      ),
  ],
  science: [
    () =>
      drawing(
        'indoors',
        shade(taper(0, 0, 30, 5, 20), box(0, 0, 3, 14)),
        lines(
          'main',
          2.4,
          at(
            0,
            47,
            times(3, i => turn(i * 60, disc(0, 0, 36, 13))),
          ),
        ),
        main(disc(0, 47, 6), at(0, 47, around(3, disc(36, 0, 4)))),
      ),
  ],
  library: [
    () =>
      drawing(
        'indoors',
        shade(box(-22, 8, 10, 46), box(2, 8, 9, 58), at(30, 8, turn(14, box(5, 0, 10, 50)))),
        main(
          box(0, 4, 96, 4),
          both(box(38, 0, 4, 4)),
          box(-35, 9, 13, 54),
          box(-10, 9, 12, 62),
          box(13, 9, 10, 48),
        ),
        detail(
          floors(2, 4, box(-35, 51, 9, 1.4), box(-10, 58, 8, 1.4), box(13, 46, 6, 1.4)),
          box(-35, 16, 9, 1.4),
          disc(-10, 38, 3, 6),
          box(13, 16, 6, 1.4),
          box(-22, 24, 3, 18),
        ),
      ),
  ],
  theatre: [
    () =>
      drawing(
        'indoors',
        shade(both(trace('6,70 44,70 44,6 30,6 ~30,20 37,28 ~12,40 6,70'))),
        lines('detail', 0.9, both(trace('17,66 ~22,42 39,30; 29,66 ~31,44 41,31'))),
        main(
          both(box(46, 0, 6, 72)),
          box(0, 68, 102, 9),
          row(7, 12.4, dome(0, 68.4, 12.4, -6)),
          box(0, 0, 102, 6),
          statue(0, 6, 36),
        ),
      ),
  ],
  music: [
    () =>
      drawing(
        'indoors',
        shade(
          disc(22, 50, 6, 4.6),
          disc(41, 55, 6, 4.6),
          box(27, 50, 2, 24),
          box(46, 55, 2, 24),
          trace('26,69 47,74 47,80 26,75'),
          disc(-40, 56, 5, 4),
          flag(-36, 56, 20),
        ),
        main(
          at(
            -8,
            0,
            turn(
              -10,
              disc(0, 18, 20, 17),
              disc(0, 40, 14, 12),
              box(0, 48, 5, 28),
              taper(0, 73, 6, 11, 8.6),
            ),
          ),
        ),
        detail(at(-8, 0, turn(-10, disc(0, 33, 5.4), box(0, 14, 13, 2.4), box(0, 16, 1, 58)))),
      ),
  ],
  baths: [
    () =>
      drawing(
        'indoors',
        shade(box(0, 0, 102, 66), hole(row(3, 32, arch(0, 0, 25, 58))), box(0, 67, 108, 4)),
        lines('main', 2.4, row(3, 32, trace('0,24 ~-9,32 ~9,38 0,47'))),
        main(box(0, 0, 92, 14), box(0, 14, 98, 3.4)),
        lines('detail', 1.4, row(6, 14, trace('-7,8 ~0,2 7,8'))),
      ),
  ],
  funfair: [
    () =>
      drawing(
        'park',
        lines('shade', 1.3, at(0, 46, around(10, trace('0,0 33,0')), disc(0, 0, 20))),
        lines('main', 2.4, disc(0, 46, 33), trace('-18,0 0,46 18,0')),
        main(
          times(10, i =>
            dome(33 * Math.cos((i * Math.PI) / 5), 45 + 33 * Math.sin((i * Math.PI) / 5), 11, -8),
          ),
          disc(0, 46, 4),
          box(0, 0, 48, 3),
          box(44, 0, 20, 11),
          needle(44, 11, 26, 14),
          flag(44, 23, 7),
        ),
      ),
  ],
  zoo: [
    () =>
      drawing(
        'park',
        shade(pine(32, 0, 62)),
        main(
          trace(
            '-36,0 -35,22 ~-38,38 -24,40 ~-12,44 -6,50 5,74 2,79 6,78 7,84 9,79 19,73 18,69 10,69 3,40 1,26 2,0 -1,0 -4,24 -7,0 -10,0 -10,25 -24,24 -26,0 -29,0 -30,19 -33,0',
          ),
        ),
        detail(
          disc(-27, 33, 2.6),
          disc(-19, 35, 2.4),
          disc(-11, 32, 2.6),
          disc(-10, 40, 2.4),
          disc(-3, 37, 2.2),
          disc(-2, 47, 2),
          disc(2, 56, 1.8),
          disc(5, 64, 1.5),
          disc(10, 75, 0.8),
        ),
      ),
  ],
  aquarium: [
    () =>
      drawing(
        'indoors',
        lines(
          'shade',
          2.6,
          trace(
            '-44,0 ~-54,14 ~-36,22 -45,38; -36,0 ~-42,8 ~-30,14 -35,24; 42,0 ~52,12 ~34,18 44,30',
          ),
        ),
        shade(
          trace('-14,56 ~-6,74 14,60; -8,34 ~0,20 10,31'),
          disc(41, 60, 2),
          disc(45, 69, 3),
          disc(40, 78, 2.2),
          at(8, 12, disc(0, 0, 8, 4), trace('6,0 14,5 14,-5')),
        ),
        main(
          trace('36,46 ~20,70 ~-10,64 -22,49 -37,61 ~-32,46 -37,31 -22,43 ~-10,27 ~20,22 36,46'),
        ),
        detail(
          disc(24, 49, 2.2),
          trace('12,60 ~6,46 12,32 8,31 ~1,46 8,61; -4,58 ~-8,46 -4,34 -7,35 ~-12,46 -7,57'),
        ),
      ),
  ],
} satisfies Record<string, Sketch[]>;
