import { expandFrame } from '@/components/editor/line-picker/line-targets';

const FRAME = { left: 100, top: 100, width: 20, height: 20 };

describe('expandFrame', () => {
  it('centres a target of minSize on an isolated frame', () => {
    expect(expandFrame(FRAME, [FRAME], 60)).toEqual({ left: 80, top: 80, width: 60, height: 60 });
  });

  it('stops half-way to the frame below', () => {
    const { top, height } = expandFrame(FRAME, [FRAME, { ...FRAME, top: 130 }], 60);
    expect(top + height).toBe(125);
  });
});
