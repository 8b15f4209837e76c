import type { Page } from "@playwright/test";

import { clickButton, getPin } from "./acceptance/actions";
import { expect, test } from "./harness";

const GRAND_MARCHE = { lat: 12.3668, lon: -1.5215 };

async function dragMapDown(page: Page): Promise<void> {
  await page.mouse.move(100, 300);
  await page.mouse.down();
  await page.mouse.move(100, 400, { steps: 5 });
  await page.mouse.up();
}

test("opens the ATM under another at the same coordinates", async ({ api, openApp }) => {
  const bank = await api.createBank({ name: "Ecobank" });
  await api.createAtm({ bank_id: bank.id, name: "Hall A", ...GRAND_MARCHE });
  await api.createAtm({ bank_id: bank.id, name: "Hall B", ...GRAND_MARCHE });
  const page = await openApp("/");

  await page
    .getByRole("button", { name: /^Hall ., Working$/ })
    .last()
    .click();
  await page.getByRole("dialog").getByText("Hall A").click();

  await expect(page.getByRole("heading", { name: "Hall A" })).toBeVisible();
});

test("recommends a confirmed ATM over a nearer one once location is enabled", async ({
  api,
  openApp,
}) => {
  const bank = await api.createBank({ name: "Ecobank" });
  await api.createAtm({ bank_id: bank.id, name: "Nearest", ...GRAND_MARCHE });
  const atm = await api.createAtm({ bank_id: bank.id, name: "Farther", lat: 12.37, lon: -1.5215 });
  await api.createReport({ atm_id: atm.id, kind: "working", minutesAgo: 12 });
  const page = await openApp("/");

  await page.getByRole("button", { name: "Enable location" }).click();

  await expect(page.getByRole("button", { name: /^Farther Working · 360\sm/ })).toBeVisible();
});

test("dragging the picker's map down moves the point north", async ({ api, openApp }) => {
  const page = await openApp("/admin/atms/new", { signedInAs: await api.createAdmin() });
  await page.getByLabel("Latitude").fill("12.3714, -1.5197");
  await page.getByRole("button", { name: "Pick on the map" }).click();

  await dragMapDown(page);
  await page.getByRole("button", { name: "Use this point" }).click();

  await expect(page.getByLabel("Latitude")).toHaveValue(/^12\.3735/);
  await expect(page.getByLabel("Longitude")).toHaveValue("-1.5197");
});

test("reports one of two overlapping ATMs in three taps", async ({ api, openApp }) => {
  await api.createAtm({ name: "Hall A", ...GRAND_MARCHE });
  await api.createAtm({ name: "Hall B", ...GRAND_MARCHE });
  const page = await openApp("/");

  await getPin(page, "Hall B", "Working").press("Enter");
  await clickButton(page, "Report not working, Hall A");
  await clickButton(page, "Send report");

  await expect(getPin(page, "Hall A", "Warning")).toBeVisible();
});
