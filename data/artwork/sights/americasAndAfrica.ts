import {
  arch,
  at,
  both,
  box,
  cross,
  cupola,
  detail,
  disc,
  dome,
  drawing,
  floors,
  hole,
  lancet,
  lines,
  main,
  mirrored,
  needle,
  onion,
  palm,
  peak,
  rampart,
  row,
  shade,
  statue,
  taper,
  times,
  trace,
  tree,
  turn,
  type Sketch,
} from '../shapes';

export const AMERICAS_AND_AFRICA: Record<string, Sketch> = {
  'new-york-statue-of-liberty': () =>
    drawing(
      'river',
      shade(box(0, 0, 54, 6), taper(0, 6, 26, 18, 20), box(0, 23, 24, 2.6)),
      detail(row(3, 5, box(0, 14, 2, 7))),
      main(
        trace('-9,26 -7,44 -8,56 -13,76 -10,77 -4,62 4,61 8,58 8,44 10,26; 6,46 12,47 15,58 9,58'),
        disc(0, 65, 3.8, 4.4),
        at(
          0,
          66,
          times(5, i => turn(i * 28 - 62, peak(0, 3, 2.4, 8))),
        ),
        box(-11.6, 77, 6, 1.6),
        onion(-11.6, 78.6, 5, 9),
      ),
      lines('detail', 0.7, trace('5,58 ~0,48 -6,44; 5,50 ~2,38 -4,28; 5,40 4,28')),
    ),
  'new-york-empire-state-building': () =>
    drawing(
      'town',
      shade(both(box(28, 0, 18, 30), box(45, 0, 14, 20), box(28, 30, 8, 6))),
      main(
        box(0, 0, 36, 14),
        box(0, 0, 27, 24),
        box(0, 0, 20, 58),
        box(0, 0, 15, 64),
        box(0, 0, 9, 68),
        taper(0, 68, 5, 9, 3),
        box(0, 76, 1, 13),
      ),
      detail(row(3, 5, box(0, 8, 1.4, 47))),
    ),
  'new-york-brooklyn-bridge': () =>
    drawing(
      'river',
      lines('shade', 0.9, both(times(5, i => trace(`20,64 ${32 + i * 12},20`)))),
      lines('shade', 2, both(trace('20,66 ~50,30 110,22'))),
      main(
        box(0, 0, 44, 68),
        hole(both(lancet(9.6, 21, 12, 38))),
        box(0, 68.8, 48, 3.4),
        box(0, 16, 440, 4),
      ),
      detail(box(0, 62, 44, 1)),
    ),
  'san-francisco-golden-gate-bridge': () =>
    drawing(
      'hills',
      lines(
        'shade',
        0.8,
        times(9, i => trace(`${i * 6 - 24},16 ${i * 6 - 24},${28 + (i - 4) ** 2 * 1.75}`)),
        both(trace('42,16 42,54; 48,16 48,44; 54,16 54,36')),
      ),
      lines('main', 1.6, trace('-30,72 ~0,-16 30,72'), both(trace('34,72 ~52,22 100,17'))),
      main(
        both(row(2, 7, box(32, 0, 2.8, 76)), floors(4, 13, box(32, 32, 8, 3.4)), box(32, 0, 14, 4)),
        box(0, 14, 440, 3.4),
      ),
    ),
  'mexico-city-palacio-de-bellas-artes': () =>
    drawing(
      'town',
      shade(cupola(0, 42, 40, 27), statue(0, 68, 13), both(dome(24, 34, 22, 14))),
      lines('detail', 0.8, both(trace('2,68 ~10,58 10,46'))),
      main(box(0, 0, 100, 28), box(0, 0, 44, 36), dome(0, 35, 38, 13), both(box(43, 0, 15, 33))),
      detail(
        dome(0, 29, 26, 13),
        row(5, 7, box(0, 2, 3.6, 22)),
        both(floors(2, 12, row(3, 9, arch(35, 3, 4, 9)))),
      ),
    ),
  'oaxaca-santo-domingo': () =>
    drawing(
      'hills',
      shade(
        box(0, 0, 32, 46),
        dome(0, 46, 20, 9),
        cross(0, 54, 8),
        both(
          dome(25, 64, 17, 10),
          needle(25, 73, 4, 9),
          at(
            46,
            0,
            times(5, i => turn(i * 28 - 56, peak(0, 0, 4, 17))),
          ),
        ),
      ),
      main(both(box(25, 0, 20, 46), box(25, 46.8, 23, 2), box(25, 48, 17, 16))),
      detail(
        arch(0, 0, 11, 17),
        box(0, 26, 6, 9),
        both(floors(3, 13, arch(11, 6, 3, 8)), row(2, 7, arch(25, 51, 4, 10)), box(25, 28, 3, 5)),
      ),
    ),
  'playa-del-carmen-portal-maya': () =>
    drawing(
      'sea',
      shade(palm(-52, 0, 50), dome(0, 0, 130, 4)),
      main(
        both(
          trace('22,2 ~32,30 ~26,48 15,56 1,68 2,71 18,63 ~40,54 ~42,24 38,2'),
          disc(15, 69, 4.6),
          trace('18,72 ~30,70 32,58 ~26,66 18,66'),
        ),
      ),
      lines('detail', 1, both(trace('26,8 ~36,12 36,20; 29,22 ~35,26 35,33; 28,36 ~32,40 31,46'))),
      lines('main', 2, both(disc(20, 28, 4))),
    ),
  'rio-de-janeiro-christ-the-redeemer': () =>
    drawing(
      'hills',
      shade(trace('-56,0 ~-24,6 -12,16 12,16 ~22,4 50,0'), dome(48, 0, 26, 32)),
      main(
        taper(0, 15, 15, 7, 12),
        mirrored('2.4,72 3,70 32,69 37,68.4 37,66.6 30,66 29,61 8,58 6,48 7,22.6'),
        disc(0, 75.4, 4, 5),
      ),
      lines('detail', 0.7, trace('-2,54 -3,26; 2,54 3,26; -6,56 6,56')),
    ),
  'rio-de-janeiro-sugarloaf-mountain': () =>
    drawing(
      'sea',
      shade(dome(-38, 0, 62, 26)),
      main(
        trace('-10,0 ~6,20 ~8,70 26,68 ~44,66 ~46,20 58,0'),
        box(-14, 36, 11, 8),
        box(-14, 43, 1, 5),
      ),
      lines('main', 0.9, trace('-40,25 ~-20,50 22,68')),
      detail(box(-14, 39.4, 8, 3)),
    ),
  'buenos-aires-obelisk': () =>
    drawing(
      'town',
      shade(both(box(34, 0, 20, 36), box(53, 0, 16, 46), tree(18, 0, 18))),
      detail(both(floors(4, 7, row(3, 5.4, box(34, 8, 2.4, 3.6))))),
      main(taper(0, 0, 14, 76, 8), peak(0, 75.8, 8, 9), box(0, 0, 26, 2)),
      detail(box(0, 70, 2, 3), box(0, 2, 3, 6)),
    ),
  'cape-town-table-mountain': () =>
    drawing(
      'sea',
      shade(trace('-110,0 -56,50 -40,30 0,0; 30,0 58,40 62,44 68,32 110,0')),
      main(trace('-66,0 -42,30 -36,50 34,50 40,32 66,0')),
      lines('detail', 0.9, trace('-24,45 -28,26; -10,45 -11,32; 6,45 8,24; 22,45 27,30')),
      shade(
        dome(-8, 50, 44, 6),
        dome(14, 50, 30, 9),
        row(7, 11, box(0, 0, 7, 7)),
        row(3, 22, box(5, 0, 6, 13)),
      ),
    ),
  'marrakesh-koutoubia-mosque': () =>
    drawing(
      'hills',
      shade(rampart(0, 0, 96, 14), palm(-40, 0, 52), palm(33, 0, 42)),
      main(
        rampart(0, 0, 22, 58),
        rampart(0, 58, 10, 12),
        dome(0, 72, 8, 6),
        disc(0, 80, 1.8),
        disc(0, 83.4, 1.3),
        box(0, 78, 0.8, 10),
      ),
      detail(
        row(3, 5.4, lancet(0, 43, 3.4, 9)),
        row(2, 7, lancet(0, 27, 4, 10)),
        lancet(0, 11, 5, 10),
        box(0, 54.4, 19, 1.4),
        arch(0, 62, 3, 6),
      ),
    ),

  'new-york-guggenheim-museum': () =>
    drawing(
      'park',
      shade(taper(0, 10, 44, 44, 62), box(-32, 0, 22, 62)),
      main(
        times(4, i => taper(4, 18 + i * 10.4, 48 + i * 6, 8, 53 + i * 6)),
        box(0, 7, 100, 8),
        both(box(32, 0, 14, 8)),
      ),
    ),
  'san-francisco-cable-cars': () =>
    drawing(
      'town',
      shade(turn(9, both(disc(18, 12, 5)), taper(0, 49, 66, 6, 54)), trace('-70,0 220,46 220,0')),
      main(turn(9, box(0, 14, 70, 31), box(0, 45.6, 80, 3))),
      detail(
        turn(
          9,
          row(4, 9, arch(14, 28, 6.4, 13)),
          row(3, 9, box(-20, 22, 7.4, 20)),
          box(14, 20, 34, 1.4),
        ),
      ),
    ),
};
