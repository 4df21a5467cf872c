import { useEffect, type ReactNode } from 'react';

import { CodeDetails } from '@/components/leaf-detail/kinds/code-details';
import { useContentProtection } from '@/components/leaf-detail/use-content-protection';
import { useCopyText } from '@/components/leaf-detail/use-copy-text';
import { LoadingState } from '@/components/ui/loading-state';
import { PrimaryButton } from '@/components/ui/primary-button';
import { Sheet } from '@/components/ui/sheet';
import { isBinaryCode } from '@/domain/leaves/binary-code';
import type { LeafSummary } from '@/domain/leaves/leaf-summary';
import { useLeafView } from '@/hooks/use-leaf-view';

/** Reads the leaf itself, because a closing sheet keeps its last props on screen after a relock. */
function CodeSheetContent({ leaf }: { leaf: LeafSummary }): ReactNode {
  const { view } = useLeafView(leaf.id);
  useContentProtection(leaf.isSensitive);
  const copyText = useCopyText();
  if (view?.access !== 'granted' || view.leaf.kind !== 'code') return <LoadingState rowCount={1} />;
  const { fields } = view.leaf;
  const { codeText } = fields;
  return (
    <>
      <CodeDetails leaf={view.leaf} />
      {codeText !== null && !isBinaryCode(fields) && (
        <PrimaryButton label="Copy" onPress={() => copyText(codeText)} />
      )}
    </>
  );
}

/** Open while it is mounted. It closes when the leaf relocks. */
export function CodeSheet({
  leaf,
  onClose,
}: {
  leaf: LeafSummary;
  onClose: () => void;
}): ReactNode {
  const { view, error } = useLeafView(leaf.id);
  const isUnavailable = error !== undefined || (view !== undefined && view.access !== 'granted');
  useEffect(() => {
    if (isUnavailable) onClose();
  }, [isUnavailable, onClose]);
  return (
    <Sheet isOpen title={leaf.title} onClose={onClose}>
      <CodeSheetContent leaf={leaf} />
    </Sheet>
  );
}
