import path from "node:path";

import { deviceState } from "./device-state";

export const Paths = { cache: "file:///cache" };

export class File extends globalThis.File {
  readonly uri: string;

  constructor(...segments: string[]) {
    const uri = segments.join("/");
    super([deviceState.files.get(uri) ?? ""], path.basename(uri));
    this.uri = uri;
  }

  create(): void {
    this.write("");
  }

  write(content: string | Uint8Array<ArrayBuffer>): void {
    deviceState.files.set(this.uri, content);
  }
}
