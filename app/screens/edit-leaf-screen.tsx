import type { ReactNode } from 'react';

export function EditLeafScreen(): ReactNode {
  return null;
}
