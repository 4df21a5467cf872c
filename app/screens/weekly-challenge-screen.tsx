import type { ReactNode } from 'react';

export function WeeklyChallengeScreen(): ReactNode {
  return null;
}
