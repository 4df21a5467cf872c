import type { Action } from 'expo-quick-actions';
import { setImmediate as flushPromises } from 'node:timers/promises';

import {
  createLauncherShortcuts,
  createLauncherShortcutSource,
} from '@/services/system/launcher-shortcuts';

jest.mock('react-native', () => ({ AppState: { currentState: 'active' } }));

const initial = { id: 'nableaf://import?source=shortcut', title: 'Catch screenshot' };
const addListener = jest.fn();
const setItems = jest.fn(async (_actions?: Action[]) => {});
const loadQuickActions = async () => ({ initial, addListener, setItems });

test('reports the launch shortcut once across subscriptions', async () => {
  const subscribe = createLauncherShortcutSource(loadQuickActions);
  const listener = jest.fn();
  const unsubscribe = subscribe(listener);
  await flushPromises();

  unsubscribe();
  subscribe(listener);
  await flushPromises();

  expect(listener.mock.calls).toEqual([
    [{ type: 'link', url: 'nableaf://import?source=shortcut' }],
  ]);
});

test('reports a shortcut that is selected while the app runs', async () => {
  const listener = jest.fn();
  createLauncherShortcutSource(loadQuickActions)(listener);
  await flushPromises();

  addListener.mock.lastCall?.[0]({ id: 'nableaf://leaf/1', title: 'Dinner' });
  await flushPromises();

  expect(listener).toHaveBeenLastCalledWith({ type: 'link', url: 'nableaf://leaf/1' });
});

test('lists the import shortcut before at most four leaves', async () => {
  const { launcherShortcut, search } = createLauncherShortcuts(loadQuickActions);

  await search.setEntries(['A', 'B', 'C', 'D', 'E'].map((title) => ({ id: title, title })));
  await launcherShortcut.setVisible(true);

  const actions = setItems.mock.lastCall?.[0];
  expect(actions?.map(({ title }) => title)).toEqual(['Catch screenshot', 'A', 'B', 'C', 'D']);
});
