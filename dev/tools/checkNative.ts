/**
 * Verifies the phone builds as far as possible without Xcode or the Android SDK.
 * Usage: npm run check:native [-- syntax|autolinking|prebuild|export ...]
 */
import { getErrorMessage } from './command';
import { checkAutolinking } from './nativeChecks/checkAutolinking';
import { checkExport } from './nativeChecks/checkExport';
import { checkPrebuild } from './nativeChecks/checkPrebuild';
import { checkSyntax } from './nativeChecks/checkSyntax';

const CHECKS = new Map<string, () => void | Promise<void>>([
  ['syntax', checkSyntax],
  ['autolinking', checkAutolinking],
  ['prebuild', checkPrebuild],
  ['export', checkExport],
]);

async function runChecks(names: readonly string[]): Promise<void> {
  for (const name of names) {
    try {
      const check = CHECKS.get(name);
      if (!check) {
        throw new Error(`Unknown check. Expected one of: ${[...CHECKS.keys()].join(', ')}`);
      }
      await check();
      console.log(`${name}: passed`);
    } catch (error) {
      console.error(`${name}: failed\n${getErrorMessage(error)}`);
      process.exitCode = 1;
    }
  }
}

const requestedNames = process.argv.slice(2);
runChecks(requestedNames.length > 0 ? requestedNames : [...CHECKS.keys()]);
