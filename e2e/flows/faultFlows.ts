import type { ParseKeys } from 'i18next';

import { createPressStep, createTextStep, scanAndCompute } from './steps';
import type { Flow } from './types';
import type { ScenarioName } from '../../dev/preview/scenarios';

/** The scan screen at the end of the walk, and then the answer to Compute. */
function createOutcomeFlow(scenario: ScenarioName, outcomeKey: ParseKeys): Flow {
  return {
    scenario,
    steps: [
      {
        name: `scan-${scenario}`,
        enter: (app) => app.press('home.readPutt').then(() => app.waitForWalkEnd()),
      },
      createTextStep(`outcome-${scenario}`, outcomeKey, 'scan.compute'),
    ],
  };
}

export const FAULT_FLOWS: readonly Flow[] = [
  {
    scenario: 'session-failure',
    steps: [createTextStep('scan-failed', 'scan.failed.title', 'home.readPutt')],
  },
  {
    scenario: 'tracking-lost',
    steps: [createTextStep('scan-tracking-lost', 'scan.guidance.trackingLost', 'home.readPutt')],
  },
  {
    scenario: 'detection-uncertain',
    steps: [
      {
        name: 'scan-uncertain',
        async enter(app) {
          await app.press('home.readPutt');
          await app.waitForText('scan.guidance.ballUncertain');
          await app.togglePause();
        },
      },
      createPressStep('scan-mark-ball', 'scan.markBall'),
      {
        name: 'scan-tap-missed',
        enter: (app) => app.tap([0.5, 0.01]).then(() => app.waitForText('scan.guidance.tapMissed')),
      },
    ],
  },
  {
    scenario: 'detection-failed',
    steps: [
      {
        name: 'scan-nothing-detected',
        enter: (app) => app.press('home.readPutt').then(() => app.waitForWalkEnd()),
      },
      {
        name: 'scan-marked-by-hand',
        async enter(app) {
          await app.press('scan.markBall');
          await app.tap([0.5, 0.5]);
          await app.waitForText('scan.guidance.findHole');
          await app.press('scan.markHole');
          await app.tap([0.5, 0.25]);
          await app.waitForText('scan.guidance.ready');
        },
      },
    ],
  },
  {
    scenario: 'relocalizing',
    steps: [
      {
        name: 'result-relocalizing',
        enter: (app) =>
          scanAndCompute(app).then(() => app.waitForText('scan.guidance.relocalizing')),
      },
      createPressStep('scan-relocalizing', 'result.nextPutt'),
      {
        name: 'scan-confirm-hole',
        async enter(app) {
          await app.drag([0.5, 0.3], [0.5, 0.32]);
          await app.waitForText('scan.guidance.confirmHole');
          await app.togglePause();
        },
      },
    ],
  },
  {
    scenario: 'storage-failing',
    steps: [
      {
        name: 'result-save-failed',
        enter: scanAndCompute,
        refresh: (app) => app.press('common.save').then(() => app.waitForText('result.saveFailed')),
      },
    ],
  },
  createOutcomeFlow('too-short', 'outcome.changeMarks'),
  {
    scenario: 'too-long',
    steps: [
      {
        name: 'scan-too-long',
        async enter(app) {
          await app.press('home.readPutt');
          await app.waitForText('scan.guidance.distanceOutOfRange');
          await app.togglePause();
        },
      },
      createTextStep('outcome-too-long', 'outcome.changeMarks', 'scan.compute'),
    ],
  },
  createOutcomeFlow('steep', 'outcome.slopeExceedsFriction.title'),
  createOutcomeFlow('slope-exceeds-friction', 'outcome.slopeExceedsFriction.title'),
  createOutcomeFlow('path-out-of-bounds', 'outcome.pathOutOfBounds.title'),
  createOutcomeFlow('inconsistent-scan', 'outcome.inconsistentScan.title'),
];
