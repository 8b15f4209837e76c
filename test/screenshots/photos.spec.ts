import { captureState, expect } from "./harness";
import { chooseFile, createImageFile } from "../e2e/file-chooser";

captureState("sources", {
  path: "/admin/atms/new",
  role: "admin",
  allVariants: true,
  steps: async ({ page, t }) => {
    await page.getByRole("button", { name: t.photos.add }).click();
    await chooseFile(page, t.photos.choose, await createImageFile(page));
    await page.getByRole("button", { name: t.photos.change }).click();
    await expect(page.getByText(t.photos.remove.action)).toBeVisible();
  },
});

captureState("public", {
  path: async (api) => `/admin/atms/${(await api.fetchAtmList()).atms[0]?.id}`,
  role: "admin",
  steps: async ({ page, t }) => {
    await page.getByRole("button", { name: t.photos.add }).click();
    await chooseFile(page, t.photos.choose, await createImageFile(page));
    await expect(page.getByText(t.photos.saved)).toBeVisible();
    await page.goto(page.url().replace("/admin/atms/", "/atm/"));
    await page.getByRole("button", { name: t.photos.enlarge }).scrollIntoViewIfNeeded();
  },
});

captureState("offline", {
  path: async (api) => `/admin/atms/${(await api.fetchAtmList()).atms[0]?.id}`,
  role: "admin",
  steps: async ({ page, t }) => {
    await page.getByRole("button", { name: t.photos.add }).click();
    await page.context().setOffline(true);
    await chooseFile(page, t.photos.choose, await createImageFile(page));
    await expect(page.getByText(t.errors.api.no_connection)).toBeVisible();
  },
});
