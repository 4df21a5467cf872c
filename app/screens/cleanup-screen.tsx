import type { ReactNode } from 'react';

export function CleanupScreen(): ReactNode {
  return null;
}
