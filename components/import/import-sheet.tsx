import type { ReactNode } from 'react';

export function ImportSheet(): ReactNode {
  return null;
}
