import { once } from "node:events";
import { createReadStream, existsSync, statSync } from "node:fs";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import path from "node:path";

const EXPORT_DIRECTORY = path.join(__dirname, "../../../dev/preview/dist");
const INDEX_FILE = path.join(EXPORT_DIRECTORY, "index.html");

const CONTENT_TYPES: Record<string, string> = {
  ".css": "text/css",
  ".html": "text/html",
  ".js": "text/javascript",
};

/** Serves the preview's static export, with index.html for every route of the app. */
export async function startPreviewServer(): Promise<{ url: string; stop: () => void }> {
  if (!existsSync(INDEX_FILE)) {
    throw new Error(`${INDEX_FILE} is missing. Run: npm run export:preview`);
  }
  const server = createServer((request, response) => {
    const { pathname } = new URL(request.url ?? "/", "http://localhost");
    const requestedFile = path.join(EXPORT_DIRECTORY, path.normalize(decodeURIComponent(pathname)));
    const isFile = statSync(requestedFile, { throwIfNoEntry: false })?.isFile();
    const file = isFile ? requestedFile : INDEX_FILE;
    const contentType = CONTENT_TYPES[path.extname(file)] ?? "application/octet-stream";
    createReadStream(file).pipe(response.setHeader("Content-Type", contentType));
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  const { port } = server.address() as AddressInfo;
  return { url: `http://127.0.0.1:${port}`, stop: () => server.close() };
}
