import { screen, waitFor } from "@testing-library/react-native";
import * as ImagePicker from "expo-image-picker";

import { fillFields, renderAsAdmin, selectBank } from "@test/admin-console";
import { deviceState } from "@test/device";
import { pressButton } from "@test/press-button";
import { standInServer } from "@test/stand-in-server";

const POSITION = { lat: 12.3714, lon: -1.5197 };
const SAVED_TOAST = "ATM saved: Coris Larlé";

beforeEach(() => void standInServer.addBank({ name: "Coris Bank" }));

async function renderCompletedForm() {
  await renderAsAdmin("/admin/atms/new");
  await fillFields({ Name: "Coris Larlé", Latitude: "12.3714", Longitude: "-1.5197" });
  await selectBank("Coris Bank");
}

async function pickPhoto() {
  const uri = "file:///cache/entrance.jpg";
  deviceState.files.set(uri, "jpeg");
  jest
    .mocked(ImagePicker.launchImageLibraryAsync)
    .mockResolvedValue({ canceled: false, assets: [{ uri, width: 4, height: 3 }] });
  await pressButton(/Add a photo/);
  await pressButton(/Choose from the library/);
  await screen.findByText("Change the photo");
}

test("shows the saved ATM in the list", async () => {
  await renderCompletedForm();

  await pressButton("Save");

  expect(await screen.findByText("Coris Larlé")).toBeOnTheScreen();
});

test.each([
  ["a decimal comma", { Longitude: "-1,5201" }, { lat: 12.3714, lon: -1.5201 }],
  ["a pair pasted into latitude", { Latitude: "12.38, -1.53" }, { lat: 12.38, lon: -1.53 }],
])("saves coordinates entered as %s", async (_, fields, expectedPosition) => {
  await renderCompletedForm();
  await fillFields(fields);

  await pressButton("Save");

  await screen.findByText(SAVED_TOAST);
  expect(standInServer.atms).toMatchObject([expectedPosition]);
});

test.each([
  [{ Latitude: "NaN" }, /Latitude must be a number/],
  [{ Latitude: "-1.5197", Longitude: "12.3714" }, /look swapped/],
  [{ Latitude: "11.1771", Longitude: "-4.2979" }, /outside supported city/],
  [{ Name: "  " }, /required/],
  [{ Name: "é".repeat(81) }, /80 characters/],
])("refuses %j with its cause", async (fields, expectedMessage) => {
  await renderCompletedForm();
  await fillFields(fields);

  await pressButton("Save");

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(standInServer.getRequests("POST /admin/atms")).toEqual([]);
});

test("names a missing bank beside Save", async () => {
  await renderAsAdmin("/admin/atms/new");
  await fillFields({ Name: "Coris Larlé", Latitude: "12.3714, -1.5197" });

  await pressButton("Save");

  expect(await screen.findByText("Choose this ATM’s bank.")).toBeOnTheScreen();
});

test("shows the server's outside_city refusal", async () => {
  standInServer.forceRefusal("POST /admin/atms", "outside_city");
  await renderCompletedForm();

  await pressButton("Save");

  expect(await screen.findByText(/outside supported city/)).toBeOnTheScreen();
});

test.each([
  [true, /“Larlé 1”, of the same bank, is 11\sm away/],
  [false, /“Larlé 1”, retired, is 11\sm away/],
])("warns of a probable duplicate with active=%s", async (active, expectedMessage) => {
  standInServer.addAtm({ name: "Larlé 1", ...POSITION, lat: 12.3715, active });

  await renderCompletedForm();

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test("lets the admin save a probable duplicate", async () => {
  standInServer.addAtm(POSITION);
  await renderCompletedForm();

  await pressButton("Save despite the duplicate");

  await waitFor(() => expect(standInServer.atms).toHaveLength(2));
});

test("reuses the idempotency key after a lost response", async () => {
  const restoreRoute = standInServer.forceLostResponse("POST /admin/atms");
  await renderCompletedForm();
  await pressButton("Save");
  await screen.findByText("No connection, try again");
  restoreRoute();

  await pressButton(/^Save/);

  await screen.findByText(SAVED_TOAST);
  const requests = standInServer.getRequests("POST /admin/atms");
  const keys = requests.map(({ headers }) => headers["idempotency-key"]);
  expect(keys).toEqual([expect.any(String), keys[0]]);
});

test("selects a bank created from inside the form", async () => {
  standInServer.respondWith("POST /admin/banks", ({ body }) =>
    standInServer.addBank({ name: body.name }),
  );
  await renderAsAdmin("/admin/atms/new");
  await pressButton("Bank");
  await pressButton("New bank");
  await fillFields({ "Bank name": "Orabank" });

  await pressButton("Create the bank");

  expect(
    await screen.findByRole("button", { name: "Bank", value: { text: "Orabank" } }),
  ).toBeOnTheScreen();
});

test("uploads the photo to the new ATM", async () => {
  standInServer.respondWith("PUT /atms/{id}/photo", { photo_url: "/photo" });
  await renderCompletedForm();
  await pickPhoto();

  await pressButton("Save");

  await screen.findByText(SAVED_TOAST);
  expect(standInServer.getRequests("PUT /atms/{id}/photo")).toMatchObject([
    { id: standInServer.atms[0]?.id },
  ]);
});

test("keeps the photo for a retry when its upload fails", async () => {
  standInServer.forceRefusal("PUT /atms/{id}/photo", "server_error");
  await renderCompletedForm();
  await pickPhoto();

  await pressButton("Save");

  expect(await screen.findByText(/The ATM is saved, but not its photo/)).toBeOnTheScreen();
  expect(screen.getByText("Change the photo")).toBeOnTheScreen();
});

test("asks before discarding the input", async () => {
  await renderAsAdmin("/admin/atms");
  await pressButton("New ATM");
  await fillFields({ Name: "Coris Larlé" });

  await pressButton("Back");

  expect(await screen.findByRole("button", { name: "Discard" })).toBeOnTheScreen();
});
