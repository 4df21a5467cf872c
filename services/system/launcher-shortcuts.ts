import { formatShortcutLink } from '@/domain/app-link';
import { setShortcuts, type LauncherShortcut } from '@/modules/launcher-shortcuts';
import type { ImportTrigger, SystemSearch } from '@/services/system/system-services';

/** Android guarantees five shortcuts, and one is the import shortcut. */
const MAX_LEAF_SHORTCUT_COUNT = 4;

const IMPORT_SHORTCUT: LauncherShortcut = {
  title: 'Catch screenshot',
  url: formatShortcutLink({ target: 'import' }),
};

/** Launchers search app shortcuts, so both surfaces share one list. */
export function createLauncherShortcuts(): {
  launcherShortcut: ImportTrigger;
  search: SystemSearch;
} {
  let importShortcuts: LauncherShortcut[] = [];
  let leafShortcuts: LauncherShortcut[] = [];
  let publishedJson: string | undefined;

  async function publishShortcuts(): Promise<void> {
    const shortcuts = [...importShortcuts, ...leafShortcuts];
    const json = JSON.stringify(shortcuts);
    if (json !== publishedJson && (await setShortcuts(shortcuts))) publishedJson = json;
  }

  return {
    launcherShortcut: {
      setVisible(isVisible) {
        importShortcuts = isVisible ? [IMPORT_SHORTCUT] : [];
        return publishShortcuts();
      },
    },
    search: {
      setEntries(entries) {
        leafShortcuts = entries.slice(0, MAX_LEAF_SHORTCUT_COUNT).map(({ id, title }) => ({
          title,
          url: formatShortcutLink({ target: 'leaf', leafId: id }),
        }));
        return publishShortcuts();
      },
    },
  };
}
