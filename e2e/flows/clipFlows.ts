import { recordClip, scanAndCompute, startRecording } from './steps';
import type { Flow } from './types';
import type { AppPage } from '../AppPage';

/** Starts a new recording when a slow run has reached the time limit of the last one. */
async function resumeRecording(app: AppPage): Promise<void> {
  if (await app.findControl('common.close').isVisible()) {
    await app.press('common.close');
    await startRecording(app);
  }
}

export const CLIP_FLOWS: readonly Flow[] = [
  {
    scenario: 'photos-denied',
    steps: [
      { name: 'clip-saved', enter: (app) => scanAndCompute(app).then(() => recordClip(app)) },
      {
        name: 'clip-photos-denied',
        async refresh(app) {
          await app.press('clip.saveToPhotos');
          await app.waitForText('clip.denied');
        },
      },
      {
        name: 'session-clips',
        refresh: (app) => app.findControl('clip.saveToPhotos').scrollIntoViewIfNeeded(),
        async enter(app) {
          await app.press('common.close');
          await app.press('scan.close');
          await app.press('tabs.history', 'tab');
          await app.findSessionRow('read').click();
          await app.waitForText('clip.title');
        },
      },
    ],
  },
  {
    scenario: 'default',
    steps: [
      {
        name: 'recording',
        enter: (app) => scanAndCompute(app).then(() => startRecording(app)),
        refresh: resumeRecording,
      },
    ],
  },
  {
    scenario: 'recording-refused',
    steps: [
      {
        name: 'recording-refused',
        enter: scanAndCompute,
        async refresh(app) {
          await app.press('recording.record', 'switch');
          await app.waitForText('recording.consentRefused');
        },
      },
    ],
  },
  {
    scenario: 'disk-full',
    steps: [
      {
        name: 'clip-disk-full',
        async enter(app) {
          await scanAndCompute(app);
          await app.press('recording.record', 'switch');
          await app.waitForText('recording.diskFull');
        },
      },
      {
        name: 'result-after-background',
        async enter(app) {
          await app.press('common.close');
          await app.switchAppAndReturn();
          await app.waitForText('result.detached');
        },
      },
    ],
  },
];
