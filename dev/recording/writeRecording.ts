import { encode } from 'fast-png';
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { Matrix4 } from 'three/src/math/Matrix4.js';
import { Quaternion } from 'three/src/math/Quaternion.js';

import {
  BIT_DEPTHS,
  COLOR_PIXELS_PER_DEPTH_PIXEL,
  getImagePath,
  type ImageKind,
} from './readRecording';
import type { Putt } from '../simulation/readPuttFromFrames';
import { DEPTH_HEIGHT, DEPTH_INTRINSICS, DEPTH_WIDTH } from '../simulation/sensorModel';

import type { SensorFrame } from '~/core/sensor/types';

function writeImage(
  directory: string,
  kind: ImageKind,
  frameNumber: number,
  data: Uint8Array | Uint16Array
): void {
  const path = getImagePath(directory, kind, frameNumber);
  const image = {
    width: DEPTH_WIDTH,
    height: DEPTH_HEIGHT,
    channels: 1,
    depth: BIT_DEPTHS[kind],
    data,
  };
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, encode(image, { zlib: { level: 0 } }));
}

/** Writes frames of the simulated sensor as a recording, for tests of the replay tool. */
export function writeRecording(directory: string, frames: Iterable<SensorFrame>, putt: Putt): void {
  const odometryLines = Array.from(frames, ({ timestampS, cameraToWorld, depth }, frameNumber) => {
    const depthsMm = new Uint16Array(depth.depthsM.map((depthM) => Math.round(1000 * depthM)));
    writeImage(directory, 'depth', frameNumber, depthsMm);
    writeImage(directory, 'confidence', frameNumber, depth.confidences);
    const rotation = new Quaternion().setFromRotationMatrix(new Matrix4().fromArray(cameraToWorld));
    return [timestampS, frameNumber, ...cameraToWorld.slice(12, 15), ...rotation.toArray()].join(
      ', '
    );
  });
  const { fx, fy, cx, cy } = DEPTH_INTRINSICS;
  const scale = COLOR_PIXELS_PER_DEPTH_PIXEL;
  writeFileSync(
    join(directory, 'odometry.csv'),
    ['timestamp, frame, x, y, z, qx, qy, qz, qw', ...odometryLines, ''].join('\n')
  );
  writeFileSync(
    join(directory, 'camera_matrix.csv'),
    `${scale * fx}, 0, ${scale * cx}\n0, ${scale * fy}, ${scale * cy}\n0, 0, 1\n`
  );
  writeFileSync(join(directory, 'putt.json'), JSON.stringify(putt));
}
