import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { nativeFiles } from "./files";

// The library's own File class, over jest-expo's mock of its native module.
jest.mock("expo-file-system", () => jest.requireActual("expo-file-system"));

const { convertFormDataAsync } = jest.requireActual("expo/src/winter/fetch/convertFormData");
const { installFormDataPatch } = jest.requireActual("expo/src/winter/FormData");
const NativeFormData = installFormDataPatch(
  jest.requireActual("react-native/Libraries/Network/FormData").default,
);

function shareCsv(text: string) {
  const content = new TextEncoder().encode(text);
  return nativeFiles.shareFile({ name: "reports.csv", mimeType: "text/csv", content });
}

test("expo/fetch encodes an opened file with its bytes and the filename that Django needs", async () => {
  const file = new File(Paths.cache, "list.csv");
  file.write("name,lat,lon");
  const formData = new NativeFormData();
  formData.append("file", await nativeFiles.openFile(file.uri));

  const { body } = await convertFormDataAsync(formData);

  expect(new TextDecoder().decode(body)).toMatch(
    /name="file"; filename="list.csv"\r\n(.+\r\n)?\r\nname,lat,lon\r\n/,
  );
});

test("sharing a file again replaces its content", async () => {
  await shareCsv("previous export");

  await shareCsv("new");

  const file = new File(Paths.cache, "reports.csv");
  expect(shareAsync).toHaveBeenLastCalledWith(file.uri, { mimeType: "text/csv" });
  expect(await file.text()).toBe("new");
});
