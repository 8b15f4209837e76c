import type { Page } from "@playwright/test";

import { expect, STAFF_PASSWORD, test } from "../harness";
import { clickButton, getPin, reportFault } from "./actions";

const ATM_NAME = "Koulouba";
const BANK_NAME = "Coris Bank";

async function submitAtmForm(page: Page, lat: string, lon: string): Promise<void> {
  await page.getByRole("textbox", { name: "Name", exact: true }).fill(ATM_NAME);
  await page.getByRole("button", { name: /^Bank/ }).click();
  await page.getByRole("radio", { name: BANK_NAME }).click();
  await page.getByLabel("Latitude").fill(lat);
  await page.getByLabel("Longitude").fill(lon);
  await clickButton(page, "Save");
}

test("an ATM created by an admin appears green on the public map", async ({ api, openApp }) => {
  await api.createBank({ name: BANK_NAME });
  const publicPage = await openApp("/");
  const adminPage = await openApp("/admin/atms/new", { signedInAs: await api.createAdmin() });

  await submitAtmForm(adminPage, "12.3714", "-1.5197");
  await expect(adminPage.getByText(`ATM saved: ${ATM_NAME}`)).toBeVisible();
  await clickButton(publicPage, "Refresh");

  await expect(getPin(publicPage, ATM_NAME, "Working")).toBeVisible();
});

test("an ATM outside the city is refused", async ({ api, openApp }) => {
  await api.createBank({ name: BANK_NAME });
  const page = await openApp("/admin/atms/new", { signedInAs: await api.createAdmin() });

  await submitAtmForm(page, "11.1771", "-4.2979");

  await expect(page.getByText("outside supported city")).toBeVisible();
  expect((await api.fetchAtmList()).atms).toEqual([]);
});

test("servicing returns an ERROR ATM to OK, and a new fault gives WARNING", async ({
  api,
  openApp,
}) => {
  const atm = await api.createAtm({ faultCount: 3 });
  const operator = await api.createOperator({ bank_id: atm.bank_id });
  const publicPage = await openApp("/");
  await expect(getPin(publicPage, atm.name, "Out of order")).toBeVisible();
  const operatorPage = await openApp("/sign-in");
  await operatorPage.getByLabel("E-mail address").fill(operator.email);
  await operatorPage.getByLabel("Password", { exact: true }).fill(STAFF_PASSWORD);
  await clickButton(operatorPage, "Sign in");

  await clickButton(operatorPage, `Mark serviced: ${atm.name}`);
  await clickButton(operatorPage, "Confirm servicing");
  await getPin(publicPage, atm.name, "Working").click();
  await reportFault(publicPage);

  await expect(publicPage.getByText("This ATM’s state: Warning.")).toBeVisible();
});

test("a fault threshold of 3 turns a score of 2 into WARNING", async ({ api, openApp }) => {
  const atm = await api.createAtm({ faultCount: 2 });
  const publicPage = await openApp("/");
  await expect(getPin(publicPage, atm.name, "Out of order")).toBeVisible();
  const adminPage = await openApp("/admin/params", { signedInAs: await api.createAdmin() });

  await adminPage.getByRole("textbox", { name: "“Out of order” threshold" }).fill("3");
  await clickButton(adminPage, "Save");
  await expect(adminPage.getByText("Rules updated")).toBeVisible();
  await clickButton(publicPage, "Refresh");

  await expect(getPin(publicPage, atm.name, "Warning")).toBeVisible();
});
