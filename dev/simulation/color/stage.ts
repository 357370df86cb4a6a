import type { Pose } from '../trajectory';

import type { GroundPoint, Vector3 } from '~/core/geometry/types';
import type { CameraIntrinsics } from '~/core/sensor/types';

/** Linear red, green and blue. */
export type Rgb = readonly [number, number, number];

export interface Turf {
  readonly albedo: Rgb;
  readonly dryAlbedo: Rgb;
  /** The share of blades that are dry. */
  readonly dryness: number;
  readonly bladeWidthM: number;
  /** Contrasts are standard deviations of the logarithm of the albedo, roughly. */
  readonly bladeContrast: number;
  readonly mottleContrast: number;
  readonly mottleSizeM: number;
  /** Upright blades foreshorten less than the ground, so the texture is stretched along z. */
  readonly stretch: number;
  readonly stripeContrast: number;
  readonly stripeWidthM: number;
  readonly stripeAngleRad: number;
  /** Blades hide whatever is lower than about this. */
  readonly heightM: number;
  /** Selects the region of the shared textures. */
  readonly textureOffset: number;
}

export interface Light {
  /** Unit vector toward the sun. */
  readonly sunDirection: Vector3;
  readonly sun: Rgb;
  readonly sky: Rgb;
  /** The share of the ground in the shade of trees, and the size of its patches. */
  readonly shadeShare: number;
  readonly shadeSizeM: number;
}

/** An ellipsoid. Long ones serve as sticks and legs. */
export interface Solid {
  readonly center: Vector3;
  /** Before it is tilted about z and then turned about y. */
  readonly radii: Vector3;
  readonly tiltRad: number;
  readonly yawRad: number;
  readonly albedo: Rgb;
  readonly mottleContrast: number;
  readonly gloss: number;
  /** A printed spot in this unit direction from the centre. */
  readonly logo?: { readonly direction: Vector3; readonly radiusRad: number; readonly albedo: Rgb };
}

/** A flat patch on the ground. */
export interface Decal {
  readonly center: GroundPoint;
  readonly lengthRadiusM: number;
  readonly widthRadiusM: number;
  readonly yawRad: number;
  /** A colour, or a factor on the light that reaches the ground. */
  readonly paint: Rgb | number;
  readonly mottleContrast: number;
  /** The following are fractions of the radius. */
  readonly softness: number;
  readonly roughness: number;
  readonly lobeDepth: number;
  readonly lobeCount: number;
  /** 0 tapers like an ellipse; 1 to the two tips of a leaf. */
  readonly pointedness: number;
}

export interface Cup {
  readonly depthM: number;
  /** The band of cut soil above the liner. */
  readonly soilDepthM: number;
  readonly soilAlbedo: Rgb;
  readonly linerAlbedo: Rgb;
  readonly floorAlbedo: Rgb;
  /** Of the flagstick's socket in the floor. */
  readonly socketRadiusM: number;
  /** The grass overhangs the rim by up to this. */
  readonly frayM: number;
  /** The share of the light at the rim that reaches one diameter down. */
  readonly lightFalloff: number;
}

/** An object, with coordinates relative to the point on which it stands. */
export interface Model {
  readonly solids?: readonly Solid[];
  readonly decals?: readonly Decal[];
  readonly cup?: Cup;
}

export interface PlacedModel extends Model {
  readonly position: GroundPoint;
}

/** What the renderer draws. Its ground is the plane y = 0. */
export interface Stage {
  readonly turf: Turf;
  readonly light: Light;
  readonly models: readonly PlacedModel[];
}

export interface View {
  readonly pose: Pose;
  readonly width: number;
  readonly height: number;
  readonly intrinsics: CameraIntrinsics;
}

/** The lens, the sensor and the phone's image processing. */
export interface CameraResponse {
  /** The linear value to which the exposure brings the turf. */
  readonly turfExposure: number;
  readonly whiteBalance: Rgb;
  readonly saturation: number;
  /** An exponent on the exposure relative to that of the turf. */
  readonly contrast: number;
  /** 0 clips highlights; 1 compresses them. */
  readonly shoulder: number;
  readonly blackLevel: number;
  readonly blurPx: number;
  readonly motionBlur: { readonly columns: number; readonly rows: number };
  readonly sharpening: number;
  readonly noiseLevel: number;
}
