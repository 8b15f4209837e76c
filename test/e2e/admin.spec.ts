import type { Page } from "@playwright/test";

import { clickButton } from "./acceptance/actions";
import { expect, test } from "./harness";

async function fillAtmForm(page: Page): Promise<void> {
  await page.getByRole("textbox", { name: "Name" }).fill("Coris Larlé");
  await clickButton(page, "Bank");
  await clickButton(page, "New bank");
  await page.getByLabel("Bank name").fill("Coris Bank");
  await clickButton(page, "Create the bank");
  await expect(page.getByLabel("Bank name")).toBeHidden();
  await page.getByLabel("Latitude").fill("12.3714, -1.5197");
}

test("an admin creates the first bank and ATM on an empty database", async ({ api, openApp }) => {
  const page = await openApp("/admin", { signedInAs: await api.createAdmin() });
  await clickButton(page, "Add an ATM by hand");
  await fillAtmForm(page);

  await clickButton(page, "Save");

  await expect(page.getByRole("button", { name: "ATMs 1" })).toBeVisible();
  expect(await api.fetchAtmList()).toMatchObject({
    banks: [{ name: "Coris Bank", short_name: "CB" }],
    atms: [{ name: "Coris Larlé", lat: 12.3714, lon: -1.5197 }],
  });
});

test("a save retried after a lost response creates one ATM", async ({ api, openApp }) => {
  const page = await openApp("/admin/atms/new", { signedInAs: await api.createAdmin() });
  await fillAtmForm(page);
  await page.route(`${api.url}/admin/atms`, (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await clickButton(page, "Save");
  await expect(page.getByText("No connection, try again")).toBeVisible();

  await clickButton(page, "Save");

  await expect(page.getByText("ATM saved: Coris Larlé")).toBeVisible();
  expect((await api.fetchAtmList()).atms).toHaveLength(1);
});

test("an open Report Sheet says that its ATM was retired", async ({ api, openApp }) => {
  const atm = await api.createAtm();
  const publicPage = await openApp(`/atm/${atm.id}`);
  await clickButton(publicPage, "Report not working");
  const adminPage = await openApp(`/admin/atms/${atm.id}`, { signedInAs: await api.createAdmin() });
  await clickButton(adminPage, "Retire this ATM");

  await clickButton(adminPage, "Retire");

  await expect(publicPage.getByText(/removed from the map/).last()).toBeVisible();
  expect((await api.fetchAtmList()).atms).toEqual([]);
});
