import { NativeModules, Platform } from 'react-native';

/** Call before requiring the library, whose JavaScript then runs unchanged over `members`. */
export function installExpoModule(name: string, members: object): void {
  Object.assign(globalThis.expo.modules, { [name]: members });
}

/** The same for a React Native module. jest-expo defines some of them as read-only properties. */
export function installReactNativeModule(name: string, members: object): void {
  Object.defineProperty(NativeModules, name, { value: members, configurable: true });
}

export const nativePaths = Platform.select({
  ios: {
    DocumentDirectoryPath: '/App Container/Documents',
    CachesDirectoryPath: '/App Container/Library/Caches',
    TemporaryDirectoryPath: '/App Container/tmp',
  },
  default: {
    DocumentDirectoryPath: '/data/app/files',
    CachesDirectoryPath: '/data/app/cache',
    TemporaryDirectoryPath: '/data/app/cache',
  },
});

/** The native half of react-native-fs, with the failures of its Kotlin and Objective-C sources. */
export function installNativeFileSystem() {
  const files = new Set<string>();
  const directories = new Map<string, { NSURLIsExcludedFromBackupKey?: boolean }>();
  const hasPath = (path: string) => files.has(path) || directories.has(path);
  const getParent = (path: string) => path.slice(0, path.lastIndexOf('/'));

  installReactNativeModule('ReactNativeFs', {
    getConstants: () => nativePaths,
    exists: async (path: string) => hasPath(path),
    mkdir: async (path: string, options: object) => directories.set(path, options),
    async moveFile(from: string, to: string) {
      if (!files.has(from) || !directories.has(getParent(to))) {
        throw new Error(`ENOENT: cannot move "${from}" to "${to}"`);
      }
      files.delete(from);
      files.add(to);
    },
    async unlink(path: string) {
      if (!hasPath(path)) {
        throw new Error('File does not exist');
      }
      directories.delete(path);
      files.forEach((file) => [file, getParent(file)].includes(path) && files.delete(file));
    },
  });

  return {
    files,
    directories,
    /** Creates the file with its directory, and returns its URI. */
    createFile(path: string): string {
      files.add(path);
      directories.set(getParent(path), {});
      return `file://${encodeURI(path)}`;
    },
    clear(): void {
      files.clear();
      directories.clear();
    },
  };
}

/** The native half of AsyncStorage, which reports through callbacks. */
export function installNativeAsyncStorage() {
  type Callback = (errors?: object[] | null, result?: unknown) => void;
  const state = { values: new Map<string, string>(), errors: null as object[] | null };
  const respond = (callback: Callback, run: () => unknown) =>
    state.errors ? callback(state.errors) : callback(null, run());

  installReactNativeModule('RNCAsyncStorage', {
    multiGet: (keys: string[], callback: Callback) =>
      respond(callback, () => keys.map((key) => [key, state.values.get(key) ?? null])),
    multiSet: (pairs: [string, string][], callback: Callback) =>
      respond(callback, () => pairs.forEach(([key, value]) => state.values.set(key, value))),
    multiRemove: (keys: string[], callback: Callback) =>
      respond(callback, () => keys.forEach((key) => state.values.delete(key))),
    getAllKeys: (callback: Callback) => respond(callback, () => [...state.values.keys()]),
  });
  return state;
}

export function createPermissionResponse(status: 'undetermined' | 'granted' | 'denied') {
  return { status, granted: status === 'granted', canAskAgain: true, expires: 'never' };
}
