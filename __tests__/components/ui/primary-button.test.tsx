import { render } from '@testing-library/react-native';

import { PrimaryButton } from '@/components/ui/primary-button';
import { pressControl } from '@/test/render-app';

describe('PrimaryButton', () => {
  it.each([{ isLoading: true }, { isDisabled: true }])('ignores a press with %j', async (props) => {
    const onPress = jest.fn();
    await render(<PrimaryButton label="Save leaf" onPress={onPress} {...props} />);
    await pressControl('Save leaf');
    expect(onPress).not.toHaveBeenCalled();
  });
});
