import type { RgbImage } from './convertToYCbCr';
import { resolveColors, type FrameBuffer } from './frameBuffer';
import type { CameraResponse } from './stage';
import { getTextures } from './textures';

/** The tone curve is tabulated over the square root of the exposed value, up to this value. */
const MAX_EXPOSED_VALUE = 9;
const TONE_TABLE_LENGTH = 768;
const GAMMA = 2.2;
/** The weight of each neighbour in the blur that sharpening subtracts. */
const UNSHARP_WEIGHT = 0.3;

export function getLuminance(red: number, green: number, blue: number): number {
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** Turns radiance into the bytes that a camera delivers. `gain` sets the exposure. */
export function processImage(
  buffer: FrameBuffer,
  response: CameraResponse,
  gain: number,
  noiseSeed: number
): RgbImage {
  const { width, height } = buffer.view;
  const moved = applyMotionBlur(resolveColors(buffer), width, response.motionBlur);
  const encoded = applyToneCurve(moved, response, gain);
  const blurred = blurImage(encoded, width, response.blurPx ** 2 / 2);
  const unsharp = blurImage(blurred, width, UNSHARP_WEIGHT);
  const { noise } = getTextures();
  const data = new Uint8ClampedArray(blurred.length);
  for (let pixel = 0; pixel < width * height; pixel++) {
    const offset = 3 * pixel;
    const luma = getLuminance(blurred[offset], blurred[offset + 1], blurred[offset + 2]);
    const detail = luma - getLuminance(unsharp[offset], unsharp[offset + 1], unsharp[offset + 2]);
    const grain = response.noiseLevel * noise[(noiseSeed + pixel) % noise.length];
    const outputLuma = luma + response.sharpening * detail + grain;
    for (let channel = 0; channel < 3; channel++) {
      data[offset + channel] =
        outputLuma + response.saturation * (blurred[offset + channel] - luma);
    }
  }
  return { width, height, channelCount: 3, data };
}

/** Averages copies of `image` that are shifted along the motion. Its edges wrap. */
function applyMotionBlur(
  image: Float32Array,
  width: number,
  { columns, rows }: CameraResponse['motionBlur']
): Float32Array {
  const halfCount = Math.round(Math.hypot(columns, rows) / 2);
  if (halfCount === 0) {
    return image;
  }
  const blurred = new Float32Array(image.length);
  for (let step = -halfCount; step <= halfCount; step++) {
    const fraction = Math.abs(step) / (2 * halfCount);
    const pixelShift = Math.round(fraction * rows) * width + Math.round(fraction * columns);
    const shift = image.length + 3 * Math.sign(step) * pixelShift;
    for (let index = 0; index < image.length; index++) {
      blurred[index] += image[(index + shift) % image.length] / (2 * halfCount + 1);
    }
  }
  return blurred;
}

function applyToneCurve(image: Float32Array, response: CameraResponse, gain: number): Float32Array {
  const { turfExposure, contrast, shoulder, blackLevel } = response;
  const table = Float32Array.from({ length: TONE_TABLE_LENGTH }, (_, index) => {
    const exposure = MAX_EXPOSED_VALUE * (index / (TONE_TABLE_LENGTH - 1)) ** 2;
    const value = turfExposure * (exposure / turfExposure) ** contrast;
    const compressed = Math.min(1, value / (1 + shoulder * value));
    return blackLevel + (255 - blackLevel) * compressed ** (1 / GAMMA);
  });
  const gains = response.whiteBalance.map((balance) => (balance * gain) / MAX_EXPOSED_VALUE);
  const encoded = new Float32Array(image.length);
  for (let index = 0; index < image.length; index++) {
    const position = Math.sqrt(Math.min(1, image[index] * gains[index % 3]));
    encoded[index] = table[(position * (TONE_TABLE_LENGTH - 1)) | 0];
  }
  return encoded;
}

/** A separable 3x3 kernel in which each neighbour has `weight`. */
function blurImage(image: Float32Array, width: number, weight: number): Float32Array {
  let source = image;
  for (const stride of [3, 3 * width]) {
    const target = source.slice();
    for (let index = stride; index < source.length - stride; index++) {
      target[index] +=
        weight * (source[index - stride] + source[index + stride] - 2 * source[index]);
    }
    source = target;
  }
  return source;
}
