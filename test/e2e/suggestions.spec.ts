import { expect, test } from "./harness";

const POSITION = { lat: 12.3668, lon: -1.5215 };
const NOTE = "Face au marché";

test("a suggestion reaches the admin's queue and stays off the map", async ({ api, openApp }) => {
  const page = await openApp("/suggest", { position: POSITION });
  await page.getByRole("button", { name: "Pick on the map" }).click();
  await page.getByRole("button", { name: "Use this point" }).click();
  await page.getByLabel("Landmark").fill(NOTE);

  await page.getByRole("button", { name: "Send the suggestion" }).click();

  await expect(page.getByText("Thank you!")).toBeVisible();
  const adminPage = await openApp("/admin/suggestions", { signedInAs: await api.createAdmin() });
  await expect(adminPage.getByText(NOTE)).toBeVisible();
  expect((await api.fetchAtmList()).atms).toEqual([]);
});

test("an accepted suggestion becomes a public ATM", async ({ api, openApp }) => {
  const suggestedFields = { ...POSITION, bank_id: (await api.createBank()).id, note: NOTE };
  await api.createRecord("suggestions.Suggestion", suggestedFields);
  const page = await openApp("/admin/suggestions", { signedInAs: await api.createAdmin() });
  await page.getByText(NOTE).click();
  await page.getByRole("button", { name: "Accept and complete" }).click();
  await page.getByRole("textbox", { name: "Name" }).fill("Grand Marché");

  await page.getByRole("button", { name: "Save" }).click();

  await expect(page.getByText("No suggestion to review.")).toBeVisible();
  expect((await api.fetchAtmList()).atms).toMatchObject([suggestedFields]);
});
