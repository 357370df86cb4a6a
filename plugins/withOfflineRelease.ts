import { withDangerousMod, XML, type ConfigPlugin } from 'expo/config-plugins';
import path from 'node:path';

function createRemoval(name: string): XML.XMLObject {
  return { $: { 'android:name': name, 'tools:node': 'remove' } };
}

const RELEASE_MANIFEST = {
  manifest: {
    $: {
      'xmlns:android': 'http://schemas.android.com/apk/res/android',
      'xmlns:tools': 'http://schemas.android.com/tools',
    },
    'uses-permission': [
      createRemoval('android.permission.INTERNET'),
      createRemoval('android.permission.SYSTEM_ALERT_WINDOW'),
    ],
    application: {
      // expo-camera declares it, and Play would download a barcode model for it.
      'meta-data': createRemoval('com.google.mlkit.vision.DEPENDENCIES'),
    },
  },
};

/**
 * Removes network access from Android release builds. `android.blockedPermissions` would also remove
 * it from debug builds, which need it to reach Metro.
 */
const withOfflineRelease: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      await XML.writeXMLAsync({
        path: path.join(platformProjectRoot, 'app/src/release/AndroidManifest.xml'),
        xml: RELEASE_MANIFEST,
      });
      return modConfig;
    },
  ]);

export default withOfflineRelease;
