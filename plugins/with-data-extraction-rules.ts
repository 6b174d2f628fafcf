import {
  AndroidConfig,
  type ConfigPlugin,
  XML,
  withAndroidManifest,
  withDangerousMod,
} from 'expo/config-plugins';
import path from 'node:path';

const RESOURCE_NAME = 'data_extraction_rules';
const STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

const withRulesResource: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      const exclusions = { exclude: STORAGE_DOMAINS.map((domain) => ({ $: { domain } })) };
      await XML.writeXMLAsync({
        path: path.join(platformProjectRoot, 'app/src/main/res/xml', `${RESOURCE_NAME}.xml`),
        xml: {
          'data-extraction-rules': { 'cloud-backup': exclusions, 'device-transfer': exclusions },
        },
      });
      return modConfig;
    },
  ]);

/**
 * Excludes all app data from cloud backup and device transfer. From Android 12,
 * `android:allowBackup="false"` does not disable device transfer.
 */
const withDataExtractionRules: ConfigPlugin = (config) =>
  withAndroidManifest(withRulesResource(config), (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`;
    return modConfig;
  });

export default withDataExtractionRules;
