import { cpSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { checkAndroidProject } from './checkAndroidProject';
import { checkIosProject } from './checkIosProject';
import { PROJECT_DIRECTORY, runExpoTool } from './project';

const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'assets', 'plugins'];

/** Runs in a temporary copy, because prebuild rewrites package.json and adds ios/ and android/. */
export async function checkPrebuild(): Promise<void> {
  const copyDirectory = mkdtempSync(path.join(tmpdir(), 'breakline-prebuild-'));
  try {
    for (const name of PREBUILD_INPUTS) {
      cpSync(path.join(PROJECT_DIRECTORY, name), path.join(copyDirectory, name), {
        recursive: true,
      });
    }
    symlinkSync(
      path.join(PROJECT_DIRECTORY, 'node_modules'),
      path.join(copyDirectory, 'node_modules'),
      'junction'
    );
    runExpoTool('cli', ['prebuild', '--no-install'], copyDirectory);
    checkIosProject(path.join(copyDirectory, 'ios'));
    await checkAndroidProject(path.join(copyDirectory, 'android'));
  } finally {
    rmSync(copyDirectory, { recursive: true, force: true });
  }
}
