import assert from 'node:assert/strict';

import { AppPage } from './AppPage';
import { launchBrowser } from './browser';
import { withDevServer } from './devServer';
import { scanAndCompute } from './flows/steps';
import { DEFAULT_LAYOUT } from '../dev/preview/course';
import { runCommand } from '../dev/tools/command';

import en from '~/i18n/locales/en.json';

const VALUE_NAMES = ['aim', 'distance', 'effectiveDistance', 'break', 'frontBack', 'sideSlope'];

/** The result card's values by name, parsed from the summary that a screen reader speaks. */
async function readResultValues(app: AppPage): Promise<Record<string, string>> {
  const pattern = new RegExp(
    en.read.summary.replaceAll('.', '\\.').replaceAll(/{{(\w+)}}/g, '(?<$1>.+?)')
  );
  const summary = await app.page.getByLabel(pattern).getAttribute('aria-label');
  return summary?.match(pattern)?.groups ?? {};
}

async function readAndSavePutt(app: AppPage): Promise<void> {
  await scanAndCompute(app);
  const values = await readResultValues(app);
  for (const name of VALUE_NAMES) {
    console.log(`${name}: ${values[name]}`);
    assert.ok(parseFloat(values[name]) > 0, `Expected a positive ${name}`);
  }
  assert.equal(parseFloat(values.distance), DEFAULT_LAYOUT.distanceM);
  assert.match(values.aim, /left/);

  await app.press('common.save');
  await app.waitForText('result.saved');
  await app.page.reload();
  await app.press('tabs.history', 'tab');
  await app.findSessionRow('read').waitFor();
}

runCommand(() =>
  withDevServer(async (url) => {
    const browser = await launchBrowser();
    try {
      const app = await AppPage.open(browser, { url });
      // A page error is usually the cause of a failed step, so it takes precedence.
      await readAndSavePutt(app).finally(() =>
        assert.equal(app.errors.length, 0, `The page logged errors:\n${app.errors.join('\n')}`)
      );
      console.log('The read was saved and is in History after a reload.');
    } finally {
      await browser.close();
    }
  })
);
