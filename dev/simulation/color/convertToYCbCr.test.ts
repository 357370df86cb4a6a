import { convertToYCbCr } from './convertToYCbCr';

function convertUniform(pixel: number[], width = 2, height = 2): number[][] {
  const data = Uint8Array.from(
    Array<number[]>(width * height)
      .fill(pixel)
      .flat()
  );
  const { luma, chroma } = convertToYCbCr({ width, height, channelCount: pixel.length, data });
  return [[...luma], [...chroma]];
}

test('pure red has the BT.601 full-range values', () => {
  expect(convertUniform([255, 0, 0])).toEqual([
    [76, 76, 76, 76],
    [85, 255],
  ]);
});

test('alpha is ignored', () => {
  expect(convertUniform([20, 140, 60, 9])).toEqual(convertUniform([20, 140, 60]));
});

test('an odd last row and column are dropped', () => {
  expect(convertUniform([20, 140, 60], 3, 3)).toEqual(convertUniform([20, 140, 60]));
});
