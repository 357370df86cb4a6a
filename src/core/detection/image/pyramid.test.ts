import { buildPyramid, cropImage, sampleRay } from './pyramid';
import type { YCbCrImage } from '../../sensor/types';

const SIZE = 32;
/** Luma is 4 per column. Cb is 128 plus the row of the block, and Cr is 100. */
const RAMP: YCbCrImage = {
  width: SIZE,
  height: SIZE,
  luma: Uint8Array.from({ length: SIZE * SIZE }, (_, index) => 4 * (index % SIZE)),
  chroma: Uint8Array.from({ length: (SIZE * SIZE) / 2 }, (_, index) =>
    index % 2 === 0 ? 128 + Math.floor(index / SIZE) : 100
  ),
};

function sampleColor(image: YCbCrImage, levelIndex: number, x: number, y: number): number[] {
  const color = new Float32Array(3);
  sampleRay(buildPyramid(image, 4)[levelIndex], x, y, 0, 0, [0], color, 0);
  return [...color];
}

test.each([0, 1, 2])('level %i is registered with the full image', (levelIndex) => {
  const [luma, , cr] = sampleColor(RAMP, levelIndex, 13.5, 12);
  expect([luma, cr]).toEqual([54, -28]);
});

test('the border repeats outside the image', () => {
  expect(sampleColor(RAMP, 0, -20, -20)).toEqual(sampleColor(RAMP, 0, 0, 0));
});

test('a crop keeps luma and chroma aligned', () => {
  const crop = cropImage(RAMP, 6, 10, 16, 16);
  expect(sampleColor(crop, 0, 3, 5)).toEqual(sampleColor(RAMP, 0, 9, 15));
});
