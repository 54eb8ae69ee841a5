import sharp from 'sharp';
import { SPRITE_PATH, type SpriteName } from '../../src/components/map/style/assets';
import { writeAsset } from './output';

const CELL = 16;

/** White shapes on a 16 by 16 cell. The style sets how strongly they show. */
const DRAWINGS: Record<SpriteName, string> = {
  dots: '<circle cx="8" cy="8" r="0.8" fill="white"/>',
  blank: '',
};

export async function writeSprite(): Promise<void> {
  const drawings = Object.entries(DRAWINGS);
  const cells = drawings.map(([, shape], at) => `<svg x="${at * CELL}">${shape}</svg>`).join('');
  const width = drawings.length * CELL;
  for (const pixelRatio of [1, 2]) {
    const name = pixelRatio === 1 ? SPRITE_PATH : `${SPRITE_PATH}@${pixelRatio}x`;
    const side = CELL * pixelRatio;
    const sheet = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${CELL}" width="${width * pixelRatio}" height="${side}">${cells}</svg>`;
    const index = drawings.map(([id], at) => [
      id,
      { x: at * side, y: 0, width: side, height: side, pixelRatio },
    ]);
    writeAsset(`${name}.png`, await sharp(Buffer.from(sheet)).png().toBuffer());
    writeAsset(`${name}.json`, JSON.stringify(Object.fromEntries(index)));
  }
}
