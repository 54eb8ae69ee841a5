import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';

/** A Vite plugin that ships serviceWorker.js with the list of the build's fingerprinted files. */
export function offlineShell() {
  return {
    name: 'offline-shell',
    enforce: 'post',
    generateBundle(_options, bundle) {
      const files = Object.keys(bundle).filter(file => file.startsWith('assets/'));
      const version = createHash('sha256').update(files.sort().join()).digest('hex');
      const worker = readFileSync(new URL('./serviceWorker.js', import.meta.url), 'utf8');
      this.emitFile({
        type: 'asset',
        fileName: 'serviceWorker.js',
        source: `const BUILD = ${JSON.stringify({ version, files })};\n${worker}`,
      });
    },
  };
}
