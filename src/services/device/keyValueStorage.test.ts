import { installNativeAsyncStorage } from '../../../dev/testing/nativeModules';

const native = installNativeAsyncStorage();
const { keyValueStorage }: typeof import('./keyValueStorage') = require('./keyValueStorage');

beforeEach(() => {
  native.values.clear();
  native.errors = null;
});

test('get returns the value that set stored', async () => {
  await keyValueStorage.set('key', 'value');
  expect(await keyValueStorage.get('key')).toBe('value');
});

test('an absent key gives null', async () => {
  expect(await keyValueStorage.get('key')).toBeNull();
});

test('remove deletes only the given keys', async () => {
  native.values.set('first', '1').set('second', '2');
  await keyValueStorage.remove(['first', 'absent']);
  expect(await keyValueStorage.getAllKeys()).toEqual(['second']);
});

test('a native read error rejects instead of giving null', async () => {
  native.errors = [{ message: 'Row too big to fit into CursorWindow' }];
  await expect(keyValueStorage.get('key')).rejects.toThrow('Row too big');
});

test('a native write error rejects', async () => {
  native.errors = [{ message: 'database or disk is full' }];
  await expect(keyValueStorage.set('key', 'value')).rejects.toThrow('disk is full');
});
