import type { components, ErrorCode } from "@laafi/api-types";

type ErrorBody = components["schemas"]["Error"];

/** "no_connection" is the only code that the app creates: the request got no complete response. */
export type ApiErrorCode = ErrorCode | "no_connection";

export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly body: ErrorBody | undefined;

  constructor(code: ApiErrorCode, body?: ErrorBody) {
    super(body?.detail ?? code);
    this.code = code;
    this.body = body;
  }
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}
