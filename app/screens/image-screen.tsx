import type { ReactNode } from 'react';

export function ImageScreen(): ReactNode {
  return null;
}
