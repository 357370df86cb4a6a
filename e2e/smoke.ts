import assert from 'node:assert/strict';

import { AppPage } from './AppPage';
import { launchBrowser } from './browser';
import { withDevServer } from './devServer';
import { scanAndCompute } from './flows/steps';
import { DEFAULT_LAYOUT } from '../dev/preview/course';
import { runCommand } from '../dev/tools/command';

const VALUE_NAMES = [
  'aim',
  'distance',
  'effectiveDistance',
  'break',
  'frontBack',
  'sideSlope',
] as const;

/** The figure that follows a caption on the result card. */
function getValueText(app: AppPage, name: (typeof VALUE_NAMES)[number]): Promise<string> {
  return app.page
    .getByText(app.translate(`read.${name}`), { exact: true })
    .locator('xpath=following-sibling::*[1]')
    .innerText();
}

async function readAndSavePutt(app: AppPage): Promise<void> {
  await scanAndCompute(app);
  for (const name of VALUE_NAMES) {
    const text = await getValueText(app, name);
    console.log(`${name}: ${text}`);
    assert.ok(parseFloat(text) > 0, `Expected a positive ${name}, found "${text}"`);
  }
  assert.equal(parseFloat(await getValueText(app, 'distance')), DEFAULT_LAYOUT.distanceM);
  assert.match(await getValueText(app, 'aim'), /left/);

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
