import type * as QuickActions from 'expo-quick-actions';
import { AppState } from 'react-native';

import { formatShortcutLink } from '@/domain/app-link';
import type { ExternalRequestSource } from '@/services/external-request';
import { createQueuedRequestSource } from '@/services/system/queued-request-source';
import type { ImportTrigger, SystemSearch } from '@/services/system/system-services';

type Action = QuickActions.Action;

/** Android guarantees five shortcuts, and one is the import shortcut. */
const MAX_LEAF_SHORTCUT_COUNT = 4;

// An action's id is the link that it opens.
const IMPORT_ACTION: Action = {
  id: formatShortcutLink({ target: 'import' }),
  title: 'Catch screenshot',
  icon: 'ic_launcher',
};

/**
 * The library reads the launch action once, on import. A background task can start JavaScript
 * before any activity exists, so the import is deferred until one does.
 */
type QuickActionsLoader = () => Promise<
  Pick<typeof QuickActions, 'addListener' | 'initial' | 'setItems'>
>;

/** Launchers search app shortcuts, so both surfaces share one list. */
export function createLauncherShortcuts(loadQuickActions: QuickActionsLoader): {
  launcherShortcut: ImportTrigger;
  search: SystemSearch;
} {
  let importActions: Action[] = [];
  let leafActions: Action[] = [];
  let publishedJson: string | undefined;

  async function publishActions(): Promise<void> {
    // `setItems` throws without a current activity.
    if (AppState.currentState !== 'active') return;
    const { setItems } = await loadQuickActions();
    const actions = [...importActions, ...leafActions];
    const json = JSON.stringify(actions);
    if (json !== publishedJson) await setItems(actions);
    publishedJson = json;
  }

  return {
    launcherShortcut: {
      setVisible(isVisible) {
        importActions = isVisible ? [IMPORT_ACTION] : [];
        return publishActions();
      },
    },
    search: {
      setEntries(entries) {
        leafActions = entries.slice(0, MAX_LEAF_SHORTCUT_COUNT).map(({ id, title }) => ({
          id: formatShortcutLink({ target: 'leaf', leafId: id }),
          title,
          icon: IMPORT_ACTION.icon,
        }));
        return publishActions();
      },
    },
  };
}

export function createLauncherShortcutSource(
  loadQuickActions: QuickActionsLoader,
): ExternalRequestSource {
  const pendingActions: Action[] = [];
  let changeListener: (() => void) | undefined;
  let isObserving = false;

  async function observeActions(): Promise<void> {
    const { addListener, initial } = await loadQuickActions();
    if (initial) pendingActions.push(initial);
    addListener((action) => {
      pendingActions.push(action);
      changeListener?.();
    });
    isObserving = true;
  }

  return createQueuedRequestSource({
    async takeRequests() {
      if (!isObserving) await observeActions();
      return pendingActions.splice(0).map(({ id }) => ({ type: 'link', url: id }));
    },
    addChangeListener(listener) {
      changeListener = listener;
      return { remove: () => (changeListener = undefined) };
    },
  });
}
