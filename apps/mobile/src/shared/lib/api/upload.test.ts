import { nativeAdapters } from "@/adapters";
import { deviceState } from "@test/mocks/device-state";

import { registerAdapters } from "../adapters";
import { MEGABYTE, prepareUpload } from "./upload";

test.each([
  [1000, 46_000],
  [1_600_000, 145_000],
])("an upload of %i bytes times out after %i ms", async (byteCount, expectedTimeoutMs) => {
  registerAdapters(nativeAdapters);
  deviceState.files.set("file:///photo.jpg", new Uint8Array(byteCount));

  const { timeoutMs } = await prepareUpload("file:///photo.jpg", 10 * MEGABYTE);

  expect(timeoutMs).toBe(expectedTimeoutMs);
});
