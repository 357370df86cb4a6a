/** Renders the SVG sources in assets/ to the PNG files that app.config.ts names. */
import path from 'node:path';
import sharp from 'sharp';

const ASSETS_DIRECTORY = path.resolve(__dirname, '../../assets');
const ICON_SIZE_PX = 1024;

/** Android masks adaptive and splash icons to a circle of about 0.61 of their width. */
const ANDROID_MARK_SCALE = 0.66;

function renderSvg(fileName: string, scale = 1): Promise<Buffer> {
  const marginPx = Math.round((ICON_SIZE_PX * (1 - scale)) / 2);
  return sharp(path.join(ASSETS_DIRECTORY, fileName))
    .resize(ICON_SIZE_PX - 2 * marginPx)
    .extend({
      top: marginPx,
      right: marginPx,
      bottom: marginPx,
      left: marginPx,
      background: 'transparent',
    })
    .toBuffer();
}

async function renderIcons(): Promise<void> {
  const background = await renderSvg('icon-background.svg');
  const mark = await renderSvg('mark.svg');
  const images = {
    // The App Store rejects an icon with an alpha channel.
    'icon.png': sharp(background)
      .composite([{ input: mark }])
      .removeAlpha(),
    'adaptive-background.png': sharp(background).removeAlpha(),
    'adaptive-foreground.png': sharp(await renderSvg('mark.svg', ANDROID_MARK_SCALE)),
    'adaptive-monochrome.png': sharp(await renderSvg('mark-monochrome.svg', ANDROID_MARK_SCALE)),
    'splash.png': sharp(mark),
  };
  for (const [fileName, image] of Object.entries(images)) {
    await image.png({ compressionLevel: 9 }).toFile(path.join(ASSETS_DIRECTORY, fileName));
    console.log(`Wrote assets/${fileName}`);
  }
}

renderIcons();
