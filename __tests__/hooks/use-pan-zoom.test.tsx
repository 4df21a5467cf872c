import { renderHook } from '@testing-library/react-native';

import type { Size } from '@/domain/tree/geometry';
import { usePanZoom } from '@/hooks/use-pan-zoom';

const LANDSCAPE = { width: 1180, height: 820 };

it.each([
  ['resets a zoom after a rotation', { width: 820, height: 1180 }, 1],
  ['keeps a zoom when only the height changes', { width: 1180, height: 700 }, 3],
])('%s', async (_name, nextSize, expectedScale) => {
  const { result, rerender } = await renderHook((size: Size) => usePanZoom(size, size), {
    initialProps: LANDSCAPE,
  });
  result.current.scale.set(3);

  await rerender(nextSize);

  expect(result.current.scale.get()).toBe(expectedScale);
});
