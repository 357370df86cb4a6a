/**
 * Pinhole parameters in the pixels of the image that they accompany. The centre of the pixel in
 * column u and row v has the coordinates (u, v), and its ray in the camera frame is
 * ((u - cx) / fx, (v - cy) / fy, 1).
 */
export interface CameraIntrinsics {
  readonly fx: number;
  readonly fy: number;
  readonly cx: number;
  readonly cy: number;
}

/** Row-major without padding, in the sensor's landscape orientation however the phone is held. */
export interface DepthImage {
  readonly width: number;
  readonly height: number;
  /** Distance along the optical axis, not ray length. 0 means no measurement. */
  readonly depthsM: Float32Array;
  /** 0 low, 1 medium, 2 high. */
  readonly confidences: Uint8Array;
  readonly intrinsics: CameraIntrinsics;
}

/** Full-range BT.601 YCbCr 4:2:0, row-major without padding. `width` and `height` are even. */
export interface YCbCrImage {
  readonly width: number;
  readonly height: number;
  /** `width * height` bytes. */
  readonly luma: Uint8Array;
  /** One Cb byte, then one Cr byte, per 2x2 block of pixels: `width * height / 2` bytes. */
  readonly chroma: Uint8Array;
}

/** Has the orientation and optical centre of the depth image, but its own size and field of view. */
export interface ColorImage extends YCbCrImage {
  readonly intrinsics: CameraIntrinsics;
}

/** One capture. The receiver owns every array: the source never writes to them again. */
export interface SensorFrame {
  /** Monotonic, with an arbitrary origin. */
  readonly timestampS: number;
  /**
   * A rigid 4x4 transform, column-major. The camera frame follows the images: +x along a row, +y
   * down a column, +z forward. With the phone upright in portrait, +x points to the ground.
   */
  readonly cameraToWorld: readonly number[];
  readonly depth: DepthImage;
  /** Null when the platform delivered depth without a camera image. */
  readonly color: ColorImage | null;
}

export type TrackingState =
  /** The session has started and has no reliable pose yet. */
  | 'initializing'
  | 'tracking'
  /** Excessive motion, insufficient light or insufficient features. */
  | 'lost'
  /** The session was interrupted and is searching for the previous world frame. */
  | 'relocalizing'
  /** The session has ended with an error and must be started again. */
  | 'failed';
