import { Param, type PipeTransform } from '@nestjs/common';
import { idSchema } from '@trip-planner/rules';
import { createZodValidationPipe } from 'nestjs-zod';
import * as z from 'zod';
import { ApiError } from './api-error';

/** A 400 that names the first field at fault. */
function malformedInput(error: z.ZodError): ApiError {
  const [issue] = error.issues;
  return ApiError.malformed(
    issue?.path.length
      ? `${z.core.toDotPath(issue.path)}: ${issue.message}`
      : 'Send a JSON object, with the content type application/json.',
  );
}

/** Checks every body and query whose type was made by `createZodDto`. */
export const ContractPipe: new () => PipeTransform = createZodValidationPipe({
  createValidationException: error => malformedInput(error as z.ZodError),
});

const idPipe: PipeTransform<string, string> = {
  transform(value: string): string {
    if (!idSchema.safeParse(value).success) {
      throw ApiError.notFound();
    }
    return value;
  },
};

/** A UUID in the path. Anything else names nothing, so it is a 404. */
export function IdParam(name: string = 'id'): ParameterDecorator {
  return Param(name, idPipe);
}
