import { GalleryAddIcon } from '@solar-icons/react-native/linear/gallery-add';
import { MagnifierIcon } from '@solar-icons/react-native/linear/magnifier';
import type { ReactNode } from 'react';

import { Chip } from '@/components/ui/chip';
import { IconButton } from '@/components/ui/icon-button';
import { TabHeader } from '@/components/ui/tab-header';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useRequestImport } from '@/hooks/use-request-import';
import { useSetting } from '@/hooks/use-setting';
import { useUpdateSettings } from '@/hooks/use-update-settings';

function HomeViewToggle(): ReactNode {
  const updateSettings = useUpdateSettings();
  const isTreeView = useSetting('homeView') === 'tree';
  return (
    <Chip
      label={isTreeView ? 'List' : 'Tree'}
      maxFontScale={1.2}
      onPress={() => updateSettings({ homeView: isTreeView ? 'list' : 'tree' })}
    />
  );
}

/** Without leaves, the empty state offers the picker and there is no view to switch. */
export function HomeHeader({ hasLeaves }: { hasLeaves: boolean }): ReactNode {
  const navigation = useAppNavigation();
  const requestImport = useRequestImport();
  const isPro = useSetting('isPro');

  return (
    <TabHeader
      title="Nableaf"
      color="primary"
      trailing={
        <>
          {hasLeaves && isPro && <HomeViewToggle />}
          {hasLeaves && (
            <IconButton
              icon={GalleryAddIcon}
              accessibilityLabel="Choose older screenshots"
              onPress={() => requestImport({ type: 'picker' })}
            />
          )}
          <IconButton
            icon={MagnifierIcon}
            accessibilityLabel="Search"
            onPress={() => navigation.navigate('Search')}
          />
        </>
      }
    />
  );
}
