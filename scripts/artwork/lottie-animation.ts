import { DomUtils, parseDocument } from 'htmlparser2';

import { createShapeGroup, createStaticProperty } from '@/scripts/artwork/lottie-shapes';
import {
  FRAMES_PER_SECOND,
  type Keyframes,
  type LayerMotion,
  type Pose,
} from '@/scripts/artwork/mascot-poses';

const SHAPE_LAYER_TYPE = 4;
const EASE_IN_OUT = { o: { x: 0.4, y: 0 }, i: { x: 0.6, y: 1 } };

function createProperty<Value>(
  keyframes: Keyframes<Value>,
  convertValue: (value: Value) => number | number[],
): object {
  const entries = Object.entries(keyframes);
  if (entries.length === 1) return createStaticProperty(convertValue(entries[0][1]));
  return {
    a: 1,
    k: entries.map(([frame, value]) => ({
      t: Number(frame),
      s: [convertValue(value)].flat(),
      ...EASE_IN_OUT,
    })),
  };
}

function createTransform(pivot = '0 0', motion: LayerMotion = {}): object {
  const [pivotX, pivotY] = pivot.split(' ').map(Number);
  return {
    a: createStaticProperty([pivotX, pivotY, 0]),
    p: createProperty(motion.offset ?? { 0: [0, 0] }, ([x, y]) => [pivotX + x, pivotY + y, 0]),
    s: createProperty(motion.scale ?? { 0: [100, 100] }, ([x, y]) => [x, y, 100]),
    r: createProperty(motion.rotation ?? { 0: 0 }, Number),
    o: createProperty(motion.opacity ?? { 0: 100 }, Number),
  };
}

/** Returns the Lottie document of `pose`. It has every outfit, and the app removes the unused ones. */
export function createAnimation(svgSource: string, pose: Pose): object {
  const [svg] = DomUtils.getElementsByTagName('svg', parseDocument(svgSource, { xmlMode: true }));
  const [left, top, width, height] = svg.attribs.viewBox.split(' ').map(Number);
  // SVG paints its first element at the back, and Lottie paints its first at the front.
  const groups = DomUtils.getElementsByTagName('g', svg)
    .filter(
      ({ attribs: { id, display } }) =>
        display !== 'none' || id in pose.layers || id.startsWith('outfit-'),
    )
    .reverse();
  const layerIds = [...groups.map((group) => group.attribs.id), 'viewBox'];
  const getLayerIndex = (id: string): number => layerIds.indexOf(id) + 1;
  const createLayer = (id: string, transform: object, shapes: object[]): object => ({
    ty: SHAPE_LAYER_TYPE,
    nm: id,
    ind: getLayerIndex(id),
    ip: 0,
    op: pose.frameCount,
    st: 0,
    ks: transform,
    shapes,
  });

  const layers = groups.map(({ attribs, children }) => {
    const transform = createTransform(attribs['data-pivot'], pose.layers[attribs.id]);
    const shapes = DomUtils.findAll(() => true, children).map((shape) =>
      createShapeGroup(shape.attribs),
    );
    const parent = getLayerIndex(attribs['data-parent'] ?? 'viewBox');
    return { ...createLayer(attribs.id, transform, shapes.reverse()), parent };
  });
  const viewBoxLayer = createLayer(
    'viewBox',
    createTransform('0 0', { offset: { 0: [-left, -top] } }),
    [],
  );

  return {
    v: '5.7.0',
    fr: FRAMES_PER_SECOND,
    ip: 0,
    op: pose.frameCount,
    w: width,
    h: height,
    assets: [],
    layers: [...layers, viewBoxLayer],
  };
}
