type Attributes = Record<string, string | undefined>;

/** A Lottie cubic path: closed flag, vertices, and in and out tangents relative to each vertex. */
interface BezierPath {
  c: boolean;
  v: number[][];
  i: number[][];
  o: number[][];
}

const ROUND_LINE_STYLE = 2;

export function createStaticProperty(value: unknown): object {
  return { a: 0, k: value };
}

function parseSubpath(pathData: string): BezierPath {
  const path: BezierPath = { c: pathData.endsWith('Z'), v: [], i: [], o: [] };
  for (const [, command, operands] of pathData.matchAll(/([MLC])([^A-Z]+)/g)) {
    const numbers = operands.trim().split(/[ ,]+/).map(Number);
    const [x, y] = numbers.slice(-2);
    if (command === 'C') {
      const [previousX, previousY] = path.v[path.v.length - 1];
      path.o[path.o.length - 1] = [numbers[0] - previousX, numbers[1] - previousY];
    }
    path.v.push([x, y]);
    path.i.push(command === 'C' ? [numbers[2] - x, numbers[3] - y] : [0, 0]);
    path.o.push([0, 0]);
  }
  return path;
}

function createGeometry({ d: pathData, cx, cy, r, rx = r, ry = r }: Attributes): object[] {
  if (pathData === undefined) {
    const center = createStaticProperty([Number(cx), Number(cy)]);
    const size = createStaticProperty([2 * Number(rx), 2 * Number(ry)]);
    return [{ ty: 'el', d: 1, p: center, s: size }];
  }
  if (/[^MLCZ\d .,-]/.test(pathData)) {
    throw new Error(`Path "${pathData}" has a command other than M, L, C or Z`);
  }
  return pathData
    .split(/(?=M)/)
    .map((subpath) => ({ ty: 'sh', ks: createStaticProperty(parseSubpath(subpath)) }));
}

function createPaint(hexColor: string): object {
  const channels = [...Buffer.from(hexColor.slice(1), 'hex')].map((byte) =>
    Number((byte / 255).toFixed(3)),
  );
  return { c: createStaticProperty([...channels, 1]), o: createStaticProperty(100) };
}

/** Converts the attributes of an SVG path, circle or ellipse to a Lottie shape group. */
export function createShapeGroup(attributes: Attributes): object {
  const items = createGeometry(attributes);
  if (attributes.stroke !== undefined) {
    const width = createStaticProperty(Number(attributes['stroke-width']));
    items.push({
      ty: 'st',
      ...createPaint(attributes.stroke),
      w: width,
      lc: ROUND_LINE_STYLE,
      lj: ROUND_LINE_STYLE,
    });
  }
  if (attributes.fill !== undefined)
    items.push({ ty: 'fl', ...createPaint(attributes.fill), r: 1 });
  items.push({
    ty: 'tr',
    a: createStaticProperty([0, 0]),
    p: createStaticProperty([0, 0]),
    s: createStaticProperty([100, 100]),
    r: createStaticProperty(0),
    o: createStaticProperty(100),
  });
  return { ty: 'gr', it: items };
}
