import { act, screen } from '@testing-library/react-native';

import { showToast } from '@/components/ui/toast';
import { pressControl } from '@/test/render-app';
import { renderComponent } from '@/test/render-component';

jest.useFakeTimers();

async function showUndoToast() {
  const onPress = jest.fn();
  await renderComponent(<></>);
  await act(() => showToast({ message: 'Leaf deleted', action: { label: 'Undo', onPress } }));
  return onPress;
}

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
