import type * as z from 'zod';
import { OperatorError } from '../common/operator-error';

/** Everything that is wrong with some input, one line a fault. */
export class DataFaults extends OperatorError {
  constructor(readonly faults: readonly string[]) {
    super(faults.join('\n'));
  }
}

export function refuse(cause: string): never {
  throw new DataFaults([cause]);
}

/** The value as the schema reads it, or else a fault for each field that does not fit. */
export function validated<Value>(schema: z.ZodType<Value>, value: unknown): Value {
  const result = schema.safeParse(value);
  if (!result.success) {
    throw new DataFaults(
      result.error.issues.map(({ path, message }) =>
        path.length > 0 ? `${path.join('.')}: ${message}` : message,
      ),
    );
  }
  return result.data;
}

/** Gathers the faults of many rows, so that one run reports them all. */
export class FaultList {
  private readonly faults: string[] = [];

  /** What `read` gives, or undefined once its faults are noted under `where`. */
  attempt<Value>(where: string | null, read: () => Value): Value | undefined {
    try {
      return read();
    } catch (error) {
      this.note(where, error);
      return undefined;
    }
  }

  note(where: string | null, error: unknown): void {
    if (!(error instanceof DataFaults)) {
      throw error;
    }
    this.faults.push(...error.faults.map(fault => (where ? `${where}: ${fault}` : fault)));
  }

  throwIfAny(): void {
    if (this.faults.length > 0) {
      // Rows are not always checked in their order.
      throw new DataFaults(this.faults.sort(new Intl.Collator('en', { numeric: true }).compare));
    }
  }
}
