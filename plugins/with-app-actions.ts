import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  XML,
  type ConfigPlugin,
} from 'expo/config-plugins';
import path from 'node:path';

const SHORTCUTS_META_DATA = {
  $: { 'android:name': 'android.app.shortcuts', 'android:resource': '@xml/shortcuts' },
};

function createShortcutsXml(scheme: string) {
  return {
    shortcuts: {
      $: { 'xmlns:android': 'http://schemas.android.com/apk/res/android' },
      capability: {
        $: { 'android:name': 'actions.intent.GET_THING' },
        intent: {
          $: { 'android:action': 'android.intent.action.VIEW' },
          'url-template': { $: { 'android:value': `${scheme}://lookup{?q}` } },
          parameter: { $: { 'android:name': 'thing.name', 'android:key': 'q' } },
        },
      },
    },
  };
}

const withShortcutsResource: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { scheme, modRequest } = modConfig;
      if (typeof scheme !== 'string')
        throw new TypeError(`config.scheme must be a string, received ${scheme}`);
      await XML.writeXMLAsync({
        path: path.join(modRequest.platformProjectRoot, 'app/src/main/res/xml/shortcuts.xml'),
        xml: createShortcutsXml(scheme),
      });
      return modConfig;
    },
  ]);

/** Declares the App Action that sends a spoken address to the lookup deep link. */
const withAppActions: ConfigPlugin = (config) =>
  withAndroidManifest(withShortcutsResource(config), (modConfig) => {
    const mainActivity = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults);
    // The activity type omits `meta-data`. No other plugin adds any to this activity.
    Object.assign(mainActivity, { 'meta-data': [SHORTCUTS_META_DATA] });
    return modConfig;
  });

export default withAppActions;
