import type { IncomingHttpHeaders } from "node:http";

import type { paths } from "@laafi/api-types";

import type { Store } from "./store";

type Method = "get" | "post" | "put" | "patch" | "delete";

/** An operation of openapi.yaml, such as "GET /atms/{id}". */
export type Route = {
  [Path in keyof paths]: {
    [M in Method]: paths[Path] extends Record<M, object> ? `${Uppercase<M>} ${Path}` : never;
  }[Method];
}[keyof paths];

type Operation<R extends Route> = R extends `${infer M} ${infer Path extends keyof paths}`
  ? paths[Path][Lowercase<M> & keyof paths[Path]]
  : never;

type Content<Message> = Message extends { content: infer Types } ? Types[keyof Types] : undefined;

export type RequestBody<R extends Route> =
  Operation<R> extends { requestBody?: infer Body } ? Content<NonNullable<Body>> : never;

export type ResponseBody<R extends Route> =
  Operation<R> extends { responses: infer Responses }
    ? Content<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
    : never;

export type ReceivedRequest<Body = unknown> = {
  method: string;
  path: string;
  /** The UUID in the path, or "" when the path has none. */
  id: string;
  query: Record<string, string>;
  headers: IncomingHttpHeaders;
  /** Parsed JSON, or the raw text of any other content type. */
  body: Body;
};

export type Reply<Body = unknown> = {
  status?: number;
  headers?: Record<string, string>;
  body: Body;
};

export type Handlers = {
  [R in Route]?: (
    store: Store,
    request: ReceivedRequest<RequestBody<R>>,
  ) => Reply<ResponseBody<R>> | { status: 304; body: undefined };
};
