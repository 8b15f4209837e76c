import { screen } from "@testing-library/react-native";

import { fillFields, renderAsAdmin } from "@test/admin-console";
import { pressButton } from "@test/press-button";
import { standInServer } from "@test/stand-in-server";

const LOCATION = { lat: 12.3714, lon: -1.5197, note: "Face au marché" };
const EMPTY_MESSAGE = "No suggestion to review.";

function clearQueue(): undefined {
  standInServer.respondWith("GET /admin/suggestions", { pending_count: 0, suggestions: [] });
}

async function renderQueue(pendingCount = 1) {
  const bank = standInServer.addBank({ name: "Ecobank" });
  standInServer.respondWith("GET /admin/suggestions", {
    pending_count: pendingCount,
    suggestions: [{ id: "first", ...LOCATION, bank, created_at: standInServer.getTimestamp(30) }],
  });
  await renderAsAdmin("/admin/suggestions");
  return bank;
}

test("names the nearest registered ATM", async () => {
  standInServer.addAtm({ name: "Pissy", lat: 12.34, lon: -1.57 });
  standInServer.addAtm({ name: "Koulouba", lat: 12.3723, lon: -1.5197 });
  await renderQueue();

  await pressButton(/Ecobank/);

  expect(await screen.findByText(/Nearest ATM: “Koulouba”, 100\sm/)).toBeOnTheScreen();
});

test("accepts a suggestion through the prefilled ATM form", async () => {
  standInServer.respondWith("POST /admin/suggestions/{id}/accept", ({ body }) => {
    clearQueue();
    return standInServer.addAtm(body);
  });
  const bank = await renderQueue();
  await pressButton(/Ecobank/);
  await pressButton("Accept and complete");
  await fillFields({ Name: "Ecobank Koulouba" });

  await pressButton("Save");

  await screen.findByText(EMPTY_MESSAGE);
  expect(standInServer.atms).toMatchObject([
    { name: "Ecobank Koulouba", bank_id: bank.id, ...LOCATION },
  ]);
});

test("dismisses a suggestion after a confirmation", async () => {
  standInServer.respondWith("POST /admin/suggestions/{id}/dismiss", clearQueue);
  await renderQueue();
  await pressButton(/Ecobank/);
  await pressButton("Dismiss");

  await pressButton("Dismiss the suggestion");

  expect(await screen.findByText(EMPTY_MESSAGE)).toBeOnTheScreen();
});

test("counts the suggestions beyond the first page", async () => {
  await renderQueue(3);

  expect(await screen.findByText("2 more suggestions will follow these.")).toBeOnTheScreen();
});
