import { decode, type PngDataArray } from 'fast-png';
import { accessSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { type OdometryRow, parseCameraMatrix, parseOdometry, parsePutt } from './textFormats';
import type { Putt } from '../simulation/readPuttFromFrames';
import { DEPTH_HEIGHT, DEPTH_WIDTH, FRAME_RATE_HZ } from '../simulation/sensorModel';
import { parseTextFile, withErrorContext } from '../tools/command';

import type { CameraIntrinsics, SensorFrame } from '~/core/sensor/types';

export interface Recording {
  readonly putt: Putt;
  /** Decodes the images of one frame at a time. Throws when one is malformed. */
  readFrames(): Generator<SensorFrame>;
}

export type ImageKind = 'depth' | 'confidence';

export const BIT_DEPTHS = { depth: 16, confidence: 8 } as const;
/** The intrinsics describe the 1920x1440 colour image. */
export const COLOR_PIXELS_PER_DEPTH_PIXEL = 7.5;
const FRAME_NUMBER_DIGIT_COUNT = 6;
const MAX_CONFIDENCE = 2;

export function getImagePath(directory: string, kind: ImageKind, frameNumber: number): string {
  return join(
    directory,
    kind,
    `${String(frameNumber).padStart(FRAME_NUMBER_DIGIT_COUNT, '0')}.png`
  );
}

function readImage(directory: string, kind: ImageKind, frameNumber: number): PngDataArray {
  const path = getImagePath(directory, kind, frameNumber);
  return withErrorContext(path, () => {
    const bytes = readFileSync(path);
    const image = withErrorContext('invalid PNG', () => decode(bytes, { checkCrc: true }));
    const format = `${image.width}x${image.height}, ${image.depth}-bit, ${image.channels}-channel`;
    const expectedFormat = `${DEPTH_WIDTH}x${DEPTH_HEIGHT}, ${BIT_DEPTHS[kind]}-bit, 1-channel`;
    if (format !== expectedFormat) {
      throw new Error(`expected a ${expectedFormat} image, found ${format}`);
    }
    if (kind === 'confidence' && image.data.some((value) => value > MAX_CONFIDENCE)) {
      throw new Error(`a confidence value exceeds ${MAX_CONFIDENCE}`);
    }
    return image.data;
  });
}

function readFrame(
  directory: string,
  row: OdometryRow,
  cameraMatrix: CameraIntrinsics
): SensorFrame {
  const { fx, fy, cx, cy } = row.intrinsics ?? cameraMatrix;
  const depthsMm = readImage(directory, 'depth', row.frameNumber);
  return {
    timestampS: row.timestampS,
    cameraToWorld: row.cameraToWorld,
    depth: {
      width: DEPTH_WIDTH,
      height: DEPTH_HEIGHT,
      depthsM: new Float32Array(depthsMm).map((depthMm) => depthMm / 1000),
      confidences: new Uint8Array(readImage(directory, 'confidence', row.frameNumber)),
      intrinsics: {
        fx: fx / COLOR_PIXELS_PER_DEPTH_PIXEL,
        fy: fy / COLOR_PIXELS_PER_DEPTH_PIXEL,
        cx: cx / COLOR_PIXELS_PER_DEPTH_PIXEL,
        cy: cy / COLOR_PIXELS_PER_DEPTH_PIXEL,
      },
    },
    color: null,
  };
}

/** Keeps one row per period of the phone's frame rate. Rounding tolerates jitter at that rate. */
function downsampleRows(rows: readonly OdometryRow[]): OdometryRow[] {
  const periodIndices = rows.map((row) =>
    Math.round((row.timestampS - rows[0].timestampS) * FRAME_RATE_HZ)
  );
  return rows.filter((_, index) => periodIndices[index] !== periodIndices[index - 1]);
}

/** Reads a Stray Scanner export with its putt.json. Every error names the file and the cause. */
export function readRecording(directory: string): Recording {
  if (!withErrorContext(directory, () => statSync(directory)).isDirectory()) {
    throw new Error(`${directory}: not a directory`);
  }
  const rows = parseTextFile(join(directory, 'odometry.csv'), parseOdometry);
  const cameraMatrix = parseTextFile(join(directory, 'camera_matrix.csv'), parseCameraMatrix);
  const putt = parseTextFile(join(directory, 'putt.json'), parsePutt);
  for (const { frameNumber } of rows) {
    for (const kind of ['depth', 'confidence'] as const) {
      const path = getImagePath(directory, kind, frameNumber);
      withErrorContext(path, () => accessSync(path));
    }
  }
  return {
    putt,
    *readFrames() {
      for (const row of downsampleRows(rows)) {
        yield readFrame(directory, row, cameraMatrix);
      }
    },
  };
}
