import type { ReactNode } from 'react';

export function AppearanceScreen(): ReactNode {
  return null;
}
