import { screen } from '@testing-library/react-native';

import { TimeField } from '@/components/date-picker/time-field';
import { pressControl } from '@/test/render-app';
import { renderComponent } from '@/test/render-component';

async function openPicker(value: string, locale: string) {
  const onChange = jest.fn();
  await renderComponent(
    <TimeField label="Opens" value={value} locale={locale} onChange={onChange} />,
  );
  await pressControl('Opens');
  return onChange;
}

describe('TimeField', () => {
  it.each(['en-GB', 'de-DE', 'en-US-u-hc-h23'])('offers 24 hours in %s', async (locale) => {
    await openPicker('18:00', locale);
    expect(await screen.findByRole('button', { name: 'Hour 18' })).toBeSelected();
  });

  it('offers 12 hours in en-US', async () => {
    await openPicker('18:00', 'en-US');
    expect(await screen.findByRole('button', { name: 'Hour 6' })).toBeSelected();
  });

  it('sets a time to the minute', async () => {
    const onChange = await openPicker('09:00', 'en-GB');
    await pressControl('Hour 17');
    await pressControl('Minute 45');
    await pressControl('Next minute');
    await pressControl('Done');
    expect(onChange).toHaveBeenCalledWith('17:46');
  });

  it('stores 12 AM as hour 00', async () => {
    const onChange = await openPicker('12:30', 'en-US');
    await pressControl('AM', 'radio');
    await pressControl('Done');
    expect(onChange).toHaveBeenCalledWith('00:30');
  });

  it('wraps to 23:59 one minute before midnight', async () => {
    const onChange = await openPicker('00:00', 'en-GB');
    await pressControl('Previous minute');
    await pressControl('Done');
    expect(onChange).toHaveBeenCalledWith('23:59');
  });
});
