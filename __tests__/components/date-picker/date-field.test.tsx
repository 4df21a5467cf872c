import { fireEvent, screen } from '@testing-library/react-native';
import type { ComponentProps } from 'react';

import { DateField } from '@/components/date-picker/date-field';
import { Sheet } from '@/components/ui/sheet';
import { pressControl } from '@/test/render-app';
import { renderComponent } from '@/test/render-component';

const TIME = {
  now: Date.parse('2027-03-15T14:00:00Z'),
  timeZone: 'America/New_York',
  locale: 'en-US',
};
const VALUE = { date: '2027-03-19', time: '20:00', timeZone: 'America/New_York' };

async function openPicker(props: Partial<ComponentProps<typeof DateField>> = {}) {
  const onChange = jest.fn();
  await renderComponent(
    <DateField
      label="Starts"
      value={VALUE}
      defaultValue={VALUE}
      time={TIME}
      onChange={onChange}
      {...props}
    />,
  );
  await pressControl('Starts');
  await screen.findByRole('button', { name: 'Done' });
  return onChange;
}

describe('DateField', () => {
  it('submits an unedited value unchanged', async () => {
    const value = { date: '2027-11-07', time: '01:37', timeZone: 'Asia/Kathmandu' };
    const onChange = await openPicker({ value });
    await pressControl('Done');
    expect(onChange).toHaveBeenCalledWith(value);
  });

  it('keeps the time and zone when the day changes', async () => {
    const onChange = await openPicker();
    await pressControl('Next month');
    await pressControl('Friday, April 2, 2027');
    await pressControl('Done');
    expect(onChange).toHaveBeenCalledWith({ ...VALUE, date: '2027-04-02' });
  });

  it('reaches another year through the month grid', async () => {
    const onChange = await openPicker();
    await pressControl('March 2027');
    await pressControl('Next year');
    await pressControl('February 2028');
    await pressControl('Tuesday, February 29, 2028');
    await pressControl('Done');
    expect(onChange).toHaveBeenCalledWith({ ...VALUE, date: '2028-02-29' });
  });

  it('computes Tomorrow in the viewer’s zone when the UTC date is already ahead', async () => {
    const time = { ...TIME, now: Date.parse('2027-04-01T02:00:00Z') };
    const onChange = await openPicker({ value: null, time });
    await pressControl('Tomorrow');
    await pressControl('Done');
    expect(onChange).toHaveBeenCalledWith({ ...VALUE, date: '2027-04-01' });
  });

  it('shows the current month after Today is pressed', async () => {
    await openPicker({ value: { ...VALUE, date: '2027-09-01' } });
    await pressControl('Today');
    expect(screen.getByRole('button', { name: 'Monday, March 15, 2027' })).toBeSelected();
  });

  it('opens on defaultValue when the value is null', async () => {
    const onChange = await openPicker({ value: null, defaultValue: VALUE });
    await pressControl('Done');
    expect(onChange).toHaveBeenCalledWith(VALUE);
  });

  it('removes the time when All day is switched on', async () => {
    const onChange = await openPicker();
    await pressControl(/8:00/, 'radio');
    await pressControl('All day', 'switch');
    await pressControl('Done');
    expect(onChange).toHaveBeenCalledWith({ ...VALUE, time: null });
  });

  it('adds a time to a whole-day value', async () => {
    const onChange = await openPicker({ value: { ...VALUE, time: null } });
    await pressControl('Add time', 'radio');
    await pressControl('Hour 7');
    await pressControl('Done');
    expect(onChange).toHaveBeenCalledWith({ ...VALUE, time: '19:00' });
  });

  it('keeps the local time when a city changes the zone', async () => {
    const onChange = await openPicker();
    await pressControl(/8:00/, 'radio');
    await pressControl(/Time zone/);
    await fireEvent.changeText(await screen.findByLabelText('City or time zone'), 'lisb');
    await pressControl(/Lisbon/);
    await pressControl('Done');
    expect(onChange).toHaveBeenCalledWith({ ...VALUE, timeZone: 'Europe/Lisbon' });
  });

  it('has no time controls with isDateOnly', async () => {
    await openPicker({ isDateOnly: true });
    expect(screen.queryAllByRole('radio')).toEqual([]);
  });

  it('submits null on Clear', async () => {
    const onChange = await openPicker();
    await pressControl('Clear');
    expect(onChange).toHaveBeenCalledWith(null);
  });

  it('discards the edits when the sheet is closed', async () => {
    const onChange = await openPicker();
    await pressControl('Tomorrow');
    await pressControl('Close');
    await pressControl('Starts');
    await pressControl('Done');
    expect(onChange.mock.calls).toEqual([[VALUE]]);
  });

  it('returns to the enclosing sheet after a date is chosen', async () => {
    await renderComponent(
      <Sheet isOpen title="Edit leaf" onClose={jest.fn()}>
        <DateField
          label="Starts"
          value={VALUE}
          defaultValue={VALUE}
          time={TIME}
          onChange={jest.fn()}
        />
      </Sheet>,
    );
    await pressControl('Starts');
    await pressControl('Done');
    expect(screen.getByRole('header')).toHaveTextContent('Edit leaf');
  });
});
