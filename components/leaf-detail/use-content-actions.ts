import { CopyIcon } from '@solar-icons/react-native/bold/copy';
import { FileTextIcon } from '@solar-icons/react-native/bold/file-text';
import { GlobalIcon } from '@solar-icons/react-native/bold/global';
import { UserPlusIcon } from '@solar-icons/react-native/bold/user-plus';

import { useAction } from '@/components/feedback/use-action';
import { useCopyText } from '@/components/leaf-detail/use-copy-text';
import type { SheetAction } from '@/components/ui/action-sheet';
import { showToast } from '@/components/ui/toast';
import { KIND_COLORS } from '@/constants/theme';
import type { Leaf } from '@/domain/leaves/leaf';
import { getClipboardText } from '@/domain/presentation/leaf-facts';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useRequirePro } from '@/hooks/use-require-pro';
import { useServices } from '@/hooks/use-services';
import { useSetting } from '@/hooks/use-setting';
import { useWorkflow } from '@/hooks/use-workflow';
import { addContact } from '@/workflows/leaf-actions/add-contact';
import { exportPdf } from '@/workflows/leaf-actions/export-pdf';

const ICON_COLOR = KIND_COLORS.trip;

/** Returns the menu actions that only read the leaf. */
export function useContentActions(
  leaf: Leaf,
  openSheet: (name: 'translation') => void,
): SheetAction[] {
  const time = useCurrentTime();
  const { translator } = useServices();
  const isPro = useSetting('isPro');
  const requirePro = useRequirePro();
  const copyText = useCopyText();
  const runAddContact = useWorkflow(addContact);
  const [startExport] = useAction(useWorkflow(exportPdf));
  const [startAddContact] = useAction(async () => {
    if (await runAddContact(leaf.id)) showToast({ message: 'Added to your contacts' });
  });

  const translateAction = {
    label: 'Translate',
    icon: GlobalIcon,
    onPress: () => openSheet('translation'),
  };
  const proActions = [
    ...(translator.isSupported ? [translateAction] : []),
    { label: 'Add to contacts', icon: UserPlusIcon, onPress: startAddContact },
    { label: 'Export PDF', icon: FileTextIcon, onPress: () => startExport(leaf.id) },
  ];
  return [
    {
      label: leaf.kind === 'code' ? 'Copy code' : 'Copy text',
      icon: CopyIcon,
      iconColor: ICON_COLOR,
      onPress: () => copyText(getClipboardText(leaf, time)),
    },
    ...proActions.map((action) => ({
      ...action,
      iconColor: ICON_COLOR,
      hasProTag: !isPro,
      onPress: () => {
        if (requirePro('leafActions')) action.onPress();
      },
    })),
  ];
}
