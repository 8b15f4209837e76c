import { chooseFile, createCsvFile } from "./file-chooser";
import { expect, test } from "./harness";

test("an admin fills an empty database from the map data", async ({ api, openApp }) => {
  const page = await openApp("/admin/import", { signedInAs: await api.createAdmin() });
  await page.getByRole("checkbox", { name: "BCB Grand Marché" }).click();

  await page.getByRole("button", { name: "Import 66 ATMs" }).click();
  await page.getByRole("button", { name: "Confirm the import" }).click();

  await expect(page.getByText("66 ATMs imported")).toBeVisible();
  expect((await api.fetchAtmList()).atms).toHaveLength(66);
});

test("an admin imports a bank's list that has no bank column", async ({ api, openApp }) => {
  const bank = await api.createBank({ name: "Ecobank" });
  const page = await openApp("/admin/import", { signedInAs: await api.createAdmin() });
  await page.getByRole("button", { name: "Import a file" }).click();
  await chooseFile(page, "Choose a file", createCsvFile(["Nom;Lat;Lon", "Gounghin;12,36;-1,55"]));
  await page.getByRole("button", { name: "Choose the bank of 1 ATM" }).click();
  await page.getByRole("radio", { name: "Ecobank" }).click();

  await page.getByRole("button", { name: "Import 1 ATM" }).click();
  await page.getByRole("button", { name: "Confirm the import" }).click();

  await expect(page.getByText("1 ATM imported")).toBeVisible();
  expect((await api.fetchAtmList()).atms).toMatchObject([
    { name: "Gounghin", bank_id: bank.id, lat: 12.36, lon: -1.55 },
  ]);
});
