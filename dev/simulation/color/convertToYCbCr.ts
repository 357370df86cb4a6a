import type { YCbCrImage } from '~/core/sensor/types';

/** sRGB bytes, row-major from the top without padding. Channels after the third are ignored. */
export interface RgbImage {
  readonly width: number;
  readonly height: number;
  readonly channelCount: number;
  readonly data: Uint8Array | Uint8ClampedArray;
}

/** Converts to full-range BT.601. An odd last row or column is dropped. */
export function convertToYCbCr(image: RgbImage): YCbCrImage {
  const { data, channelCount } = image;
  const width = image.width - (image.width % 2);
  const height = image.height - (image.height % 2);
  const luma = new Uint8ClampedArray(width * height);
  const chroma = new Uint8ClampedArray((width * height) / 2);
  for (let row = 0; row < height; row += 2) {
    for (let column = 0; column < width; column += 2) {
      let blueDifferenceSum = 0;
      let redDifferenceSum = 0;
      for (let corner = 0; corner < 4; corner++) {
        const pixelRow = row + (corner >> 1);
        const pixelColumn = column + (corner & 1);
        const offset = (pixelRow * image.width + pixelColumn) * channelCount;
        const pixelLuma =
          0.299 * data[offset] + 0.587 * data[offset + 1] + 0.114 * data[offset + 2];
        luma[pixelRow * width + pixelColumn] = pixelLuma;
        blueDifferenceSum += data[offset + 2] - pixelLuma;
        redDifferenceSum += data[offset] - pixelLuma;
      }
      const chromaOffset = (row / 2) * width + column;
      chroma[chromaOffset] = 128 + blueDifferenceSum / (4 * 1.772);
      chroma[chromaOffset + 1] = 128 + redDifferenceSum / (4 * 1.402);
    }
  }
  return {
    width,
    height,
    luma: new Uint8Array(luma.buffer),
    chroma: new Uint8Array(chroma.buffer),
  };
}
