import { nativeAdapters } from "@/adapters";

import { registerAdapters } from "../adapters";
import { MINUTE_MS } from "../time";
import { fetchData } from "./client";
import { readDownload } from "./download";

function mockResponse(response: Response) {
  jest.spyOn(globalThis, "fetch").mockResolvedValue(response);
}

function mockStream(start: (controller: ReadableStreamDefaultController) => void) {
  const response = new Response();
  jest.spyOn(response, "body", "get").mockReturnValue(new ReadableStream({ start }));
  mockResponse(response);
}

function downloadFile() {
  return fetchData((api) => api.GET("/params", { parseAs: "stream" }).then(readDownload));
}

beforeEach(() => registerAdapters(nativeAdapters));
afterEach(() => jest.mocked(fetch).mockRestore());

test.each([
  ["application/json", '{"atms": [', "no_connection"],
  ["text/html", "<html></html>", "server_error"],
])("a 200 of type %s with the body %s fails with %s", async (contentType, body, expectedCode) => {
  mockResponse(new Response(body, { headers: { "Content-Type": contentType } }));

  const request = fetchData((api) => api.GET("/params"));

  await expect(request).rejects.toMatchObject({ code: expectedCode });
});

test("discards a partial body that resolves after the timeout", async () => {
  const response = new Response();
  jest.spyOn(response, "text").mockImplementation(async () => {
    jest.advanceTimersByTime(MINUTE_MS);
    return "";
  });
  mockResponse(response);

  const request = fetchData((api) => api.GET("/params"));

  await expect(request).rejects.toMatchObject({ code: "no_connection" });
});

test("joins the chunks of a download", async () => {
  mockStream((controller) => {
    controller.enqueue(Uint8Array.of(1, 2));
    controller.enqueue(Uint8Array.of(3));
    controller.close();
  });

  expect(await downloadFile()).toEqual(Uint8Array.of(1, 2, 3));
});

test("rejects a download whose connection drops", async () => {
  mockStream((controller) => {
    controller.enqueue(Uint8Array.of(1, 2));
    controller.error(new Error("Connection reset"));
  });

  await expect(downloadFile()).rejects.toMatchObject({ code: "no_connection" });
});
