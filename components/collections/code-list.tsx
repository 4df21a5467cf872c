import { CopyIcon } from '@solar-icons/react-native/linear/copy';
import { LockKeyholeIcon } from '@solar-icons/react-native/linear/lock-keyhole';
import { QrCodeIcon } from '@solar-icons/react-native/linear/qr-code';
import { useState, type ReactElement, type ReactNode } from 'react';

import { CodeSheet } from '@/components/collections/code-sheet';
import type { CollectionProps } from '@/components/collections/collection-props';
import { useAction } from '@/components/feedback/use-action';
import { useCopyText } from '@/components/leaf-detail/use-copy-text';
import { CardAction } from '@/components/leaf/card-action';
import { LeafCard } from '@/components/leaf/leaf-card';
import { LeafList } from '@/components/leaf/leaf-list';
import { getVisibleFields } from '@/domain/collections';
import type { LeafSummary } from '@/domain/leaves/leaf-summary';
import { useWorkflow } from '@/hooks/use-workflow';
import { openLeaf } from '@/workflows/leaves/leaf-commands';

export function CodeList({ leaves, empty }: CollectionProps): ReactNode {
  const [shownLeaf, setShownLeaf] = useState<LeafSummary | null>(null);
  const copyText = useCopyText();
  const runOpenLeaf = useWorkflow(openLeaf);
  const [showCode] = useAction(async (leaf: LeafSummary) => {
    await runOpenLeaf(leaf.id);
    setShownLeaf(leaf);
  });

  function renderLeaf(leaf: LeafSummary): ReactElement {
    const fields = getVisibleFields(leaf, 'code');
    const discountCode = fields?.codeType === 'discount' ? fields.codeText : null;
    const showButton = leaf.isSensitive
      ? { icon: LockKeyholeIcon, label: 'Unlock' }
      : { icon: QrCodeIcon, label: 'Show' };
    const action = discountCode
      ? { icon: CopyIcon, label: 'Copy', onPress: () => copyText(discountCode) }
      : { ...showButton, onPress: () => showCode(leaf) };
    return (
      <LeafCard
        leaf={leaf}
        subtitle={discountCode ?? undefined}
        trailing={<CardAction {...action} leafTitle={leaf.title} />}
      />
    );
  }

  return (
    <>
      <LeafList leaves={leaves} empty={empty} renderLeaf={renderLeaf} />
      {shownLeaf && <CodeSheet leaf={shownLeaf} onClose={() => setShownLeaf(null)} />}
    </>
  );
}
