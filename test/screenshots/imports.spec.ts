import { captureState, expect } from "./harness";
import { chooseFile, createCsvFile } from "../e2e/file-chooser";

const IMPORT_SCREEN = { path: "/admin/import", role: "admin" } as const;
const MIXED_FILE = createCsvFile([
  "Nom;Banque;Latitude;Longitude;Type;GAB",
  "Coris Karpala;CBI;12,3301;-1,4702",
  "Agence principale de l’avenue Kwame-Nkrumah, entrée côté parking, guichet numéro 2;Crédit Sahel;12,3571;-1,5171;Agence",
  "GAB Cissin;;12,3251;-1,5352",
  "Orabank Tanghin;Orabank;;-1,5329",
  "Coris Karpala 2;Coris Bank;12,33017;-1,4702",
  "Coris Ziniaré;Coris Bank;12,5822;-1,2983",
  "UBA Toukin;UBA;12,3971;-1,5031",
  "UBA Siège;UBA;12,3671;-1,5231;Agence;non",
]);

for (const state of ["pending", "offline", "server_error"] as const) {
  captureState(state, {
    ...IMPORT_SCREEN,
    intercept: { "/admin/import/candidates": state },
    steps: ({ page, t }) =>
      expect(
        page.getByLabel(state === "pending" ? t.common.loading : t.common.retry),
      ).toBeVisible(),
  });
}

captureState("map-data", {
  ...IMPORT_SCREEN,
  steps: ({ page }) =>
    expect(page.getByRole("checkbox", { name: "BCB Grand Marché" })).toBeVisible(),
});

captureState("file-refused", {
  ...IMPORT_SCREEN,
  allVariants: true,
  steps: async ({ page, t }) => {
    await page.getByRole("button", { name: t.imports.file.title }).click();
    await chooseFile(page, t.imports.file.choose, createCsvFile(["Nom;Secteur", "Gounghin;9"]));
    await expect(page.getByText("Nom, Secteur")).toBeVisible();
  },
});

for (const [state, buttonName] of [
  ["review", null],
  ["edit", /Cissin/],
  ["confirm", /^Import(er)? 3/],
] as const) {
  captureState(state, {
    ...IMPORT_SCREEN,
    allVariants: true,
    steps: async ({ page, t }) => {
      await page.getByRole("button", { name: t.imports.file.title }).click();
      await chooseFile(page, t.imports.file.choose, MIXED_FILE);
      await expect(page.getByText(MIXED_FILE.name)).toBeVisible();
      if (buttonName) await page.getByRole("button", { name: buttonName }).click();
      await expect(page.getByRole("dialog")).toHaveCount(buttonName ? 1 : 0);
    },
  });
}

captureState("empty", {
  ...IMPORT_SCREEN,
  steps: async ({ page, t }) => {
    await page.getByRole("button", { name: t.imports.file.title }).click();
    await chooseFile(page, t.imports.file.choose, createCsvFile(["atm,lat,lon", "no,12.3,-1.5"]));
    await expect(page.getByText(t.imports.empty)).toBeVisible();
  },
});

captureState("choose-bank", {
  ...IMPORT_SCREEN,
  allVariants: true,
  steps: async ({ page, t }) => {
    await page.getByRole("radio", { name: "15" }).click();
    await page.getByRole("checkbox", { name: t.imports.selectAll }).click();
    await expect(page.getByRole("button", { name: "15" })).toBeVisible();
  },
});

captureState("imported", {
  ...IMPORT_SCREEN,
  path: "/admin/import?source=file",
  steps: async ({ page, t }) => {
    await chooseFile(page, t.imports.file.choose, MIXED_FILE);
    await page.getByRole("button", { name: /^Importer 3/ }).click();
    await page.getByRole("button", { name: t.imports.confirm.action }).click();
    await page.getByRole("status").waitFor();
  },
});
