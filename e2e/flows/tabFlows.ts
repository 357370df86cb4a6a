import { createPressStep, createScrollStep, createTabStep, createTextStep } from './steps';
import type { Flow } from './types';

export const TAB_FLOWS: readonly Flow[] = [
  {
    scenario: 'default',
    steps: [
      createTextStep('home-empty', 'home.tagline'),
      createTabStep('history-empty', 'tabs.history'),
      createTabStep('progress-empty', 'tabs.progress'),
      createTabStep('settings', 'tabs.settings'),
      createScrollStep('settings-end'),
      createPressStep('settings-delete-all', 'settings.deleteAll'),
      createPressStep('settings-language', 'common.cancel', 'settings.language'),
      createScrollStep('settings-language-end'),
    ],
  },
  {
    scenario: 'sample-history',
    steps: [
      createTextStep('home', 'home.tagline'),
      createPressStep('home-green-speed', 'settings.greenSpeed'),
      {
        name: 'history',
        async enter(app) {
          await app.press('common.done');
          await app.press('tabs.history', 'tab');
        },
      },
      { name: 'session-read', enter: (app) => app.findSessionRow('read').click() },
      createScrollStep('session-read-end'),
      {
        name: 'session-practice',
        async enter(app) {
          await app.press('common.back');
          await app.findSessionRow('practice').click();
        },
      },
      createScrollStep('session-practice-end'),
      createPressStep('session-delete', 'session.delete'),
      {
        name: 'history-swipe',
        async enter(app) {
          await app.press('common.cancel');
          await app.press('common.back');
          await app.waitUntilDrawn();
          await app.swipeLeft(app.findSessionRow('read'));
        },
      },
      createTabStep('progress', 'tabs.progress'),
      createScrollStep('progress-end'),
      {
        name: 'scorecard',
        enter: (app) =>
          Promise.all([app.page.waitForEvent('download'), app.press('progress.makeScorecard')]),
      },
    ],
  },
  {
    scenario: 'storage-unreadable',
    steps: [
      createTextStep('home-load-failed', 'home.tagline'),
      createTabStep('history-load-failed', 'tabs.history'),
      createTabStep('progress-load-failed', 'tabs.progress'),
    ],
  },
  {
    scenario: 'storage-failing',
    steps: [
      {
        name: 'settings-save-failed',
        enter: (app) => app.press('tabs.settings', 'tab'),
        async refresh(app) {
          await app.press('settings.imperial', 'radio');
          await app.press('settings.metric', 'radio');
          await app.waitForText('settings.saveFailed');
        },
      },
    ],
  },
];
