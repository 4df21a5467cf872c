import { assignInOrder } from '@/extraction/extractors/trip/leg-assignment';

describe('assignInOrder', () => {
  it('gives two legs that prefer one column different columns', () => {
    expect(
      assignInOrder([
        [0, 5, 1],
        [0, 5, 4],
      ]),
    ).toEqual([1, 2]);
  });

  it('keeps the columns in the order of the legs', () => {
    expect(
      assignInOrder([
        [0, 3, 5],
        [0, 5, 3],
      ]),
    ).toEqual([1, 2]);
  });

  it('gives column 0 to a leg that has no better column left', () => {
    expect(
      assignInOrder([
        [0, 2],
        [0, 5],
      ]),
    ).toEqual([0, 1]);
  });
});
