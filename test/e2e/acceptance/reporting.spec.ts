import { expect, test } from "../harness";
import { clickButton, getPin, reportFault } from "./actions";

test("the first fault report gives WARNING, and the toast says so", async ({ api, openApp }) => {
  const atm = await api.createAtm();
  const page = await openApp("/");
  await getPin(page, atm.name, "Working").click();

  await reportFault(page);

  await expect(page.getByText("This ATM’s state: Warning.")).toBeVisible();
  await clickButton(page, "Back");
  await expect(getPin(page, atm.name, "Warning")).toBeVisible();
});

test("a report on another ATM 2 minutes later is refused with about 3 minutes left", async ({
  api,
  openApp,
}) => {
  const firstAtm = await api.createAtm();
  const secondAtm = await api.createAtm();
  const deviceId = crypto.randomUUID();
  const page = await openApp(`/atm/${secondAtm.id}`, { storage: { "secure:device-id": deviceId } });
  await api.createRecord("accounts.DeviceProfile", {
    user_id: deviceId,
    last_report_at: new Date(Date.now() - 2 * 60_000),
  });
  await api.createReport({ atm_id: firstAtm.id, device_user_id: deviceId, minutesAgo: 2 });

  await reportFault(page);

  await expect(page.getByText(/Try again in (3:00|2:[2-5]\d)/)).toBeVisible();
  const { atms } = await api.fetchAtmList();
  expect(atms.find(({ id }) => id === secondAtm.id)?.state).toBe("OK");
});

test("a second user's fault report gives ERROR", async ({ api, openApp }) => {
  const atm = await api.createAtm({ faultCount: 1 });
  const page = await openApp("/");
  await getPin(page, atm.name, "Warning").click();

  await reportFault(page);

  await clickButton(page, "Back");
  await expect(getPin(page, atm.name, "Out of order")).toBeVisible();
});

test("a third fault report is accepted in ERROR and counted", async ({ api, openApp }) => {
  const atm = await api.createAtm({ faultCount: 2 });
  const page = await openApp(`/atm/${atm.id}`);

  await reportFault(page);

  await expect(page.getByText("3 active fault reports")).toBeVisible();
  await expect(page.getByText("Out of order", { exact: true })).toBeVisible();
});

test("a comment with accents, quotes and emoji displays unchanged", async ({ api, openApp }) => {
  const comment = "Écran noir, « hors service » 😕";
  const atm = await api.createAtm();
  const page = await openApp(`/atm/${atm.id}`);

  await reportFault(page, comment);

  await expect(page.getByRole("textbox", { name: "Comment" })).toBeHidden();
  await expect(page.getByText(comment, { exact: true })).toBeVisible();
  await expect(page.getByText("No connection")).toBeHidden();
});
