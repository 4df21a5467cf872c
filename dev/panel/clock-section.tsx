import type { ReactElement } from 'react';

import type { FakeClock } from '@/dev/fakes/fake-clock';
import { ActionButton, Section, Select } from '@/dev/panel/controls';
import { formatDate } from '@/domain/time/date-format';
import { createDateValue, getStartTimestamp } from '@/domain/time/date-value';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time/duration';

const STEPS = {
  '−1 day': -DAY_MS,
  '+10 min': 10 * MINUTE_MS,
  '+1 hour': HOUR_MS,
  '+1 day': DAY_MS,
  '+1 week': 7 * DAY_MS,
  '+30 days': 30 * DAY_MS,
};
const TIME_ZONES = [
  'America/Los_Angeles',
  'America/New_York',
  'Europe/London',
  'Europe/Athens',
  'Asia/Kolkata',
  'Asia/Tokyo',
  'Australia/Sydney',
  'Pacific/Auckland',
];
const LOCALES = ['en-US', 'en-GB', 'en-AU', 'en-IN', 'de-DE'];

export function ClockSection({ clock }: { clock: FakeClock }): ReactElement {
  const timeZone = clock.getTimeZone();
  const now = createDateValue(clock.getTime(), timeZone);

  function setLocalTime(formData: FormData): void {
    const [date, time] = String(formData.get('localTime')).split('T');
    clock.setTime(getStartTimestamp({ date, time, timeZone }));
  }

  return (
    <Section title="Clock" isInitiallyOpen>
      <p>
        {formatDate(now.date, 'fullDate', 'en-GB')}, {now.time}, {timeZone}
      </p>
      {Object.entries(STEPS).map(([label, durationMs]) => (
        <ActionButton key={label} label={label} onPress={() => clock.advanceTime(durationMs)} />
      ))}
      <ActionButton label="Real time" onPress={() => clock.advanceTime(-clock.offsetMs)} />
      <form key={`${clock.offsetMs} ${timeZone}`} className="field" action={setLocalTime}>
        <input
          aria-label="Clock date and time"
          name="localTime"
          type="datetime-local"
          min="2000-01-01T00:00"
          max="2099-12-31T23:59"
          defaultValue={`${now.date}T${now.time}`}
          required
        />
        <button>Set clock</button>
      </form>
      <Select
        label="Clock zone"
        options={[[null, 'as the browser'], ...TIME_ZONES]}
        getValue={() => clock.timeZoneOverride}
        onChange={clock.setTimeZone}
      />
      <Select
        label="Locale"
        options={[[null, 'as the browser'], ...LOCALES]}
        getValue={() => clock.localeOverride}
        onChange={clock.setLocale}
      />
    </Section>
  );
}
