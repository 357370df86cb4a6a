import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../../..');
export const MODULE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'modules/depth-scanner');

const OFFLINE_ENVIRONMENT = {
  CI: '1',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** Runs one of the `expo` package's executables offline, and returns its standard output. */
export function runExpoTool(
  tool: 'cli' | 'autolinking',
  args: readonly string[],
  workingDirectory = PROJECT_DIRECTORY
): string {
  return execFileSync(process.execPath, [require.resolve(`expo/bin/${tool}`), ...args], {
    cwd: workingDirectory,
    env: { ...process.env, ...OFFLINE_ENVIRONMENT },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

export function findFiles(directory: string, extension: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => fileName.endsWith(extension))
    .map((fileName) => path.join(directory, fileName));
}
