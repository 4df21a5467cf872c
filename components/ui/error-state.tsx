import { DangerTriangleIcon } from '@solar-icons/react-native/bold/danger-triangle';
import type { ReactNode } from 'react';

import type { ButtonAction } from '@/components/ui/button-props';
import { EmptyState } from '@/components/ui/empty-state';
import { IconBadge } from '@/components/ui/icon-badge';
import { useTheme } from '@/hooks/use-theme';

interface ErrorStateProps {
  title?: string;
  message?: string;
  onRetry: () => void;
  secondaryAction?: ButtonAction;
}

export function ErrorState({
  title = 'That didn’t load',
  message = 'Try again in a moment.',
  onRetry,
  secondaryAction,
}: ErrorStateProps): ReactNode {
  const { tones } = useTheme();
  return (
    <EmptyState
      title={title}
      message={message}
      illustration={<IconBadge icon={DangerTriangleIcon} color={tones.due.outline} size={80} />}
      action={{ label: 'Try again', onPress: onRetry }}
      secondaryAction={secondaryAction}
    />
  );
}
