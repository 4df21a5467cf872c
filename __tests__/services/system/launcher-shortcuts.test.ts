import { setShortcuts } from '@/modules/launcher-shortcuts';
import { createLauncherShortcuts } from '@/services/system/launcher-shortcuts';

jest.mock('@/modules/launcher-shortcuts', () => ({ setShortcuts: jest.fn(async () => true) }));

afterEach(() => jest.clearAllMocks());

test('lists the import shortcut before at most four leaves', async () => {
  const { launcherShortcut, search } = createLauncherShortcuts();

  await search.setEntries(['A', 'B', 'C', 'D', 'E'].map((id) => ({ id, title: id })));
  await launcherShortcut.setVisible(true);

  expect(setShortcuts).toHaveBeenLastCalledWith([
    { title: 'Catch screenshot', url: 'nableaf://import?source=shortcut' },
    ...['A', 'B', 'C', 'D'].map((id) => ({
      title: id,
      url: `nableaf://leaf/${id}?source=shortcut`,
    })),
  ]);
});

test.each([
  ['does not publish an unchanged list again', true, 1],
  ['retries a list that the system rate-limited', false, 2],
])('%s', async (_title, isAccepted, expectedCallCount) => {
  jest.mocked(setShortcuts).mockResolvedValueOnce(isAccepted);
  const { launcherShortcut } = createLauncherShortcuts();

  await launcherShortcut.setVisible(true);
  await launcherShortcut.setVisible(true);

  expect(setShortcuts).toHaveBeenCalledTimes(expectedCallCount);
});
