const FILE_SCHEME = 'file://';

/** Some libraries return a bare path on one platform and a URI on the other. */
export function toFileUri(pathOrUri: string): string {
  return pathOrUri.startsWith(FILE_SCHEME) ? pathOrUri : FILE_SCHEME + encodeURI(pathOrUri);
}

/** react-native-fs strips the scheme itself, but does not decode percent escapes. */
export function toFilePath(fileUri: string): string {
  return decodeURIComponent(fileUri.slice(FILE_SCHEME.length));
}
