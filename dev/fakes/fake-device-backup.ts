import type { DeviceBackup } from '@/services/device-backup';

export interface FakeDeviceBackup extends DeviceBackup {
  /** True at first, as on iOS. */
  areLeavesIncluded: boolean;
}

export function createFakeDeviceBackup(): FakeDeviceBackup {
  const deviceBackup: FakeDeviceBackup = {
    areLeavesIncluded: true,
    async setLeavesIncluded(isIncluded) {
      deviceBackup.areLeavesIncluded = isIncluded;
    },
  };
  return deviceBackup;
}
