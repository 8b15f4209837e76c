import { once } from "node:events";
import { createServer, type IncomingMessage, type ServerResponse } from "node:http";
import type { AddressInfo, Socket } from "node:net";

import { Server as SocketServer } from "socket.io";

import type { ErrorCode } from "@laafi/api-types";

import { matchesRoute, readRequest, writeReply } from "./http";
import { Refusal, type ErrorContext } from "./refusal";
import type { ReceivedRequest, Reply, RequestBody, ResponseBody, Route } from "./route-types";
import { handlers } from "./routes";
import { publishStatus } from "./status";
import { Store, type StoredAtm } from "./store";

type RouteRequest<R extends Route> = ReceivedRequest<RequestBody<R>>;
type Handler = (store: Store, request: never) => Reply;
type Fault = (response: ServerResponse, createReply: () => Reply) => void;
/** Ends a forced fault, so that the route answers normally again. */
type Restore = () => void;

/** An in-memory implementation of the API, served over real HTTP and socket.io on loopback. */
export class StandInServer extends Store {
  /** Called with each response that forceTimeout withholds. */
  onForcedTimeout?: (response: ServerResponse) => void;

  private readonly httpServer = createServer((message, response) => {
    this.handleRequest(message, response).catch((error: unknown) => {
      // Reading the body rejects when the client disconnects.
      if (!message.socket.destroyed) throw error;
    });
  });
  private readonly socketServer = new SocketServer(this.httpServer, { serveClient: false });
  private readonly connections = new Set<Socket>();
  private readonly cannedHandlers = new Map<string, Handler>();
  private readonly faults = new Map<string, Fault>();
  private requests: ReceivedRequest[] = [];
  private isReachable = true;

  constructor() {
    super((name, payload) => this.socketServer.emit(name, payload));
    this.httpServer.on("connection", (connection) => {
      this.connections.add(connection);
      connection.on("close", () => this.connections.delete(connection));
      if (!this.isReachable) connection.resetAndDestroy();
    });
  }

  get url(): string {
    return `http://127.0.0.1:${(this.httpServer.address() as AddressInfo).port}`;
  }

  get socketCount(): number {
    return this.socketServer.sockets.sockets.size;
  }

  async start(): Promise<void> {
    await once(this.httpServer.listen(0, "127.0.0.1"), "listening");
  }

  async stop(): Promise<void> {
    this.closeConnections();
    await this.socketServer.close();
  }

  /** Drops all data, connections, faults, canned responses and logged requests. */
  reset(): void {
    Object.assign(this, new Store(this.emitEvent));
    this.closeConnections();
    this.cannedHandlers.clear();
    this.faults.clear();
    this.requests = [];
    this.isReachable = true;
  }

  /** The requests received on `route`, oldest first. */
  getRequests<R extends Route>(route: R): RouteRequest<R>[] {
    return this.requests.filter((request): request is RouteRequest<R> =>
      matchesRoute(request, route),
    );
  }

  /** Emits atm:status with the current status of `atm`. */
  emitStatus(atm: StoredAtm): void {
    publishStatus(this, atm);
  }

  /** Answers `route` with a canned body, or with 204 when the body is undefined. */
  respondWith<R extends Route>(
    route: R,
    body: ResponseBody<R> | ((request: RouteRequest<R>) => ResponseBody<R>),
  ): void {
    this.cannedHandlers.set(route, (_store, request) => ({
      body: body instanceof Function ? body(request) : body,
    }));
  }

  forceRefusal(route: Route, code: ErrorCode, context?: ErrorContext): Restore {
    return this.addFault(route, (response) => writeReply(response, new Refusal(code, context)));
  }

  /** Answers as a proxy or a captive portal does. */
  forceHtmlResponse(route: Route, status: number): Restore {
    const body = `<html><body><h1>${status}</h1></body></html>`;
    return this.addFault(route, (response) => writeReply(response, { status, body }));
  }

  /** Neither processes nor answers the request. */
  forceTimeout(route: Route): Restore {
    return this.addFault(route, (response) => this.onForcedTimeout?.(response));
  }

  /** Processes the request, then closes the connection without an answer. */
  forceLostResponse(route: Route): Restore {
    return this.addFault(route, (response, createReply) => {
      createReply();
      response.destroy();
    });
  }

  /** Keeps requests pending until the returned function is called. */
  holdRequests(route: Route): Restore {
    const pendingReplies: (() => void)[] = [];
    const restore = this.addFault(route, (response, createReply) => {
      pendingReplies.push(() => writeReply(response, createReply()));
    });
    return () => {
      restore();
      pendingReplies.splice(0).forEach((sendReply) => sendReply());
    };
  }

  setReachable(isReachable: boolean): void {
    this.isReachable = isReachable;
    if (!isReachable) this.closeConnections();
  }

  /** Closes every open connection, including those of socket.io clients. */
  closeConnections(): void {
    this.connections.forEach((connection) => connection.destroy());
  }

  private addFault(route: Route, fault: Fault): Restore {
    this.faults.set(route, fault);
    return () => void this.faults.delete(route);
  }

  private async handleRequest(message: IncomingMessage, response: ServerResponse): Promise<void> {
    const request = await readRequest(message);
    this.requests.push(request);
    const fault = findByRoute([...this.faults], request);
    if (fault) fault(response, () => this.createReply(request));
    else writeReply(response, this.createReply(request));
  }

  private createReply(request: ReceivedRequest): Reply {
    const entries: [string, Handler][] = [...this.cannedHandlers, ...Object.entries(handlers)];
    const handler = findByRoute(entries, request);
    try {
      // The route match establishes the body type that each handler declares.
      return handler?.(this, request as never) ?? new Refusal("not_found");
    } catch (error) {
      if (error instanceof Refusal) return error;
      throw error;
    }
  }
}

function findByRoute<Value>(entries: [string, Value][], request: ReceivedRequest) {
  return entries.find(([route]) => matchesRoute(request, route))?.[1];
}
