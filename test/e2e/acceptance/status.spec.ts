import { expect, test } from "../harness";
import { getPin } from "./actions";

test("an empty database shows the map of Ouagadougou and the empty message", async ({
  openApp,
}) => {
  const page = await openApp("/");

  await expect(page.getByText("No cash machines registered yet.")).toBeVisible();
  // These neighbourhoods lie north and south of the city centre.
  await expect(page.getByText("Tanghin").first()).toBeInViewport();
  await expect(page.getByText("Gounghin").first()).toBeInViewport();
});

test("two faults decay to WARNING 3 h 5 min after the newest", async ({ api, openApp }) => {
  const atm = await api.createAtm();
  await api.createReport({ atm_id: atm.id, minutesAgo: 4 * 60 });
  await api.createReport({ atm_id: atm.id, minutesAgo: 3 * 60 + 5 });

  const page = await openApp("/");

  await expect(getPin(page, atm.name, "Warning")).toBeVisible();
});

test("a fault of 10 h 1 min ago has expired with its comment", async ({ api, openApp }) => {
  const atm = await api.createAtm();
  await api.createReport({ atm_id: atm.id, comment: "Écran noir", minutesAgo: 10 * 60 + 1 });
  const page = await openApp("/");

  await getPin(page, atm.name, "Working").click();

  await expect(page.getByText("No active fault reports")).toBeVisible();
  await expect(page.getByText("No recent comments.")).toBeVisible();
});
