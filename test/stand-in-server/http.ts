import type { IncomingMessage, ServerResponse } from "node:http";
import { text } from "node:stream/consumers";

import type { ReceivedRequest, Reply } from "./route-types";

const UUID_PATTERN = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/;

export async function readRequest(message: IncomingMessage): Promise<ReceivedRequest> {
  const url = new URL(message.url ?? "/", "http://localhost");
  const content = await text(message);
  const isJson = content !== "" && message.headers["content-type"] === "application/json";
  return {
    method: message.method ?? "GET",
    path: url.pathname,
    id: UUID_PATTERN.exec(url.pathname)?.[0] ?? "",
    query: Object.fromEntries(url.searchParams),
    headers: message.headers,
    body: isJson ? JSON.parse(content) : content,
  };
}

/** Sends a string body as it is, and any other body as JSON. */
export function writeReply(response: ServerResponse, { status, headers, body }: Reply): void {
  const isText = typeof body === "string";
  response.writeHead(status ?? (body === undefined ? 204 : 200), {
    "Content-Type": isText ? "text/html; charset=utf-8" : "application/json",
    // A pooled connection would be destroyed by the next reset while the client reuses it.
    Connection: "close",
    ...headers,
  });
  response.end(isText ? body : JSON.stringify(body));
}

export function matchesRoute({ method, path }: ReceivedRequest, route: string): boolean {
  return new RegExp(`^${route.replace(/\{\w+\}/g, "[^/]+")}$`).test(`${method} ${path}`);
}
