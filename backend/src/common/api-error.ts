import { ERROR_CODES } from '@trip-planner/rules';

/** A refusal whose message is fit to show a traveller. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }

  static malformed(message: string): ApiError {
    return new ApiError(400, ERROR_CODES.malformed, message);
  }

  static notSignedIn(): ApiError {
    return new ApiError(401, ERROR_CODES.notSignedIn, 'Sign in to continue.');
  }

  static forbidden(message: string): ApiError {
    return new ApiError(403, ERROR_CODES.forbidden, message);
  }

  static notFound(message: string = 'There is nothing at this address.'): ApiError {
    return new ApiError(404, ERROR_CODES.notFound, message);
  }

  static conflict(code: string, message: string): ApiError {
    return new ApiError(409, code, message);
  }

  static tooLarge(message: string): ApiError {
    return new ApiError(413, ERROR_CODES.tooLarge, message);
  }

  static breaksRule(message: string): ApiError {
    return new ApiError(422, ERROR_CODES.breaksRule, message);
  }
}
