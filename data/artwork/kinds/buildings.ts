import {
  arch,
  around,
  at,
  both,
  box,
  clock,
  cupola,
  cypress,
  detail,
  disc,
  dome,
  drawing,
  flag,
  floors,
  hole,
  lamp,
  lancet,
  lines,
  main,
  mirrored,
  needle,
  onion,
  peak,
  person,
  pine,
  rampart,
  row,
  shade,
  statue,
  taper,
  trace,
  tree,
  turn,
  type Sketch,
} from '../shapes';

export const BUILDINGS = {
  palace: [
    () =>
      drawing(
        'park',
        shade(
          taper(0, 28, 92, 8, 86),
          taper(0, 38, 30, 15, 16),
          both(taper(39, 33, 20, 11, 11)),
          flag(0, 53, 14),
        ),
        main(box(0, 0, 96, 28), box(0, 0, 30, 38), peak(0, 38, 33, 8), both(box(39, 0, 20, 33))),
        detail(
          arch(0, 0, 9, 14),
          row(3, 8, arch(0, 19, 4, 12)),
          both(floors(2, 13, row(2, 6, box(22, 5, 3, 8)), row(2, 8, box(39, 5, 3.6, 8)))),
        ),
      ),
    () =>
      drawing(
        'park',
        shade(
          box(0, 34, 20, 10),
          dome(0, 44, 24, 15),
          needle(0, 58, 5, 12),
          both(cypress(50, 0, 26)),
        ),
        main(box(0, 0, 88, 32), box(0, 32.8, 92, 2), row(8, 12, peak(0, 34, 3, 7))),
        detail(row(7, 12, arch(0, 0, 7, 13), box(0, 19, 4.4, 7), peak(0, 27, 7, 2.6))),
      ),
  ],
  castle: [
    () =>
      drawing(
        'hills',
        shade(rampart(4, 0, 30, 54), flag(4, 55, 18), peak(-33, 44, 24, 22)),
        main(
          rampart(0, 0, 60, 26),
          box(-33, 0, 18, 44),
          box(34, 0, 16, 38),
          rampart(34, 36, 21, 6),
        ),
        detail(
          arch(0, 0, 14, 20),
          floors(2, 16, arch(-33, 14, 3, 8)),
          arch(34, 22, 3, 8),
          row(2, 10, arch(4, 38, 4, 9)),
        ),
      ),
    () =>
      drawing(
        'park',
        shade(rampart(0, 0, 100, 24), flag(0, 58, 18)),
        main(rampart(0, 0, 34, 56), both(taper(38, 0, 22, 34, 18), rampart(38, 34.6, 23, 5))),
        detail(
          lancet(0, 0, 12, 20),
          floors(2, 13, row(2, 14, arch(0, 28, 4, 8))),
          both(box(38, 18, 2.4, 9)),
        ),
      ),
  ],
  tower: [
    () =>
      drawing(
        'town',
        shade(peak(0, 68, 24, 18), both(box(24, 0, 26, 16), taper(24, 16, 30, 8, 22))),
        main(box(0, 0, 22, 50), box(0, 49, 27, 3), box(0, 50, 19, 17), box(0, 66, 25, 2.4)),
        detail(
          row(2, 7.5, arch(0, 54, 4.6, 10)),
          floors(2, 13, arch(0, 21, 3.4, 8)),
          arch(0, 0, 9, 14),
          both(row(2, 10, box(25, 6, 4, 6))),
        ),
      ),
  ],
  skyscraper: [
    () =>
      drawing(
        'town',
        shade(
          trace('-36,0 -36,48 -14,58 -14,0'),
          box(25, 0, 22, 44),
          box(25, 0, 14, 50),
          box(43, 0, 14, 26),
          box(-45, 0, 14, 28),
        ),
        main(trace('-13,0 -13,70 13,80 13,0'), box(-6, 70, 1.2, 16)),
        detail(
          floors(11, 6, box(0, 5, 19, 1.6)),
          floors(5, 8, row(3, 5, box(26, 6, 2, 4), box(-25, 8, 2, 4))),
        ),
      ),
  ],
  building: [
    () =>
      drawing(
        'town',
        shade(taper(0, 50, 58, 13, 46), both(box(17, 60, 4, 8)), tree(-42, 0, 32), lamp(40, 0, 28)),
        main(box(0, 0, 54, 48), box(0, 47, 59, 3), row(3, 15, arch(0, 50, 7, 9))),
        detail(
          arch(0, 0, 10, 14),
          both(box(17, 4, 7, 8)),
          floors(2, 14, row(4, 12, box(0, 21, 5, 8), box(0, 18.6, 8, 1.2))),
          row(3, 15, arch(0, 51.5, 3, 5)),
        ),
      ),
    () =>
      drawing(
        'town',
        shade(
          box(-26, 0, 38, 32),
          taper(-26, 32.6, 42, 9, 34),
          peak(14, 54, 44, 17),
          tree(45, 0, 28),
        ),
        main(box(14, 0, 38, 53.4)),
        detail(
          floors(2, 16, row(3, 11, arch(14, 22, 6, 11))),
          box(14, 18, 32, 1.4),
          arch(14, 0, 11, 15),
          floors(2, 13, row(3, 11, box(-26, 6, 5, 8))),
          disc(14, 60, 2.6),
        ),
      ),
  ],
  bridge: [
    () =>
      drawing(
        'river',
        shade(row(4, 36, lamp(0, 30, 22)), person(-6, 31, 11), person(2, 31, 10)),
        main(
          mirrored('0,32 ~50,32 110,20 110,0'),
          hole(arch(0, 0, 30, 23), both(arch(36, 0, 28, 21), arch(71, 0, 26, 17))),
        ),
        lines('detail', 1, trace('-110,17 ~-50,28 0,28 ~50,28 110,17')),
      ),
  ],
  gate: [
    () =>
      drawing(
        'town',
        shade(both(rampart(48, 0, 36, 20))),
        main(
          box(0, 0, 62, 46),
          hole(arch(0, 0, 24, 36)),
          box(0, 46.8, 68, 3),
          box(0, 50, 56, 9),
          peak(0, 59, 30, 8),
        ),
        detail(
          both(box(17, 4, 1.6, 38), box(27, 4, 1.6, 38), arch(22, 14, 4, 12)),
          box(0, 53, 30, 2.4),
        ),
      ),
  ],
  square: [
    () =>
      drawing(
        'town',
        shade(both(box(31, 0, 42, 34), taper(31, 34, 46, 8, 38))),
        detail(both(row(4, 9.5, arch(31, 0, 6, 12), box(31, 19, 4, 8)))),
        main(
          box(0, 0, 26, 4),
          box(0, 0, 15, 17),
          box(0, 16, 18, 2),
          taper(0, 17, 7, 42, 5),
          box(0, 58, 10, 2.4),
          statue(0, 60, 20),
          person(-22, -5, 16),
          person(29, -6, 17),
          person(36, -6, 15),
        ),
      ),
    () =>
      drawing(
        'town',
        shade(
          box(8, 0, 78, 30),
          taper(8, 30, 82, 9, 72),
          box(-22, 0, 16, 58),
          cupola(-22, 58, 17, 15),
          needle(-22, 71, 4, 10),
        ),
        detail(clock(-22, 43, 11), row(5, 10, box(16, 19, 4, 7)), row(2, 10, arch(-18, 0, 6, 13))),
        main(
          lamp(-42, -4, 46),
          at(
            22,
            -4,
            dome(0, 22, 42, 10),
            box(0, 0, 1.6, 24),
            box(0, 10, 16, 1.8),
            both(box(14, 0, 1.5, 14), box(11, 6, 7, 1.5), box(8, 0, 1.4, 7)),
          ),
          person(-8, -5, 18),
        ),
      ),
  ],
  fountain: [
    () =>
      drawing(
        'town',
        lines(
          'shade',
          1.8,
          both(
            trace(
              '0,56 ~4,86 ~20,80 22,52; 13,46 ~24,44 25,32; 24,27 ~36,26 37,10; 0,56 ~3,74 ~11,72 12,54',
            ),
          ),
        ),
        main(
          box(0, 0, 84, 8),
          box(0, 8.6, 90, 2.6),
          taper(0, 10, 14, 14, 6),
          dome(0, 29, 50, -9),
          taper(0, 28, 8, 15, 4),
          dome(0, 47, 28, -6),
          onion(0, 47, 7, 13),
        ),
      ),
  ],
  monument: [
    () =>
      drawing(
        'park',
        shade(both(cypress(36, 0, 40), cypress(47, 0, 28))),
        main(
          box(0, 0, 54, 4),
          box(0, 4.6, 42, 4),
          box(0, 9, 28, 20),
          box(0, 29.6, 32, 3),
          taper(0, 33, 18, 38, 12),
          peak(0, 70.8, 12, 9),
        ),
        detail(at(0, 19, around(10, disc(0, 5.6, 1.9, 1.2))), box(0, 38, 1, 28)),
      ),
  ],
  ruins: [
    () =>
      drawing(
        'hills',
        shade(
          trace('8,0 8,34 20,40 32,38 34,30 42,28 44,16 52,12 52,0'),
          hole(arch(24, 0, 15, 28)),
          cypress(-48, 0, 40),
        ),
        main(
          row(2, 18, taper(-24, 3, 9, 48, 7), box(-24, 49, 12, 3), box(-24, 0, 13, 3)),
          trace('-41,53 -41,62 -18,62 -14,58 -9,59 -7,53; -2,0 -1,30 3,26 7,28 8,0'),
          at(36, 0, turn(8, box(0, -1, 20, 7))),
        ),
        detail(row(2, 18, row(2, 3, box(-24, 7, 0.8, 38)))),
      ),
    () =>
      drawing(
        'hills',
        shade(pine(36, 0, 64)),
        main(
          trace(
            '-50,0 -50,42 -44,48 -22,48 -19,44 4,44 8,36 1,30 1,0; 16,0 16,22 21,18 25,20 25,0',
          ),
          hole(row(2, 23, arch(-24, 0, 16, 36))),
        ),
        detail(box(-23, 39, 54, 1)),
      ),
  ],
  stadium: [
    () =>
      drawing(
        'town',
        shade(disc(0, 32, 46, 11), both(box(42, 0, 1.8, 60), box(42, 56, 14, 9))),
        main(mirrored('0,24 ~34,24 50,33 44,0')),
        detail(
          row(9, 9.5, arch(0, 0, 5, 10), box(0, 14, 5, 4)),
          both(floors(2, 3.6, row(3, 4, disc(42, 58.7, 1.2)))),
          disc(0, 31, 26, 4),
        ),
      ),
  ],
  lighthouse: [
    () =>
      drawing(
        'sea',
        shade(both(trace('9,65 52,76 52,56 9,62')), trace('-44,0 -30,9 -12,13 16,12 32,7 44,0')),
        main(
          taper(0, 10, 22, 46, 13),
          box(0, 55, 21, 3),
          box(0, 58, 12, 11),
          dome(0, 69, 15, 8),
          box(0, 76, 1.4, 6),
          box(18, 8, 18, 11),
          taper(18, 19, 22, 5, 14),
        ),
        detail(
          box(0, 60, 7, 7),
          taper(0, 24, 17.6, 6, 16.4),
          taper(0, 39, 14.8, 6, 13.6),
          arch(0, 10, 5, 9),
        ),
      ),
  ],
} satisfies Record<string, Sketch[]>;
