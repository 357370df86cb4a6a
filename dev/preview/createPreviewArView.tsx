import { useEffect, useRef } from 'react';
import type { ComponentType, PointerEvent, ReactElement } from 'react';
import { View } from 'react-native';

import type { SimulatedCamera } from './SimulatedCamera';
import type { GreenRenderer } from './rendering/GreenRenderer';
import type { PreviewArScene } from './rendering/PreviewArScene';
import { getContext2d } from './rendering/canvas';

import type { ArViewProps } from '~/services/ArScene';

export const AR_CANVAS_ID = 'simulated-green';

const MAX_PIXEL_RATIO = 2;
/** Software WebGL is slow. Idling this many times the last draw's duration leaves the app its share. */
const IDLE_TO_DRAW_RATIO = 2;

export function createPreviewArView(
  camera: SimulatedCamera,
  arScene: PreviewArScene,
  getRenderer: () => GreenRenderer
): ComponentType<ArViewProps> {
  /** Draws whenever the pose, the size or the scene has changed. Returns a function that stops it. */
  function startDrawLoop(canvas: HTMLCanvasElement): () => void {
    const context = getContext2d(canvas);
    let drawnState = '';
    let nextDrawAtMs = 0;
    let requestId = requestAnimationFrame(drawIfChanged);

    function drawIfChanged(): void {
      requestId = requestAnimationFrame(drawIfChanged);
      const startedAtMs = performance.now();
      const { clientWidth, clientHeight } = canvas;
      if (startedAtMs < nextDrawAtMs || clientHeight === 0) {
        return;
      }
      camera.setViewSize(clientWidth, clientHeight);
      camera.update();
      arScene.update();
      const state = [
        clientWidth,
        clientHeight,
        arScene.revision,
        camera.view.matrix.elements,
      ].join();
      if (state !== drawnState) {
        drawnState = state;
        const pixelRatio = Math.min(window.devicePixelRatio, MAX_PIXEL_RATIO);
        canvas.width = Math.round(clientWidth * pixelRatio);
        canvas.height = Math.round(clientHeight * pixelRatio);
        getRenderer().drawView(context, camera.view, arScene);
        nextDrawAtMs = performance.now() + IDLE_TO_DRAW_RATIO * (performance.now() - startedAtMs);
      }
    }
    return () => cancelAnimationFrame(requestId);
  }

  function dragCamera(event: PointerEvent<HTMLCanvasElement>): void {
    if (event.currentTarget.hasPointerCapture(event.pointerId)) {
      camera.drag(event.movementX, event.movementY);
    }
  }

  return function PreviewArView({ style }: ArViewProps): ReactElement {
    const canvasRef = useRef<HTMLCanvasElement>(null);
    useEffect(() => (canvasRef.current ? startDrawLoop(canvasRef.current) : undefined), []);
    return (
      <View style={style}>
        <canvas
          ref={canvasRef}
          id={AR_CANVAS_ID}
          style={canvasStyle}
          onPointerDown={(event) => event.currentTarget.setPointerCapture(event.pointerId)}
          onPointerMove={dragCamera}
        />
      </View>
    );
  };
}

const canvasStyle = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  cursor: 'grab',
  touchAction: 'none',
} as const;
