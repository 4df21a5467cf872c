import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { useCopyText } from '@/components/leaf-detail/use-copy-text';
import { AppText } from '@/components/ui/app-text';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { SecondaryButton } from '@/components/ui/secondary-button';
import { useTheme } from '@/hooks/use-theme';
import { useTranslateLeafQuery } from '@/store/api/device-api';

export function Translation({ leafId }: { leafId: string }): ReactNode {
  const { colors } = useTheme();
  const copyText = useCopyText();
  const { data: text, isFetching, refetch } = useTranslateLeafQuery(leafId);

  if (isFetching) {
    return (
      <EmptyState
        illustration={<ActivityIndicator size="large" color={colors.primary} />}
        title="Translating"
        message="The first time, your device downloads the language. Your text is never sent anywhere."
      />
    );
  }
  if (text === undefined) {
    return (
      <ErrorState
        title="That didn’t translate"
        message="Go online to download a new language. Some languages, and your own, can’t be translated."
        onRetry={refetch}
      />
    );
  }
  return (
    <>
      <AppText selectable>{text}</AppText>
      <AppText variant="caption" color="textSecondary">
        Translated on this device.
      </AppText>
      <SecondaryButton label="Copy translation" onPress={() => copyText(text)} />
    </>
  );
}
