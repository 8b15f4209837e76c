import { screen, userEvent } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";

import { deviceState } from "@test/device";
import { confirmImport, createCandidate, renderImportScreen, WITHOUT_BANK } from "@test/imports";
import { pressButton } from "@test/press-button";
import { standInServer } from "@test/stand-in-server";

const UPLOAD_ROUTE = "POST /admin/import/candidates";

async function importFile(content = "name,lat,lon") {
  const asset = { uri: "file:///list.csv", name: "list.csv", lastModified: 0 };
  deviceState.files.set(asset.uri, content);
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
  await renderImportScreen();
  await pressButton("Import a file");
  await pressButton("Choose a file");
}

test("shows the number and cause of a bad row", async () => {
  const candidate = createCandidate({
    review_status: "invalid",
    position_error: "missing_latitude",
    row_number: 4,
  });
  standInServer.respondWith(UPLOAD_ROUTE, { candidates: [candidate], skipped_row_count: 0 });

  await importFile();

  expect(await screen.findByText("Row 4 · Latitude missing")).toBeVisible();
});

test("counts the rows that were left out", async () => {
  standInServer.respondWith(UPLOAD_ROUTE, { candidates: [], skipped_row_count: 3 });

  await importFile();

  expect(await screen.findByText("list.csv · 3 rows without an ATM left out")).toBeVisible();
});

test.each([
  ["Choose the bank of 2 ATMs", WITHOUT_BANK],
  ["Change the bank", { bank_name: "Bank of Afrika" }],
])("“%s” gives one bank to the selection", async (buttonName, fields) => {
  const { id: bank_id } = standInServer.addBank({ name: "Bank of Africa" });
  const candidates = [createCandidate(fields), createCandidate(fields)];
  standInServer.respondWith(UPLOAD_ROUTE, { candidates, skipped_row_count: 0 });
  await importFile();
  await pressButton(buttonName);

  await userEvent.press(await screen.findByRole("radio", { name: "Bank of Africa" }));

  await screen.findAllByText("Bank of Africa · Confirmed ATM");
  expect(await confirmImport()).toMatchObject({ candidates: [{ bank_id }, { bank_id }] });
});

test("offers another file when this one holds no ATM", async () => {
  standInServer.respondWith(UPLOAD_ROUTE, { candidates: [], skipped_row_count: 3 });
  await importFile();

  await pressButton("Choose another file");

  expect(await screen.findByText("Required columns")).toBeVisible();
});

test("names the expected and found columns", async () => {
  standInServer.forceRefusal(UPLOAD_ROUTE, "missing_columns", {
    expected_columns: ["Latitude", "Longitude"],
    found_columns: ["Nom", "Secteur"],
  });

  await importFile();

  expect(await screen.findByText(/Latitude, Longitude.+Nom, Secteur/)).toBeVisible();
});

test("refuses a file over 5 MB without sending it", async () => {
  await importFile("x".repeat(5 * 1024 * 1024 + 1));

  expect(await screen.findByText(/This file is over 5 MB/)).toBeVisible();
  expect(standInServer.getRequests(UPLOAD_ROUTE)).toHaveLength(0);
});
