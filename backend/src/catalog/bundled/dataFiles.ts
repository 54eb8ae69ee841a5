import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { CORE_SCHEMA, load, YAMLException } from 'js-yaml';
import type * as z from 'zod';

export const BUNDLED_DATA = join(__dirname, '../../../../data');

/** Everything that is wrong with some input, one line a fault. */
export class DataFaults extends Error {
  constructor(readonly faults: readonly string[]) {
    super(faults.join('\n'));
  }
}

/** "attractions > rome-pantheon > price": a list's item goes by its id where it has one. */
function describePath(content: unknown, path: readonly PropertyKey[]): string[] {
  let value = content;
  return path.map(key => {
    value = (value as Record<PropertyKey, unknown> | undefined)?.[key];
    const id = (value as { id?: unknown } | undefined)?.id;
    return typeof id === 'string' ? id : String(key);
  });
}

export function readDataFile<Value>(root: string, file: string, schema: z.ZodType<Value>): Value {
  let content: unknown;
  try {
    content = load(readFileSync(join(root, file), 'utf8'), { schema: CORE_SCHEMA });
  } catch (error) {
    throw error instanceof YAMLException
      ? new DataFaults([`${file}, line ${error.mark.line + 1}: ${error.reason}`])
      : error;
  }
  const result = schema.safeParse(content);
  if (!result.success) {
    throw new DataFaults(
      result.error.issues.map(
        ({ path, message }) => `${[file, ...describePath(content, path)].join(' > ')}: ${message}`,
      ),
    );
  }
  return result.data;
}

/** Every YAML file of a folder, in the order of their names. The faults of all are thrown at once. */
export function readDataFolder<Value>(
  root: string,
  folder: string,
  schema: z.ZodType<Value>,
): Value[] {
  const faults: string[] = [];
  const files = readdirSync(join(root, folder)).filter(name => name.endsWith('.yaml'));
  const values = files.sort().flatMap(name => {
    try {
      return [readDataFile(root, `${folder}/${name}`, schema)];
    } catch (error) {
      if (!(error instanceof DataFaults)) {
        throw error;
      }
      faults.push(...error.faults);
      return [];
    }
  });
  if (faults.length > 0) {
    throw new DataFaults(faults);
  }
  return values;
}
