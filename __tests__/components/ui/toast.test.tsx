import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { ScreenFooter } from '@/components/ui/screen-footer';
import { showToast } from '@/components/ui/toast';
import { useMaxToastClearance, useToastClearance } from '@/components/ui/toast-clearance';
import { pressControl } from '@/test/render-app';
import { renderComponent } from '@/test/render-component';

async function showUndoToast() {
  const onPress = jest.fn();
  await renderComponent(<></>);
  await act(() => showToast({ message: 'Leaf deleted', action: { label: 'Undo', onPress } }));
  return onPress;
}

test('no transparent toast is mounted before the first one is shown', async () => {
  await renderComponent(<></>);
  expect(screen.getByTestId('toastAnimatedContainer')).toBeEmptyElement();
});

describe('showToast', () => {
  it('runs the action when it is pressed', async () => {
    const onPress = await showUndoToast();
    await pressControl('Undo');
    expect(onPress).toHaveBeenCalledTimes(1);
  });

  it('removes the action after one press', async () => {
    await showUndoToast();
    await pressControl('Undo');
    expect(screen.queryByText('Undo')).toBeNull();
  });
});

describe('the toast clearance', () => {
  function ClearanceText() {
    return <AppText>Clearance {useMaxToastClearance()}</AppText>;
  }

  const createPage = (hasFooter: boolean) => (
    <>
      <ClearanceText />
      {hasFooter && <ScreenFooter figure={{ label: 'Total', value: '$5' }} />}
    </>
  );

  beforeEach(async () => {
    await renderComponent(createPage(true));
    const [footer] = screen.container.queryAll(({ props }) => props.onLayout !== undefined);
    await fireEvent(footer, 'layout', { nativeEvent: { layout: { height: 140 } } });
  });

  it('is the height of the footer', () => {
    expect(screen.getByText('Clearance 140')).toBeOnTheScreen();
  });

  it('is 0 after the footer unmounts', async () => {
    await screen.rerender(createPage(false));
    expect(screen.getByText('Clearance 0')).toBeOnTheScreen();
  });
});

test('a clearance above the height of the window leaves the toast in view', async () => {
  function FullPage() {
    useToastClearance(Infinity);
    return null;
  }
  await renderComponent(<FullPage />);
  const { bottom } = StyleSheet.flatten(screen.getByTestId('toast-host').props.style);
  expect(bottom).toBeLessThan(Dimensions.get('window').height - 100);
});
