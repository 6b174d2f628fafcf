import { AndroidConfig, type ConfigPlugin, withDangerousMod } from 'expo/config-plugins';
import path from 'node:path';

const DEBUG_VARIANTS = ['debug', 'debugOptimized'];

/**
 * Grants `permissions` to the debug variants only. `android.blockedPermissions` removes a permission
 * from every variant, and a variant's manifest overrides that with `tools:node="replace"`.
 */
const withDebugPermissions: ConfigPlugin<{ permissions: string[] }> = (config, { permissions }) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const sourceDirectory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src');
      for (const variant of DEBUG_VARIANTS) {
        const manifestPath = path.join(sourceDirectory, variant, 'AndroidManifest.xml');
        await addPermissions(manifestPath, permissions);
      }
      return modConfig;
    },
  ]);

async function addPermissions(manifestPath: string, permissions: string[]) {
  const document = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  const otherEntries = (document.manifest['uses-permission'] ?? []).filter(
    (entry) => !permissions.includes(entry.$['android:name']),
  );
  document.manifest['uses-permission'] = [
    ...otherEntries,
    ...permissions.map((name) => ({ $: { 'android:name': name, 'tools:node': 'replace' } })),
  ];
  AndroidConfig.Manifest.ensureToolsAvailable(document);
  await AndroidConfig.Manifest.writeAndroidManifestAsync(manifestPath, document);
}

export default withDebugPermissions;
