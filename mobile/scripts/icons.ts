// Redraws the phones' launcher icons from web/icon.svg: `npm run build:icons -w mobile`.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import sharp, { type Sharp } from 'sharp';

const MOBILE = path.join(__dirname, '..');
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

const icon = readFileSync(path.join(MOBILE, 'web/icon.svg'), 'utf8');
// Android crops an adaptive icon to its middle two thirds, and supplies the ground itself.
const foreground = icon.replace(/<rect.*?\/>/, '').replace('0 0 108 108', '-27 -27 162 162');

function draw(svg: string, size: number): Sharp {
  return sharp(Buffer.from(svg), { density: 720 }).resize(size, size);
}

async function drawIcons(): Promise<void> {
  for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
    const folder = path.join(MOBILE, `android/app/src/main/res/mipmap-${density}`);
    await draw(icon, 48 * scale).toFile(path.join(folder, 'ic_launcher.png'));
    await draw(foreground, 108 * scale).toFile(path.join(folder, 'ic_launcher_foreground.png'));
  }
  // The App Store refuses an icon with transparency.
  await draw(icon, 1024)
    .flatten()
    .toFile(path.join(MOBILE, 'ios/TripPlanner/Images.xcassets/AppIcon.appiconset/icon.png'));
}

void drawIcons();
