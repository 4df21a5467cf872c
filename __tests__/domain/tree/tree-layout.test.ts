import type { BranchGroup } from '@/domain/branches/branch-groups';
import { getDistance, type Frame } from '@/domain/tree/geometry';
import { computeTreeLayout } from '@/domain/tree/tree-layout';
import type { LeafNode, TreeLayout } from '@/domain/tree/tree-nodes';
import { buildSummary } from '@/test/leaf-builders';

const PHONE = { width: 390, height: 595 };
const TABLET = { width: 1180, height: 571 };
const VIEWPORTS = [{ width: 320, height: 364 }, PHONE, TABLET, { width: 820, height: 930 }];
const baseLeaf = buildSummary({ kind: 'note' });

function buildGroups(groupCount: number, leafCount: number): BranchGroup[] {
  return Array.from({ length: groupCount }, (_group, groupIndex) => ({
    id: `${groupIndex}`,
    name: `Branch ${groupIndex}`,
    kind: null,
    isCustom: true,
    leaves: Array.from({ length: leafCount }, (_leaf, index) => ({
      ...baseLeaf,
      id: `${groupIndex}.${index}`,
    })),
  }));
}

function listLeafNodes(layout: TreeLayout): LeafNode[] {
  return layout.branches.flatMap(({ leaves }) => leaves);
}

function listLabelFrames(layout: TreeLayout): Frame[] {
  return layout.branches.flatMap(({ label }) => label?.frame ?? []);
}

function listPairs<Item>(items: Item[]): [Item, Item][] {
  return items.flatMap((first, index) =>
    items.slice(index + 1).map((second): [Item, Item] => [first, second]),
  );
}

function hasOverlap([first, second]: [Frame, Frame]): boolean {
  return (
    first.left < second.left + second.width &&
    second.left < first.left + first.width &&
    first.top < second.top + second.height &&
    second.top < first.top + first.height
  );
}

describe.each(VIEWPORTS)('with 1 to 20 branches in a $width x $height viewport', (viewport) => {
  const layouts = Array.from({ length: 20 }, (_, index) =>
    computeTreeLayout(buildGroups(index + 1, 30), viewport),
  );

  it('labels each branch once', () => {
    expect(layouts.map((layout) => listLabelFrames(layout).length)).toEqual(
      layouts.map((_, index) => index + 1),
    );
  });

  it('keeps the labels and the headline apart', () => {
    const pairs = layouts.flatMap((layout) =>
      listPairs([...listLabelFrames(layout), layout.scenery.headline]),
    );
    expect(pairs.filter(hasOverlap)).toEqual([]);
  });

  it('keeps every leaf inside the layout', () => {
    for (const layout of layouts) {
      const { width, height, leafSize } = layout.metrics;
      const margins = listLeafNodes(layout).flatMap(({ x, y }) => [x, y, width - x, height - y]);
      expect(Math.min(...margins)).toBeGreaterThanOrEqual(leafSize / 2);
    }
  });

  it('keeps leaf centres at least half a leaf apart', () => {
    for (const layout of layouts) {
      const distances = listPairs(listLeafNodes(layout)).map((pair) => getDistance(...pair));
      expect(Math.min(...distances)).toBeGreaterThanOrEqual(layout.metrics.leafSize / 2);
    }
  });

  it('fits the viewport at the minimum scale', () => {
    for (const { metrics } of layouts) {
      expect(Math.round(metrics.width * metrics.minScale)).toBeLessThanOrEqual(viewport.width);
      expect(Math.round(metrics.height * metrics.minScale)).toBeLessThanOrEqual(viewport.height);
    }
  });
});

describe.each(VIEWPORTS)('a small tree in a $width x $height viewport', (viewport) => {
  const SIZES = [
    [1, 1],
    [1, 14],
    [2, 7],
    [3, 5],
    [6, 2],
  ];

  it.each(SIZES)('titles every leaf of %i branches of %i', (groupCount, leafCount) => {
    const nodes = listLeafNodes(computeTreeLayout(buildGroups(groupCount, leafCount), viewport));
    expect(nodes.filter(({ title }) => title)).toHaveLength(groupCount * leafCount);
  });

  it.each(SIZES)('gives each title of %i branches of %i a 44-point target on screen', (...size) => {
    const layout = computeTreeLayout(buildGroups(size[0], size[1]), viewport);
    const { rowHeight, initialScale } = layout.metrics;
    const titleHeights = listLeafNodes(layout).map(({ title }) => title?.frame.height ?? 0);
    expect(Math.min(rowHeight, ...titleHeights) * initialScale).toBeCloseTo(44);
  });

  it.each(SIZES)('keeps the titles and labels of %i branches of %i apart', (...size) => {
    const layout = computeTreeLayout(buildGroups(size[0], size[1]), viewport);
    const titleFrames = listLeafNodes(layout).flatMap(({ title }) => title?.frame ?? []);
    // A frame is a touch target, whose outer 4 points hold no text.
    const textFrames = [...titleFrames, ...listLabelFrames(layout)].map((frame) => ({
      ...frame,
      top: frame.top + 4,
      height: frame.height - 8,
    }));
    expect(listPairs(textFrames).filter(hasOverlap)).toEqual([]);
  });
});

describe('computeTreeLayout', () => {
  it('counts the leaves that a branch does not draw', () => {
    expect(computeTreeLayout(buildGroups(9, 500), TABLET).branches[5].overflow?.leafCount).toBe(
      484,
    );
  });

  it.each([
    [20, '2'],
    [3, '0'],
  ])('with %i branches, of which "2" has a due leaf, puts "%s" at the top', (count, expected) => {
    const { branches } = computeTreeLayout(buildGroups(count, 9), PHONE, ['2']);
    expect(branches[0].group.id).toBe(expected);
  });

  it.each([1, 5, 30])('draws all %i leaves of a single branch', (leafCount) => {
    expect(listLeafNodes(computeTreeLayout(buildGroups(1, leafCount), PHONE))).toHaveLength(
      leafCount,
    );
  });

  it('draws only the first 16 of 500 leaves on a long branch', () => {
    const groups = buildGroups(9, 500);
    const drawnLeaves = computeTreeLayout(groups, TABLET).branches[5].leaves.map(
      ({ leaf }) => leaf,
    );
    expect(drawnLeaves).toEqual(groups[5].leaves.slice(0, 16));
  });

  it('spreads the leaves over most of a tablet', () => {
    const xValues = listLeafNodes(computeTreeLayout(buildGroups(9, 8), TABLET)).map(({ x }) => x);
    expect(Math.max(...xValues) - Math.min(...xValues)).toBeGreaterThan(TABLET.width * 0.6);
  });

  it('starts a tall tree at a readable scale', () => {
    expect(computeTreeLayout(buildGroups(20, 5), PHONE).metrics.initialScale).toBeGreaterThan(0.75);
  });
});
