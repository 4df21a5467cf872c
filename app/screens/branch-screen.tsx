import type { ReactNode } from 'react';

export function BranchScreen(): ReactNode {
  return null;
}
