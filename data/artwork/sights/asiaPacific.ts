import {
  arch,
  around,
  at,
  both,
  box,
  clock,
  cupola,
  detail,
  disc,
  dome,
  drawing,
  eaves,
  fit,
  flag,
  floors,
  hole,
  lancet,
  lantern,
  lines,
  main,
  mirrored,
  needle,
  peak,
  person,
  pine,
  row,
  shade,
  statue,
  taper,
  times,
  trace,
  tree,
  turn,
  type Shape,
  type Sketch,
} from '../shapes';

function prang(x: number, height: number): Shape {
  return fit(
    x,
    0,
    height / 84,
    height / 84,
    mirrored('.6,86 .6,77 ~5,75 5,56 8,52 8,42 12,38 12,30 18,26 18,18 25,14 25,8 31,6 31,0'),
  );
}

export const ASIA_PACIFIC: Record<string, Sketch> = {
  'tokyo-senso-ji': () =>
    drawing(
      'town',
      shade(both(box(28, 0, 22, 36)), box(0, 38, 64, 10)),
      main(
        row(2, 32, box(0, 0, 4, 42)),
        row(2, 78, box(0, 0, 4, 42)),
        box(0, 36, 84, 4),
        eaves(0, 45, 108, 23),
        box(0, 67, 52, 3.4),
        disc(0, 22, 11.5, 13.5),
        box(0, 7, 13, 30),
      ),
      detail(
        floors(3, 5, box(0, 16, 10, 1.6)),
        box(0, 14, 1.6, 16),
        both(row(3, 5, box(28, 4, 1.2, 18))),
      ),
    ),
  'tokyo-tokyo-tower': () =>
    drawing(
      'town',
      main(
        mirrored('.7,89 1.2,70 ~5,26 23,0'),
        hole(dome(0, 0, 28, 13)),
        box(0, 36, 19, 6),
        box(0, 63, 8, 4),
      ),
      detail(
        box(0, 38.4, 16, 1.4),
        taper(0, 19, 22, 4, 19),
        taper(0, 29, 14, 3.4, 12),
        box(0, 48, 7, 4),
        box(0, 57, 4.6, 3),
      ),
      shade(box(0, 0, 20, 7)),
    ),
  'kyoto-kinkaku-ji': () =>
    drawing(
      'sea',
      shade(pine(-48, 0, 46), tree(50, 0, 34), box(0, 0, 60, 19)),
      main(
        box(0, 0, 74, 2.4),
        row(6, 12, box(0, 0, 2, 20)),
        box(0, 18, 72, 2.6),
        box(0, 20, 58, 15),
        box(0, 40, 32, 16),
        box(0, 43, 42, 1.6),
        statue(0, 68, 9),
      ),
      shade(eaves(0, 33, 94, 9), mirrored('0,70 ~12,58 32,58 ~28,54 18,54')),
      detail(row(3, 9, lancet(0, 45.4, 4.4, 7)), row(5, 11, box(0, 23, 7, 8))),
    ),
  'kyoto-arashiyama-bamboo-grove': () =>
    drawing(
      'park',
      shade(both(times(7, i => floors(5, 20, box(15 + i * 15, 0, 2.6, 19))))),
      main(
        both(
          times(4, i => at(24 + i * 20, -8, turn(3, floors(6, 19, box(0, 0, 5, 17.8))))),
          trace('22,60 ~10,72 2,64 ~12,62 22,60; 42,44 ~34,56 26,52 ~34,46 42,44'),
        ),
        person(0, -2, 20),
      ),
    ),
  'osaka-castle': () =>
    drawing(
      'park',
      shade(mirrored('32,16 ~34,6 42,0')),
      main(times(4, i => box(0, 16 + i * 14, 58 - i * 12, 13))),
      shade(
        times(3, i => eaves(0, 25 + i * 14, 78 - i * 14, 7)),
        eaves(0, 67, 38, 11),
        both(peak(7, 77, 3, 5)),
      ),
      main(peak(0, 27, 30, 12), peak(0, 54, 18, 8)),
      detail(
        row(7, 7, box(0, 18, 2.4, 4)),
        peak(0, 29, 14, 6),
        row(4, 7, box(0, 47, 2.4, 4)),
        box(0, 62, 16, 3),
      ),
    ),
  'bangkok-wat-arun': () =>
    drawing(
      'river',
      shade(both(prang(37, 48))),
      main(prang(0, 86)),
      detail(
        lancet(0, 43, 4, 9),
        box(0, 30, 22, 1),
        box(0, 18, 34, 1),
        box(0, 8, 48, 1),
        floors(3, 5, box(0, 58, 8, 0.9)),
        taper(0, 0, 6, 28, 2.4),
      ),
    ),
  'chiang-mai-doi-suthep': () =>
    drawing(
      'hills',
      shade(
        both(box(39, 0, 1.4, 54), dome(39, 36, 24, 7), dome(39, 45, 15, 5), needle(39, 50, 7, 12)),
      ),
      main(
        times(6, i => box(0, i * 7, 58 - i * 7.4, 6.2)),
        dome(0, 42, 18, 11),
        needle(0, 51, 13, 37),
      ),
      detail(row(9, 6, peak(0, 0, 3, 5)), floors(3, 3, box(0, 54, 7, 0.8))),
    ),
  'phuket-big-buddha': () =>
    drawing(
      'hills',
      shade(box(0, 0, 80, 8), row(7, 11, lancet(0, 4, 11, 11))),
      main(
        disc(0, 21, 36, 8),
        mirrored('4,58 4,54 ~20,54 21,44 26,24'),
        disc(0, 64, 8.6, 10),
        disc(0, 75, 4.6),
        needle(0, 77, 4, 9),
        both(disc(9, 62, 1.6, 6)),
      ),
      lines(
        'detail',
        0.9,
        trace('10,53 -11,35; -22,25 ~0,18 22,25'),
        both(trace('14,43 15,30 3,25; 2,65 ~4,63.6 6,65')),
        trace('-2,59 ~0,58 2,59'),
      ),
    ),
  'hanoi-temple-of-literature': () =>
    drawing(
      'park',
      shade(both(box(42, 0, 36, 13), tree(46, 0, 44)), box(0, 28, 34, 28)),
      main(
        both(box(18, 0, 9, 27)),
        box(0, 26, 52, 3),
        eaves(0, 50, 66, 9),
        eaves(0, 60, 50, 12),
        both(box(17, 28, 2.6, 24)),
        box(0, 71, 24, 2),
      ),
      lines('detail', 1.2, at(0, 39.5, disc(0, 0, 6), around(8, trace('6,0 9.6,0')))),
    ),
  'hoi-an-japanese-bridge': () =>
    drawing(
      'river',
      shade(mirrored('0,52 ~24,52 42,42 44,35 ~22,41 0,41'), eaves(0, 50, 36, 9), disc(0, 62, 2.4)),
      main(
        mirrored('0,20 ~24,20 48,12 48,0'),
        hole(arch(0, 0, 18, 13), both(arch(23, 0, 14, 10))),
        row(7, 11, box(0, 14, 2, 26)),
        both(box(43, 0, 14, 40), eaves(43, 39, 24, 8)),
      ),
      lines('main', 1.4, trace('-38,22 ~0,32 38,22')),
      detail(both(arch(43, 14, 6, 18))),
      shade(both(lantern(16.5, 31, 7))),
    ),
  'sydney-opera-house': () =>
    drawing(
      'sea',
      shade(trace('-30,10 ~-28,26 -36,34 ~-20,30 -10,10; 22,10 ~44,18 50,34 46,10')),
      main(
        box(0, 0, 108, 8),
        trace(
          '2,10 ~4,40 -10,62 ~24,52 30,10; -16,10 ~-14,32 -28,48 ~-8,46 -1,30 -.6,10; -36,10 ~-36,24 -48,33 ~-28,34 -19,22 -18.6,10; 32,10 30,26 ~38,38 52,38 ~44,24 46,10',
        ),
      ),
      lines('detail', 0.8, trace('16,10 ~14,40 -6,59; -8,10 ~-10,32 -24,46; -50,4 50,4')),
    ),
  'sydney-harbour-bridge': () =>
    drawing(
      'sea',
      lines('main', 2.4, trace('-44,4 ~0,88 44,4; -44,28 ~0,84 44,28')),
      lines(
        'shade',
        1,
        both(
          trace(
            '0,18 0,56 9,44 9,55 18,39 18,51 27,30 27,45 36,18 36,37; 9,44 9,18; 18,39 18,18; 27,30 27,18',
          ),
        ),
      ),
      main(box(0, 16, 440, 3), both(taper(50, 0, 13, 38, 10)), flag(0, 56, 10)),
      detail(both(arch(50, 22, 3, 8))),
    ),
  'melbourne-flinders-street-station': () =>
    drawing(
      'town',
      shade(
        box(0, 0, 140, 26),
        cupola(0, 50, 32, 21),
        needle(0, 69, 6, 13),
        both(dome(25, 38, 13, 9), needle(25, 46, 3, 7)),
      ),
      main(box(0, 0, 42, 38), box(0, 36, 30, 14), peak(0, 38, 48, 11), both(box(25, 0, 12, 38))),
      detail(
        arch(0, 0, 28, 30),
        clock(0, 35, 9),
        both(floors(2, 14, arch(25, 8, 4, 9), row(4, 8, arch(50, 2, 3.4, 8)))),
      ),
      main(row(5, 5, disc(0, 13, 1.9)), box(0, 16, 28, 1.6), row(3, 7, box(0, 17, 1, 13))),
    ),

  'tokyo-skytree': () =>
    drawing(
      'town',
      shade(trace('10,0 46,30 56,30 100,0')),
      main(mirrored('1.2,89 1.2,72 3,70 ~3,26 10,0'), taper(0, 48, 9, 7, 16), box(0, 66, 10, 3.4)),
      detail(box(0, 51.6, 13, 1), floors(5, 8, box(0, 6, 4, 3))),
    ),
  'kyoto-kiyomizu-dera': () =>
    drawing(
      'hills',
      shade(
        row(7, 11, box(0, 0, 2.4, 28)),
        floors(3, 8, box(0, 5, 72, 1.6)),
        tree(-48, 0, 38),
        tree(48, 0, 32),
      ),
      main(
        box(0, 27, 82, 3),
        box(0, 33, 80, 1.2),
        row(6, 12, box(0, 28, 2.6, 16)),
        eaves(0, 43, 96, 25),
      ),
      detail(box(0, 63, 36, 1.2)),
    ),
};
