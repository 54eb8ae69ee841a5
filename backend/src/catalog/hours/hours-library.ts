import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { compileFunction } from 'node:vm';
import type OpeningHours from 'opening_hours';

/** A `Date` whose local time is UTC, so that no day has a clock change. */
export class WallClockDate extends Date {
  constructor(...parts: number[]) {
    const [time = Date.now()] = parts;
    super(parts.length > 1 ? Date.UTC(...(parts as [number, number])) : time);
  }

  override getTimezoneOffset(): number {
    return 0;
  }
}

for (const [name, method] of Object.entries(Object.getOwnPropertyDescriptors(Date.prototype))) {
  if (/^[gs]etUTC/.test(name)) {
    Object.defineProperty(WallClockDate.prototype, name.replace('UTC', ''), method);
  }
}

let library: typeof OpeningHours | undefined;

/**
 * `opening_hours`, loaded on first use because it is large. It reckons in the process's zone, whose
 * clock changes would shift every city's hours, so it is given `WallClockDate` as its `Date`.
 */
export function hoursLibrary(): typeof OpeningHours {
  if (!library) {
    const filename = require.resolve('opening_hours');
    const loaded = { exports: {} };
    const scope = {
      module: loaded,
      exports: loaded.exports,
      require: createRequire(filename),
      Date: WallClockDate,
      // It prints the errors that it throws.
      console: { ...console, error: (): void => undefined },
    };
    const run = compileFunction(readFileSync(filename, 'utf8'), Object.keys(scope), { filename });
    run(...Object.values(scope));
    library = loaded.exports as typeof OpeningHours;
  }
  return library;
}
