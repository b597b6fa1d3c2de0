const {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
} = require('expo/config-plugins');

const TELEMETRY_SERVICE =
  'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery';

/** ML Kit has no switch for its usage reports. Without this service, their transport drops them. */
function withoutBarcodeTelemetry(config) {
  return withAndroidManifest(config, (modConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    const otherServices = (application.service ?? []).filter(
      (service) => service.$['android:name'] !== TELEMETRY_SERVICE,
    );
    const removal = { $: { 'android:name': TELEMETRY_SERVICE, 'tools:node': 'remove' } };
    application.service = [...otherServices, removal];
    return modConfig;
  });
}

/** expo-notifications adds the push entitlement, which local notifications do not need. */
function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
}

module.exports = function withPrivacyDefaults(config) {
  return withoutPushEntitlement(withoutBarcodeTelemetry(config));
};
