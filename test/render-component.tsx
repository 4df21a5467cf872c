import { render } from '@testing-library/react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { OverlayProvider } from '@/components/ui/overlay-provider';

function Providers({ children }: PropsWithChildren) {
  return (
    <GestureHandlerRootView>
      <OverlayProvider>{children}</OverlayProvider>
    </GestureHandlerRootView>
  );
}

/** Renders a component that needs sheets, dialogs or toasts, but no store or navigator. */
export function renderComponent(element: ReactElement) {
  return render(element, { wrapper: Providers });
}
