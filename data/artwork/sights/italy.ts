import {
  arch,
  at,
  both,
  box,
  cross,
  cupola,
  cypress,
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
  peak,
  person,
  rampart,
  row,
  shade,
  statue,
  taper,
  times,
  trace,
  type Sketch,
} from '../shapes';

export const ITALY: Record<string, Sketch> = {
  'rome-colosseum': () =>
    drawing(
      'park',
      shade(trace('0,0 0,42 ~30,42 52,36 52,0')),
      main(trace('-52,0 -52,50 ~-26,58 6,56 12,44 17,43 22,29 27,28 33,14 52,13 52,0')),
      detail(
        row(10, 10, arch(0, 0, 5.6, 10)),
        row(7, 10, arch(-15, 15, 5.6, 10)),
        row(6, 10, arch(-20, 30, 5.6, 10)),
        row(5, 10, box(-24, 46, 3, 4)),
        row(2, 10, arch(41, 16, 5, 9)),
        row(3, 10, arch(36, 29, 4, 6)),
        box(-11, 12.4, 82, 0.9),
        box(-16, 27.2, 72, 0.9),
        box(-20, 42.4, 64, 0.9),
      ),
    ),
  'rome-pantheon': () =>
    drawing(
      'town',
      shade(box(0, 0, 90, 42), box(0, 42.6, 80, 4), dome(0, 46, 72, 22), box(0, 67, 12, 2.4)),
      detail(box(0, 0, 66, 31)),
      main(
        box(0, 0, 74, 2.4),
        row(8, 9.2, box(0, 0, 4.6, 31)),
        box(0, 30, 72, 7),
        peak(0, 37.8, 78, 17),
      ),
      detail(row(9, 6, box(0, 32.6, 4, 1.8)), peak(0, 40, 48, 10)),
    ),
  'rome-st-peters-basilica': () =>
    drawing(
      'town',
      shade(
        box(0, 32, 36, 16),
        cupola(0, 48.6, 36, 24),
        box(0, 70, 6, 7),
        cross(0, 76, 10),
        both(box(33, 30, 13, 8), cupola(33, 38, 14, 11), box(33, 48, 1.4, 5)),
      ),
      main(box(0, 0, 96, 31), peak(0, 31, 34, 8), row(11, 9, box(0, 31, 1.8, 4))),
      detail(
        row(7, 13, arch(0, 0, 6, 12), box(0, 16, 4.4, 6)),
        box(0, 25, 96, 1),
        row(5, 6.6, box(0, 40, 2.6, 6)),
      ),
    ),
  'rome-trevi-fountain': () =>
    drawing(
      'river',
      shade(box(0, 0, 100, 48)),
      main(
        box(0, 8, 50, 52),
        box(0, 60.6, 54, 2.4),
        onion(0, 63, 11, 14),
        row(4, 14, statue(0, 62, 9)),
      ),
      detail(
        arch(0, 14, 20, 36),
        both(arch(18, 20, 6, 15), box(18, 40, 6, 6), floors(2, 15, row(2, 11, box(37, 19, 5, 9)))),
        box(0, 53, 50, 1),
      ),
      main(statue(0, 16, 28), trace('-50,0 -42,9 -30,8 -22,15 22,15 30,9 42,10 50,0')),
      lines('detail', 1, row(5, 5, trace('0,11 0,1'))),
    ),
  'florence-duomo': () =>
    drawing(
      'hills',
      shade(cupola(16, 38, 46, 34), taper(-10, 26, 46, 7, 42), dome(40, 18, 20, 10)),
      main(
        box(16, 0, 46, 38),
        box(0, 0, 66, 26),
        box(40, 0, 20, 18),
        box(16, 70, 7, 7),
        peak(16, 77, 8, 7),
        box(-40, 0, 15, 64),
        box(-40, 62, 19, 4),
      ),
      lines('detail', 1.2, at(16, 0, both(trace('1.5,70 ~11,58 11,38')))),
      detail(
        row(3, 15, disc(16, 31, 3)),
        floors(3, 15, row(2, 5, lancet(-40, 19, 3, 10))),
        row(6, 11, lancet(6, 4, 4, 12)),
      ),
    ),
  'florence-ponte-vecchio': () =>
    drawing(
      'river',
      shade(box(0, 34, 150, 10), taper(0, 44.6, 156, 5, 148)),
      main(
        box(0, 0, 150, 22),
        hole(row(3, 44, dome(0, 0, 36, 16))),
        box(0, 21, 30, 14),
        both(box(25, 20, 17, 16), box(43, 22, 16, 11), box(63, 19, 20, 18)),
      ),
      detail(
        row(3, 9, arch(0, 23, 6, 10)),
        both(row(6, 9, box(44, 26, 3.4, 5))),
        row(13, 11, box(0, 38, 3, 3)),
      ),
    ),
  'venice-st-marks-basilica': () =>
    drawing(
      'river',
      shade(
        box(0, 30, 22, 14),
        dome(0, 44, 26, 17),
        onion(0, 60, 6, 9),
        cross(0, 68, 7),
        both(box(29, 28, 18, 10), dome(29, 38, 22, 14), onion(29, 51, 5, 8), cross(29, 58, 6)),
      ),
      main(
        box(0, 0, 98, 22),
        onion(0, 21, 26, 29),
        both(
          onion(21, 21, 20, 20),
          onion(39, 21, 20, 20),
          needle(48, 20, 4, 24),
          needle(12, 20, 4, 26),
          needle(30, 20, 4, 22),
        ),
      ),
      detail(
        arch(0, 0, 16, 19),
        both(arch(21, 0, 12, 15), arch(39, 0, 12, 15), dome(21, 24, 10, 8), dome(39, 24, 10, 8)),
        arch(0, 24, 14, 13),
        box(0, 21, 98, 0.9),
      ),
    ),
  'venice-st-marks-square': () =>
    drawing(
      'river',
      shade(box(18, 0, 66, 32), row(11, 6, peak(18, 32, 4, 4)), peak(-28, 68, 15, 19)),
      main(box(-28, 0, 16, 52), box(-28, 52.6, 19, 2), box(-28, 54, 16, 14)),
      detail(
        row(3, 4.4, arch(-28, 56, 2.6, 7), arch(-28, 5, 1.2, 43)),
        row(8, 8, lancet(18, 0, 5, 9)),
        row(12, 5.2, lancet(18, 11, 3, 7)),
        row(4, 15, lancet(18, 22, 4.6, 7)),
      ),
    ),
  'venice-rialto-bridge': () =>
    drawing(
      'river',
      shade(mirrored('0,50 50,33 50,10 0,28')),
      main(
        mirrored('0,32 8,32 56,14 56,0'),
        hole(dome(0, 0, 72, 25)),
        box(0, 30, 18, 22),
        peak(0, 52.6, 23, 9),
      ),
      detail(arch(0, 33, 10, 16), both(times(4, i => arch(15 + i * 9.4, 31.4 - i * 3.5, 6, 10)))),
    ),
  'venice-grand-canal': () =>
    drawing(
      'river',
      shade(row(2, 50, box(0, 0, 46, 42), taper(0, 42.6, 50, 5, 44))),
      detail(row(2, 50, floors(2, 14, row(5, 8, lancet(0, 13, 4, 10))))),
      main(
        trace('-50,18 ~-40,3 -20,4 20,4 ~42,3 46,24 52,22 ~50,-8 20,-6 -20,-6 ~-46,-6 -50,18'),
        person(-28, 4, 30),
        box(-28, 32, 11, 1.4),
        disc(2, 12, 3),
        dome(2, 3, 10, 6),
      ),
      lines('main', 1.4, trace('-22,24 -44,-10')),
    ),
  'naples-castel-dell-ovo': () =>
    drawing(
      'sea',
      shade(trace('-20,0 18,50 26,46 36,58 46,54 110,0')),
      main(
        trace('-54,0 -49,26 -36,26 -36,38 -6,38 -6,30 16,30 16,20 30,20 34,0'),
        box(70, 0, 90, 4),
        rampart(-21, 36, 24, 4),
      ),
      detail(
        row(4, 7, box(-21, 30, 2.4, 4)),
        row(7, 10, box(-14, 17, 2.6, 4)),
        arch(22, 0, 7, 11),
        arch(-22, 0, 9, 10),
      ),
    ),
  'taormina-ancient-theatre': () =>
    drawing(
      'sea',
      shade(trace('-70,0 -6,56 6,56 80,0'), disc(4, 62, 3), disc(11, 68, 5), disc(22, 72, 6)),
      main(trace('-6,56 6,56 18,46 8,48 2,43 -5,48 -18,45')),
      main(
        both(
          trace('20,0 20,22 26,30 32,29 36,36 54,36 54,0'),
          hole(arch(40, 4, 12, 22)),
          box(13, 0, 3.4, 24),
          box(13, 23, 6, 2),
        ),
        box(0, 0, 44, 4),
      ),
      lines('main', 2, trace('-52,-3 ~0,-12 52,-3; -62,-8 ~0,-19 62,-8')),
    ),

  'rome-castel-sant-angelo': () =>
    drawing(
      'river',
      shade(rampart(0, 0, 100, 18), box(0, 46, 30, 16), box(0, 60, 10, 6), statue(0, 66, 15)),
      main(
        box(0, 14, 66, 28),
        rampart(0, 42.6, 70, 5),
        box(0, 0, 440, 13),
        hole(row(15, 28, dome(0, 0, 21, 9))),
        both(statue(42, 13, 15)),
      ),
      detail(row(7, 8.6, arch(0, 35, 3, 5)), row(3, 8, arch(0, 53, 3.4, 6)), box(0, 13, 66, 1)),
    ),
  'rome-spanish-steps': () =>
    drawing(
      'town',
      shade(
        box(0, 32, 34, 24),
        both(box(12, 50, 11, 20), cupola(12, 70, 11, 9), box(48, 0, 22, 44)),
      ),
      detail(both(arch(12, 59, 4, 8), floors(3, 11, box(48, 13, 5, 7)))),
      main(
        times(8, i => box(0, i * 4.2, 88 - i * 6.6, 3.4)),
        taper(0, 33, 5, 28, 3),
        peak(0, 61, 3, 4),
      ),
    ),
  'rome-piazza-navona': () =>
    drawing(
      'town',
      shade(
        box(0, 0, 104, 28),
        box(0, 28, 24, 14),
        cupola(0, 42, 26, 22),
        both(box(32, 28, 12, 22), onion(32, 50, 11, 14)),
      ),
      detail(both(row(4, 9, box(32, 16, 3.4, 7)), arch(32, 38, 4, 9))),
      main(
        box(0, 0, 60, 5),
        trace('-20,5 -14,18 -6,26 6,26 14,18 20,5'),
        hole(arch(0, 6, 9, 13)),
        taper(0, 25, 7, 52, 4),
        peak(0, 77, 4, 6),
        both(statue(17, 10, 17)),
      ),
    ),
  'rome-roman-forum': () =>
    drawing(
      'hills',
      shade(
        box(26, 0, 48, 36),
        hole(arch(26, 0, 13, 24), row(2, 32, arch(26, 0, 7, 14))),
        box(26, 36.8, 51, 2.4),
        box(26, 40, 46, 7),
        cypress(-49, 0, 44),
      ),
      main(
        box(-20, 0, 44, 9),
        row(3, 13, taper(-20, 9.6, 6, 48, 4.6), taper(-20, 56, 5, 5, 9)),
        trace('-39,61.6 -39,72 -14,72 -10,68 -2,68 -1,61.6'),
        box(14, -3, 7, 9),
      ),
    ),
};
