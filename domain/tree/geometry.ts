export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Frame extends Size {
  left: number;
  top: number;
}

/** A quadratic Bézier curve. */
export interface Curve {
  start: Point;
  control: Point;
  end: Point;
}

/** An SVG path and its bounding box, both in layout coordinates. */
export interface Shape {
  path: string;
  frame: Frame;
}

/** The parameter difference over which the speed along a curve is estimated. */
const PARAMETER_STEP = 0.05;

export function clampValue(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

/** Angles are in degrees clockwise, with 0 pointing up. */
export function movePoint({ x, y }: Point, angle: number, distance: number): Point {
  const radians = (angle * Math.PI) / 180;
  return { x: x + distance * Math.sin(radians), y: y - distance * Math.cos(radians) };
}

function interpolatePoint(start: Point, end: Point, fraction: number): Point {
  return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
}

export function getDistance(start: Point, end: Point): number {
  return Math.hypot(end.x - start.x, end.y - start.y);
}

/** Returns the point and the tangent's angle at `parameter`, from 0 at the start to 1 at the end. */
export function evaluateCurve(curve: Curve, parameter: number): Point & { angle: number } {
  const first = interpolatePoint(curve.start, curve.control, parameter);
  const second = interpolatePoint(curve.control, curve.end, parameter);
  const { x, y } = interpolatePoint(first, second, parameter);
  return { x, y, angle: (Math.atan2(second.x - first.x, first.y - second.y) * 180) / Math.PI };
}

/** Returns up to `count` points that are `spacing` apart, from the end of `curve` backwards. */
export function sampleCurve(
  curve: Curve,
  spacing: number,
  count: number,
): (Point & { angle: number })[] {
  const points = [];
  for (let parameter = 1; parameter >= 0 && points.length < count;) {
    const point = evaluateCurve(curve, parameter);
    const nextPoint = evaluateCurve(curve, parameter - PARAMETER_STEP);
    points.push(point);
    parameter -= (PARAMETER_STEP * spacing) / getDistance(point, nextPoint);
  }
  return points;
}

export function getBoundingFrame(points: Point[], margin: number): Frame {
  const xValues = points.map(({ x }) => x);
  const yValues = points.map(({ y }) => y);
  const left = Math.floor(Math.min(...xValues) - margin);
  const top = Math.floor(Math.min(...yValues) - margin);
  const width = Math.ceil(Math.max(...xValues) + margin) - left;
  return { left, top, width, height: Math.ceil(Math.max(...yValues) + margin) - top };
}

export function formatPoint({ x, y }: Point): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

/** Returns the outline of `curve` with a thickness that changes from its start to its round end. */
export function createTaperedShape(curve: Curve, startWidth: number, endWidth: number): Shape {
  const widths = [startWidth, (startWidth + endWidth) / 2, endWidth];
  const getEdge = (angleOffset: number): Point[] =>
    [curve.start, curve.control, curve.end].map((point, index) =>
      movePoint(point, evaluateCurve(curve, index / 2).angle + angleOffset, widths[index] / 2),
    );
  const edges = [getEdge(-90), getEdge(90)];
  const [left, right] = edges.map((edge) => edge.map(formatPoint));
  return {
    path: `M${left[0]}Q${left[1]} ${left[2]}A1 1 0 0 1 ${right[2]}Q${right[1]} ${right[0]}Z`,
    frame: getBoundingFrame(edges.flat(), endWidth),
  };
}
