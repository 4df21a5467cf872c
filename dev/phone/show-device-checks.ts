import { fetch } from 'expo/fetch';
import { Alert, Image } from 'react-native';

import { showToast } from '@/components/ui/toast';
import { formatCheckResults, runDeviceChecks } from '@/dev/device-checks/run-device-checks';
import type { Services } from '@/services/services';
import { createDeviceSqlConnection } from '@/services/sql-connection';

/** In a development build, an asset's URI points to the bundler. */
async function loadSampleImage(): Promise<Uint8Array> {
  const uri = Image.resolveAssetSource(require('./sample.png'))?.uri;
  if (uri === undefined) throw new Error('sample.png is not a registered asset');
  return (await fetch(uri)).bytes();
}

/** Runs the checks on the real services, and shows the results on the phone and in the terminal. */
export async function showDeviceChecks(services: Services): Promise<void> {
  await services.logger.logRejection(
    'requestNotificationPermission',
    services.notifier.requestPermission(),
  );
  showToast({ type: 'info', message: 'Running the device checks. Keep the app open.' });
  const results = await runDeviceChecks({
    ...services,
    sqlConnection: createDeviceSqlConnection(':memory:'),
    loadSampleImage,
    waitForClock: (durationMs) => new Promise((resolve) => setTimeout(resolve, durationMs)),
  });
  const report = formatCheckResults(results);
  console.log(report);
  Alert.alert('Device checks', report);
}
