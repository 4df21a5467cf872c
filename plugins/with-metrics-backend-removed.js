const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const SERVICE_NAME = 'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery';

/** ML Kit uploads usage metrics through a backend that it finds by this manifest service. */
module.exports = function withMetricsBackendRemoved(config) {
  return withAndroidManifest(config, (mod) => {
    AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.service = [
      ...(application.service ?? []).filter(({ $ }) => $['android:name'] !== SERVICE_NAME),
      { $: { 'android:name': SERVICE_NAME, 'tools:node': 'remove' } },
    ];
    return mod;
  });
};
