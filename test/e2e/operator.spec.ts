import { readFile } from "node:fs/promises";

import { expect, test } from "./harness";

test("a servicing appears in the ATM's history with its operator", async ({ api, openApp }) => {
  const bank = await api.createBank({ name: "Ecobank" });
  await api.createAtm({ bank_id: bank.id, name: "Pissy", faultCount: 2 });
  const operator = await api.createOperator({ bank_id: bank.id });
  const page = await openApp("/operator", { signedInAs: operator });

  await page.getByRole("button", { name: /^Pissy/ }).click();
  await page.getByRole("tab", { name: "Servicing" }).click();
  await page.getByRole("button", { name: "Mark serviced", exact: true }).click();
  await page.getByRole("button", { name: "Confirm servicing" }).click();

  await expect(page.getByText(operator.email)).toBeVisible();
});

test("the exported file keeps its byte order mark and a formula as text", async ({
  api,
  openApp,
}) => {
  const bank = await api.createBank({ name: "Ecobank" });
  const atm = await api.createAtm({ bank_id: bank.id, name: "Grand Marché" });
  await api.createReport({ atm_id: atm.id, comment: "=1+1" });
  const operator = await api.createOperator({ bank_id: bank.id });
  const page = await openApp("/operator", { signedInAs: operator });
  const download = page.waitForEvent("download");

  await page.getByRole("button", { name: "Statistics" }).click();
  await page.getByRole("button", { name: "Export the reports" }).click();

  const content = await readFile(await (await download).path(), "utf8");
  expect(content).toMatch(/^\uFEFF"Date";.*\r\n.*;"Grand Marché";.*;"'=1\+1"\r\n$/);
});
