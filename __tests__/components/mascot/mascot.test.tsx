import { render, screen } from '@testing-library/react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Mascot } from '@/components/mascot/mascot';
import { OUTFITS } from '@/domain/settings';

jest.mock('react-native-reanimated', () => ({ useReducedMotion: jest.fn() }));

function getAnimationProps() {
  return screen.getByTestId('mascot', { includeHiddenElements: true }).props;
}

function getOutfitLayerNames() {
  const layers: { nm: string }[] = getAnimationProps().source.layers;
  return layers.map(({ nm }) => nm).filter((name) => name.startsWith('outfit-'));
}

describe('Mascot', () => {
  it.each([
    [true, false],
    [false, true],
  ])('sets autoPlay to %s when reduced motion is %s', async (expectedAutoPlay, isMotionReduced) => {
    jest.mocked(useReducedMotion).mockReturnValueOnce(isMotionReduced);
    await render(<Mascot width={200} />);
    expect(getAnimationProps().autoPlay).toBe(expectedAutoPlay);
  });

  it('stops halfway through the animation when it does not loop', async () => {
    await render(<Mascot width={200} pose="importing" />);
    const expectedLastFrame = Math.round(getAnimationProps().source.op / 2);
    await screen.rerender(<Mascot width={200} pose="importing" shouldLoop={false} />);
    expect(getAnimationProps()).toMatchObject({ loop: false, source: { op: expectedLastFrame } });
  });

  it('shows the middle frame when motion is reduced', async () => {
    jest.mocked(useReducedMotion).mockReturnValueOnce(true);
    await render(<Mascot width={200} pose="importing" shouldLoop={false} />);
    expect(getAnimationProps().source).toMatchObject({ ip: 27, op: 54 });
  });

  it('has no outfit layer by default', async () => {
    await render(<Mascot width={200} />);
    expect(getOutfitLayerNames()).toEqual([]);
  });

  it.each(OUTFITS.filter((outfit) => outfit !== 'none'))(
    'has only the layer of the %s outfit',
    async (outfit) => {
      await render(<Mascot width={200} outfit={outfit} />);
      expect(getOutfitLayerNames()).toEqual([`outfit-${outfit}`]);
    },
  );
});
