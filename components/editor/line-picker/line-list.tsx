import type { ReactNode } from 'react';

import type { LineListProps } from '@/components/editor/line-picker/line-overlay';
import { SettingsGroup } from '@/components/ui/settings-group';
import { SettingsRow } from '@/components/ui/settings-row';

/** The recognised lines as full-size rows, for print that is too small to tap in the picture. */
export function LineList({ screenshot, selectedLines, onPressLine }: LineListProps): ReactNode {
  const lines = [...screenshot.lines].sort((first, second) => first.frame.top - second.frame.top);
  return (
    <SettingsGroup>
      {lines.map((line, index) => (
        <SettingsRow
          key={index}
          label={line.text}
          isSelected={selectedLines.includes(line)}
          onPress={() => onPressLine(line)}
        />
      ))}
    </SettingsGroup>
  );
}
