import assert from 'node:assert/strict';
import { readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { findFiles, PROJECT_DIRECTORY, runExpoTool } from './project';

const PLATFORMS = ['ios', 'android'];

/** Ignored by git. `expo export` writes only inside the project. */
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, '.expo/check-export');

/** React Native ships no Hermes compiler for Linux on Arm. */
const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64';

function checkBundleSources(platform: string): void {
  const [mapPath] = findFiles(path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform), '.map');
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(mapPath, 'utf8'));
  // Finding this path also shows that the next assertion compares paths of the right form.
  assert.ok(
    sources.includes('/modules/depth-scanner/index.ts'),
    `The ${platform} bundle lacks the depth scanner binding`
  );
  const devSources = sources.filter((source) => /^\/(dev|e2e)\//.test(source));
  assert.ok(devSources.length === 0, `The ${platform} bundle contains ${devSources.join(', ')}`);
}

export function checkExport(): void {
  try {
    runExpoTool('cli', [
      'export',
      ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
      ...(HAS_HERMES_COMPILER ? [] : ['--no-bytecode']),
      '--source-maps',
      '--output-dir',
      OUTPUT_DIRECTORY,
    ]);
    PLATFORMS.forEach(checkBundleSources);
  } finally {
    rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  }
}
