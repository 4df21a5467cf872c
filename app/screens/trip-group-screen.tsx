import type { ReactNode } from 'react';

export function TripGroupScreen(): ReactNode {
  return null;
}
