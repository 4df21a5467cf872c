import { useState, type ReactNode } from 'react';

import { Chip } from '@/components/ui/chip';
import { ChipRow } from '@/components/ui/chip-row';
import { KindBadge } from '@/components/ui/kind-badge';
import { KIND_LABELS } from '@/constants/kind-labels';
import type { Screenshot } from '@/domain/images/screenshot';
import type { LeafKind } from '@/domain/leaves/leaf-fields';
import { rankKinds } from '@/extraction/extract-drafts';

interface KindPickerProps {
  value: LeafKind;
  screenshot: Screenshot;
  onChange: (kind: LeafKind) => void;
}

export function KindPicker({ value, screenshot, onChange }: KindPickerProps): ReactNode {
  // The initial kind comes first, so that it is visible without scrolling.
  const [kinds] = useState(() => [...new Set([value, ...rankKinds(screenshot)])]);
  return (
    <ChipRow>
      {kinds.map((kind) => (
        <Chip
          key={kind}
          label={KIND_LABELS[kind]}
          leading={<KindBadge kind={kind} size={22} />}
          isSelected={kind === value}
          onPress={() => onChange(kind)}
        />
      ))}
    </ChipRow>
  );
}
