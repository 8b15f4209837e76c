import { expect, test } from "./harness";

const ADVERT = "Prêt rapide, appelez-moi";

test("a third flag hides a comment until an admin restores it", async ({ api, openApp }) => {
  const atm = await api.createAtm({ name: "UBA Pissy" });
  const report = await api.createReport({ atm_id: atm.id, comment: ADVERT });
  await api.createRecord("moderation.Flag", { report_id: report.id });
  await api.createRecord("moderation.Flag", { report_id: report.id });
  const readerPage = await openApp(`/atm/${atm.id}`);

  await readerPage.getByRole("button", { name: "Comment options" }).click();
  await readerPage.getByRole("button", { name: "Send to moderators" }).click();
  await expect(readerPage.getByText("No recent comments.")).toBeVisible();

  const adminPage = await openApp("/admin/moderation", { signedInAs: await api.createAdmin() });
  await adminPage.getByRole("button", { name: "Restore, UBA Pissy" }).click();
  await expect(adminPage.getByText("No comments to review.")).toBeVisible();

  await readerPage.reload();
  await expect(readerPage.getByText(ADVERT)).toBeVisible();
});

test("voiding a device's reports updates another open app", async ({ api, openApp }) => {
  await api.createAtm({ name: "UBA Pissy", faultCount: 1 });
  const readerPage = await openApp("/nearby");
  await expect(readerPage.getByText(/Fault reported/)).toBeVisible();
  const adminPage = await openApp("/admin/moderation", { signedInAs: await api.createAdmin() });

  await adminPage.getByRole("radio", { name: "All" }).click();
  await adminPage.getByRole("button", { name: "Block, UBA Pissy" }).click();
  await adminPage.getByRole("checkbox", { name: "Also void all its reports" }).click();
  await adminPage.getByRole("button", { name: "Block the phone" }).click();

  await expect(readerPage.getByText(/No recent report/)).toBeVisible();
});
