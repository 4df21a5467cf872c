import type { ReactNode } from 'react';

export function PinPlacementScreen(): ReactNode {
  return null;
}
