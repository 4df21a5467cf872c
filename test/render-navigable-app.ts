import type { NavigationContainerRef, ParamListBase } from '@react-navigation/native';
import { act } from '@testing-library/react-native';

import * as navigationHook from '@/hooks/use-app-navigation';
import type { TestContext } from '@/test/create-test-context';
import { renderApp, waitForQueries } from '@/test/render-app';

/** Renders the app, and returns every registered route with a way to open it directly. */
export async function renderNavigableApp(context: TestContext) {
  const hookSpy = jest.spyOn(navigationHook, 'useAppNavigation');
  const store = await renderApp(context);
  const navigation: NavigationContainerRef<ParamListBase> = hookSpy.mock.results
    .map(({ value }) => value)
    .find((value) => 'getRootState' in value);
  hookSpy.mockRestore();

  async function openRoute(name: string, params: object): Promise<void> {
    await act(() => navigation.navigate('Tabs', { screen: 'Settings' }, { pop: true }));
    await act(() => navigation.navigate(name, params));
    await waitForQueries(store);
  }

  return { store, openRoute, routeNames: navigation.getRootState()?.routeNames ?? [] };
}
