import { copyFileSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { readRecording } from './readRecording';
import { writeRecording } from './writeRecording';
import { createDepthSensor } from '../simulation/depthSensor';
import { createRandom } from '../simulation/random';
import { createPortraitPose } from '../simulation/trajectory';

import type { SensorFrame } from '~/core/sensor/types';

const PUTT = { ball: { x: 0, z: 0 }, hole: { x: 2, z: 0 }, stimp: 10 };
const FRAME = createDepthSensor(
  { ...PUTT, green: { getHeight: () => 0 }, hasFlagstick: false, person: null },
  { rangeBias: 0, rollBias: 0 },
  createRandom(1)
).captureFrame(createPortraitPose({ x: -1, y: 1.4, z: 0.5 }, 0.3, 0.9), 0);
const HEADER = 'timestamp, frame, x, y, z, qx, qy, qz, qw';
const POSE_CELLS = '0, 1.4, 0, 0, 0, 0, 1';

let directory: string;

function writeFrames(timestampsS: readonly number[]): void {
  writeRecording(
    directory,
    timestampsS.map((timestampS) => ({ ...FRAME, timestampS })),
    PUTT
  );
}

function writeText(name: string, ...lines: string[]): void {
  writeFileSync(join(directory, name), lines.join('\n'));
}

function readAllFrames(): SensorFrame[] {
  return [...readRecording(directory).readFrames()];
}

function readTimestamps(): number[] {
  return readAllFrames().map((frame) => frame.timestampS);
}

beforeEach(() => {
  directory = mkdtempSync(join(tmpdir(), 'recording-'));
  writeFrames([0, 0.2, 0.4]);
});

afterEach(() => rmSync(directory, { recursive: true }));

test('the pose is read as a column-major camera-to-world matrix', () => {
  expect(readAllFrames()[0].cameraToWorld).toEqual(
    FRAME.cameraToWorld.map((value) => expect.closeTo(value, 9))
  );
});

test('depths are read in metres', () => {
  expect(readAllFrames()[0].depth.depthsM[30_000]).toBeCloseTo(FRAME.depth.depthsM[30_000], 3);
});

test('the camera matrix is scaled to the depth image', () => {
  expect(readAllFrames()[0].depth.intrinsics).toEqual({ fx: 193, fy: 193, cx: 128, cy: 96 });
});

test('per-frame intrinsics take precedence over the camera matrix', () => {
  writeText(
    'odometry.csv',
    `${HEADER}, fx, fy, cx, cy, distortion_center_x, distortion_center_y`,
    `0, 000000, ${POSE_CELLS}, 1500, 1500, 975, 750, , `
  );
  expect(readAllFrames()[0].depth.intrinsics).toEqual({ fx: 200, fy: 200, cx: 130, cy: 100 });
});

test('frame numbers may have gaps', () => {
  rmSync(join(directory, 'depth/000001.png'));
  writeText('odometry.csv', HEADER, `0, 0, ${POSE_CELLS}`, `0.4, 2, ${POSE_CELLS}`);
  expect(readTimestamps()).toEqual([0, 0.4]);
});

test('a 60 Hz export is read at 5 Hz', () => {
  writeFrames(Array.from({ length: 30 }, (_, index) => index / 60));
  expect(readTimestamps()).toEqual([0, 0.1, 0.3]);
});

test('a frame that is skipped is not decoded', () => {
  writeFrames([0, 0.01]);
  writeText('depth/000001.png', 'not an image');
  expect(readTimestamps()).toEqual([0]);
});

test('jitter drops no frame of a 5 Hz export', () => {
  writeFrames([0, 0.19, 0.41, 0.59]);
  expect(readTimestamps()).toHaveLength(4);
});

test('a BOM and CRLF line endings change nothing', () => {
  const expectedPose = readAllFrames()[2].cameraToWorld;
  for (const name of ['odometry.csv', 'camera_matrix.csv', 'putt.json']) {
    writeText(
      name,
      `\uFEFF${readFileSync(join(directory, name), 'utf8').replaceAll('\n', '\r\n')}`
    );
  }
  expect(readAllFrames()[2].cameraToWorld).toEqual(expectedPose);
});

test.each([';', '\t'])('cells may be separated by %j', (delimiter) => {
  writeText(
    'odometry.csv',
    ...[HEADER, `0, 0, ${POSE_CELLS}`].map((line) => line.replaceAll(',', delimiter))
  );
  expect(readAllFrames()[0].cameraToWorld[13]).toBe(1.4);
});

test('semicolons with decimal commas give the same frames', () => {
  const expected = readAllFrames();
  for (const name of ['odometry.csv', 'camera_matrix.csv']) {
    const text = readFileSync(join(directory, name), 'utf8');
    writeText(name, text.replaceAll(',', ';').replaceAll('.', ','));
  }
  const [, frame] = readAllFrames();
  expect(frame.timestampS).toBe(expected[1].timestampS);
  expect(frame.cameraToWorld).toEqual(expected[1].cameraToWorld);
  expect(frame.depth.intrinsics).toEqual(expected[1].depth.intrinsics);
});

test.each([
  ['odometry.csv', [HEADER], 'the file has no frames'],
  [
    'odometry.csv',
    ['timestamp, frame, x, y, z'],
    'the first line must be a header, and it lacks qx',
  ],
  ['odometry.csv', [HEADER, '0, 0, , 1, 0, 0, 0, 0, 1'], 'line 2: x: expected a number, found ""'],
  ['odometry.csv', [HEADER, '0, 0, 0, 1, 0, 0, 0, 0, 0'], 'line 2: the quaternion'],
  [
    'odometry.csv',
    [HEADER, `1, 0, ${POSE_CELLS}`, `0, 1, ${POSE_CELLS}`],
    'line 3: timestamp 0 follows timestamp 1',
  ],
  ['camera_matrix.csv', ['1447, 0, 960'], 'expected 3 rows of 3'],
  ['camera_matrix.csv', ['0, 0, 960', '0, 1447, 720', '0, 0, 1'], 'fx: Too small'],
  ['putt.json', [JSON.stringify({ ...PUTT, stimp: 15 })], 'stimp: Too big'],
  ['putt.json', [JSON.stringify({ ...PUTT, hole: { x: 1 } })], 'hole.z: '],
  ['depth/000001.png', ['not an image'], 'invalid PNG'],
])('a malformed %s (case %#) is refused with its path and the cause', (name, lines, cause) => {
  writeText(name, ...lines);
  expect(readAllFrames).toThrow(`${join(directory, name)}: ${cause}`);
});

test('a missing image is refused before any frame is read', () => {
  const path = join(directory, 'confidence/000002.png');
  rmSync(path);
  expect(() => readRecording(directory)).toThrow(`${path}: no such file or directory`);
});

test('an 8-bit depth image is refused', () => {
  copyFileSync(join(directory, 'confidence/000000.png'), join(directory, 'depth/000000.png'));
  expect(readAllFrames).toThrow(
    'expected a 256x192, 16-bit, 1-channel image, found 256x192, 8-bit'
  );
});
