import { useState, type ReactNode } from 'react';

import { searchTimeZones } from '@/components/date-picker/time-zone-search';
import { EmptyState } from '@/components/ui/empty-state';
import { SearchField } from '@/components/ui/search-field';
import { SettingsGroup } from '@/components/ui/settings-group';
import { SettingsRow } from '@/components/ui/settings-row';
import { getStartTimestamp, type DateValue } from '@/domain/time/date-value';
import { getUtcOffsetMs } from '@/domain/time/time-zone';

interface TimeZoneListProps {
  value: DateValue;
  viewerTimeZone: string;
  onSelect: (timeZone: string) => void;
}

function formatUtcOffset(value: DateValue): string {
  const offsetMs = getUtcOffsetMs(getStartTimestamp(value), value.timeZone);
  return `UTC${offsetMs < 0 ? '−' : '+'}${new Date(Math.abs(offsetMs)).toISOString().slice(11, 16)}`;
}

export function TimeZoneList({ value, viewerTimeZone, onSelect }: TimeZoneListProps): ReactNode {
  const [query, setQuery] = useState('');
  const cities = searchTimeZones(query, [value.timeZone, viewerTimeZone], value.date);
  return (
    <>
      <SearchField placeholder="City or time zone" value={query} onChangeText={setQuery} />
      {cities.length === 0 ? (
        <EmptyState
          title="No time zones match"
          message="Try a nearby city, or a name such as Pacific or CET."
        />
      ) : (
        <SettingsGroup>
          {cities.map(({ name, timeZone }) => (
            <SettingsRow
              key={`${name} ${timeZone}`}
              label={name}
              description={formatUtcOffset({ ...value, timeZone })}
              isSelected={timeZone === value.timeZone}
              onPress={() => onSelect(timeZone)}
            />
          ))}
        </SettingsGroup>
      )}
    </>
  );
}
