import envPaths from 'env-paths';
import { join, resolve } from 'node:path';
import * as z from 'zod';
import { OperatorError } from './operator-error';

/** The folder that holds `backend/`, `data/` and `mobile/`, from source and when built. */
export const PRODUCT_ROOT = resolve(__dirname, '../../..');

const PORT_RULE = 'use a number from 0 to 65535';

const environmentSchema = z.object({
  PORT: z.coerce
    .number(PORT_RULE)
    .int(PORT_RULE)
    .min(0, PORT_RULE)
    .max(65535, PORT_RULE)
    .default(3001),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default(() => envPaths('trip-planner', { suffix: '' }).data),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'use postgres://user:password@host/database')
    .optional(),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: 'use an address such as https://trips.example.com' })
    .optional(),
  TRUST_PROXY: z.string().optional(),
  RATE_LIMIT: z
    .string()
    .toLowerCase()
    .pipe(z.enum(['on', 'off'], 'use on or off'))
    .default('on'),
});

export type Environment = Record<string, string | undefined>;

export class Settings {
  readonly port: number;
  readonly host: string;
  readonly dataDir: string;
  readonly databaseFile: string;
  readonly databaseUrl: string | undefined;
  readonly publicUrl: string | undefined;
  readonly trustProxy: string | undefined;
  readonly rateLimit: boolean;
  readonly webAppDir: string = join(PRODUCT_ROOT, 'mobile/dist');

  /** An empty value counts as not set. */
  constructor(environment: Environment) {
    const given = Object.entries(environment).filter(([, value]) => value?.trim());
    const { data, error } = environmentSchema.safeParse(Object.fromEntries(given));
    if (!data) {
      const causes = error.issues.map(
        issue => `${issue.path.join()} is not valid: ${issue.message}.`,
      );
      throw new OperatorError(causes.join(' '));
    }
    this.port = data.PORT;
    this.host = data.HOST;
    this.dataDir = resolve(data.DATA_DIR);
    this.databaseFile = join(this.dataDir, 'trip-planner.sqlite');
    this.databaseUrl = data.DATABASE_URL;
    this.publicUrl = data.PUBLIC_URL?.replace(/\/+$/, '');
    this.trustProxy = data.TRUST_PROXY;
    this.rateLimit = data.RATE_LIMIT === 'on';
  }
}
