import { registerDevMenuItems } from 'expo-dev-client';
import 'expo-sqlite/localStorage/install';

import { createFakeBilling } from '@/dev/fakes/fake-billing';
import { createFakeClock } from '@/dev/fakes/fake-clock';
import { persistFakes } from '@/dev/fakes/persist-fakes';
import { showDeviceChecks } from '@/dev/phone/show-device-checks';
import { DAY_MS, HOUR_MS } from '@/domain/time/duration';
import { createDeviceServices } from '@/services/create-device-services';
import { startApp } from '@/start-app';

const deviceServices = createDeviceServices(console.warn);
const billing = createFakeBilling();
const clock = createFakeClock(deviceServices.clock);
persistFakes({ billing, clock }, ['billing', 'clock']);

void registerDevMenuItems([
  {
    name: 'Run device checks',
    shouldCollapse: true,
    callback: () => void showDeviceChecks(deviceServices),
  },
  { name: 'Grant Pro', callback: () => billing.setEntitlement('monthly') },
  { name: 'Revoke Pro', callback: () => billing.setEntitlement('none') },
  ...(['purchased', 'cancelled', 'pending'] as const).map((purchaseResult) => ({
    name: `Next purchase: ${purchaseResult}`,
    callback: () => Object.assign(billing, { purchaseResult }),
  })),
  ...(['normal', 'slow', 'unreachable'] as const).map((connection) => ({
    name: `Store connection: ${connection}`,
    callback: () => Object.assign(billing, { connection }),
  })),
  { name: 'Clock: +1 hour', callback: () => clock.advanceTime(HOUR_MS) },
  { name: 'Clock: +1 day', callback: () => clock.advanceTime(DAY_MS) },
  { name: 'Clock: real time', callback: () => clock.advanceTime(-clock.offsetMs) },
]);

startApp({ ...deviceServices, billing, clock });
