import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

export const OUTPUT = path.resolve(__dirname, '../../bundled/map');

/** Writes the file that a style's URL template names once `values` are filled in. */
export function writeAsset(
  template: string,
  content: Uint8Array | string,
  values: Record<string, string | number> = {},
): void {
  const name = template.replace(/\{(\w+)\}/g, (_, key: string) => String(values[key]));
  const file = path.join(OUTPUT, name);
  mkdirSync(path.dirname(file), { recursive: true });
  writeFileSync(file, content);
}
