import {
  arch,
  around,
  at,
  both,
  box,
  cupola,
  cypress,
  detail,
  disc,
  dome,
  drawing,
  flag,
  floors,
  lamp,
  lancet,
  lines,
  main,
  mirrored,
  needle,
  onion,
  palm,
  peak,
  person,
  row,
  sailboat,
  shade,
  taper,
  trace,
  tree,
  turn,
  type Sketch,
} from '../shapes';

export const OUTDOORS = {
  park: [
    () =>
      drawing(
        'park',
        shade(tree(24, 0, 54), cypress(-46, 0, 40)),
        main(
          tree(-16, 0, 76),
          at(24, 0, floors(3, 4, box(0, 7, 30, 2.4)), both(box(12, 0, 2, 17))),
          lamp(48, 0, 36),
        ),
      ),
    () =>
      drawing(
        'park',
        shade(tree(-33, 0, 62), tree(36, 0, 50)),
        main(
          box(0, 0, 50, 5),
          row(4, 13, box(0, 5, 2.2, 26)),
          box(0, 13, 40, 1.4),
          needle(0, 32, 58, 26),
          box(0, 29.6, 48, 2.6),
          disc(0, 57, 2),
        ),
      ),
  ],
  garden: [
    () =>
      drawing(
        'park',
        shade(
          both(
            trace('0,6 ~2,30 18,34 ~16,14 0,6'),
            at(
              32,
              0,
              box(0, 0, 1.8, 36),
              trace('0,4 ~2,20 14,24 ~12,8 0,4'),
              mirrored('0,52 4,46 9,52 ~12,32 0,32'),
            ),
          ),
        ),
        main(box(0, 0, 2.4, 54), at(0, 60, around(8, disc(0, 12, 4.6, 8)))),
        detail(disc(0, 60, 5)),
      ),
    () =>
      drawing(
        'park',
        shade(both(disc(44, 24, 9), box(44, 0, 1.6, 18), taper(44, 0, 7, 7, 10))),
        main(
          box(0, 0, 68, 20),
          dome(0, 19.8, 68, 14),
          box(0, 20, 34, 22),
          cupola(0, 41.8, 34, 20),
          needle(0, 60, 5, 11),
        ),
        detail(
          row(7, 9, arch(0, 3, 6, 15)),
          row(4, 7.4, box(0, 28, 5, 11)),
          mirrored('0,58 ~4,53 4,43'),
          both(trace('6,43 14,43 ~13,52 4,57')),
        ),
      ),
  ],
  hill: [
    () =>
      drawing(
        'town',
        shade(trace('-84,0 ~-44,6 ~-38,34 0,34 ~38,34 ~44,6 84,0')),
        main(
          tree(-12, 32, 44),
          cypress(-35, 20, 28),
          at(17, 31, floors(2, 4, box(0, 6, 20, 2.2)), both(box(8, -2, 1.8, 14))),
        ),
        lines('detail', 1.4, trace('-8,0 ~44,12 ~-36,12 -4,22 ~4,25 4,30')),
      ),
    () =>
      drawing(
        'hills',
        shade(tree(-40, 0, 66), cypress(48, 0, 50)),
        main(
          box(0, 0, 440, 4),
          box(0, 22, 440, 3.4),
          row(44, 10, onion(0, 4, 5.6, 16), box(0, 4, 2, 19)),
          box(10, 0, 3.4, 46),
          at(10, 49, turn(14, trace('-16,-2 20,-5.5 20,5.5 -16,2'), box(21.6, -6.4, 2.4, 12.8))),
          disc(10, 46, 4),
        ),
      ),
  ],
  cave: [
    () =>
      drawing(
        'hills',
        main(trace('-64,0 -50,34 -34,58 -10,70 18,66 42,50 54,26 66,0')),
        detail(
          trace('-34,0 -32,28 -24,42 -20,28 -15,48 -8,52 -4,34 1,52 10,50 14,38 18,46 28,34 34,0'),
        ),
        shade(
          needle(-22, 0, 14, 20),
          needle(22, 0, 14, 26),
          needle(13, 0, 9, 13),
          person(-3, 0, 18),
        ),
      ),
  ],
  waterfall: [
    () =>
      drawing(
        'sea',
        shade(tree(-34, 56, 24), tree(36, 50, 26), box(0, 0, 40, 58)),
        main(trace('-70,0 -56,30 -50,56 -16,62 -13,36 -18,0; 70,0 58,26 52,48 16,60 13,30 18,0')),
        lines('detail', 2, trace('-8,56 -8,22; -2,50 -2,10; 4,56 4,30; 9,46 9,12; 4,24 4,14')),
        detail(row(4, 11, dome(0, 0, 15, 7)), dome(0, 0, 18, 12)),
      ),
  ],
  beach: [
    () =>
      drawing(
        'sea',
        shade(
          dome(0, 0, 120, 7),
          sailboat(74, 0, 24),
          at(24, 4, turn(8, box(0, 0, 1.6, 34), dome(0, 28, 40, 13))),
        ),
        main(palm(-32, 3, 72), trace('6,10 28,10 39,22 41,20 30,7 30,4 28,4 28,7 10,7 10,4 8,4')),
      ),
    () =>
      drawing(
        'sea',
        shade(dome(0, 0, 124, 7), sailboat(-72, 0, 22), disc(34, 12, 7)),
        main(
          at(
            2,
            3,
            turn(10, box(0, 0, 2.2, 70), dome(0, 46, 78, 22), row(6, 13, dome(0, 46.2, 13, -3.4))),
          ),
          trace('-42,30 -39,32 -26,14 -8,14 -8,5 -11,5 -11,11 -27,11 -31,5 -34,5 -29,13'),
        ),
        detail(at(2, 3, turn(10, both(trace('1,67 ~12,62 13,46 24,46 ~20,62 1,67'))))),
      ),
    () =>
      drawing(
        'sea',
        shade(dome(0, 0, 124, 6), at(38, 3, turn(-6, lancet(0, 0, 11, 46))), sailboat(-76, 0, 22)),
        main(row(2, 33, box(-10, 4, 27, 30), peak(-10, 35, 33, 14)), flag(-26.5, 48, 12)),
        detail(row(2, 33, box(-10, 4, 8, 21), row(2, 18, box(-10, 6, 2, 26)), disc(-10, 39.5, 2))),
      ),
  ],
  harbour: [
    () =>
      drawing(
        'sea',
        shade(
          box(20, 0, 70, 6),
          box(12, 6, 18, 28),
          peak(12, 34, 21, 9),
          box(31, 6, 18, 36),
          peak(31, 42, 21, 9),
          box(50, 6, 18, 24),
          peak(50, 30, 21, 8),
        ),
        detail(floors(2, 10, row(3, 19, row(2, 7, box(31, 12, 3, 5))))),
        main(sailboat(-18, -4, 74)),
      ),
  ],
  boat: [
    () =>
      drawing(
        'river',
        shade(
          taper(0, 34, 12, 14, 10),
          flag(-42, 12, 18),
          disc(-7, 55, 4),
          disc(-16, 61, 5.4),
          disc(-28, 65, 6.4),
        ),
        main(
          trace('-46,13 50,16 40,-2 -40,-2'),
          box(-2, 13, 66, 13),
          box(-2, 26, 74, 2),
          box(4, 28, 40, 9),
          box(4, 36, 46, 1.8),
        ),
        detail(
          row(7, 9, box(-2, 17, 6, 6)),
          row(4, 9, box(5, 30, 6, 4)),
          row(5, 14, disc(0, 6, 1.8)),
        ),
      ),
  ],
  cablecar: [
    () =>
      drawing(
        'hills',
        shade(trace('-30,0 20,22 42,48 60,34 110,0')),
        lines('main', 1.3, trace('-220,20 130,104')),
        main(
          box(0, 52, 2.6, 22),
          at(0, 73, turn(13.5, box(0, -2, 18, 4))),
          mirrored('16,54 ~22,54 23,38 ~22,20 16,20'),
        ),
        detail(row(3, 13, box(0, 36, 10, 13)), box(0, 28, 38, 1.4)),
      ),
  ],
} satisfies Record<string, Sketch[]>;
