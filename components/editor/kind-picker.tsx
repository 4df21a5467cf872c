import { useState, type ReactNode } from 'react';

import { Chip } from '@/components/ui/chip';
import { ChipRow } from '@/components/ui/chip-row';
import { KindBadge } from '@/components/ui/kind-badge';
import { KIND_LABELS } from '@/constants/kind-labels';
import { LEAF_KINDS, type LeafKind } from '@/domain/leaves/leaf-fields';

interface KindPickerProps {
  value: LeafKind;
  onChange: (kind: LeafKind) => void;
}

export function KindPicker({ value, onChange }: KindPickerProps): ReactNode {
  // The initial kind comes first, so that it is visible without scrolling.
  const [kinds] = useState(() => [...new Set([value, ...LEAF_KINDS])]);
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
