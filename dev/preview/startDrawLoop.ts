import type { SimulatedCamera } from './SimulatedCamera';
import type { GreenRenderer } from './rendering/GreenRenderer';
import type { PreviewArScene } from './rendering/PreviewArScene';
import { getContext2d } from './rendering/canvas';

const MAX_PIXEL_RATIO = 2;

// Software WebGL is slow. These limits leave most of the processor to the scanner.
const IDLE_TO_DRAW_RATIO = 3;
const MAX_IDLE_MS = 1000;
const MAX_FLUID_DRAW_MS = 40;
const DRAFT_PIXEL_RATIO = 0.5;

/** Draws whenever the pose, the size or the scene has changed. Returns a function that stops it. */
export function startDrawLoop(
  canvas: HTMLCanvasElement,
  camera: SimulatedCamera,
  arScene: PreviewArScene,
  renderer: GreenRenderer
): () => void {
  const context = getContext2d(canvas);
  let drawnState = '';
  let nextDrawAtMs = 0;
  let fullDrawMs = 0;
  let requestId = requestAnimationFrame(drawIfChanged);

  function drawIfChanged(): void {
    requestId = requestAnimationFrame(drawIfChanged);
    const { clientWidth: width, clientHeight: height } = canvas;
    if (height === 0) {
      return;
    }
    camera.setViewSize(width, height);
    camera.update();
    arScene.update();

    const isDraft = camera.isMoving && fullDrawMs > MAX_FLUID_DRAW_MS;
    const state = [width, height, isDraft, arScene.revision, camera.view.matrix.elements].join();
    const startedAtMs = performance.now();
    if (state !== drawnState && startedAtMs >= nextDrawAtMs) {
      const pixelRatio = isDraft ? DRAFT_PIXEL_RATIO : Math.min(devicePixelRatio, MAX_PIXEL_RATIO);
      canvas.width = Math.round(width * pixelRatio);
      canvas.height = Math.round(height * pixelRatio);
      renderer.drawView(context, camera.view, arScene);

      const drawMs = performance.now() - startedAtMs;
      fullDrawMs = isDraft ? fullDrawMs : drawMs;
      nextDrawAtMs = performance.now() + Math.min(IDLE_TO_DRAW_RATIO * drawMs, MAX_IDLE_MS);
      drawnState = state;
    }
    canvas.dataset.walking = String(camera.isWalking);
    canvas.dataset.current = String(state === drawnState);
  }
  return () => cancelAnimationFrame(requestId);
}
