/** docs/storage.md describes the format that this number names. */
export const FORMAT_VERSION = 1;

/** Shared by the keys of every format version. */
export const APP_KEY_PREFIX = 'breakline/';

const VERSION_KEY_PREFIX = `${APP_KEY_PREFIX}v${FORMAT_VERSION}/`;

export const SETTINGS_KEY = `${VERSION_KEY_PREFIX}settings`;
export const CALIBRATION_KEY = `${VERSION_KEY_PREFIX}calibration`;
export const SESSION_KEY_PREFIX = `${VERSION_KEY_PREFIX}session/`;
export const INDEX_ROOT_KEY = `${VERSION_KEY_PREFIX}index`;
export const INDEX_PAGE_KEY_PREFIX = `${INDEX_ROOT_KEY}/`;

export function getSessionKey(sessionId: string): string {
  return SESSION_KEY_PREFIX + sessionId;
}

export function getIndexPageKey(lowerBound: string): string {
  return INDEX_PAGE_KEY_PREFIX + lowerBound;
}

export function getBackupKey(key: string, backupNumber: number): string {
  return `${APP_KEY_PREFIX}backup/${key.slice(APP_KEY_PREFIX.length)}/${backupNumber}`;
}
