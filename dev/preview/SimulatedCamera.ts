import * as THREE from 'three';

import type { Course } from './course';
import { getSafeAreaInsets } from './safeArea';
import { CAMERA_HEIGHT_M, createWalk, getFocalLength, sampleWalk, VERTICAL_FOV_DEG } from './walk';
import type { Keyframe } from './walk';

import type { Ray } from '~/core/geometry/types';
import { clamp } from '~/core/statistics';

/** Room for the top HUD and a label, and for the result card, inside the safe area. */
const TOP_HUD_HEIGHT = 116;
const BOTTOM_CARD_HEIGHT = 350;
const MIN_PITCH_RAD = -0.1;
const MAX_PITCH_RAD = 1.4;

/** From a three.js camera (+x right, +y up, +z back) to the sensor (+x down, +y left, +z forward). */
const SENSOR_TO_VIEW = new THREE.Matrix4().makeBasis(
  new THREE.Vector3(0, -1, 0),
  new THREE.Vector3(-1, 0, 0),
  new THREE.Vector3(0, 0, -1)
);

/** The phone's pose: a scripted walk, plus whatever the pointer has dragged. */
export class SimulatedCamera {
  /** The pose and projection of the AR view, as of the last `update`. */
  readonly view = new THREE.PerspectiveCamera(VERTICAL_FOV_DEG, 1, 0.1, 150);
  /** While true, the frame source does not advance the walk. */
  isPaused = false;
  private walk: readonly Keyframe[] = [];
  private viewHeight = 1;
  private dragRad = { yaw: 0, pitch: 0 };
  private step = { startS: 0, durationS: 0, startedAtMs: 0 };

  constructor(
    private readonly course: Course,
    viewWidth: number,
    viewHeight: number
  ) {
    this.setViewSize(viewWidth, viewHeight);
  }

  /** Simulated seconds at the end of the current step. */
  get timeS(): number {
    return this.step.startS + this.step.durationS;
  }

  get isWalking(): boolean {
    return this.timeS < this.walk[this.walk.length - 1].timeS;
  }

  /** True while the walk changes the pose from one step to the next. */
  get isMoving(): boolean {
    const [from, to] = [this.step.startS, this.timeS].map((timeS) => sampleWalk(this.walk, timeS));
    return !this.isPaused && this.isWalking && (from.z !== to.z || from.yawRad !== to.yawRad);
  }

  get isDragged(): boolean {
    return this.dragRad.yaw !== 0 || this.dragRad.pitch !== 0;
  }

  setViewSize(width: number, height: number): void {
    if (height === this.viewHeight && width / height === this.view.aspect) {
      return;
    }
    const insets = getSafeAreaInsets(height);
    this.viewHeight = height;
    this.view.aspect = width / height;
    this.view.updateProjectionMatrix();
    this.walk = createWalk(this.course, {
      viewHeight: height,
      holeRow: insets.top + TOP_HUD_HEIGHT,
      ballRow: height - insets.bottom - BOTTOM_CARD_HEIGHT,
    });
  }

  reset(): void {
    this.dragRad = { yaw: 0, pitch: 0 };
    this.step = { startS: 0, durationS: 0, startedAtMs: 0 };
  }

  /** Comes to rest on the walk's own viewpoint. */
  halt(): void {
    this.dragRad = { yaw: 0, pitch: 0 };
    this.advance(0);
  }

  /** Advances simulated time. The view covers the step in real time and then waits for the next. */
  advance(durationS: number): void {
    this.step = { startS: this.timeS, durationS, startedAtMs: performance.now() };
  }

  /** Turns the camera so that the scene follows a pointer movement, given in points. */
  drag(deltaX: number, deltaY: number): void {
    const radPerPoint = 1 / getFocalLength(this.viewHeight);
    const { pitchRad } = sampleWalk(this.walk, this.timeS);
    const draggedPitchRad = pitchRad + this.dragRad.pitch - deltaY * radPerPoint;
    this.dragRad = {
      yaw: this.dragRad.yaw + deltaX * radPerPoint,
      pitch: clamp(draggedPitchRad, MIN_PITCH_RAD, MAX_PITCH_RAD) - pitchRad,
    };
  }

  /** Moves `view` to the present moment of the current step. */
  update(): void {
    const { startS, durationS, startedAtMs } = this.step;
    const elapsedS = Math.min(durationS, (performance.now() - startedAtMs) / 1000);
    this.computeViewToWorld(startS + elapsedS).decompose(
      this.view.position,
      this.view.quaternion,
      this.view.scale
    );
    this.view.updateMatrixWorld();
  }

  /** The sensor's `cameraToWorld` at `timeS`. */
  getSensorPose(): number[] {
    return this.computeViewToWorld(this.timeS).multiply(SENSOR_TO_VIEW).toArray();
  }

  getRay(x: number, y: number): Ray {
    const raycaster = new THREE.Raycaster();
    raycaster.setFromCamera(new THREE.Vector2(2 * x - 1, 1 - 2 * y), this.view);
    return raycaster.ray;
  }

  private computeViewToWorld(timeS: number): THREE.Matrix4 {
    const { x, z, yawRad, pitchRad } = sampleWalk(this.walk, timeS);
    const rotation = new THREE.Euler(
      -(pitchRad + this.dragRad.pitch),
      yawRad + this.dragRad.yaw,
      0,
      'YXZ'
    );
    return new THREE.Matrix4()
      .makeRotationFromEuler(rotation)
      .setPosition(x, this.course.green.getHeight(x, z) + CAMERA_HEIGHT_M, z);
  }
}
