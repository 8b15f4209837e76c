import { clickButton } from "./acceptance/actions";
import { expect, test } from "./harness";

test("a fault reason sent in English shows in French on another phone", async ({
  api,
  openApp,
}) => {
  const path = `/atm/${(await api.createAtm()).id}`;
  const readerPage = await openApp(path, { language: "fr" });
  const reporterPage = await openApp(path);

  await clickButton(reporterPage, "Report not working");
  await reporterPage.getByRole("radio", { name: "Card retained" }).click();
  await clickButton(reporterPage, "Send report");

  await expect(readerPage.getByText("Carte avalée")).toBeVisible();
});

test("the alternative skips a green ATM whose latest report is a fault", async ({
  api,
  openApp,
}) => {
  const brokenAtm = await api.createAtm({ lat: 12.36, lon: -1.52, faultCount: 2 });
  const decayedAtm = await api.createAtm({ name: "Nearest", lat: 12.361, lon: -1.52 });
  await api.createReport({ atm_id: decayedAtm.id, minutesAgo: 4 * 60 });
  await api.createAtm({ name: "Farther", lat: 12.365, lon: -1.52 });
  const page = await openApp(`/atm/${brokenAtm.id}`);

  await page.getByRole("button", { name: /^Try / }).click();

  await expect(page.getByRole("heading", { name: "Farther" })).toBeVisible();
});
