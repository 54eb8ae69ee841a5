/** `y` runs up from the ground. A `pull` point bends the line towards itself without being on it. */
export interface Point {
  x: number;
  y: number;
  pull: boolean;
}

export interface Outline {
  points: Point[];
  hole?: boolean;
}

export type Shape = Outline[];

/** Reads `'0,0 ~5,9 10,0'`. One or two `~` points in a row make a curve; `;` starts a new outline. */
export function trace(text: string): Shape {
  return text.split('; ').map(part => ({
    points: part.split(' ').map(word => {
      const [x = 0, y = 0] = word.replace('~', '').split(',').map(Number);
      return { x, y, pull: word.startsWith('~') };
    }),
  }));
}

function mapPoints(shapes: Shape[], change: (point: Point) => Partial<Point>): Shape {
  return shapes.flat().map(outline => ({
    ...outline,
    points: outline.points.map(point => ({ ...point, ...change(point) })),
  }));
}

export function fit(
  x: number,
  y: number,
  width: number,
  height: number,
  ...shapes: Shape[]
): Shape {
  return mapPoints(shapes, point => ({ x: x + point.x * width, y: y + point.y * height }));
}

export const at = (x: number, y: number, ...shapes: Shape[]): Shape => fit(x, y, 1, 1, ...shapes);

/** The shapes and their reflection in the centre line. */
export function both(...shapes: Shape[]): Shape {
  return [...shapes.flat(), ...fit(0, 0, -1, 1, ...shapes)];
}

/** One outline from its right half. */
export function mirrored(rightHalf: string): Shape {
  return trace(rightHalf).map(({ points }) => ({
    points: [...points, ...points.map(point => ({ ...point, x: -point.x })).reverse()],
  }));
}

export function times(count: number, draw: (index: number) => Shape): Shape {
  return Array.from({ length: count }, (_, index) => draw(index)).flat();
}

/** Copies side by side, centred on the original. */
export function row(count: number, step: number, ...shapes: Shape[]): Shape {
  return times(count, index => at((index - (count - 1) / 2) * step, 0, ...shapes));
}

/** Copies one above another, from the original upwards. */
export function floors(count: number, step: number, ...shapes: Shape[]): Shape {
  return times(count, index => at(0, index * step, ...shapes));
}

/** Turns anticlockwise about the origin. */
export function turn(degrees: number, ...shapes: Shape[]): Shape {
  const cos = Math.cos((degrees * Math.PI) / 180);
  const sin = Math.sin((degrees * Math.PI) / 180);
  return mapPoints(shapes, ({ x, y }) => ({ x: x * cos - y * sin, y: x * sin + y * cos }));
}

export function around(count: number, ...shapes: Shape[]): Shape {
  return times(count, index => turn((index * 360) / count, ...shapes));
}

/** Opens the shape beneath it in the same layer, so that the scene shows through. */
export function hole(...shapes: Shape[]): Shape {
  return shapes.flat().map(outline => ({ ...outline, hole: true }));
}

/** Overlapping outlines must wind the same way, or they would cancel each other out. */
function wound({ points, hole: isHole = false }: Outline): Point[] {
  const area = points.reduce((sum, point, index) => {
    const next = points[(index + 1) % points.length] ?? point;
    return sum + point.x * next.y - next.x * point.y;
  }, 0);
  return area < 0 === isHole ? points : [...points].reverse();
}

const COMMAND_BY_POINT_COUNT = ['', 'L', 'Q', 'C'];

function commands(points: Point[]): string {
  let path = '';
  let waiting: string[] = [];
  for (const { x, y, pull } of points) {
    waiting.push(`${Math.round(x * 10) / 10} ${Math.round(y * -10) / 10}`);
    if (!pull) {
      path += (path ? COMMAND_BY_POINT_COUNT[waiting.length] : 'M') + waiting.join(' ');
      waiting = [];
    }
  }
  return path;
}

export function filledPath(shape: Shape): string {
  return shape.map(outline => `${commands(wound(outline))}Z`).join('');
}

export function strokedPath(shape: Shape): string {
  return shape.map(outline => commands(outline.points)).join('');
}
