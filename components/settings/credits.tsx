import type { ReactNode } from 'react';

import { SettingsGroup } from '@/components/ui/settings-group';
import { SettingsRow } from '@/components/ui/settings-row';

export function Credits(): ReactNode {
  return (
    <SettingsGroup title="Credits">
      <SettingsRow label="Icons" description="Solar icons by 480 Design, CC BY 4.0" />
      <SettingsRow label="Typeface" description="IBM Plex Sans, SIL Open Font License 1.1" />
      <SettingsRow label="Airports" description="Adapted from Open Travel Data, CC BY" />
      <SettingsRow label="Cities" description="Adapted from city-timezones, MIT License" />
      <SettingsRow label="Maps" description="© Mapbox, © OpenStreetMap contributors" />
    </SettingsGroup>
  );
}
