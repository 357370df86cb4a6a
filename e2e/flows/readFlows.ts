import { createPressStep, createScrollStep, createTextStep, scanAndCompute } from './steps';
import type { Flow } from './types';
import type { AppPage } from '../AppPage';

import { SCORE_DIMENSIONS } from '~/core/practice/scoreAttempt';

/** Longer than the time for which a newly shown form ignores Submit. */
const SUBMIT_WAIT_MS = 500;

async function typeGuess(app: AppPage): Promise<void> {
  const guess = {
    distance: '4',
    effective: '4.3',
    frontBack: '1',
    side: '1.5',
    aim: '25',
  } as const;
  for (const dimension of SCORE_DIMENSIONS) {
    await app.findControl(`myRead.fields.${dimension}`, 'textbox').fill(guess[dimension]);
  }
  await app.page.keyboard.press('Tab');
  await app.press('myRead.directions.left', 'radio');
}

async function submitGuess(app: AppPage): Promise<void> {
  await app.findControl('myRead.submit').waitFor();
  await app.page.waitForTimeout(SUBMIT_WAIT_MS);
  await app.press('myRead.submit');
}

export const READ_FLOWS: readonly Flow[] = [
  {
    scenario: 'default',
    steps: [
      {
        name: 'scan-starting',
        async enter(app) {
          await app.findControl('home.readPutt').waitFor();
          await app.togglePause();
          await app.press('home.readPutt');
        },
      },
      {
        name: 'scan-find-hole',
        async enter(app) {
          await app.togglePause();
          await app.waitForText('scan.guidance.findHole');
          await app.togglePause();
        },
      },
      {
        name: 'scan-advice',
        async enter(app) {
          await app.togglePause();
          await app.waitForText('scan.guidance.ready');
          await app.togglePause();
        },
      },
      { name: 'scan-ready', enter: (app) => app.togglePause().then(() => app.waitForWalkEnd()) },
      createPressStep('scan-elevation', 'scan.heatmap.show.elevation'),
      {
        name: 'result',
        async enter(app) {
          await app.press('scan.heatmap.show.slope');
          await app.press('scan.compute');
          await app.waitForText('read.pace');
        },
      },
      createPressStep('result-details', 'result.showDetails'),
      {
        name: 'result-stimp',
        async enter(app) {
          await app.press('result.hideDetails');
          const name = app.translate('result.changeStimp', { stimp: '10' });
          await app.page.getByRole('button', { name }).click();
        },
      },
      createPressStep('result-heatmap', 'scan.heatmap.title'),
      createPressStep('result-saved', 'scan.heatmap.title', 'common.save'),
      createPressStep('result-label', 'result.addLabel'),
      createPressStep('scan-next-putt', 'common.close', 'result.nextPutt'),
    ],
  },
  {
    scenario: 'default',
    steps: [
      {
        name: 'my-read',
        enter: (app) =>
          scanAndCompute(app, 'home.practice').then(() => app.waitForText('myRead.hidden')),
      },
      {
        name: 'my-read-invalid',
        async enter(app) {
          await app.findControl('myRead.fields.distance', 'textbox').fill('99');
          await submitGuess(app);
        },
      },
      { name: 'my-read-end', enter: typeGuess, refresh: (app) => app.scrollToEnd() },
      createTextStep('my-read-look-again', 'myRead.lookAgainHint', 'myRead.lookAgain'),
      {
        name: 'comparison',
        enter: (app) => app.press('myRead.resume').then(() => submitGuess(app)),
      },
      createScrollStep('comparison-end'),
      createPressStep('comparison-on-green', 'result.seeOnGreen'),
      createPressStep('comparison-discard', 'scan.rescan'),
      createPressStep('comparison-saved', 'myRead.discard.cancel', 'common.back', 'common.save'),
    ],
  },
];
