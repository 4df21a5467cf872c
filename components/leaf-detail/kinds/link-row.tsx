import { LinkMinimalistic2Icon } from '@solar-icons/react-native/bold/link-minimalistic-2';
import type { ReactNode } from 'react';

import { CopyableRow } from '@/components/leaf-detail/kinds/copyable-row';
import { NoticeBanner } from '@/components/ui/notice-banner';
import { SettingsGroup } from '@/components/ui/settings-group';
import { KIND_COLORS } from '@/constants/theme';
import type { LeafKind } from '@/domain/leaves/leaf-fields';
import { isWebUrl } from '@/domain/leaves/primary-action';
import { getHostName } from '@/extraction/parsers/link-parser';

export function LinkRow({ url, kind }: { url: string | null; kind: LeafKind }): ReactNode {
  if (url === null || !isWebUrl(url)) {
    return (
      <NoticeBanner
        icon={LinkMinimalistic2Icon}
        message="This leaf has no web link yet. Add one to open the page from here."
      />
    );
  }
  return (
    <SettingsGroup>
      <CopyableRow
        icon={LinkMinimalistic2Icon}
        iconColor={KIND_COLORS[kind]}
        label={getHostName(url)}
        text={url}
      />
    </SettingsGroup>
  );
}
