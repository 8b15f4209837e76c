import type { ApiResult } from "./client";

type ByteStream = ReadableStream<Uint8Array>;

async function readStream(stream: ByteStream): Promise<Uint8Array<ArrayBuffer>> {
  const reader = stream.getReader();
  const chunks: Uint8Array[] = [];
  for (let result = await reader.read(); !result.done; result = await reader.read()) {
    chunks.push(result.value);
  }
  const bytes = new Uint8Array(chunks.reduce((byteCount, chunk) => byteCount + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/**
 * Reads the body of a request made with `parseAs: "stream"`. On Android the stream rejects when
 * the connection drops, whereas expo/fetch's arrayBuffer() resolves with a truncated file.
 */
export async function readDownload(
  result: ApiResult<ByteStream | null>,
): Promise<ApiResult<Uint8Array<ArrayBuffer>>> {
  return { ...result, data: result.data ? await readStream(result.data) : undefined };
}
