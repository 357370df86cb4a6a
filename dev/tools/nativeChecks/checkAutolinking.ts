import assert from 'node:assert/strict';

import { runExpoTool } from './project';

interface Resolution<Module> {
  readonly modules: readonly (Module & { readonly packageName: string })[];
  readonly configuration?: { readonly buildFromSource?: readonly string[] };
}

interface AppleModule {
  readonly pods: readonly { readonly podName: string }[];
  readonly modules: readonly { readonly class: string }[];
}

interface AndroidModule {
  readonly projects: readonly {
    readonly sourceDir: string;
    readonly modules: readonly { readonly classifier: string }[];
  }[];
}

interface ReactNativeConfig {
  readonly dependencies: Record<string, { platforms: { android: { sourceDir: string } | null } }>;
}

function resolveModules<Module>(platform: 'apple' | 'android'): Resolution<Module> {
  return JSON.parse(runExpoTool('autolinking', ['resolve', '--platform', platform, '--json']));
}

function getScannerModule<Module>({ modules }: Resolution<Module>): Module {
  const scannerModule = modules.find(({ packageName }) => packageName === 'depth-scanner');
  assert.ok(scannerModule, 'Autolinking did not find modules/depth-scanner');
  return scannerModule;
}

/** The Gradle project directory of every linked Expo module and React Native library. */
export function findAndroidLibraryDirectories(): string[] {
  const { dependencies }: ReactNativeConfig = JSON.parse(
    runExpoTool('autolinking', ['react-native-config', '--platform', 'android', '--json'])
  );
  return [
    ...resolveModules<AndroidModule>('android').modules.flatMap(({ projects }) => projects),
    ...Object.values(dependencies).flatMap(({ platforms }) => platforms.android ?? []),
  ].map(({ sourceDir }) => sourceDir);
}

export function checkAutolinking(): void {
  const appleModule = getScannerModule(resolveModules<AppleModule>('apple'));
  assert.equal(appleModule.pods[0]?.podName, 'DepthScanner');
  assert.equal(appleModule.modules[0]?.class, 'DepthScannerModule');

  const android = resolveModules<AndroidModule>('android');
  assert.equal(
    getScannerModule(android).projects[0]?.modules[0]?.classifier,
    'expo.modules.depthscanner.DepthScannerModule'
  );
  assert.ok(
    android.configuration?.buildFromSource?.includes('expo-camera'),
    'expo.autolinking.android.buildFromSource must list expo-camera: its prebuilt library needs ML Kit'
  );
}
