import { render } from '@testing-library/react-native';
import { createRef, type ComponentRef } from 'react';
import { TextInput } from 'react-native';

import { SearchField } from '@/components/ui/search-field';
import { pressControl } from '@/test/render-app';

describe('SearchField', () => {
  it('forwards its ref to the input', async () => {
    const ref = createRef<ComponentRef<typeof TextInput>>();
    await render(<SearchField ref={ref} placeholder="Search" value="" onChangeText={jest.fn()} />);
    expect(ref.current).toBeInstanceOf(TextInput);
  });

  it('empties the text when the clear button is pressed', async () => {
    const onChangeText = jest.fn();
    await render(<SearchField placeholder="Search" value="orzo" onChangeText={onChangeText} />);
    await pressControl('Clear search');
    expect(onChangeText).toHaveBeenCalledWith('');
  });
});
