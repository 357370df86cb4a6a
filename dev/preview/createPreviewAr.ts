import { PreviewFrameSource } from './PreviewFrameSource';
import { SimulatedCamera } from './SimulatedCamera';
import { PAUSE_KEY } from './controls';
import { createCourse, DEFAULT_LAYOUT } from './course';
import { createPreviewArView } from './createPreviewArView';
import { GreenRenderer } from './rendering/GreenRenderer';
import { PreviewArScene } from './rendering/PreviewArScene';
import type { Scenario } from './scenarios';

import type { AppServices } from '~/services/AppServices';
import type { DepthScanner } from '~/services/scanner/DepthScanner';
import { createDepthScanner } from '~/services/scanner/createDepthScanner';
import type { AppStorage } from '~/services/storage/AppStorage';

function limitConfidence(scanner: DepthScanner, maxConfidence: number): DepthScanner {
  return {
    ...scanner,
    onDetection: (listener) =>
      scanner.onDetection((detections) =>
        listener(
          detections.map((detection) => ({
            ...detection,
            confidence: Math.min(detection.confidence, maxConfidence),
          }))
        )
      ),
  };
}

/** The real scanner and a stand-in AR view, both looking at one simulated green. */
export function createPreviewAr(
  scenario: Scenario,
  storage: AppStorage
): Pick<AppServices, 'scanner' | 'ArView' | 'arScene'> {
  const course = createCourse({ ...DEFAULT_LAYOUT, ...scenario.layout });
  const camera = new SimulatedCamera(course, window.innerWidth, window.innerHeight);
  const arScene = new PreviewArScene();
  window.addEventListener('keydown', ({ key }) => {
    if (key === PAUSE_KEY) {
      camera.isPaused = !camera.isPaused;
    }
  });

  // WebGL is slow to start, and most screens do not need it.
  let renderer: GreenRenderer | undefined;
  function getRenderer(): GreenRenderer {
    renderer ??= new GreenRenderer(course);
    return renderer;
  }

  const frameSource = new PreviewFrameSource({
    scenario,
    course,
    camera,
    captureColor: (pose) => getRenderer().captureColor(pose),
    isLineDrawn: () => arScene.hasLayer('read'),
  });
  const scanner = createDepthScanner(frameSource, storage.calibration);
  return {
    scanner: limitConfidence(scanner, scenario.maxDetectionConfidence ?? 1),
    ArView: createPreviewArView(camera, arScene, getRenderer),
    arScene,
  };
}
