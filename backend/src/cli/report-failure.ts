import { ApiError } from '../common/api-error';
import { OperatorError } from '../common/operator-error';

export function reportFailure(error: unknown): void {
  const explained = error instanceof OperatorError || error instanceof ApiError;
  console.error(explained ? error.message : error);
  process.exitCode = 1;
}
