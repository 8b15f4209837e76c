import type { Locator, Page } from "@playwright/test";

import { clickButton, getPin } from "./acceptance/actions";
import { expect, test } from "./harness";

function getRows(page: Page): Locator {
  return page.getByRole("button", { name: /No recent report|Fault reported/ });
}

test.beforeEach(async ({ api }) => {
  const boa = await api.createBank({ name: "Bank of Africa", short_name: "BOA" });
  const societeGenerale = await api.createBank({ name: "Société Générale", short_name: "SG" });
  await api.createAtm({ bank_id: boa.id, name: "Zone industrielle", note: "Kossodo" });
  await api.createAtm({ bank_id: boa.id, name: "Patte d’Oie", faultCount: 2 });
  await api.createAtm({ bank_id: societeGenerale.id, name: "Sacré-Cœur" });
});

for (const [query, expectedName] of [
  ["societe", "Sacré-Cœur"],
  ["coeur", "Sacré-Cœur"],
  ["patte d'oie", "Patte d’Oie"],
  ["boa kossodo", "Zone industrielle"],
] as const) {
  test(`a search for "${query}" finds only ${expectedName}`, async ({ openApp }) => {
    const page = await openApp("/nearby");

    await page.getByRole("searchbox").fill(query);

    await expect(getRows(page)).toHaveText([new RegExp(expectedName)]);
  });
}

test("filters set in Nearby apply to the map at the next launch", async ({ openApp }) => {
  const page = await openApp("/nearby");
  await page.getByRole("checkbox", { name: "Working only" }).click();
  await clickButton(page, "Banks");
  await page.getByRole("checkbox", { name: "Bank of Africa" }).click();
  await clickButton(page, "Show 1 ATM");

  await page.goto("/");

  await expect(getPin(page, "Zone industrielle", "Working")).toBeVisible();
  await expect(page.getByRole("button", { name: /, (Working|Out of order)$/ })).toHaveCount(1);
});

test("a favourite is the only row under the favourites filter", async ({ openApp }) => {
  const page = await openApp("/nearby");
  await page.getByText("Sacré-Cœur").click();
  await clickButton(page, "Add to favourites");
  await page.goto("/nearby");

  await page.getByRole("checkbox", { name: "Favourites only" }).click();

  await expect(getRows(page)).toHaveText([/Sacré-Cœur/]);
});
