import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp, { type Sharp } from 'sharp';

import { detectInPhoto } from './detectInPhoto';
import { CUPS, renderSample } from '../simulation/color/sampleStage';

const directory = mkdtempSync(join(tmpdir(), 'breakline-photos-'));
const path = join(directory, 'photo.jpg');
const { data, width, height } = renderSample({ cup: CUPS.soilEdged });

/** 96x128, with the cup at (32, 64). */
function createPhoto(): Sharp {
  const photo = sharp(Buffer.from(data), { raw: { width, height, channels: 3 } });
  return photo.extract({ left: 32, top: 0, width: 96, height: 128 });
}

async function detectHole(photo: Sharp): Promise<{ x: number; y: number } | undefined> {
  await photo.jpeg({ quality: 92 }).toFile(path);
  return (await detectInPhoto(path)).find(({ kind }) => kind === 'hole');
}

afterAll(() => rmSync(directory, { recursive: true }));

test('reports the centre from the top left corner', async () => {
  const expected = { x: expect.closeTo(32, -0.4), y: expect.closeTo(64, -0.4) };
  expect(await detectHole(createPhoto())).toMatchObject(expected);
});

test("a photo that is reduced for analysis keeps the file's pixels", async () => {
  const enlarged = await createPhoto().resize(192).png().toBuffer();
  const wide = sharp(enlarged).extend({ left: 2368, background: '#597a38' });
  const expected = { x: expect.closeTo(2432, -0.7), y: expect.closeTo(128, -0.7) };
  expect(await detectHole(wide)).toMatchObject(expected);
});

test('an EXIF orientation is applied', async () => {
  const stored = await createPhoto().png().toBuffer();
  const rotated = sharp(stored).rotate(-90).withMetadata({ orientation: 6 });
  const expected = { x: expect.closeTo(32, -0.4), y: expect.closeTo(64, -0.4) };
  expect(await detectHole(rotated)).toMatchObject(expected);
});

test('a greyscale photo shows no turf', async () => {
  expect(await detectHole(createPhoto().toColourspace('b-w'))).toBeUndefined();
});

test('a photo of one pixel shows nothing', async () => {
  expect(await detectHole(createPhoto().resize(1, 1))).toBeUndefined();
});

test('a file that is no image is refused by name', async () => {
  writeFileSync(path, 'text');
  await expect(detectInPhoto(path)).rejects.toThrow(/photo\.jpg: .*unsupported image format/);
});

test('a missing file is refused by name', async () => {
  await expect(detectInPhoto(join(directory, 'missing.jpg'))).rejects.toThrow(
    'missing.jpg: no such file or directory'
  );
});
