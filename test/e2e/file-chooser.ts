import type { Page } from "@playwright/test";

type ChosenFile = { name: string; mimeType: string; buffer: Buffer };

export function createCsvFile(lines: string[]): ChosenFile {
  return { name: "liste-gab.csv", mimeType: "text/csv", buffer: Buffer.from(lines.join("\r\n")) };
}

const ATM_DRAWING = `<svg width="640" height="400">
  <path fill="#e3c9a0" d="M0 0h640v400H0z" />
  <path fill="#14557a" d="M0 50h640v50H0zM380 140h150v180H380z" />
  <path fill="#a9cfe0" d="M110 140h80v200h-80zM196 140h80v200h-80zM405 165h100v70H405z" />
  <path fill="#b5653a" d="M0 340h640v60H0z" />
</svg>`;

export async function createImageFile(page: Page): Promise<ChosenFile> {
  const drawingPage = await page.context().newPage();
  await drawingPage.setContent(ATM_DRAWING);
  const buffer = await drawingPage.locator("svg").screenshot();
  await drawingPage.close();
  return { name: "photo.png", mimeType: "image/png", buffer };
}

export async function chooseFile(page: Page, buttonName: string, file: ChosenFile): Promise<void> {
  const chooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: buttonName }).click();
  await (await chooser).setFiles(file);
}
