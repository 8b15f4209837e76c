import { screen } from "@testing-library/react-native";

import { fillFields, selectBank } from "@test/admin-console";
import { deviceState, GRAND_MARCHE } from "@test/device";
import { pressButton } from "@test/press-button";
import { renderApp } from "@test/render-app";
import { standInServer } from "@test/stand-in-server";

const ROUTE = "POST /suggestions";
const NOTE = "Face au « marché » 🏧";

beforeEach(() => void standInServer.respondWith(ROUTE, undefined));

async function renderCompletedForm() {
  await renderApp("/suggest", { position: GRAND_MARCHE });
  await pressButton("Pick on the map");
  await pressButton("Use this point");
  await fillFields({ "Landmark (optional)": NOTE });
}

async function sendSuggestion() {
  await pressButton("Send the suggestion");
  await screen.findByText(/Thank you/);
  return standInServer.getRequests(ROUTE);
}

test("sends the point, the bank and the note with the device id", async () => {
  const bank = standInServer.addBank({ name: "Ecobank" });
  await renderCompletedForm();
  await selectBank("Ecobank");

  const requests = await sendSuggestion();

  expect(requests).toMatchObject([
    {
      body: { ...GRAND_MARCHE, bank_id: bank.id, note: NOTE },
      headers: { "x-device-id": deviceState.secureStorage.get("device-id") },
    },
  ]);
});

test("leaves the bank unknown by default", async () => {
  await renderCompletedForm();

  expect(await sendSuggestion()).toMatchObject([{ body: { bank_id: null } }]);
});

test("requires a point", async () => {
  await renderApp("/suggest");

  await pressButton("Send the suggestion");

  expect(await screen.findByText("Pick a point on the map.")).toBeOnTheScreen();
});

test.each([
  ["suggestion_limit", /today’s limit/],
  ["device_blocked", /This phone is blocked/],
  ["outside_city", /outside supported city/],
] as const)("explains %s and keeps the note", async (code, expectedMessage) => {
  standInServer.forceRefusal(ROUTE, code);
  await renderCompletedForm();

  await pressButton("Send the suggestion");

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByLabelText("Landmark (optional)")).toHaveDisplayValue(NOTE);
});

test("reuses the idempotency key after a timeout", async () => {
  const restoreRoute = standInServer.forceTimeout(ROUTE);
  await renderCompletedForm();
  await pressButton("Send the suggestion");
  await screen.findByText("No connection, try again");
  restoreRoute();

  const keys = (await sendSuggestion()).map(({ headers }) => headers["idempotency-key"]);

  expect(keys).toEqual([expect.any(String), keys[0]]);
});
