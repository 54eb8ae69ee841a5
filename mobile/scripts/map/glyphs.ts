import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { FONT, GLYPHS_PATH } from '../../src/components/map/style/assets';
import { writeAsset } from './output';

const RANGE_SIZE = 256;
const LAST_CODE_POINT = 0xffff;
const SOURCE = path.join(require.resolve('smp-noto-glyphs/package.json'), '../fixtures/glyphs');

/** A font stack with no glyphs in it: field 1, of length 0. */
const EMPTY_RANGE = Uint8Array.of(0x0a, 0x00);

/** Every range gets a file, because one missing range costs a tile all of its labels. */
export function writeGlyphs(): void {
  for (let first = 0; first < LAST_CODE_POINT; first += RANGE_SIZE) {
    const range = `${first}-${first + RANGE_SIZE - 1}`;
    const source = path.join(SOURCE, `${range}.pbf`);
    const glyphs = existsSync(source) ? readFileSync(source) : EMPTY_RANGE;
    writeAsset(GLYPHS_PATH, glyphs, { fontstack: FONT, range });
  }
}
