import { AndroidConfig } from 'expo/config-plugins';
import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { findAndroidLibraryDirectories } from './checkAutolinking';

import { LANGUAGES } from '~/i18n/languages';

type Manifest = AndroidConfig.Manifest.AndroidManifest;

/** WRITE_EXTERNAL_STORAGE is for Save to Photos, and is declared only up to Android 12. */
const RELEASE_PERMISSIONS = ['CAMERA', 'VIBRATE', 'WRITE_EXTERNAL_STORAGE'];

function readManifest(sourceSetDirectory: string): Promise<Manifest> {
  return AndroidConfig.Manifest.readAndroidManifestAsync(
    path.join(sourceSetDirectory, 'AndroidManifest.xml')
  );
}

/** The manifests in the linked libraries' sources. Those of Maven artifacts need a Gradle build. */
function readLibraryManifests(): Promise<Manifest[]> {
  const directories = findAndroidLibraryDirectories()
    .map((directory) => path.join(directory, 'src/main'))
    .filter((directory) => existsSync(path.join(directory, 'AndroidManifest.xml')));
  return Promise.all(directories.map(readManifest));
}

/** Applies the manifest merger's rule to manifests in ascending order of priority. */
function mergePermissions(manifests: readonly Manifest[]): string[] {
  const names = new Set<string>();
  for (const { $: attributes } of manifests.flatMap(
    ({ manifest }) => manifest['uses-permission'] ?? []
  )) {
    const name = attributes['android:name'].replace('android.permission.', '');
    if (attributes['tools:node'] === 'remove') {
      names.delete(name);
    } else {
      names.add(name);
    }
  }
  return [...names].sort();
}

async function checkManifests(sourceDirectory: string): Promise<void> {
  const [main, debug, release] = await Promise.all(
    ['main', 'debug', 'release'].map((name) => readManifest(path.join(sourceDirectory, name)))
  );
  const libraries = await readLibraryManifests();
  assert.deepEqual(mergePermissions([...libraries, main, release]), RELEASE_PERMISSIONS);
  assert.ok(
    mergePermissions([...libraries, main, debug]).includes('INTERNET'),
    'Debug builds need the INTERNET permission to reach Metro'
  );

  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(main);
  assert.equal(application.$['android:allowBackup'], 'false');
  assert.equal(application.$['android:dataExtractionRules'], '@xml/data_extraction_rules');
  const activity = AndroidConfig.Manifest.getMainActivityOrThrow(main);
  assert.equal(activity.$['android:screenOrientation'], 'portrait');

  const arCoreRequirements = [...libraries, main]
    .flatMap(({ manifest }) => manifest.application?.[0]['meta-data'] ?? [])
    .filter((metaData) => metaData.$['android:name'] === 'com.google.ar.core')
    .map((metaData) => metaData.$['android:value']);
  assert.deepEqual(arCoreRequirements, ['optional']);
}

export async function checkAndroidProject(androidDirectory: string): Promise<void> {
  function readText(fileName: string): string {
    return readFileSync(path.join(androidDirectory, fileName), 'utf8');
  }

  await checkManifests(path.join(androidDirectory, 'app/src'));

  const gradleProperties = readText('gradle.properties');
  assert.match(gradleProperties, /^AsyncStorage_db_size_in_MB=256$/m);
  assert.match(gradleProperties, /^expo\.camera\.barcode-scanner-enabled=false$/m);

  assert.match(readText('app/src/main/res/xml/data_extraction_rules.xml'), /<device-transfer>/);
  const locales = readText('app/src/main/res/xml/locales_config.xml').match(/(?<=name=")[^"]+/g);
  assert.deepEqual(locales?.sort(), [...LANGUAGES].sort());
}
