import { screen } from '@testing-library/react-native';

import { ActionSheet } from '@/components/ui/action-sheet';
import { Sheet } from '@/components/ui/sheet';
import { mockBackButton } from '@/test/mock-back-button';
import { pressControl } from '@/test/render-app';
import { renderComponent } from '@/test/render-component';

async function openSheet() {
  const onClose = jest.fn();
  const createSheet = (isOpen: boolean) => <Sheet isOpen={isOpen} title="Move" onClose={onClose} />;
  await renderComponent(createSheet(true));
  await screen.findByText('Move');
  return { onClose, setIsOpen: (isOpen: boolean) => screen.rerender(createSheet(isOpen)) };
}

describe('Sheet', () => {
  it.each(['Close', 'Dismiss sheet'])('calls onClose when "%s" is pressed', async (label) => {
    const { onClose } = await openSheet();
    await pressControl(label);
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('removes its content when isOpen becomes false', async () => {
    const { setIsOpen } = await openSheet();
    await setIsOpen(false);
    expect(screen.queryByText('Move', { hidden: true })).toBeNull();
  });

  it('does not call onClose when its parent closes it', async () => {
    const { onClose, setIsOpen } = await openSheet();
    await setIsOpen(false);
    expect(onClose).not.toHaveBeenCalled();
  });

  it('opens again after it was closed', async () => {
    const { setIsOpen } = await openSheet();
    await setIsOpen(false);
    await setIsOpen(true);
    expect(await screen.findByText('Move')).toBeOnTheScreen();
  });

  it('sends the back button to the top sheet only', async () => {
    const pressBackButton = mockBackButton();
    const onClose = jest.fn();
    await renderComponent(
      <>
        <Sheet isOpen title="Bottom" onClose={() => onClose('bottom')} />
        <Sheet isOpen title="Top" onClose={() => onClose('top')} />
      </>,
    );
    await screen.findByText('Top');
    await pressBackButton();
    expect(onClose.mock.calls).toEqual([['top']]);
  });
});

describe('ActionSheet', () => {
  it('closes before it runs the pressed action', async () => {
    const calls: string[] = [];
    const actions = [{ label: 'Edit', onPress: () => calls.push('edit') }];
    await renderComponent(
      <ActionSheet isOpen title="More" actions={actions} onClose={() => calls.push('close')} />,
    );
    await pressControl('Edit');
    expect(calls).toEqual(['close', 'edit']);
  });
});
