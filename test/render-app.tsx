import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '@/app/app';
import { createAppStore, type AppStore } from '@/store/create-app-store';
import type { RootState } from '@/store/root-reducer';
import type { TestContext } from '@/test/create-test-context';
import { createTestStore } from '@/test/create-test-store';

/** Covers the store's notification frame, and the tab navigator's render 48 ms after a change. */
const RENDER_DELAY_MS = 50;

let launchedStore: AppStore | null = null;

/** A render can start further queries, so this advances the timers until the state is stable. */
export async function waitForQueries(store: AppStore): Promise<void> {
  let previousState: RootState;
  do {
    previousState = store.getState();
    await act(() => jest.advanceTimersByTimeAsync(RENDER_DELAY_MS));
  } while (store.getState() !== previousState);
}

async function launchApp(context: TestContext, store: AppStore): Promise<AppStore> {
  launchedStore = store;
  await render(<App services={context.services} store={store} />);
  await screen.findAllByRole('button');
  await waitForQueries(store);
  return store;
}

/** Launches the real app over the context's services, database and settings. */
export async function renderApp(context: TestContext): Promise<AppStore> {
  return launchApp(context, await createTestStore(context.services, context.getSettings()));
}

/** Ends the process and launches a new one, which has only what was persisted. */
export async function restartApp(
  context: TestContext,
  whileClosed?: () => unknown,
): Promise<AppStore> {
  await screen.unmount();
  await launchedStore?.dispatch((_dispatch, _getState, extra) => extra.flushSettings());
  await whileClosed?.();
  return launchApp(context, createAppStore(context.services));
}

/** Waits for a control and presses it. */
export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  await fireEvent.press(await screen.findByRole(role, { name }));
}

export async function enterText(label: string | RegExp, text: string): Promise<void> {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}
