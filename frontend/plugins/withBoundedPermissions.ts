import { withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

interface BoundedPermission {
  name: string;
  maxSdkVersion: number;
}

/** Declares Android permissions with a `maxSdkVersion`, which `android.permissions` cannot express. */
export const withBoundedPermissions: ConfigPlugin<BoundedPermission[]> = (config, permissions) =>
  withAndroidManifest(config, (manifestConfig) => {
    const { manifest } = manifestConfig.modResults;
    const names = new Set(permissions.map(({ name }) => name));
    manifest['uses-permission'] = [
      ...(manifest['uses-permission'] ?? []).filter((entry) => !names.has(entry.$['android:name'])),
      ...permissions.map(({ name, maxSdkVersion }) => ({
        $: {
          'android:name': name,
          'android:maxSdkVersion': String(maxSdkVersion),
          // Overrides the bound that a library's own manifest declares, which would otherwise fail the manifest merge.
          'tools:replace': 'android:maxSdkVersion',
        },
      })),
    ];
    return manifestConfig;
  });
