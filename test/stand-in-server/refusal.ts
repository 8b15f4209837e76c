import type { Error as ErrorBody, ErrorCode } from "@laafi/api-types";

export type ErrorContext = Omit<ErrorBody, "code" | "detail">;

const STATUS_BY_CODE: Partial<Record<ErrorCode, number>> = {
  invalid_credentials: 401,
  not_authenticated: 401,
  permission_denied: 403,
  device_blocked: 403,
  not_found: 404,
  method_not_allowed: 405,
  atm_retired: 409,
  conflict: 409,
  payload_too_large: 413,
  unsupported_media_type: 415,
  cooldown: 429,
  throttled: 429,
  suggestion_limit: 429,
  server_error: 500,
  service_unavailable: 503,
};

/** Thrown by a handler to answer with the API's Error body. */
export class Refusal extends Error {
  readonly status: number;
  readonly body: ErrorBody;

  constructor(code: ErrorCode, context: ErrorContext = {}) {
    super(`The stand-in server refused the request with code=${code}`);
    this.status = STATUS_BY_CODE[code] ?? 400;
    this.body = { code, detail: this.message, ...context };
  }
}

export function createFieldRefusal(field: string, code: string): Refusal {
  return new Refusal("validation_error", { field_errors: { [field]: [code] } });
}
