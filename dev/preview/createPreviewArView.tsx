import { useEffect, useRef } from 'react';
import type { ComponentType, PointerEvent, ReactElement } from 'react';
import { View } from 'react-native';

import type { SimulatedCamera } from './SimulatedCamera';
import { AR_CANVAS_ID } from './controls';
import type { GreenRenderer } from './rendering/GreenRenderer';
import type { PreviewArScene } from './rendering/PreviewArScene';
import { startDrawLoop } from './startDrawLoop';

import type { ArViewProps } from '~/services/ArScene';

export function createPreviewArView(
  camera: SimulatedCamera,
  arScene: PreviewArScene,
  getRenderer: () => GreenRenderer
): ComponentType<ArViewProps> {
  function dragCamera(event: PointerEvent<HTMLCanvasElement>): void {
    if (event.currentTarget.hasPointerCapture(event.pointerId)) {
      camera.drag(event.movementX, event.movementY);
    }
  }

  return function PreviewArView({ style }: ArViewProps): ReactElement {
    const canvasRef = useRef<HTMLCanvasElement>(null);
    useEffect(() => {
      const canvas = canvasRef.current;
      return canvas ? startDrawLoop(canvas, camera, arScene, getRenderer()) : undefined;
    }, []);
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
