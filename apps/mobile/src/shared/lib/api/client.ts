import type { components, paths } from "@laafi/api-types";
import createClient, { type Client } from "openapi-fetch";

import { getAdapters } from "../adapters";
import { SECOND_MS } from "../time";
import { ApiError } from "./api-error";

const DEFAULT_TIMEOUT_MS = 10 * SECOND_MS;

export type ApiResult<Data> = { data?: Data; error?: unknown; response: Response };
export type ApiRequest<Data> = (api: Client<paths>) => Promise<ApiResult<Data>>;
export type ApiOptions = { timeoutMs?: number; headers?: Record<string, string> };

function isErrorBody(body: unknown): body is components["schemas"]["Error"] {
  return typeof body === "object" && body !== null && "code" in body && "detail" in body;
}

/** Sends one request, and throws ApiError on a failure. For responses that may have no body. */
export async function sendRequest<Data>(
  request: ApiRequest<Data>,
  { timeoutMs = DEFAULT_TIMEOUT_MS, headers }: ApiOptions = {},
): Promise<ApiResult<Data>> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  const api = createClient<paths>({
    baseUrl: getAdapters().apiUrl,
    signal: controller.signal,
    headers,
  });
  let contentType: string | null = null;
  api.use({
    onResponse: ({ response }) => {
      contentType = response.headers.get("Content-Type");
    },
  });

  // On Android, expo/fetch returns the part of a body that arrived before an abort or a reset.
  const result = await request(api)
    .catch((error: unknown) => {
      const hasWrongType = error instanceof SyntaxError && !contentType?.includes("json");
      throw new ApiError(hasWrongType ? "server_error" : "no_connection");
    })
    .finally(() => clearTimeout(timer));
  if (controller.signal.aborted) throw new ApiError("no_connection");

  if (result.response.status < 400) return result;
  if (isErrorBody(result.error)) throw new ApiError(result.error.code, result.error);
  throw new ApiError("server_error");
}

/** Sends one request and returns its body: `fetchData((api) => api.GET("/params"))`. */
export async function fetchData<Data>(
  request: ApiRequest<Data>,
  options?: ApiOptions,
): Promise<Data> {
  const { data } = await sendRequest(request, options);
  if (data === undefined) throw new ApiError("server_error");
  return data;
}
