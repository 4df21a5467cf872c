import type { ReactNode } from 'react';

import type { RowContentProps } from '@/components/ui/row-content';
import { SettingsGroup } from '@/components/ui/settings-group';
import { SettingsRow } from '@/components/ui/settings-row';
import { Sheet } from '@/components/ui/sheet';

export interface SheetAction extends RowContentProps {
  onPress: () => void;
  isSelected?: boolean;
}

interface ActionSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  actions: readonly SheetAction[];
}

/** Pressing a row closes the sheet, then runs the row's action. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactNode {
  return (
    <Sheet {...sheetProps}>
      <SettingsGroup>
        {actions.map((action, index) => (
          <SettingsRow
            key={index}
            {...action}
            trailing={null}
            onPress={() => {
              sheetProps.onClose();
              action.onPress();
            }}
          />
        ))}
      </SettingsGroup>
    </Sheet>
  );
}
