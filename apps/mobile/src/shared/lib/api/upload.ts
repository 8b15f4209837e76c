import { getAdapters } from "../adapters";
import { SECOND_MS } from "../time";
import { ApiError } from "./api-error";

export const MEGABYTE = 1024 * 1024;

const BASE_TIMEOUT_MS = 45 * SECOND_MS;
/** 128 kbit/s, the uplink of a weak 3G connection. */
const MIN_BYTES_PER_SECOND = 16_000;

type Upload = {
  /** The options that make an openapi-fetch call send the multipart field `file`. */
  init: { body: { file: string }; bodySerializer: () => FormData };
  timeoutMs: number;
};

/** Refuses a file over `maxBytes` as the server would, without spending prepaid data on it. */
export async function prepareUpload(uri: string, maxBytes: number): Promise<Upload> {
  const file = await getAdapters().files.openFile(uri);
  if (file.size > maxBytes) throw new ApiError("payload_too_large");
  const formData = new FormData();
  formData.append("file", file);
  return {
    init: { body: { file: uri }, bodySerializer: () => formData },
    timeoutMs: BASE_TIMEOUT_MS + Math.ceil(file.size / MIN_BYTES_PER_SECOND) * SECOND_MS,
  };
}
