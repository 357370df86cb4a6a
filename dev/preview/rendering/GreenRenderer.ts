import * as THREE from 'three';

import type { PreviewArScene } from './PreviewArScene';
import { createScenery } from './createScenery';
import { drawLabel } from './drawLabel';
import { convertToYCbCr } from '../../simulation/color/convertToYCbCr';
import type { Pose } from '../../simulation/trajectory';
import type { Course } from '../course';

import type { ColorImage } from '~/core/sensor/types';

/** A centred crop in which a ball at 2.5 m is 12 pixels wide, like the phones' colour frames. */
const COLOR_SIZE_PX = 360;
const COLOR_FOCAL_LENGTH_PX = 725;

/** From a three.js camera (+y up, +z back) to the sensor (+y down, +z forward). */
const FLIP_Y_AND_Z = new THREE.Matrix4().makeScale(1, -1, -1);

// Overlay colours are blended as sRGB values, as on the phones.
THREE.ColorManagement.enabled = false;

function flipRows(bytes: Uint8Array, rowLength: number): Uint8Array {
  const flipped = new Uint8Array(bytes.length);
  for (let start = 0; start < bytes.length; start += rowLength) {
    flipped.set(bytes.subarray(start, start + rowLength), bytes.length - start - rowLength);
  }
  return flipped;
}

/** Draws the green for the AR view and for the camera's colour frames. */
export class GreenRenderer {
  private readonly renderer = new THREE.WebGLRenderer({ antialias: true });
  private readonly colorTarget = new THREE.WebGLRenderTarget(COLOR_SIZE_PX, COLOR_SIZE_PX, {
    samples: 4,
  });
  private readonly scenery: THREE.Scene;

  constructor(course: Course) {
    this.scenery = createScenery(course);
    this.renderer.outputColorSpace = THREE.LinearSRGBColorSpace;
    this.renderer.autoClear = false;
  }

  /** Fills the canvas of `context` with the green, the overlay layers and the labels. */
  drawView(context: CanvasRenderingContext2D, camera: THREE.Camera, arScene: PreviewArScene): void {
    const { width, height, clientWidth, clientHeight } = context.canvas;
    const { domElement } = this.renderer;
    if (domElement.width !== width || domElement.height !== height) {
      this.renderer.setSize(width, height, false);
    }
    this.renderer.setRenderTarget(null);
    this.renderer.render(this.scenery, camera);
    this.renderer.render(arScene.root, camera);

    context.setTransform(width / clientWidth, 0, 0, height / clientHeight, 0, 0);
    context.drawImage(domElement, 0, 0, clientWidth, clientHeight);
    for (const label of arScene.labels) {
      drawLabel(context, { width: clientWidth, height: clientHeight }, camera, label);
    }
  }

  captureColor(pose: Pose): ColorImage {
    const [size, focalLength] = [COLOR_SIZE_PX, COLOR_FOCAL_LENGTH_PX];
    const fovDeg = THREE.MathUtils.radToDeg(2 * Math.atan(size / 2 / focalLength));
    const camera = new THREE.PerspectiveCamera(fovDeg);
    camera.applyMatrix4(new THREE.Matrix4().fromArray(pose).multiply(FLIP_Y_AND_Z));

    const bottomUp = new Uint8Array(4 * size * size);
    this.renderer.setRenderTarget(this.colorTarget);
    this.renderer.render(this.scenery, camera);
    this.renderer.readRenderTargetPixels(this.colorTarget, 0, 0, size, size, bottomUp);
    const data = flipRows(bottomUp, 4 * size);
    const center = (size - 1) / 2;
    return {
      ...convertToYCbCr({ width: size, height: size, channelCount: 4, data }),
      intrinsics: { fx: focalLength, fy: focalLength, cx: center, cy: center },
    };
  }
}
