import type { ReactElement } from 'react';

import type { Fakes } from '@/dev/fakes/create-fakes';
import { PropertySelect, Section } from '@/dev/panel/controls';

export function PermissionSection(fakes: Fakes): ReactElement {
  const { appState, authenticator, calendar, location, notifier, photoLibrary } = fakes;

  // A phone's user leaves the app to change a permission, and the app reads it again on return.
  function simulateSettingsVisit(): void {
    appState.setStatus('background');
    appState.setStatus('active');
  }

  return (
    <Section title="Permissions and biometrics">
      <div className="controls" onChange={simulateSettingsVisit}>
        <PropertySelect
          label="Photo permission"
          fake={photoLibrary}
          property="permission"
          options={['undetermined', 'granted', 'limited', 'denied']}
        />
        <PropertySelect
          label="Notification permission"
          fake={notifier}
          property="permission"
          options={['undetermined', 'granted', 'denied']}
        />
        <PropertySelect
          label="Location permission"
          fake={location}
          property="permission"
          options={['undetermined', 'foreground', 'background', 'denied']}
        />
        <PropertySelect
          label="Exact alarm permission"
          fake={notifier}
          property="hasExactAlarmPermission"
          options={[
            [true, 'granted'],
            [false, 'denied'],
          ]}
        />
      </div>
      <hr />
      <PropertySelect
        label="Photo prompt"
        fake={photoLibrary}
        property="promptResult"
        options={['granted', 'limited', 'denied']}
      />
      <PropertySelect
        label="Notification prompt"
        fake={notifier}
        property="promptResult"
        options={['granted', 'denied']}
      />
      <PropertySelect
        label="Location prompt"
        fake={location}
        property="promptResult"
        options={['background', 'foreground', 'denied']}
      />
      <PropertySelect
        label="Biometric prompt"
        fake={authenticator}
        property="authenticationResult"
        options={['success', 'cancelled', 'failed', 'unavailable']}
      />
      <PropertySelect
        label="Speech prompt"
        fake={fakes.speechRecognizer}
        property="access"
        options={['granted', 'denied', 'unsupported']}
      />
      <PropertySelect
        label="Calendar form"
        fake={calendar}
        property="formResult"
        options={['saved', 'cancelled', 'denied', 'unknown']}
      />
    </Section>
  );
}
