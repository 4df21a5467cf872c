import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { RootErrorBoundary } from '@/components/ui/root-error-boundary';
import { pressControl } from '@/test/render-app';
import { createTestLogger, takeLoggedOperations } from '@/test/test-logger';

async function renderFailingChild() {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  const Child = jest.fn().mockImplementation(() => {
    throw new Error('Render failed');
  });
  await render(
    <RootErrorBoundary logger={createTestLogger()}>
      <Child />
    </RootErrorBoundary>,
  );
  expect(takeLoggedOperations()).toEqual(['renderApp']);
  return Child;
}

describe('RootErrorBoundary', () => {
  it('shows the message of a render error', async () => {
    await renderFailingChild();
    expect(screen.getByText('Render failed')).toBeOnTheScreen();
  });

  it('renders its children again on retry', async () => {
    const Child = await renderFailingChild();
    Child.mockImplementation(() => <Text>Home</Text>);
    await pressControl('Try again');
    expect(screen.getByText('Home')).toBeOnTheScreen();
  });
});
