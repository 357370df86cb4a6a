import { createPressStep, createTextStep } from './steps';
import type { Flow } from './types';

export const LAUNCH_FLOWS: readonly Flow[] = [
  {
    scenario: 'first-launch',
    steps: [
      createTextStep('launch-notice', 'launch.notice.title'),
      createPressStep('guide-point', 'launch.notice.accept', 'home.readPutt'),
      createPressStep('guide-walk', 'common.next'),
      createPressStep('guide-return', 'common.next'),
    ],
  },
  {
    scenario: 'unsupported-phone',
    steps: [
      createTextStep('unsupported', 'launch.unsupported.title'),
      createTextStep('unsupported-history', 'history.empty.title', 'tabs.history'),
      createPressStep('unsupported-settings', 'common.back', 'tabs.settings'),
    ],
  },
  {
    scenario: 'camera-denied',
    steps: [createTextStep('camera-denied', 'launch.cameraDenied.title', 'home.readPutt')],
  },
  {
    scenario: 'arcore-missing',
    steps: [createTextStep('arcore-missing', 'scan.needsArCore.title', 'home.readPutt')],
  },
  {
    scenario: 'arcore-unknown',
    steps: [createTextStep('arcore-unknown', 'scan.unknown.title', 'home.readPutt')],
  },
];
