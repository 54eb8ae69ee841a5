import {
  arch,
  both,
  box,
  clock,
  cupola,
  detail,
  disc,
  dome,
  drawing,
  flag,
  floors,
  hole,
  lancet,
  lines,
  main,
  needle,
  onion,
  peak,
  rampart,
  row,
  shade,
  statue,
  taper,
  times,
  trace,
  type Sketch,
} from '../shapes';

export const CENTRAL_EUROPE: Record<string, Sketch> = {
  'berlin-brandenburg-gate': () =>
    drawing(
      'town',
      shade(
        both(box(52, 0, 20, 24), peak(52, 24.6, 24, 7)),
        row(4, 6, box(0, 56, 3, 9), disc(0, 66, 2, 3)),
        statue(0, 60, 19),
      ),
      main(
        row(6, 14.4, taper(0, 0, 7, 38, 5.6), box(0, 0, 9, 3)),
        box(0, 37, 84, 8),
        box(0, 45.8, 88, 2),
        box(0, 47, 74, 5),
        box(0, 50, 32, 7),
      ),
      detail(row(13, 6, box(0, 39.6, 2, 3.4))),
    ),
  'berlin-tv-tower': () =>
    drawing(
      'town',
      shade(box(0, 62, 3, 14), box(0, 74, 1.4, 15), taper(0, 0, 44, 6, 30)),
      main(taper(0, 0, 9, 50, 4), disc(0, 55, 10.5), box(0, 65, 6, 4)),
      detail(box(0, 52, 20, 1.2), box(0, 55, 20.6, 1.2)),
    ),
  'munich-marienplatz': () =>
    drawing(
      'town',
      shade(row(2, 17, box(-34, 0, 13, 52), onion(-34, 52.6, 17, 16)), taper(20, 28, 62, 10, 56)),
      main(
        box(12, 0, 80, 28),
        box(12, 0, 16, 52),
        box(12, 52, 11, 12),
        needle(12, 63, 12, 25),
        row(2, 15, needle(12, 50, 4, 14)),
        row(2, 48, peak(12, 28, 15, 15)),
      ),
      detail(
        row(9, 8.4, lancet(12, 0, 4.6, 10), lancet(12, 15, 3.6, 9)),
        lancet(12, 30, 8, 13),
        clock(12, 53, 8),
        row(2, 17, lancet(-34, 39, 3.4, 9)),
      ),
    ),
  'vienna-schonbrunn-palace': () =>
    drawing(
      'park',
      shade(
        trace('-110,0 ~-50,20 ~-40,50 0,50 ~40,50 ~50,20 110,0'),
        box(0, 48, 40, 11),
        box(0, 48, 14, 15),
        hole(row(2, 28, row(2, 6, arch(0, 51, 3.4, 6)))),
        peak(0, 63, 6, 4),
      ),
      main(
        box(0, 0, 106, 27),
        box(0, 0, 34, 35),
        row(6, 6, box(0, 35, 1.4, 4)),
        both(box(44, 0, 18, 30)),
      ),
      detail(
        row(13, 7.8, box(0, 4, 3, 6), arch(0, 14, 3, 9)),
        row(3, 7.8, box(0, 27, 3, 4)),
        arch(0, 51, 6, 9),
      ),
    ),
  'salzburg-hohensalzburg-fortress': () =>
    drawing(
      'hills',
      shade(
        trace('-76,0 ~-50,10 -46,34 46,34 ~50,10 76,0'),
        taper(-4, 62, 40, 7, 32),
        peak(-38, 54, 16, 8),
        peak(38, 52, 15, 8),
      ),
      main(
        box(0, 32, 90, 13),
        box(-4, 32, 36, 30),
        box(-38, 28, 14, 26),
        box(38, 28, 13, 24),
        box(21, 40, 7, 22),
        onion(21, 62, 8, 12),
        trace('-44,30 -22,12 14,4 14,7 -20,16 -38,30'),
      ),
      detail(floors(2, 7, row(5, 6.4, box(-4, 48, 2.4, 3.6))), row(10, 8.4, box(0, 38, 2.2, 3))),
    ),
  'prague-charles-bridge': () =>
    drawing(
      'river',
      shade(
        box(30, 0, 56, 34),
        box(26, 30, 26, 14),
        row(2, 8, needle(18, 42, 8, 22)),
        box(35, 40, 7, 12),
        onion(35, 52, 8, 16),
      ),
      main(
        box(0, 0, 264, 20),
        hole(row(9, 29, arch(0, 0, 21, 14))),
        box(-29, 20, 22, 36),
        taper(-29, 56, 17, 22, 5),
        row(2, 20, needle(-29, 55, 5, 16)),
        row(4, 20, box(26, 20, 5, 3), statue(26, 22, 11)),
      ),
      detail(lancet(-29, 20, 11, 16), row(3, 5.6, lancet(-29, 43, 2.6, 8))),
    ),
  'budapest-parliament': () =>
    drawing(
      'river',
      shade(
        taper(0, 22, 140, 9, 132),
        cupola(0, 46, 27, 24),
        needle(0, 67, 6, 18),
        both(taper(42, 24, 17, 18, 7)),
      ),
      main(
        box(0, 0, 140, 22),
        box(0, 0, 26, 46),
        both(box(19, 0, 6, 42), needle(19, 41, 8, 24), row(4, 11, needle(50, 21, 4, 15))),
      ),
      detail(
        row(17, 8, lancet(0, 3, 4, 8), lancet(0, 13, 3, 6)),
        row(4, 5.6, lancet(0, 31, 3, 11)),
      ),
    ),
  'krakow-wawel-castle': () =>
    drawing(
      'river',
      shade(
        dome(0, 0, 150, 20),
        taper(14, 40, 66, 9, 58),
        onion(-32, 56, 14, 12),
        needle(-32, 62, 5, 20),
        onion(-14, 48, 12, 17),
        onion(44, 52, 13, 16),
      ),
      main(
        rampart(0, 8, 100, 10),
        box(14, 18, 62, 22),
        box(-32, 18, 13, 38),
        box(-14, 18, 10, 30),
        box(44, 12, 12, 40),
      ),
      detail(
        floors(2, 8, row(6, 7.4, box(15, 24, 3, 5))),
        clock(-32, 45, 8),
        arch(-32, 28, 3.4, 10),
        arch(-14, 38, 3, 7),
        arch(44, 42, 3, 7),
      ),
    ),

  'berlin-reichstag': () =>
    drawing(
      'park',
      lines(
        'shade',
        1.3,
        dome(0, 40, 40, 23),
        dome(0, 40, 20, 23),
        trace('0,40 0,63; -18,49 18,49; -14,56 14,56'),
      ),
      shade(both(flag(41, 42, 14))),
      main(box(0, 0, 98, 30), box(0, 0, 44, 39), both(box(41, 0, 18, 42))),
      detail(
        row(5, 7, box(0, 4, 3.4, 22)),
        peak(0, 30, 32, 6),
        both(floors(2, 12, row(3, 9, arch(36, 5, 4, 9)))),
      ),
    ),
  'berlin-holocaust-memorial': () =>
    drawing(
      'park',
      shade(times(17, i => box(i * 16 - 128, 0, 12, 24 + ((i * 7) % 13)))),
      main(times(12, i => box(i * 24 - 132, -4, 19, 16 + ((i * 5) % 12)))),
    ),
  'budapest-chain-bridge': () =>
    drawing(
      'river',
      lines('shade', 2, trace('-24,48 ~0,-4 24,48'), both(trace('42,48 ~58,20 96,16'))),
      main(
        both(box(33, 0, 21, 52), hole(arch(33, 17, 10, 24)), box(33, 52.8, 25, 4)),
        box(0, 13, 440, 3.4),
      ),
      detail(both(box(33, 45, 21, 1))),
    ),
};
