import { withEntitlementsPlist, withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';

/**
 * Removes the push entitlement that expo-notifications adds and the background fetch mode that expo-task-manager adds.
 * All notifications are local, and the only background task runs on Android.
 */
export const withoutUnusedIosCapabilities: ConfigPlugin = (config) => {
  const configWithoutPush = withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });
  return withInfoPlist(configWithoutPush, (infoPlistConfig) => {
    delete infoPlistConfig.modResults.UIBackgroundModes;
    return infoPlistConfig;
  });
};
