import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/app-text';

interface CenteredHeadingProps {
  title: string;
  message?: string;
  variant?: 'title' | 'display';
}

/** The parent sets the gap between the two texts. */
export function CenteredHeading({
  title,
  message,
  variant = 'title',
}: CenteredHeadingProps): ReactNode {
  return (
    <>
      <AppText accessibilityRole="header" variant={variant} align="center">
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
      )}
    </>
  );
}
