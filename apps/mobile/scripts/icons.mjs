// Renders assets/icon.svg to every launcher icon.
import {join} from 'node:path';
import sharp from 'sharp';

const BLUE = '#2563EB';
const ANDROID_SCALES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};

const inApp = path => join(import.meta.dirname, '..', path);
const icon = size => sharp(inApp('assets/icon.svg')).resize(size);
const rounded = (size, radius) =>
  icon(size).composite([
    {
      input: Buffer.from(
        `<svg width="${size}" height="${size}"><rect width="${size}" height="${size}" rx="${radius}"/></svg>`,
      ),
      blend: 'dest-in',
    },
  ]);

for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
  const folder = inApp(`android/app/src/main/res/mipmap-${density}`);
  const size = 48 * scale;
  // An adaptive icon is 108 points wide, of which the launcher shows the middle 72.
  const margin = 18 * scale;
  await rounded(size, size / 5).toFile(join(folder, 'ic_launcher.webp'));
  await rounded(size, size / 2).toFile(join(folder, 'ic_launcher_round.webp'));
  await icon(72 * scale)
    .extend({
      top: margin,
      bottom: margin,
      left: margin,
      right: margin,
      background: BLUE,
    })
    .toFile(join(folder, 'ic_launcher_foreground.webp'));
}
await icon(1024)
  .removeAlpha()
  .toFile(
    inApp(
      'ios/MatchCoach/Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png',
    ),
  );
await rounded(288, 68).toFile(inApp('assets/logo.png'));
