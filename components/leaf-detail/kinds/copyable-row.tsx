import { CopyIcon } from '@solar-icons/react-native/linear/copy';
import type { ReactNode } from 'react';

import { useCopyText } from '@/components/leaf-detail/use-copy-text';
import { AppPressable } from '@/components/ui/app-pressable';
import { RowContent, type RowContentProps } from '@/components/ui/row-content';
import { useTheme } from '@/hooks/use-theme';

/** A press copies `text`, which defaults to the label. */
export function CopyableRow({
  text,
  ...contentProps
}: RowContentProps & { text?: string }): ReactNode {
  const { colors } = useTheme();
  const copyText = useCopyText();
  return (
    <AppPressable
      accessibilityHint="Copies it"
      onPress={() => copyText(text ?? contentProps.label)}
    >
      <RowContent {...contentProps}>
        <CopyIcon size={18} color={colors.textSecondary} />
      </RowContent>
    </AppPressable>
  );
}
