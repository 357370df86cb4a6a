import type { ParseKeys } from 'i18next';

import type { Step } from './types';
import type { AppPage } from '../AppPage';

const CLIP_DURATION_MS = 2000;

/** A state that is reached by pressing buttons in turn. */
export function createPressStep(name: string, ...keys: ParseKeys[]): Step {
  return {
    name,
    async enter(app) {
      for (const key of keys) {
        await app.press(key);
      }
    },
  };
}

/** A state that is reached by waiting for a text, after pressing a button if one is given. */
export function createTextStep(name: string, textKey: ParseKeys, buttonKey?: ParseKeys): Step {
  return {
    name,
    async enter(app) {
      if (buttonKey !== undefined) {
        await app.press(buttonKey);
      }
      await app.waitForText(textKey);
    },
  };
}

export function createTabStep(name: string, key: ParseKeys): Step {
  return { name, enter: (app) => app.press(key, 'tab') };
}

/** The lower end of the previous state's screen. */
export function createScrollStep(name: string): Step {
  return { name, refresh: (app) => app.scrollToEnd() };
}

/** Goes from Home through the whole walk, and presses Compute. */
export async function scanAndCompute(
  app: AppPage,
  key: ParseKeys = 'home.readPutt'
): Promise<void> {
  await app.press(key);
  await app.waitForWalkEnd();
  await app.press('scan.compute');
}

/** Resolves once the running recording is long enough to hold frames. */
export async function startRecording(app: AppPage): Promise<void> {
  await app.press('recording.record', 'switch');
  await app.page.getByRole('timer').waitFor();
  await app.page.waitForTimeout(CLIP_DURATION_MS);
}

export async function recordClip(app: AppPage): Promise<void> {
  await startRecording(app);
  await app.press('recording.record', 'switch');
  await app.waitForText('recording.saved');
}
