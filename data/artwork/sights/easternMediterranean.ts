import {
  arch,
  at,
  both,
  box,
  detail,
  disc,
  dome,
  drawing,
  floors,
  hole,
  lancet,
  main,
  mirrored,
  needle,
  peak,
  rampart,
  row,
  sailboat,
  shade,
  taper,
  trace,
  type Shape,
  type Sketch,
} from '../shapes';

function minaret(x: number, height: number): Shape {
  return at(
    x,
    0,
    box(0, 0, 4.4, height - 13),
    box(0, height * 0.58, 7.6, 2),
    peak(0, height - 13, 5, 13),
  );
}

export const EASTERN_MEDITERRANEAN: Record<string, Sketch> = {
  'athens-acropolis': () =>
    drawing(
      'hills',
      shade(trace('-78,0 -56,12 -50,24 50,24 58,10 80,0')),
      main(
        box(0, 24, 84, 3.4),
        row(8, 10, taper(0, 27, 5.6, 25, 4.4)),
        box(0, 51, 78, 7),
        trace('-41,59 -14,68 -12,63 -4,62 -2,59; 41,59 20,66 17,59'),
      ),
      detail(
        row(15, 5, box(0, 54, 1.6, 3)),
        trace('-36,20 -44,6 -34,12; 4,20 0,4 9,12; 36,20 44,6 34,10'),
      ),
    ),
  'chania-lighthouse': () =>
    drawing(
      'sea',
      shade(box(-120, 0, 220, 6), taper(0, 0, 44, 12, 38), sailboat(42, -2, 26)),
      main(
        taper(0, 12, 22, 16, 19),
        taper(0, 28.6, 13, 32, 10),
        taper(0, 58, 10, 5, 19),
        box(0, 63, 9, 11),
        dome(0, 74, 11, 7),
        box(0, 80, 1, 6),
      ),
      detail(box(0, 66, 5, 6), arch(0, 14, 5, 9), floors(2, 11, arch(0, 35, 2.4, 6))),
    ),
  'rhodes-palace-of-the-grand-master': () =>
    drawing(
      'park',
      shade(rampart(0, 0, 108, 32)),
      main(
        rampart(0, 0, 24, 42),
        both(box(21, 0, 22, 50), taper(21, 46, 22, 5, 28), rampart(21, 51, 28, 7)),
      ),
      detail(
        lancet(0, 0, 13, 23),
        box(0, 29, 5, 6),
        both(row(5, 5, arch(21, 47, 2.2, 4)), floors(2, 15, box(21, 15, 2, 8)), arch(44, 16, 4, 8)),
      ),
    ),
  'dubrovnik-city-walls': () =>
    drawing(
      'sea',
      shade(
        row(4, 17, box(14, 20, 15, 14), peak(14, 34, 18, 7)),
        box(10, 30, 8, 22),
        dome(10, 52, 9, 7),
        dome(32, 40, 14, 10),
      ),
      main(
        rampart(8, 0, 92, 22),
        taper(-32, 0, 36, 40, 30),
        rampart(-32, 38, 36, 5),
        rampart(-32, 44, 20, 13),
        rampart(46, 0, 18, 30),
      ),
      detail(
        row(6, 5, arch(-32, 34, 2.4, 4)),
        arch(-32, 48, 3, 6),
        row(4, 11, box(10, 13, 2, 5)),
        arch(10, 44, 3, 6),
        arch(46, 0, 8, 12),
      ),
    ),
  'split-diocletians-palace': () =>
    drawing(
      'town',
      shade(box(28, 0, 22, 44), box(28, 44.6, 18, 13), box(28, 58, 14, 11), peak(28, 69.6, 15, 16)),
      detail(floors(2, 15, row(3, 5.6, arch(28, 32, 3, 8))), row(2, 5, arch(28, 60, 3, 7))),
      main(
        box(-14, 0, 70, 3),
        row(4, 19, box(-14, 0, 5, 28)),
        at(-14, 0, mirrored('0,55 36,37 36,28 7,28 ~7,38 0,38')),
      ),
      detail(disc(-14, 46, 2.4), row(2, 44, box(-14, 33, 26, 1))),
    ),
  'istanbul-hagia-sophia': () =>
    drawing(
      'river',
      shade(dome(0, 43, 46, 17), box(0, 59, 1.4, 8), both(dome(24, 22, 26, 13), minaret(38, 66))),
      main(box(0, 0, 72, 22), box(0, 0, 42, 43), both(arch(20, 0, 10, 39), minaret(48, 76))),
      detail(
        row(9, 4.4, box(0, 38, 2, 3.6)),
        dome(0, 21, 26, 13),
        row(3, 8, arch(0, 3, 4.4, 12)),
        both(arch(30, 6, 4, 9)),
      ),
      main(row(3, 6, box(0, 21, 1.4, 14))),
    ),
  'istanbul-blue-mosque': () =>
    drawing(
      'town',
      shade(
        dome(0, 40, 32, 17),
        needle(0, 56, 4, 10),
        both(dome(17, 29, 22, 12), dome(28, 19, 15, 9), minaret(33, 74)),
      ),
      main(
        box(0, 0, 72, 19),
        box(0, 0, 50, 29),
        box(0, 0, 32, 40),
        both(minaret(42, 80), minaret(51, 60)),
      ),
      detail(
        row(7, 9.4, lancet(0, 0, 6, 13)),
        row(7, 6, arch(0, 21, 2.6, 5)),
        row(5, 5.4, arch(0, 32, 2.4, 5)),
      ),
    ),
  'istanbul-galata-tower': () =>
    drawing(
      'town',
      shade(peak(0, 62, 25, 25), both(box(28, 0, 28, 18), taper(28, 18, 32, 7, 20))),
      main(box(0, 0, 25, 52), box(0, 52.6, 30, 2), box(0, 54, 22, 8)),
      detail(
        row(4, 5.6, arch(0, 42, 3.6, 8), arch(0, 56, 2.4, 4)),
        floors(2, 11, row(2, 10, arch(0, 20, 2.4, 5))),
        arch(0, 0, 7, 11),
      ),
    ),
  'antalya-hadrians-gate': () =>
    drawing(
      'town',
      shade(rampart(-47, 0, 20, 54), rampart(47, 0, 20, 48)),
      main(
        box(0, 0, 74, 38),
        hole(row(3, 23, arch(0, 0, 15, 30))),
        box(0, 38.8, 76, 3),
        row(4, 23, box(0, 41, 7, 4)),
      ),
      detail(row(4, 23, box(0, 4, 1.6, 30), box(0, 34, 5, 1.4))),
    ),
};
