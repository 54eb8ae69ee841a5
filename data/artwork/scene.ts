import {
  at,
  box,
  crescent,
  cupola,
  cypress,
  disc,
  dome,
  filledPath,
  peak,
  times,
  trace,
  tree,
  type Drawing,
  type Ink,
  type Setting,
  type Shape,
} from './shapes';

/** Far wider than any frame, so that a frame crops the sides and never the subject's top. */
export const SCENE_VIEW_BOX = '-220 -94 440 110';
const SCENE_WIDTH = 440;

export interface Stroke {
  path: string;
  colour: string;
  strokeWidth?: number;
}

export interface Scene {
  sky: string;
  strokes: Stroke[];
}

type Light = Record<Ink | 'sky' | 'sun' | 'far' | 'ground' | 'ripple', string> & { night?: true };

// prettier-ignore
const LIGHTS: Light[] = [
  { sky: '#E4E4E4', sun: '#FFFFFF', far: '#C9C9C9', main: '#141414', shade: '#7A7A7A', detail: '#F6F6F6', ground: '#2A2A2A', ripple: '#777777' },
  { sky: '#202020', sun: '#4A4A4A', far: '#333333', main: '#F5F5F5', shade: '#929292', detail: '#1A1A1A', ground: '#454545', ripple: '#8C8C8C', night: true },
  { sky: '#B9B9B9', sun: '#EDEDED', far: '#A2A2A2', main: '#101010', shade: '#5C5C5C', detail: '#F2F2F2', ground: '#242424', ripple: '#6E6E6E' },
  { sky: '#555555', sun: '#757575', far: '#434343', main: '#FFFFFF', shade: '#B0B0B0', detail: '#222222', ground: '#262626', ripple: '#707070' },
];

/** Numbers from 0 to 1 that are always the same for one seed. */
export type Dice = () => number;

export function diceFor(seed: string): Dice {
  let state = [...seed].reduce(
    (hash, letter) => Math.imul(hash ^ letter.charCodeAt(0), 16777619),
    7,
  );
  return () => {
    state = Math.imul(state ^ (state >>> 15), 2246822507) + 1;
    return (state >>> 0) / 2 ** 32;
  };
}

export function pick<Item>(items: readonly Item[], dice: Dice): Item {
  return items[Math.floor(dice() * items.length)] as Item;
}

/** Repeats along the horizon, to both sides of the subject. */
function alongHorizon(step: number, draw: (x: number) => Shape): Shape {
  const count = Math.ceil((SCENE_WIDTH / 2 - 30) / step);
  return times(count, index => [...draw(42 + index * step), ...draw(-42 - index * step)]);
}

function rooftops(dice: Dice): Shape {
  return alongHorizon(15, x => {
    const height = 9 + dice() * 19;
    const roof = pick([peak, peak, box, box, cupola], dice);
    return [...box(x, 0, 15.5, height), ...roof(x, height - 0.3, roof === peak ? 15.5 : 8, 6)];
  });
}

function ridges(dice: Dice, height: number): Shape {
  const ridge = (x: number, top: number): Shape =>
    at(
      x,
      0,
      trace(`-75,0 ~-35,${top * 0.3} ~-22,${top} 0,${top} ~22,${top} ~35,${top * 0.3} 75,0`),
    );
  return alongHorizon(70, x => ridge(x * 1.5, height * (0.5 + dice() / 2)));
}

const BACKDROPS: Record<Setting, (dice: Dice) => Shape> = {
  town: rooftops,
  river: rooftops,
  park: dice => [
    ...ridges(dice, 12),
    ...alongHorizon(24, x => pick([tree, tree, cypress], dice)(x * 1.3, 0, 20 + dice() * 16)),
  ],
  hills: dice => ridges(dice, 42),
  sea: dice => ridges(dice, 13),
  indoors: () => box(0, 0, SCENE_WIDTH, 14),
};

function heavens(night: boolean, dice: Dice): Shape {
  const side = pick([-1, 1], dice);
  if (night && dice() < 0.5) {
    const stars = times(26, index => disc(index * 16 - 200, 40 + dice() * 50, 0.7 + dice() * 0.7));
    return [...crescent(side * 40, 60, 24), ...stars];
  }
  const cloud = (x: number, y: number): Shape =>
    at(x, y, dome(0, 0, 36, 5), dome(-4, 0, 16, 10), dome(6, 0, 13, 7.5));
  const sun = pick(
    [disc(side * 8, 42, 41), disc(side * 27, 52, 26), disc(side * 35, 68, 14)],
    dice,
  );
  return [
    ...sun,
    ...cloud(-side * (68 + dice() * 12), 54 + dice() * 20),
    ...cloud(side * (84 + dice() * 30), 44 + dice() * 14),
  ];
}

function groundMarks(setting: Setting, dice: Dice): Shape {
  if (setting !== 'river' && setting !== 'sea') {
    return [...box(0, -4.5, 84, 1), ...box(0, -9, 48, 1)];
  }
  return times(33, index => box(index * 13 - 208, -4 - (index % 3) * 4, 8 + dice() * 16, 1));
}

const VARIANTS = { sky: 10, backdrop: 2, ground: 1 };
const parts = new Map<string, string>();

/** Scenes share a few variants of each part, so that a long list works out few paths. */
function part(name: string, variants: number, dice: Dice, draw: (dice: Dice) => Shape): string {
  const key = `${name} ${Math.floor(dice() * variants)}`;
  const path = parts.get(key) ?? filledPath(draw(diceFor(key)));
  parts.set(key, path);
  return path;
}

const GROUND = filledPath(box(0, -20, SCENE_WIDTH, 20));
const SPOTLIGHT = filledPath(disc(0, 40, 50));

/** Sets a drawing in a light, a sky and a backdrop that the dice choose. */
export function composeScene({ setting, layers }: Drawing, dice: Dice): Scene {
  const light = pick(LIGHTS, dice);
  const { night = false } = light;
  const sky = part(night ? 'night' : 'day', VARIANTS.sky, dice, own => heavens(night, own));
  const marks = part(`${setting} ground`, VARIANTS.ground, dice, own => groundMarks(setting, own));
  return {
    sky: light.sky,
    strokes: [
      { colour: light.sun, path: setting === 'indoors' ? SPOTLIGHT : sky },
      { colour: light.far, path: part(setting, VARIANTS.backdrop, dice, BACKDROPS[setting]) },
      { colour: light.ground, path: GROUND },
      { colour: light.ripple, path: marks },
      ...layers.map(({ ink, ...layer }) => ({ ...layer, colour: light[ink] })),
    ],
  };
}
