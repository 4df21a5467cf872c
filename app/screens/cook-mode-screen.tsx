import type { ReactNode } from 'react';

export function CookModeScreen(): ReactNode {
  return null;
}
