import plist from '@expo/plist';
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { LANGUAGES } from '~/i18n/languages';

const PERMISSION_KEYS = ['NSCameraUsageDescription', 'NSPhotoLibraryAddUsageDescription'];

export function checkIosProject(iosDirectory: string): void {
  function readText(fileName: string): string {
    return readFileSync(path.join(iosDirectory, fileName), 'utf8');
  }

  const info = plist.parse(readText('Breakline/Info.plist'));
  const { NSLocalNetworkUsageDescription: metroPermission, ...releaseInfo } = info;
  const permissionKeys = Object.keys(releaseInfo).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(permissionKeys.sort(), PERMISSION_KEYS);
  // expo-dev-launcher's build phase deletes the key from release builds when it has this wording.
  assert.match(metroPermission, /Expo Dev Launcher/);
  assert.match(readText('Breakline.xcodeproj/project.pbxproj'), /Strip Local Network Keys/);

  assert.equal(info.CFBundleDisplayName, 'Breakline');
  assert.equal(info.UIUserInterfaceStyle, 'Dark');
  assert.doesNotMatch(info.UISupportedInterfaceOrientations.join(), /Landscape/);
  assert.equal(info.UIBackgroundModes, undefined);

  assert.deepEqual([...info.CFBundleLocalizations].sort(), [...LANGUAGES].sort());
  for (const language of LANGUAGES) {
    const strings = readText(`Breakline/Supporting/${language}.lproj/InfoPlist.strings`);
    assert.deepEqual(strings.match(/^\w+(?= = "[^"]+";$)/gm), PERMISSION_KEYS);
  }

  const privacyManifest = plist.parse(readText('Breakline/PrivacyInfo.xcprivacy'));
  assert.equal(privacyManifest.NSPrivacyTracking, false);
  assert.deepEqual(privacyManifest.NSPrivacyCollectedDataTypes, []);
  assert.match(JSON.stringify(privacyManifest.NSPrivacyAccessedAPITypes), /DiskSpace/);
}
