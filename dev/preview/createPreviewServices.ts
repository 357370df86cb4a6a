import { CanvasRecorder } from './CanvasRecorder';
import { browserSharing, browserViewCapture, createBrowserLifecycle } from './browserServices';
import { createPreviewAr } from './createPreviewAr';
import { createPreviewStorage } from './createPreviewStorage';
import type { Scenario } from './scenarios';
import { createFakeServices } from '../createFakeServices';

import type { AppServices } from '~/services/AppServices';

/** The test fakes, with browser stand-ins for all that a person can see or take away. */
export async function createPreviewServices(scenario: Scenario): Promise<AppServices> {
  const fakes = createFakeServices();
  fakes.cameraPermission.status = scenario.cameraPermission ?? 'granted';
  fakes.photoLibrary.saveResult = scenario.isPhotoAccessDenied ? 'denied' : 'saved';

  const storage = await createPreviewStorage(scenario, fakes.createId);
  const recorder = new CanvasRecorder(scenario);
  // A visit to the system settings ends with camera access allowed.
  const lifecycle = createBrowserLifecycle(() => (fakes.cameraPermission.status = 'granted'));
  lifecycle.onBackground(() => recorder.stopAutomatically());

  return {
    ...fakes,
    ...createPreviewAr(scenario, storage),
    storage,
    recorder,
    lifecycle,
    sharing: browserSharing,
    viewCapture: browserViewCapture,
  };
}
