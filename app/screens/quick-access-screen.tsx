import type { ReactNode } from 'react';

export function QuickAccessScreen(): ReactNode {
  return null;
}
