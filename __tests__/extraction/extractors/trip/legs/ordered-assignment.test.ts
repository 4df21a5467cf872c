import { assignInOrder } from '@/extraction/extractors/trip/legs/ordered-assignment';

const assignNearest = (targets: number[], candidates: number[]) =>
  assignInOrder(targets, candidates, (target, candidate) => Math.abs(target - candidate), 20);

describe('assignInOrder', () => {
  it('skips candidates that are far from every target', () => {
    expect(assignNearest([10, 20], [1, 9, 21, 40])).toEqual([9, 21]);
  });

  it('takes a farther candidate when the next target needs the nearest', () => {
    expect(assignNearest([10, 20], [3, 13])).toEqual([3, 13]);
  });

  it('leaves a target unassigned when candidates run out', () => {
    expect(assignNearest([10, 20], [19])).toEqual([null, 19]);
  });

  it('takes the earlier of two candidates with equal costs', () => {
    expect(assignNearest([10], [9, 11])).toEqual([9]);
  });
});
