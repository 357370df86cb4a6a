import type { PuttLayout } from './course';

import type { SensorFrame, TrackingState } from '~/core/sensor/types';
import type { PermissionStatus } from '~/services/AppServices';
import type { ScannerAvailability } from '~/services/scanner/FrameSource';

/** How the simulated phone and green differ from the default. */
export interface Scenario {
  /** Shown in the picker. */
  readonly description: string;
  /** Keeps data across reloads. Every other scenario starts afresh, in memory. */
  readonly isPersistent?: boolean;
  readonly isFirstLaunch?: boolean;
  readonly sampleSessionCount?: number;
  readonly availability?: ScannerAvailability;
  readonly cameraPermission?: PermissionStatus;
  readonly layout?: Partial<PuttLayout>;
  /** `start` is a time of the walk in seconds, or the moment when the line is first drawn. */
  readonly trackingFault?: { readonly state: TrackingState; readonly start: number | 'result' };
  readonly alterFrame?: (frame: SensorFrame) => SensorFrame;
  readonly maxDetectionConfidence?: number;
  readonly diskFullAfterS?: number;
  readonly isStorageFailing?: boolean;
  readonly isStorageUnreadable?: boolean;
  readonly isRecordingRefused?: boolean;
  readonly isPhotoAccessDenied?: boolean;
}

const POSE_X_INDEX = 12;
/** The sensor's time near the end of the default walk. */
const POSE_JUMP_TIME_S = 19.3;
const SHORT_RANGE_M = 2;

/** Shifts the reported pose 1 m sideways, too late for the putt to be scanned again. */
function addPoseJump(frame: SensorFrame): SensorFrame {
  const cameraToWorld = [...frame.cameraToWorld];
  cameraToWorld[POSE_X_INDEX] += frame.timestampS > POSE_JUMP_TIME_S ? 1 : 0;
  return { ...frame, cameraToWorld };
}

/** Discards distant depths, which leaves a narrow strip of scanned ground. */
function shortenRange(frame: SensorFrame): SensorFrame {
  const depthsM = frame.depth.depthsM.map((depthM) => (depthM < SHORT_RANGE_M ? depthM : 0));
  return { ...frame, depth: { ...frame.depth, depthsM } };
}

export const SCENARIOS = {
  default: { description: 'A 4.2 m putt. Data survives a reload.', isPersistent: true },
  'first-launch': {
    description: 'The notice, the camera request and the guide.',
    isFirstLaunch: true,
    cameraPermission: 'undetermined',
  },
  'sample-history': { description: 'Forty saved sessions.', sampleSessionCount: 40 },
  'unsupported-phone': { description: 'No depth sensor.', availability: 'noDepthSensor' },
  'camera-denied': { description: 'Camera access was refused.', cameraPermission: 'denied' },
  'arcore-missing': { description: 'ARCore needs installing.', availability: 'needsArCore' },
  'arcore-unknown': { description: 'ARCore cannot answer offline.', availability: 'unknown' },
  'tracking-lost': {
    description: 'Tracking is lost during the walk. Drag to recover.',
    trackingFault: { state: 'lost', start: 4 },
  },
  relocalizing: {
    description: 'Tracking is interrupted after Compute. Drag to recover.',
    trackingFault: { state: 'relocalizing', start: 'result' },
  },
  'session-failure': {
    description: 'The camera stops once.',
    trackingFault: { state: 'failed', start: 1 },
  },
  'detection-failed': {
    description: 'Nothing is detected. Mark both by hand.',
    alterFrame: (frame) => ({ ...frame, color: null }),
  },
  'detection-uncertain': { description: 'The markers stay grey.', maxDetectionConfidence: 0.5 },
  'too-short': { description: 'A 0.4 m putt.', layout: { distanceM: 0.4 } },
  'too-long': { description: 'A 26 m putt.', layout: { distanceM: 26 } },
  steep: { description: 'A 13% bank.', layout: { distanceM: 2, frontBackSlopePct: 12 } },
  'slope-exceeds-friction': {
    description: 'No line: the ball cannot stop on 9%.',
    layout: { distanceM: 2, sideSlopePct: 7 },
  },
  'path-out-of-bounds': {
    description: 'No line: the break leaves the scanned area.',
    layout: { distanceM: 7, frontBackSlopePct: 0, sideSlopePct: 6 },
    alterFrame: shortenRange,
  },
  'inconsistent-scan': {
    description: 'No line: the pose jumps at the end of the walk.',
    alterFrame: addPoseJump,
  },
  'disk-full': { description: 'A recording runs out of space after 3 s.', diskFullAfterS: 3 },
  'storage-failing': {
    description: 'Every write fails.',
    sampleSessionCount: 3,
    isStorageFailing: true,
  },
  'storage-unreadable': { description: 'Sessions cannot be loaded.', isStorageUnreadable: true },
  'recording-refused': { description: 'Recording consent is refused.', isRecordingRefused: true },
  'photos-denied': { description: 'Photo access is refused.', isPhotoAccessDenied: true },
} as const satisfies Record<string, Scenario>;

export type ScenarioName = keyof typeof SCENARIOS;

export function isScenarioName(name: string): name is ScenarioName {
  return Object.hasOwn(SCENARIOS, name);
}
