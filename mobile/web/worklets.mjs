import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { transformAsync } from '@babel/core';

const { version } = createRequire(import.meta.url)('react-native-worklets/package.json');

const ANIMATION_LIBRARY =
  /node_modules\/(react-native-(reanimated|worklets|gesture-handler|sortables)|@gorhom\/bottom-sheet)\//;
const MAY_HOLD_WORKLETS =
  /['"]worklet['"]|useAnimated|useDerivedValue|useFrameCallback|Gesture\.|with(Timing|Spring|Decay|Repeat|Callback)|(run|schedule)OnUI/;

async function compile(code, filename) {
  const result = await transformAsync(code, {
    filename,
    babelrc: false,
    configFile: false,
    parserOpts: { plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'] },
    plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
  });
  return result.code;
}

/** Runs Reanimated's Babel plugin under Vite. It is most of a build's time, hence the cache. */
export function worklets(cacheFolder) {
  return {
    name: 'worklets',
    enforce: 'pre',
    async buildStart() {
      await mkdir(cacheFolder, { recursive: true });
    },
    transform: {
      filter: { id: /\.[jt]sx?$/, code: MAY_HOLD_WORKLETS },
      async handler(code, file) {
        if (file.includes('node_modules') && !ANIMATION_LIBRARY.test(file)) {
          return null;
        }
        const key = createHash('sha1').update(version).update(file).update(code).digest('hex');
        const cached = path.join(cacheFolder, key);
        if (!existsSync(cached)) {
          await writeFile(cached, await compile(code, file));
        }
        return readFile(cached, 'utf8');
      },
    },
  };
}
