import {
  arch,
  around,
  at,
  both,
  box,
  clock,
  cross,
  cupola,
  detail,
  disc,
  dome,
  drawing,
  fit,
  flag,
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
  type Shape,
  type Sketch,
} from '../shapes';

function windmill(x: number, height: number): Shape {
  const sails = turn(35, around(4, box(0, 0, 1.6, 30), box(3.5, 8, 7, 22)));
  return fit(
    x,
    0,
    height / 80,
    height / 80,
    taper(0, 0, 28, 46, 14),
    dome(0, 46, 16, 10),
    at(0, 49, sails),
  );
}

const windmills: Sketch = () =>
  drawing(
    'park',
    shade(windmill(38, 44), windmill(-66, 30)),
    main(windmill(-10, 84)),
    detail(arch(-10, 0, 7, 12), box(-10, 20, 4, 5), disc(-10, 51.5, 2)),
  );

export const WESTERN_EUROPE: Record<string, Sketch> = {
  'paris-eiffel-tower': () =>
    drawing(
      'town',
      main(
        mirrored('.6,88 1,78 2.4,76 ~4,34 28,0'),
        hole(dome(0, 0, 34, 14), taper(0, 22, 14, 12, 6), peak(0, 39, 4, 22)),
        box(0, 17, 38, 3.4),
        box(0, 35, 22, 3),
        box(0, 74, 7, 3.4),
      ),
      lines('detail', 0.7, both(trace('23,2 17,8 19,10 14,15; 12,22 7,26 9,28 5,33'))),
      shade(both(tree(42, 0, 20))),
    ),
  'paris-louvre': () =>
    drawing(
      'town',
      shade(
        box(0, 0, 150, 26),
        taper(0, 26.6, 150, 7, 144),
        both(box(42, 0, 22, 36), taper(42, 36.6, 24, 13, 12)),
      ),
      detail(both(floors(2, 12, row(6, 9, arch(46, 4, 3.6, 8))))),
      main(peak(0, 0, 84, 54)),
      lines(
        'detail',
        0.7,
        both(trace('-28,0 7,45; -14,0 14,36; 0,0 21,27; 14,0 28,18; 28,0 35,9')),
      ),
    ),
  'paris-notre-dame': () =>
    drawing(
      'river',
      shade(needle(0, 44, 12, 42), peak(0, 44, 22, 14), both(taper(32, 0, 22, 28, 6))),
      main(box(0, 0, 56, 50), both(box(18, 0, 20, 70), box(18, 68, 22, 2.4))),
      detail(
        row(3, 18, lancet(0, 0, 11, 17)),
        disc(0, 32, 7),
        both(row(2, 7, lancet(18, 52, 4, 14), lancet(18, 26, 4, 11))),
        row(13, 4, box(0, 42, 2, 5), box(0, 20, 2, 2.4)),
      ),
      main(disc(0, 32, 2)),
    ),
  'paris-arc-de-triomphe': () =>
    drawing(
      'town',
      main(box(0, 0, 66, 52), hole(arch(0, 0, 25, 41)), box(0, 52.8, 72, 3.4), box(0, 56, 66, 10)),
      detail(row(9, 7, disc(0, 61, 1.6)), box(0, 46, 66, 1.2), both(box(23, 32, 13, 8))),
      shade(both(statue(23, 7, 19), box(23, 0, 13, 7))),
    ),
  'paris-sacre-coeur': () =>
    drawing(
      'hills',
      shade(
        dome(0, 0, 130, 9),
        box(0, 30, 24, 18),
        cupola(0, 48, 26, 27),
        box(0, 72, 4, 8),
        cross(0, 79, 8),
      ),
      main(
        box(0, 8, 68, 22),
        box(0, 8, 28, 28),
        peak(0, 36, 30, 9),
        both(box(25, 28, 16, 10), cupola(25, 38.6, 17, 17), needle(25, 53, 4, 9)),
      ),
      detail(
        row(3, 9, arch(0, 9, 6, 13)),
        arch(0, 28, 5, 9),
        both(row(3, 4.6, arch(25, 30, 2.4, 6)), arch(25, 12, 5, 10)),
      ),
    ),
  'lyon-fourviere-basilica': () =>
    drawing(
      'hills',
      shade(
        dome(0, 0, 150, 16),
        both(rampart(13, 10, 9, 50)),
        box(42, 8, 10, 36),
        dome(42, 44, 11, 7),
        statue(42, 50, 12),
      ),
      main(
        box(0, 12, 44, 34),
        peak(0, 46, 36, 12),
        both(rampart(24, 12, 13, 56), cross(24, 70, 9)),
      ),
      detail(
        row(3, 11, lancet(0, 13, 8, 17)),
        row(7, 4.4, arch(0, 35, 2.4, 7)),
        both(row(2, 5, arch(24, 54, 2.6, 10)), arch(24, 34, 2.6, 8)),
      ),
    ),
  'nice-promenade-des-anglais': () =>
    drawing(
      'sea',
      shade(
        box(10, 3, 78, 26),
        box(22, 3, 24, 34),
        cupola(22, 37.6, 26, 20),
        needle(22, 56, 5, 10),
      ),
      detail(floors(2, 11, row(8, 9, arch(10, 9, 3.6, 7))), disc(22, 44, 2.6)),
      main(box(0, 0, 440, 3.4), palm(-36, 2, 76), palm(46, 2, 44)),
    ),
  'london-big-ben': () =>
    drawing(
      'river',
      shade(
        box(36, 0, 84, 22),
        row(9, 10, needle(36, 21, 4, 11)),
        taper(-14, 63, 19, 8, 9),
        needle(-14, 75, 10, 14),
      ),
      main(
        box(-14, 0, 17, 46),
        box(-14, 44, 22, 19),
        box(-14, 71, 9, 4),
        row(2, 20, needle(-14, 62, 3, 8)),
      ),
      detail(
        clock(-14, 45.5, 16),
        floors(3, 13, row(3, 4.4, box(-14, 4, 1.4, 11))),
        row(8, 10, lancet(36, 5, 4, 12)),
      ),
    ),
  'london-tower-bridge': () =>
    drawing(
      'river',
      lines('shade', 2.4, both(trace('32,48 ~48,20 76,16'))),
      shade(
        box(0, 46, 44, 6),
        box(0, 12, 440, 3.4),
        both(taper(27, 58, 14, 14, 4), box(27, 71, 1.2, 6)),
      ),
      main(both(box(27, 0, 24, 9), box(27, 0, 17, 58), row(2, 15, needle(27, 56, 5, 14)))),
      detail(both(lancet(27, 12, 8, 13), floors(3, 9, row(2, 5, box(27, 29, 2.4, 5.4))))),
    ),
  'london-london-eye': () =>
    drawing(
      'river',
      lines('shade', 0.7, at(0, 46, around(24, trace('0,0 36,0')))),
      lines('main', 1.6, disc(0, 46, 36)),
      lines('main', 2.4, trace('-10,0 0,46 18,0')),
      main(at(0, 46, around(24, disc(39, 0, 2.2, 2.8))), disc(0, 46, 3.4), box(0, 0, 56, 3)),
    ),
  'edinburgh-castle': () =>
    drawing(
      'hills',
      shade(trace('-74,0 -52,16 -44,30 40,30 52,16 80,0')),
      main(
        rampart(0, 28, 88, 9),
        box(-24, 30, 30, 22),
        taper(-24, 52.6, 33, 6, 26),
        rampart(4, 30, 11, 34),
        flag(4, 65, 16),
        box(26, 22, 32, 22),
        box(20, 40, 20, 12),
        peak(20, 52, 22, 7),
      ),
      detail(
        floors(2, 7, row(4, 7, box(-24, 39, 2.6, 4))),
        row(4, 7, box(26, 36, 3, 2.6)),
        arch(4, 53, 3, 6),
        trace('-34,26 -42,8 -32,16; -8,26 -14,4 -4,14; 16,18 24,2 14,8'),
      ),
    ),
  'amsterdam-canal-ring': () =>
    drawing(
      'river',
      shade(
        box(-13, 0, 24, 54),
        taper(-13, 54, 24, 8, 10),
        arch(-13, 54, 11, 18),
        box(39, 0, 24, 50),
        peak(39, 50, 24, 16),
      ),
      main(
        times(4, i => box(-39, 0, 24 - i * 6, 48 + i * 5)),
        at(13, 0, mirrored('0,76 ~7,76 ~4,62 12,58 12,0')),
      ),
      detail(
        row(4, 26, floors(3, 12, row(3, 7, box(0, 17, 4, 8))), box(-6, 3, 5, 10), box(4, 6, 8, 7)),
        disc(13, 64, 2.4),
        disc(-13, 62, 2.2),
      ),
    ),
  'rotterdam-erasmus-bridge': () =>
    drawing(
      'river',
      lines(
        'shade',
        0.9,
        times(8, i => trace(`-20,${80 - i * 3.4} ${84 - i * 11},13`)),
        trace('-20,80 -54,13; -20,76 -46,13'),
      ),
      main(
        trace('-46,12 -36,12 -16,48 -18,84 -21,84 -24,50'),
        box(0, 10, 440, 3.6),
        taper(-38, 0, 8, 11, 14),
        taper(84, 0, 5, 11, 9),
      ),
    ),
  'rotterdam-kinderdijk': windmills,
  'bruges-belfry': () =>
    drawing(
      'town',
      shade(box(0, 0, 84, 18), taper(0, 18.6, 86, 10, 76)),
      main(
        box(0, 0, 28, 40),
        box(0, 40, 22, 20),
        rampart(0, 58, 16, 24),
        both(needle(13, 38, 4, 13), needle(10.4, 58, 3.4, 12)),
      ),
      detail(
        lancet(0, 0, 8, 14),
        row(2, 9, lancet(0, 25, 4, 11)),
        row(2, 8, lancet(0, 44, 3.4, 12)),
        clock(0, 61, 7),
        row(2, 6, lancet(0, 70, 3, 9)),
        both(row(3, 8, lancet(29, 4, 4, 10))),
      ),
    ),
  'bruges-windmills': windmills,
  'brussels-grand-place': () =>
    drawing(
      'town',
      shade(taper(0, 26, 92, 13, 84), both(needle(45, 24, 6, 24))),
      main(
        box(0, 0, 92, 26),
        box(-3, 0, 15, 48),
        box(-3, 48, 10, 13),
        needle(-3, 60, 11, 28),
        row(2, 14, needle(-3, 46, 4, 13)),
      ),
      detail(
        row(11, 8, lancet(-3, 0, 4.6, 9), box(-3, 13, 3.4, 9)),
        row(2, 5, lancet(-3, 32, 2.6, 11)),
        lancet(-3, 50, 3, 9),
        both(row(3, 9, peak(27, 30, 3.4, 4))),
      ),
    ),
  'brussels-atomium': () =>
    drawing(
      'park',
      lines(
        'shade',
        2.8,
        at(0, 44, around(6, trace('0,0 0,31 26.8,15.5'))),
        trace('-27,28 -34,0; 27,28 34,0; 0,12 0,0'),
      ),
      main(at(0, 44, around(6, disc(0, 31, 8.4))), disc(0, 44, 9.4)),
      detail(box(0, 43, 18, 1.2), box(0, 74, 16, 1.2)),
    ),

  'london-st-pauls-cathedral': () =>
    drawing(
      'town',
      shade(box(0, 34, 36, 14), dome(0, 49, 34, 20), box(0, 67, 6, 9), cross(0, 75, 11)),
      main(
        box(0, 0, 82, 32),
        peak(0, 32, 38, 9),
        both(box(33, 30, 14, 16), box(33, 46, 9, 8), onion(33, 54, 9, 11)),
      ),
      detail(
        row(6, 7, box(0, 2, 3, 13)),
        row(4, 7, box(0, 19, 3, 11)),
        row(7, 4.6, box(0, 42, 1.8, 5)),
        both(clock(33, 35, 8), floors(2, 15, arch(33, 5, 5, 10))),
      ),
    ),
  'london-tower-of-london': () =>
    drawing(
      'river',
      shade(rampart(0, 0, 130, 13)),
      main(
        rampart(0, 13.8, 56, 32),
        both(box(28, 13.8, 11, 42), onion(28, 56, 11, 14), flag(28, 68, 8)),
      ),
      detail(floors(2, 13, row(4, 11, arch(0, 21, 4.4, 9))), arch(0, 0, 12, 10)),
    ),
  'rotterdam-cube-houses': () =>
    drawing(
      'town',
      shade(row(3, 34, box(0, 0, 12, 28), trace('0,64 17,53 0,42 -17,53'))),
      main(row(3, 34, both(trace('.5,41 16.4,51.6 16.4,31 .5,20')))),
      detail(row(3, 34, both(trace('5,38 12,42.6 12,35 5,30.4')))),
    ),
};
