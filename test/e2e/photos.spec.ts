import { chooseFile, createImageFile } from "./file-chooser";
import { expect, test } from "./harness";

test("an operator's photo appears on the public detail", async ({ api, openApp }) => {
  const { id: bank_id } = await api.createBank({ name: "Ecobank" });
  const atm = await api.createAtm({ bank_id, name: "Gounghin" });
  const signedInAs = await api.createOperator({ bank_id });
  const page = await openApp(`/operator/atms/${atm.id}`, { signedInAs });
  await page.getByRole("button", { name: "Add a photo" }).click();

  await chooseFile(page, "Choose from the library", await createImageFile(page));

  await expect(page.getByText("Photo saved.")).toBeVisible();
  const publicPage = await openApp(`/atm/${atm.id}`);
  const photo = publicPage.getByAltText("Photo of “Gounghin”");
  await expect(photo).not.toHaveJSProperty("naturalWidth", 0);
});
