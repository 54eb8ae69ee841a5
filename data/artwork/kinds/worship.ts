import {
  arch,
  both,
  box,
  crescent,
  cross,
  cupola,
  cypress,
  detail,
  disc,
  dome,
  drawing,
  eaves,
  floors,
  lancet,
  lines,
  main,
  mirrored,
  needle,
  onion,
  peak,
  row,
  shade,
  taper,
  times,
  trace,
  tree,
  type Sketch,
} from '../shapes';

export const WORSHIP = {
  church: [
    () =>
      drawing(
        'town',
        shade(box(14, 0, 56, 24), taper(14, 24, 60, 12, 48)),
        main(
          box(-24, 0, 20, 50),
          box(-24, 48, 23, 2.5),
          needle(-24, 50, 20, 30),
          cross(-24, 78, 8),
          box(10, 0, 32, 32),
          peak(10, 32, 38, 16),
          cross(10, 47, 8),
        ),
        detail(
          row(2, 7, lancet(-24, 34, 4, 11)),
          lancet(-24, 14, 4, 10),
          lancet(10, 0, 12, 20),
          disc(10, 30, 5),
          lancet(34, 8, 5, 11),
        ),
      ),
    () =>
      drawing(
        'town',
        shade(box(0, 40, 28, 12), cupola(0, 52, 32, 20), box(0, 70, 5, 6), cross(0, 75, 9)),
        main(
          box(0, 0, 76, 22),
          mirrored('17,40 ~20,24 36,22 36,20'),
          peak(0, 40, 42, 11),
          box(0, 21, 80, 2),
        ),
        detail(
          arch(0, 0, 12, 18),
          both(arch(25, 0, 7, 13), box(11, 2, 1.5, 18), box(15, 2, 1.5, 18)),
          disc(0, 31, 4.5),
          box(0, 39, 34, 1),
        ),
      ),
    () =>
      drawing(
        'town',
        shade(
          box(0, 0, 30, 42),
          peak(0, 42, 30, 14),
          cross(0, 55, 9),
          both(taper(34, 0, 20, 24, 10)),
        ),
        main(both(box(21, 0, 17, 54), box(21, 53, 20, 2), peak(21, 55, 16, 27)), box(0, 0, 28, 24)),
        detail(
          lancet(0, 0, 13, 21),
          disc(0, 34, 6),
          both(row(2, 6, lancet(21, 38, 3.4, 12)), lancet(21, 20, 4, 11), lancet(21, 0, 7, 13)),
        ),
      ),
  ],
  temple: [
    () =>
      drawing(
        'hills',
        shade(box(0, 6, 54, 36)),
        main(
          box(0, 0, 92, 3),
          box(0, 3.6, 84, 3),
          row(6, 13.6, taper(0, 6, 7, 34, 5.4), box(0, 38, 8.6, 2.5)),
          box(0, 41, 80, 7),
          peak(0, 49, 86, 16),
        ),
        detail(peak(0, 51.5, 52, 9), row(11, 7, box(0, 42.5, 2, 4))),
      ),
  ],
  shrine: [
    () =>
      drawing(
        'park',
        shade(
          both(box(11, 0, 3, 28)),
          box(0, 21, 30, 2.4),
          box(0, 27, 36, 3),
          both(box(44, 0, 3, 12), box(44, 11, 8, 6), eaves(44, 17, 14, 5)),
        ),
        main(
          both(trace('22,0 29,0 26,60 20,60')),
          box(0, 44, 70, 5),
          box(0, 48, 6, 12),
          mirrored('0,65 ~28,65 45,71 41,62 ~24,58 0,58'),
        ),
      ),
  ],
  pagoda: [
    () =>
      drawing(
        'hills',
        shade(taper(0, 0, 30, 58, 14), tree(-40, 0, 26), tree(41, 0, 20)),
        main(
          times(4, i => eaves(0, 13 + i * 15, 62 - i * 9, 9)),
          box(0, 0, 42, 3),
          needle(0, 66, 9, 20),
        ),
        detail(arch(0, 3, 7, 9), floors(3, 15, row(2, 6, box(0, 23, 3, 4)))),
      ),
  ],
  mosque: [
    () =>
      drawing(
        'town',
        shade(onion(0, 32, 42, 34), both(dome(23, 24, 16, 10)), crescent(1, 66, 8)),
        main(
          box(0, 0, 66, 24),
          box(0, 0, 28, 33),
          both(
            taper(41, 0, 7, 62, 5),
            box(41, 40, 10, 2.4),
            box(41, 55, 9, 2.4),
            peak(41, 62, 6, 16),
          ),
        ),
        detail(lancet(0, 0, 16, 27), both(row(2, 8, lancet(23, 5, 5, 13)))),
      ),
  ],
  synagogue: [
    () =>
      drawing(
        'town',
        shade(both(onion(30, 48, 17, 18)), row(2, 7, arch(0, 54, 6, 11))),
        main(box(0, 0, 50, 44), peak(0, 44, 50, 13), both(box(30, 0, 14, 46), box(30, 45, 17, 3))),
        detail(row(3, 13, arch(0, 0, 8, 17)), both(floors(2, 18, arch(30, 9, 5, 12)))),
        lines('detail', 1.4, trace('0,45 -8.7,30 8.7,30 0,45; 0,25 -8.7,40 8.7,40 0,25')),
      ),
  ],
  cemetery: [
    () =>
      drawing(
        'park',
        shade(cypress(-38, 0, 66), cypress(36, 0, 74), cypress(47, 0, 48)),
        main(
          box(0, 0, 42, 4),
          box(0, 0, 34, 32),
          peak(0, 33, 44, 14),
          onion(0, 46, 6, 9),
          arch(-32, 0, 13, 21),
          arch(31, 0, 12, 17),
        ),
        detail(
          arch(0, 4, 13, 22),
          both(box(12, 6, 1.4, 24)),
          floors(2, 4, box(-32, 9, 7, 1.2)),
          box(31, 9, 6, 1.2),
        ),
      ),
  ],
} satisfies Record<string, Sketch[]>;
