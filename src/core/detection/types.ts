import type { GroundPoint, Vector3 } from '../geometry/types';

export type MarkerKind = 'ball' | 'hole';
export type MarkerSource = 'auto' | 'manual';

/** An object of the right physical size on the surface, seen in one frame. */
export interface Detection {
  readonly kind: MarkerKind;
  /** The ball's contact point or the hole's centre. */
  readonly position: Vector3;
  /** Horizontal standard deviation of `position`. Only a detection with one refines a marker. */
  readonly positionSdM?: number;
  /** 0 to 1. */
  readonly confidence: number;
  /** Only such detections count toward placing a marker. */
  readonly isNearCrosshair: boolean;
  /** The ground under the crosshair. It must stay nearly still for the object to count as held. */
  readonly crosshairPoint?: GroundPoint;
}

export interface Marker {
  readonly position: Vector3;
  readonly source: MarkerSource;
  /** False while the detection is uncertain: the marker is grey and cannot be used for a read. */
  readonly isPlaced: boolean;
}

export type Markers = Readonly<Record<MarkerKind, Marker | null>>;
