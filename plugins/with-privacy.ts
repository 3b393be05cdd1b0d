import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withEntitlementsPlist,
  withInfoPlist,
  withPlugins,
  XML,
  type ConfigPlugin,
} from 'expo/config-plugins';
import path from 'node:path';

const STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

/** expo-notifications and expo-widgets add the push entitlement even when push is off. */
const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });

const withoutLiveActivities: ConfigPlugin = (config) =>
  withInfoPlist(config, (modConfig) => {
    delete modConfig.modResults.NSSupportsLiveActivities;
    delete modConfig.modResults.NSSupportsLiveActivitiesFrequentUpdates;
    return modConfig;
  });

const withExtractionRulesResource: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const exclusions = { exclude: STORAGE_DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) };
      await XML.writeXMLAsync({
        path: path.join(
          modConfig.modRequest.platformProjectRoot,
          'app/src/main/res/xml/data_extraction_rules.xml',
        ),
        xml: { 'data-extraction-rules': { 'cloud-backup': exclusions, 'device-transfer': exclusions } },
      });
      return modConfig;
    },
  ]);

/** From Android 12, `allowBackup="false"` does not stop a device-to-device transfer. These rules do. */
const withoutDataExtraction: ConfigPlugin = (config) =>
  withAndroidManifest(withExtractionRulesResource(config), (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });

/** expo-notifications always links Firebase Messaging, although the app's notifications are local. */
const withoutFirebaseAutoInit: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(
      application,
      'firebase_messaging_auto_init_enabled',
      'false',
    );
    return modConfig;
  });

const withPrivacy: ConfigPlugin = (config) =>
  withPlugins(config, [
    withoutPushEntitlement,
    withoutLiveActivities,
    withoutDataExtraction,
    withoutFirebaseAutoInit,
  ]);

export default withPrivacy;
