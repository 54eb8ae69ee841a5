import {
  arch,
  at,
  both,
  box,
  cross,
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
  palm,
  peak,
  rampart,
  row,
  shade,
  statue,
  taper,
  trace,
  turn,
  type Sketch,
} from '../shapes';

export const IBERIA: Record<string, Sketch> = {
  'barcelona-sagrada-familia': () =>
    drawing(
      'town',
      shade(mirrored('0,80 ~7,66 9,0'), cross(0, 78, 10), both(peak(34, 0, 16, 40))),
      main(
        both(
          at(9, 0, mirrored('.8,70 ~6,50 6,0')),
          disc(9, 72, 2.2),
          at(22, 0, mirrored('.8,60 ~6,44 6,0')),
          disc(22, 62, 2.2),
        ),
        box(0, 0, 56, 22),
        peak(0, 20, 20, 22),
      ),
      detail(
        lancet(0, 0, 11, 22),
        both(lancet(17, 0, 7, 14), floors(5, 6, box(9, 32, 1.8, 3.8), box(22, 24, 1.8, 3.8))),
      ),
    ),
  'madrid-royal-palace': () =>
    drawing(
      'park',
      shade(
        box(0, 38, 16, 14),
        dome(0, 52, 18, 11),
        needle(0, 62, 4, 8),
        flag(-45, 38, 18),
        taper(0, 0, 106, 12, 104),
      ),
      main(
        box(0, 12.6, 102, 24),
        box(0, 0, 30, 42),
        arch(0, 40, 10, 9),
        both(box(45, 0, 14, 39)),
        row(13, 8, box(0, 36, 1.4, 5)),
      ),
      detail(
        row(3, 9, arch(0, 0, 5, 10)),
        row(11, 9, box(0, 16, 3.4, 9), box(0, 28, 3.4, 3.4)),
        disc(0, 44, 2.4),
        box(0, 34, 104, 0.8),
      ),
    ),
  'seville-cathedral': () =>
    drawing(
      'town',
      shade(
        box(-16, 0, 70, 24),
        box(-16, 0, 28, 34),
        peak(-16, 34, 28, 9),
        row(6, 13.4, needle(-16, 22, 5, 17)),
      ),
      main(
        box(26, 0, 20, 50),
        box(26, 50.6, 22, 11),
        box(26, 62, 13, 8),
        box(26, 70, 7, 5),
        dome(26, 75, 7, 3),
        statue(26, 77, 10),
      ),
      detail(
        row(4, 4.8, arch(26, 52, 2.6, 7)),
        arch(26, 63, 4, 6),
        floors(3, 13, row(2, 7, lancet(26, 10, 3.4, 9))),
        lancet(-16, 0, 11, 18),
        disc(-16, 27, 4.4),
        row(2, 48, lancet(-16, 5, 6, 13)),
      ),
    ),
  'malaga-alcazaba': () =>
    drawing(
      'hills',
      shade(
        rampart(6, 0, 70, 38),
        rampart(18, 0, 20, 56),
        rampart(-24, 0, 15, 46),
        cypress(-4, 30, 34),
        palm(-50, 0, 46),
      ),
      main(rampart(0, 0, 96, 16), rampart(-14, 0, 24, 30), rampart(38, 0, 18, 28)),
      detail(
        box(-14, 0, 8, 12),
        disc(-14, 14, 6),
        row(2, 6, arch(18, 44, 3.4, 7)),
        arch(38, 16, 3, 7),
      ),
    ),
  'san-sebastian-la-concha-beach': () =>
    drawing(
      'sea',
      shade(
        trace('-110,0 -56,42 ~-42,46 -24,0; 22,0 ~38,46 54,42 110,0'),
        dome(0, 14, 34, 16),
        box(0, 0, 34, 14),
        statue(49, 41, 13),
        rampart(-52, 40, 7, 9),
      ),
      main(
        box(0, 19, 440, 2.4),
        box(0, -1, 440, 2.4),
        row(9, 44, box(22, 0, 3, 24)),
        lamp(-22, 20, 44),
        box(-22, 48, 20, 1.4),
        row(2, 20, disc(-22, 52, 3)),
      ),
      lines('main', 1.5, row(8, 22, disc(11, 10, 8.6)), row(8, 22, disc(11, 10, 3))),
    ),
  'lisbon-belem-tower': () =>
    drawing(
      'sea',
      shade(rampart(16, 0, 66, 17), row(2, 30, box(33, 12, 7, 12), onion(33, 24, 8, 9))),
      main(
        rampart(-18, 0, 34, 50),
        rampart(-18, 50, 26, 16),
        row(2, 34, box(-18, 42, 6, 12), onion(-18, 54, 7, 8)),
        row(2, 26, box(-18, 62, 5, 8), onion(-18, 70, 6, 8)),
      ),
      detail(
        row(5, 5, arch(-18, 24, 3.2, 8)),
        box(-18, 21, 28, 1.2),
        row(2, 12, arch(-18, 38, 4, 7)),
        arch(-18, 55, 4, 7),
        row(4, 11, box(24, 6, 3.4, 3.4)),
      ),
    ),
  'lisbon-tram-28': () =>
    drawing(
      'town',
      lines('shade', 1.2, trace('-220,52 0,74 220,96; 8,50 -10,73')),
      shade(turn(5, both(disc(17, 8, 6)), dome(0, 46, 76, 9)), trace('-50,0 110,13 110,0')),
      main(turn(5, box(0, 10, 72, 36))),
      detail(turn(5, row(6, 11.4, arch(0, 27, 8, 15)), box(0, 22, 72, 1.2), box(0, 13, 72, 1.2))),
    ),
  'porto-dom-luis-bridge': () =>
    drawing(
      'river',
      shade(
        both(box(52, 0, 12, 24), taper(52, 24, 7, 26, 4), box(84, 0, 50, 30)),
        trace('-14,-3 10,-3 16,4 -20,4'),
        box(-2, 4, 1, 8),
      ),
      lines('main', 2.4, trace('-48,2 ~0,88 48,2; -48,16 ~0,82 48,16')),
      lines(
        'main',
        1,
        both(
          trace(
            '0,45 6,48 12,42 18,44 24,34 30,36 36,21 42,24 48,2; 24,40 24,52; 36,30 36,52; 12,42 12,10; 30,28 30,10',
          ),
        ),
      ),
      main(box(0, 50, 440, 4), box(0, 8, 100, 2.6), box(-14, 54.6, 30, 5)),
    ),
  'lagos-ponta-da-piedade': () =>
    drawing(
      'sea',
      shade(
        trace('22,0 26,26 32,44 38,42 42,22 48,0; 52,0 56,18 62,16 66,0'),
        box(-40, 50, 7, 16),
        dome(-40, 66, 8, 6),
        box(-40, 48, 22, 8),
      ),
      main(
        trace('-220,0 -220,46 -30,50 -18,46 0,47 12,38 14,20 20,0'),
        hole(trace('-20,0 ~-22,40 ~6,42 6,0')),
      ),
      lines('detail', 0.9, trace('-54,38 -28,40; -50,26 -30,28; -58,14 -34,15; -10,40 4,39')),
    ),
};
