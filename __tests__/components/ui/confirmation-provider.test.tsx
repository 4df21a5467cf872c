import { screen } from '@testing-library/react-native';

import { useConfirmation } from '@/components/ui/confirmation-provider';
import { TextButton } from '@/components/ui/text-button';
import { mockBackButton } from '@/test/mock-back-button';
import { pressControl } from '@/test/render-app';
import { renderComponent } from '@/test/render-component';

async function openDialog(titles = ['Delete this leaf?']) {
  const onResult = jest.fn();
  function Trigger() {
    const requestConfirmation = useConfirmation();
    const requestAll = () =>
      titles.forEach((title) =>
        requestConfirmation({ title, confirmLabel: 'Delete' }).then(onResult),
      );
    return <TextButton label="Open" onPress={requestAll} />;
  }
  await renderComponent(<Trigger />);
  await pressControl('Open');
  return onResult;
}

describe('useConfirmation', () => {
  it.each([
    ['Delete', true],
    ['Cancel', false],
  ])('resolves a press on %s to %s', async (label, expectedResult) => {
    const onResult = await openDialog();
    await pressControl(label);
    expect(onResult.mock.calls).toEqual([[expectedResult]]);
  });

  it('resolves the back button to false', async () => {
    const pressBackButton = mockBackButton();
    const onResult = await openDialog();
    await pressBackButton();
    expect(onResult.mock.calls).toEqual([[false]]);
  });

  it('removes the dialog after an answer', async () => {
    await openDialog();
    await pressControl('Delete');
    expect(screen.queryByText('Delete this leaf?')).toBeNull();
  });

  it('hides the page from screen readers while the dialog is open', async () => {
    await openDialog();
    expect(screen.queryByRole('button', { name: 'Open' })).toBeNull();
  });

  it('resolves an unanswered request to false when another replaces it', async () => {
    const onResult = await openDialog(['First?', 'Second?']);
    await pressControl('Delete');
    expect(onResult.mock.calls).toEqual([[false], [true]]);
  });
});
