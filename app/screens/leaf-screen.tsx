import type { ReactNode } from 'react';

export function LeafScreen(): ReactNode {
  return null;
}
