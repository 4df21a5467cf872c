import type { ReactNode } from 'react';

export function PhotoCleanupScreen(): ReactNode {
  return null;
}
