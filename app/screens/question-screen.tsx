import type { ReactNode } from 'react';

export function QuestionScreen(): ReactNode {
  return null;
}
